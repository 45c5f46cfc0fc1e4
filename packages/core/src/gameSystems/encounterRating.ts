import { capitalizeText, formatNumber } from '../text/index.ts';
import type { LabelledValue } from './combatRules.ts';

export const DIFFICULTIES = ['trivial', 'easy', 'medium', 'hard', 'deadly'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export interface MonsterGroup<Statblock> {
  statblock: Statblock;
  count: number;
}

/** One way to judge an encounter, with the steps that lead to `result`. */
export interface DifficultyReading {
  title: string;
  result: string;
  steps: LabelledValue[];
  /** What `steps` add up to. */
  total: LabelledValue;
  /** The limit on `total` of each possible `result`. */
  limits?: LabelledValue[];
  note?: string;
}

export interface EncounterRating {
  difficulty: Difficulty;
  /** The number that `thresholds` are compared with. */
  score: number;
  /** `score` with its unit: "600 adjusted XP". */
  scoreLabel: string;
  /** The lowest scores of easy, medium, hard and deadly. */
  thresholds: readonly number[];
  /** The first one gives `difficulty`. */
  readings: DifficultyReading[];
}

/** Labels each of `thresholds` with the difficulty that starts there: "Easy", "300+". */
export function formatThresholds(thresholds: readonly number[]): LabelledValue[] {
  return thresholds.map((threshold) => ({
    label: capitalizeText(getDifficulty(threshold, thresholds)),
    value: `${formatNumber(threshold)}+`,
  }));
}

/** Thresholds are inclusive. */
export function getDifficulty(score: number, thresholds: readonly number[]): Difficulty {
  return DIFFICULTIES[thresholds.filter((threshold) => score >= threshold).length] ?? 'deadly';
}
