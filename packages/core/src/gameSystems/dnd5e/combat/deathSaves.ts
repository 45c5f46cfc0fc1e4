import { formatCount } from '../../../text/index.ts';
import type { ZeroHpCondition } from '../../combatRules.ts';
import type { DieResult } from '../../rollParts.ts';
import type { Dnd5eChanges, Dnd5eCombatant, Dnd5eStats } from './types.ts';

export const DEATH_SAVE_COUNT = 3;
const DEATH_SAVE_DC = 10;

export function isDying({ refType, hp, status }: Dnd5eCombatant): boolean {
  return refType === 'pc' && hp === 0 && status === null;
}

function listCounterConditions(
  counter: 'deathSuccesses' | 'deathFailures',
  label: string,
): ZeroHpCondition<Dnd5eStats>[] {
  return [1, 2].map((count) => ({
    name: formatCount(count, label),
    appliesTo: (combatant) => isDying(combatant) && combatant.stats[counter] === count,
    stats: { [counter]: count },
  }));
}

export const DEATH_SAVE_CONDITIONS: readonly ZeroHpCondition<Dnd5eStats>[] = [
  {
    name: 'Dead',
    appliesTo: ({ status }) => status === 'dead',
    status: 'dead',
    stats: { deathFailures: DEATH_SAVE_COUNT },
  },
  {
    name: 'Stable',
    appliesTo: ({ status }) => status === 'stable',
    status: 'stable',
    stats: { deathSuccesses: DEATH_SAVE_COUNT },
  },
  ...listCounterConditions('deathSuccesses', 'passed death save'),
  ...listCounterConditions('deathFailures', 'failed death save'),
];

export function clearDeathSaves(stats: Dnd5eStats): Dnd5eStats {
  return { ...stats, deathSuccesses: 0, deathFailures: 0, isDeathSaveDue: false };
}

/** Three failures mark the character dead, and three successes mark it stable. */
export function setDeathSaves(
  stats: Dnd5eStats,
  successCount: number,
  failureCount: number,
): Dnd5eChanges {
  const nextStats = {
    ...stats,
    deathSuccesses: Math.min(DEATH_SAVE_COUNT, successCount),
    deathFailures: Math.min(DEATH_SAVE_COUNT, failureCount),
    isDeathSaveDue: false,
  };
  if (failureCount >= DEATH_SAVE_COUNT) return { stats: nextStats, status: 'dead' };
  return { stats: nextStats, status: successCount >= DEATH_SAVE_COUNT ? 'stable' : null };
}

export function addDeathSave(stats: Dnd5eStats, isSuccess: boolean): Dnd5eChanges {
  const { deathSuccesses, deathFailures } = stats;
  return isSuccess
    ? setDeathSaves(stats, deathSuccesses + 1, deathFailures)
    : setDeathSaves(stats, deathSuccesses, deathFailures + 1);
}

/** A natural 20 restores 1 HP, and a natural 1 counts as two failures. */
export function applyDeathSaveRoll(stats: Dnd5eStats, die: DieResult): Dnd5eChanges {
  function addRoll(changes: Dnd5eChanges, label: string): Dnd5eChanges {
    return { ...changes, rolls: [{ title: 'Death save', parts: [{ ...die, label }] }] };
  }

  const face = die.total;
  if (face === 20) return addRoll({ hp: 1, stats: clearDeathSaves(stats) }, 'back up with 1 HP');
  if (face === 1) {
    const changes = setDeathSaves(stats, stats.deathSuccesses, stats.deathFailures + 2);
    return addRoll(changes, 'two failures');
  }
  const isSuccess = face >= DEATH_SAVE_DC;
  return addRoll(addDeathSave(stats, isSuccess), isSuccess ? 'success' : 'failure');
}

/** Applies massive damage and damage at 0 HP to a character that has not lost `amount` yet. */
export function applyLethalDamage(
  { hp, maxHp, tempHp, status, stats }: Dnd5eCombatant,
  amount: number,
  isCritical: boolean,
): Dnd5eChanges {
  const excessAmount = amount - tempHp - hp;
  if (excessAmount <= 0 || status === 'dead') return {};
  if (excessAmount >= maxHp) return setDeathSaves(stats, 0, DEATH_SAVE_COUNT);
  if (hp > 0) return {};

  const { deathSuccesses, deathFailures } = status === 'stable' ? clearDeathSaves(stats) : stats;
  return setDeathSaves(stats, deathSuccesses, deathFailures + (isCritical ? 2 : 1));
}
