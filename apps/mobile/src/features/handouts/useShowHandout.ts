import { showHandout, type Handout } from '@tableside/core/handouts';
import { useCallback } from 'react';
import { useActiveCampaign, useCommand } from '../../hooks/index.ts';
import { useHandoutBannerStore } from './handoutBannerContext.tsx';

/**
 * The returned function sends a handout to every paired device. A banner confirms it and offers the
 * page buttons and "Close handout", so the caller shows no toast.
 */
export function useShowHandout(): (handout: Handout) => void {
  const campaignId = useActiveCampaign().id;
  const runShow = useCommand(showHandout);
  const bannerStore = useHandoutBannerStore();

  return useCallback(
    (handout) => runShow({ campaignId, handout }, () => bannerStore.setState({ isOpen: true })),
    [runShow, campaignId, bannerStore],
  );
}
