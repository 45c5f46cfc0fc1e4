import { listNpcs, type Npc } from '@tableside/core/npcs';
import { useActiveCampaign, useTopicQuery } from '../../hooks/index.ts';

export function useNpcs(): Npc[] | undefined {
  const campaignId = useActiveCampaign().id;
  return useTopicQuery(['npcs', campaignId], ({ reader }) => listNpcs(reader, campaignId));
}
