import { getGameSystem } from '../gameSystems/index.ts';
import { EMPTY_COMBAT, type Combat, type Combatant } from './combat.ts';
import { startNextTurn } from './turns.ts';

function getInitiativeModifier({ stats }: Combatant): number {
  return getGameSystem(stats.system).getInitiativeModifier(stats);
}

function isSortedBefore(combatant: Combatant, other: Combatant): boolean {
  if (combatant.initiative !== other.initiative) return combatant.initiative > other.initiative;
  return getInitiativeModifier(combatant) > getInitiativeModifier(other);
}

/** Inserts or moves `combatant` by initiative, then modifier. The other rows keep their order. */
export function insertCombatant(combat: Combat, combatant: Combatant): Combat {
  const combatants = combat.combatants.filter(({ id }) => id !== combatant.id);
  const index = combatants.findIndex((other) => isSortedBefore(combatant, other));
  combatants.splice(index === -1 ? combatants.length : index, 0, combatant);
  return { ...combat, combatants };
}

/**
 * Returns the `number` of a new combatant. An existing one is never renumbered, because that would
 * tell players that a hidden one has joined.
 */
export function getNextNumber(combat: Combat, name: string, isInGroup: boolean): number | null {
  const usedNumbers = combat.combatants
    .filter((combatant) => combatant.name === name)
    .map((combatant) => combatant.number ?? 1);
  if (usedNumbers.length > 0) return Math.max(...usedNumbers) + 1;
  return isInGroup ? 1 : null;
}

export function updateCombatants(
  combat: Combat,
  combatantIds: readonly string[],
  getChanges: (combatant: Combatant) => Partial<Combatant>,
): Combat {
  const combatants = combat.combatants.map((combatant) =>
    combatantIds.includes(combatant.id) ? { ...combatant, ...getChanges(combatant) } : combatant,
  );
  return { ...combat, combatants };
}

/** Removing the active combatant starts the next turn. */
export function excludeCombatant(combat: Combat, combatantId: string): Combat {
  const combatants = combat.combatants.filter(({ id }) => id !== combatantId);
  const [firstCombatant] = combatants;
  if (!firstCombatant) return EMPTY_COMBAT;
  if (combat.activeCombatantId !== combatantId) return { ...combat, combatants };

  const advancedCombat = startNextTurn(combat);
  const areOthersDefeated = advancedCombat.activeCombatantId === combatantId;
  if (areOthersDefeated) return { ...combat, combatants, activeCombatantId: firstCombatant.id };
  return { ...advancedCombat, combatants };
}
