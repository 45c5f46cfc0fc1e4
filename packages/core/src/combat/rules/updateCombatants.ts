import {
  getGameSystem,
  type CombatantAction,
  type CombatantChanges,
  type CombatantStats,
  type GameSystem,
} from '../../gameSystems/index.ts';
import type { Combat, Combatant } from '../combat.ts';

export function getCombatRules({ stats }: Pick<Combatant, 'stats'>): GameSystem['combat'] {
  return getGameSystem(stats.system).combat;
}

export function listCombatantIds(combatants: readonly Combatant[]): string[] {
  return combatants.map(({ id }) => id);
}

/** Applies `getChanges` to each of `combatantIds`, and appends the rolls to `combat.rolls`. */
export function updateCombatants(
  combat: Combat,
  combatantIds: readonly string[],
  getChanges: (combatant: Combatant) => CombatantChanges<CombatantStats, CombatantAction>,
): Combat {
  const allRolls = [...combat.rolls];
  const combatants = combat.combatants.map((combatant) => {
    if (!combatantIds.includes(combatant.id)) return combatant;
    const { rolls = [], ...changes } = getChanges(combatant);
    allRolls.push(...rolls.map((roll) => ({ ...roll, combatantId: combatant.id })));
    return { ...combatant, ...changes };
  });
  return { ...combat, combatants, rolls: allRolls };
}
