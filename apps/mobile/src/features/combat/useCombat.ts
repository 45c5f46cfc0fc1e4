import { getCombatRevision, type CombatRevision } from '@tableside/core/combat';
import { useActiveCampaign, useTopicQuery } from '../../hooks/index.ts';

export function useCombat(): CombatRevision | undefined {
  const campaignId = useActiveCampaign().id;
  return useTopicQuery(['combat', campaignId], ({ reader }) =>
    getCombatRevision(reader, campaignId),
  );
}
