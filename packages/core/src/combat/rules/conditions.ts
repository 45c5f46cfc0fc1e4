import { createIntegerSchema, nameSchema } from '../../validation/index.ts';
import type { AppliedCondition, Combat, ConditionExpiry } from '../combat.ts';
import { getCombatRules, updateCombatants } from './updateCombatants.ts';

export const MAX_ROUND_COUNT = 99;
const roundCountSchema = createIntegerSchema(1, MAX_ROUND_COUNT);

/** A number of rounds, or until a combatant's next turn. A null `combatantId` means the target. */
export type Duration =
  { roundCount: number } | { boundary: ConditionExpiry['boundary']; combatantId: string | null };

/** Replaces each expiry that is tied to `combatantId`. A null result removes the condition. */
function updateExpiries(
  combat: Combat,
  combatantId: string,
  updateExpiry: (expiry: ConditionExpiry) => ConditionExpiry | null,
): Combat {
  const combatants = combat.combatants.map((combatant) => {
    if (combatant.conditions.length === 0) return combatant;
    const conditions = combatant.conditions.flatMap((condition) => {
      if (condition.expiry?.combatantId !== combatantId) return condition;
      const expiry = updateExpiry(condition.expiry);
      return expiry ? { ...condition, expiry } : [];
    });
    return { ...combatant, conditions };
  });
  return { ...combat, combatants };
}

export function expireAtTurnStart(combat: Combat, combatantId: string): Combat {
  return updateExpiries(combat, combatantId, (expiry) => {
    const turnCount = Math.max(0, expiry.turnCount - 1);
    return turnCount === 0 && expiry.boundary === 'start' ? null : { ...expiry, turnCount };
  });
}

export function expireAtTurnEnd(combat: Combat, combatantId: string): Combat {
  return updateExpiries(combat, combatantId, (expiry) => (expiry.turnCount === 0 ? null : expiry));
}

/** Ties the expiries of a row that is being removed to the start of the following row's turn. */
export function transferExpiries(combat: Combat, removedId: string, followingId: string): Combat {
  return updateExpiries(combat, removedId, ({ turnCount }) => ({
    combatantId: followingId,
    boundary: 'start',
    turnCount,
  }));
}

/** Rounds are counted from the current turn, or before the fight by the target's own turns. */
function createExpiry(
  { activeCombatantId }: Combat,
  targetId: string,
  duration: Duration,
): ConditionExpiry {
  if ('boundary' in duration) {
    const { boundary, combatantId } = duration;
    return { combatantId: combatantId ?? targetId, boundary, turnCount: 1 };
  }
  const turnCount = roundCountSchema.parse(duration.roundCount);
  return activeCombatantId === null
    ? { combatantId: targetId, boundary: 'end', turnCount }
    : { combatantId: activeCombatantId, boundary: 'start', turnCount };
}

interface ConditionInput {
  combatantIds: readonly string[];
  name: string;
  /** By default, it lasts until it is removed. */
  duration?: Duration;
}

/** Replaces a condition that has the same name, and any that the new one ends. */
export function applyCondition(combat: Combat, input: ConditionInput): Combat {
  const { combatantIds, duration } = input;
  const name = nameSchema.parse(input.name);
  return updateCombatants(combat, combatantIds, (target) => {
    const { conditions, stats } = getCombatRules(target).endInterruptedEffects(target, name);
    const otherConditions = conditions.filter((other) => other.name !== name);
    const expiry = duration ? createExpiry(combat, target.id, duration) : null;
    return { stats, conditions: [...otherConditions, { name, expiry }] };
  });
}

/** Returns "Poisoned · 2" for a condition with two rounds left. */
export function formatCondition({ name, expiry }: AppliedCondition): string {
  return expiry ? `${name} · ${Math.max(1, expiry.turnCount)}` : name;
}
