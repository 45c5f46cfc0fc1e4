import { sumValues } from '../../math/index.ts';
import { capitalizeText, formatCount, formatNumber } from '../../text/index.ts';
import {
  formatThresholds,
  getDifficulty,
  type DifficultyReading,
  type EncounterRating,
  type MonsterGroup,
} from '../encounterRating.ts';
import type { Dnd5eCharacter } from './character.ts';
import type { Dnd5eStatblock } from './statblock.ts';
import { XP_BUDGETS, XP_THRESHOLDS } from './xpTables.ts';

/** The first and last apply only to a party of an unusual size. */
const GROUP_MULTIPLIERS = [0.5, 1, 1.5, 2, 2.5, 3, 4, 5];
const GROUP_MIN_COUNTS = [1, 2, 3, 7, 11, 15];
const STANDARD_PARTY_SIZE = { min: 3, max: 5 };
const BUDGET_LABELS = ['Low', 'Moderate', 'High'];

/** `offset` moves that many steps along the multiplier table. */
function getGroupMultiplier(monsterCount: number, offset = 0): number {
  const index = GROUP_MIN_COUNTS.filter((minCount) => monsterCount >= minCount).length;
  return GROUP_MULTIPLIERS[Math.max(1, index) + offset] ?? 1;
}

/** Sums each column of `table` over the levels of `party`. */
function sumByLevel(table: readonly number[][], party: readonly Dnd5eCharacter[]): number[] {
  return table.map((column) => sumValues(party.map(({ level }) => column[level - 1] ?? 0)));
}

function formatXp(xp: number): string {
  return `${formatNumber(xp)} XP`;
}

function createBudgetReading(xp: number, party: readonly Dnd5eCharacter[]): DifficultyReading {
  const budgets = sumByLevel(XP_BUDGETS, party);
  return {
    title: '2024 budget',
    result: BUDGET_LABELS[budgets.findIndex((budget) => xp <= budget)] ?? 'Above High',
    steps: [],
    total: { label: 'Total, with no multiplier', value: formatXp(xp) },
    limits: budgets.map((budget, index) => ({
      label: BUDGET_LABELS[index] ?? '',
      value: `up to ${formatNumber(budget)}`,
    })),
  };
}

function listPartySizeReadings(
  xp: number,
  monsterCount: number,
  partySize: number,
  thresholds: readonly number[],
): DifficultyReading[] {
  const { min, max } = STANDARD_PARTY_SIZE;
  if (partySize >= min && partySize <= max) return [];
  const multiplier = getGroupMultiplier(monsterCount, partySize < min ? 1 : -1);
  const adjustedXp = Math.floor(xp * multiplier);
  return [
    {
      title: `Adjusted for a party of ${partySize}`,
      result: capitalizeText(getDifficulty(adjustedXp, thresholds)),
      steps: [{ label: 'Multiplier', value: `× ${multiplier}` }],
      total: { label: 'Adjusted total', value: formatXp(adjustedXp) },
    },
  ];
}

export function rateEncounter(
  groups: readonly MonsterGroup<Dnd5eStatblock>[],
  party: readonly Dnd5eCharacter[],
): EncounterRating {
  const xp = sumValues(groups.map(({ statblock, count }) => statblock.xp * count));
  const monsterCount = sumValues(groups.map(({ count }) => count));
  const multiplier = getGroupMultiplier(monsterCount);
  const score = Math.floor(xp * multiplier);
  const thresholds = sumByLevel(XP_THRESHOLDS, party);
  const difficulty = getDifficulty(score, thresholds);

  const steps = [
    ...groups.map(({ statblock, count }) => ({
      label: `${count} × ${statblock.name}`,
      value: formatXp(statblock.xp * count),
    })),
    { label: `Multiplier for ${formatCount(monsterCount, 'monster')}`, value: `× ${multiplier}` },
  ];
  const readings = [
    {
      title: 'Adjusted XP',
      result: capitalizeText(difficulty),
      steps,
      total: { label: 'Adjusted total', value: formatXp(score) },
      limits: formatThresholds(thresholds),
    },
    ...listPartySizeReadings(xp, monsterCount, party.length, thresholds),
    createBudgetReading(xp, party),
  ];
  const scoreLabel = `${formatNumber(score)} adjusted XP`;
  return { difficulty, score, scoreLabel, thresholds, readings };
}
