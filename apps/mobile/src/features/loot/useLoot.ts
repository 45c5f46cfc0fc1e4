import { listLoot, type LootItem } from '@tableside/core/loot';
import { useActiveCampaign, useTopicQuery } from '../../hooks/index.ts';

export function useLoot(): LootItem[] | undefined {
  const campaignId = useActiveCampaign().id;
  return useTopicQuery(['loot', campaignId], ({ reader }) => listLoot(reader, campaignId));
}
