import { canUndoRevision, getCombatRevision, type CombatRevision } from '@tableside/core/combat';
import { useActiveCampaign, useTopicQuery } from '../../hooks/index.ts';

export interface CombatState extends CombatRevision {
  canUndo: boolean;
}

export function useCombat(): CombatState | undefined {
  const campaignId = useActiveCampaign().id;
  return useTopicQuery(['combat', campaignId], async ({ reader }) => {
    const current = await getCombatRevision(reader, campaignId);
    return { ...current, canUndo: await canUndoRevision(reader, campaignId, current.revision) };
  });
}
