import { getGameSystem } from '../../gameSystems/index.ts';
import { INITIATIVE_RANGE } from '../../playerView/index.ts';
import type { RollDie } from '../../random/index.ts';
import { createIntegerSchema } from '../../validation/index.ts';
import {
  findCombatant,
  isCreature,
  type Combat,
  type Combatant,
  type SideInitiative,
} from '../combat.ts';

export const initiativeSchema = createIntegerSchema(INITIATIVE_RANGE.min, INITIATIVE_RANGE.max);

function getInitiativeModifier({ stats }: Combatant): number {
  return getGameSystem(stats.system).getInitiativeModifier(stats);
}

/** Returns a negative number if `left` acts before `right`. A lair row loses ties. */
function compareCombatants({ sideInitiative }: Combat, left: Combatant, right: Combatant): number {
  if (sideInitiative) {
    const { firstSide } = sideInitiative;
    return Number(right.side === firstSide) - Number(left.side === firstSide);
  }
  return (
    right.initiative - left.initiative ||
    Number(isCreature(right)) - Number(isCreature(left)) ||
    getInitiativeModifier(right) - getInitiativeModifier(left)
  );
}

function sortCombatants(combat: Combat): Combat {
  const combatants = [...combat.combatants];
  combatants.sort((left, right) => compareCombatants(combat, left, right));
  return { ...combat, combatants };
}

/**
 * Inserts or moves `combatant`. The other rows keep their order, which a drag may have left
 * unsorted, so it takes the index with the fewest rows on the wrong side of it.
 */
export function insertCombatant(combat: Combat, combatant: Combatant): Combat {
  const combatants = combat.combatants.filter(({ id }) => id !== combatant.id);
  let best = { index: 0, inversionCount: 0 };
  let inversionCount = 0;
  for (const [index, other] of combatants.entries()) {
    inversionCount += compareCombatants(combat, combatant, other) < 0 ? 1 : -1;
    if (inversionCount <= best.inversionCount) best = { index: index + 1, inversionCount };
  }
  combatants.splice(best.index, 0, combatant);
  return { ...combat, combatants };
}

/** Moves a row to `index`. Under side initiative, it stays within its side. */
export function moveToIndex(combat: Combat, combatantId: string, index: number): Combat {
  const combatant = findCombatant(combat, combatantId);
  if (!combatant) return combat;
  const combatants = combat.combatants.filter((other) => other !== combatant);
  combatants.splice(Math.max(0, index), 0, combatant);
  const movedCombat = { ...combat, combatants };
  return combat.sideInitiative ? sortCombatants(movedCombat) : movedCombat;
}

/** Moves each combatant whose initiative differs in `initiatives`, which is keyed by id. */
export function assignInitiatives(combat: Combat, initiatives: Record<string, number>): Combat {
  return combat.combatants.reduce((nextCombat, combatant) => {
    const initiative = initiatives[combatant.id] ?? combatant.initiative;
    if (initiative === combatant.initiative) return nextCombat;
    return insertCombatant(nextCombat, {
      ...combatant,
      initiative: initiativeSchema.parse(initiative),
    });
  }, combat);
}

export function rollInitiative({ stats }: Pick<Combatant, 'stats'>, rollDie: RollDie): number {
  return getGameSystem(stats.system).rollInitiative(stats, rollDie);
}

export function assignSideInitiative(
  combat: Combat,
  sideInitiative: SideInitiative | null,
): Combat {
  return sortCombatants({ ...combat, sideInitiative });
}
