import type { Combat, Combatant } from '@tableside/core/combat';
import type { TypedDamage } from '@tableside/core/gameSystems';
import { useState } from 'react';

export interface DamageDraft {
  /** In turn order. */
  targets: Combatant[];
  toggleTarget: (combatant: Combatant) => void;
  damage: TypedDamage;
  setDamage: (damage: TypedDamage) => void;
}

/** Holds the targets and the amount of the damage that is being entered. */
export function useDamageDraft(combat: Combat, initialTargetIds: readonly string[]): DamageDraft {
  const [targetIds, setTargetIds] = useState(initialTargetIds);
  const [damage, setDamage] = useState<TypedDamage>({ amount: 0, type: null });

  function toggleTarget({ id }: Combatant): void {
    setTargetIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }

  const targets = combat.combatants.filter(({ id }) => targetIds.includes(id));
  return { targets, toggleTarget, damage, setDamage };
}
