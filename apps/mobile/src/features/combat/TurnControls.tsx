import {
  advanceTurn,
  findNextCombatant,
  formatCombatantName,
  undoCombatAction,
  type Combat,
} from '@tableside/core/combat';
import { Button, commonStyles, IconButton } from '@tableside/ui/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useActiveCampaign, useCommand } from '../../hooks/index.ts';

function formatNextTurnLabel(combat: Combat): string {
  if (combat.round === 0) return 'Start fight';
  const nextCombatant = findNextCombatant(combat);
  return nextCombatant ? `Next: ${formatCombatantName(nextCombatant)}` : 'Next turn';
}

export function TurnControls({ combat, canUndo }: { combat: Combat; canUndo: boolean }): ReactNode {
  const campaignId = useActiveCampaign().id;
  const runAdvanceTurn = useCommand(advanceTurn);
  const runUndo = useCommand(undoCombatAction);

  return (
    <>
      <IconButton
        label="Undo"
        icon={Undo2}
        variant="secondary"
        size={48}
        disabled={!canUndo}
        onPress={() => runUndo({ campaignId })}
      />
      <Button
        label={formatNextTurnLabel(combat)}
        variant="primary"
        trailingIcon={ChevronRight}
        style={commonStyles.fill}
        onPress={() => runAdvanceTurn({ campaignId })}
      />
    </>
  );
}
