import { rollDice } from '../../../dice/index.ts';
import type { RollDie } from '../../../random/index.ts';
import { formatCount } from '../../../text/index.ts';
import type { RollPart, ZeroHpCondition } from '../../combatRules.ts';
import { createRollPart, type DieResult } from '../../rollParts.ts';
import type {
  BrokenState,
  PirateBorgChanges,
  PirateBorgCombatant,
  PirateBorgStats,
} from './types.ts';

interface BrokenResult {
  label: string;
  text: string;
  /** A die whose face the GM notes down. */
  detail?: { dice: string; formatLabel: (face: number) => string };
  /** The dice expressions for the rounds that it misses, and for what it returns with. */
  recovery?: { rounds: string; hp: string; luck?: string };
}

const FATAL_FACE = 1;

const BROKEN_RESULTS: readonly BrokenResult[] = [
  { label: 'Dead', text: 'This pirate’s story is over.' },
  {
    label: 'Bleeding out',
    text: 'Dies within d2 hours without care. Tests are DR16, then DR18 in the last hour.',
    detail: { dice: 'd2', formatLabel: (face) => (face === 1 ? 'hour left' : 'hours left') },
  },
  {
    label: 'Head wound',
    text: 'Out for an hour, then Presence −3 for d8 days.',
    detail: { dice: 'd8', formatLabel: (face) => (face === 1 ? 'day' : 'days') },
  },
  {
    label: 'Maimed',
    text: 'Loses a limb or an eye, misses d4 rounds and returns with d4 HP.',
    detail: { dice: 'd6', formatLabel: (face) => (face === 6 ? 'loses an eye' : 'loses a limb') },
    recovery: { rounds: 'd4', hp: 'd4' },
  },
  {
    label: 'Knocked out',
    text: 'Misses d4 rounds and returns with 1 HP and no Luck.',
    recovery: { rounds: 'd4', hp: '1', luck: '0' },
  },
  {
    label: 'Dazed',
    text: 'Misses d2 rounds and returns with d4 HP and d2 Luck.',
    recovery: { rounds: 'd2', hp: 'd4', luck: 'd2' },
  },
];

/** Missed rounds pass between fights, so a pirate who can recover does so on its first turn. */
export const BROKEN_CONDITIONS = BROKEN_RESULTS.map(
  ({ label, recovery }, index): ZeroHpCondition<PirateBorgStats> => {
    const face = index + 1;
    const isFatal = face === FATAL_FACE;
    return {
      name: isFatal ? label : `Broken: ${label.toLowerCase()}`,
      appliesTo: ({ status, stats }) => (isFatal ? status === 'dead' : stats.broken?.face === face),
      status: isFatal ? 'dead' : undefined,
      stats: { broken: { face, roundCount: recovery ? 0 : null } },
    };
  },
);

export function getBrokenResult(face: number): BrokenResult {
  const result = BROKEN_RESULTS[face - 1];
  if (!result) throw new RangeError(`face ${face} is not between 1 and ${BROKEN_RESULTS.length}`);
  return result;
}

export function isBrokenRollDue({ refType, hp, status, stats }: PirateBorgCombatant): boolean {
  return refType === 'pc' && hp === 0 && status === null && stats.broken === null;
}

export function describeBrokenState({ face, roundCount }: BrokenState): string {
  const { label } = getBrokenResult(face);
  if (roundCount === null) return label;
  if (roundCount === 0) return `${label} · up next turn`;
  return `${label} · out for ${formatCount(roundCount, 'round')}`;
}

export function applyBrokenRoll(
  { stats }: PirateBorgCombatant,
  die: DieResult,
  rollDie: RollDie,
): PirateBorgChanges {
  const face = die.total;
  const { label, text, detail, recovery } = getBrokenResult(face);
  const parts: RollPart[] = [{ ...die, label: label.toLowerCase() }];
  if (detail) {
    const roll = rollDice(detail.dice, rollDie);
    parts.push(createRollPart(roll, detail.formatLabel(roll.total)));
  }
  const rounds = recovery && rollDice(recovery.rounds, rollDie);
  if (rounds) parts.push(createRollPart(rounds, rounds.total === 1 ? 'round out' : 'rounds out'));

  return {
    status: face === FATAL_FACE ? 'dead' : null,
    stats: { ...stats, broken: { face, roundCount: rounds?.total ?? null } },
    rolls: [{ title: 'Broken', parts, outcome: text }],
  };
}

/** Counts one missed turn, or returns the character to the fight if it has missed them all. */
export function advanceRecovery(
  { stats, maxHp }: PirateBorgCombatant,
  rollDie: RollDie,
): PirateBorgChanges {
  const { broken } = stats;
  const recovery = broken && getBrokenResult(broken.face).recovery;
  if (!broken || !recovery) return {};
  if (broken.roundCount) {
    return { stats: { ...stats, broken: { ...broken, roundCount: broken.roundCount - 1 } } };
  }

  const hp = rollDice(recovery.hp, rollDie);
  const luck = recovery.luck === undefined ? null : rollDice(recovery.luck, rollDie);
  const parts = [createRollPart(hp, 'HP'), ...(luck ? [createRollPart(luck, 'Luck')] : [])];
  return {
    hp: Math.min(maxHp, hp.total),
    stats: { ...stats, broken: null, luck: luck?.total ?? stats.luck },
    rolls: [{ title: 'Back in the fight', parts }],
  };
}
