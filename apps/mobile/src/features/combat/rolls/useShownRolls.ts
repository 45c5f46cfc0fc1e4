import type { CombatRoll } from '@tableside/core/combat';
import { useState } from 'react';
import type { CombatState } from '../useCombat.ts';

export interface ShownRolls {
  rolls: CombatRoll[];
  onDismiss: () => void;
}

/** Lists the latest action's rolls, or only those of `combatantId`, until they are dismissed. */
export function useShownRolls(state: CombatState, combatantId?: string): ShownRolls {
  const [dismissedState, setDismissedState] = useState<CombatState | null>(null);
  const rolls = state.combat.rolls.filter(
    (roll) => !roll.isLogOnly && (combatantId === undefined || roll.combatantId === combatantId),
  );
  return {
    rolls: state === dismissedState ? [] : rolls,
    onDismiss: () => setDismissedState(state),
  };
}
