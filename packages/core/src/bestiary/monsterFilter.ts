import { capitalizeText } from '../text/index.ts';
import { CHALLENGES_BY_SYSTEM } from './gameSystems/index.ts';
import type { BestiaryEntry } from './monster.ts';

/** An empty list accepts every value. */
export interface MonsterFilter {
  types: readonly string[];
  challenges: readonly string[];
  isCustomOnly: boolean;
}

export const EMPTY_MONSTER_FILTER: MonsterFilter = {
  types: [],
  challenges: [],
  isCustomOnly: false,
};

/** A custom monster's "undead" or "UNDEAD" is the bundled "Undead". */
export function normalizeMonsterType(type: string): string {
  return capitalizeText(type.toLowerCase());
}

export function filterMonsters(
  monsters: readonly BestiaryEntry[],
  { types, challenges, isCustomOnly }: MonsterFilter,
): BestiaryEntry[] {
  return monsters.filter(
    ({ type, challenge, isCustom }) =>
      (types.length === 0 || types.includes(normalizeMonsterType(type))) &&
      (challenges.length === 0 || challenges.includes(challenge)) &&
      (isCustom || !isCustomOnly),
  );
}

/** Lists the types that occur in `monsters`, alphabetically. */
export function listMonsterTypes(monsters: readonly BestiaryEntry[]): string[] {
  const types = new Set(monsters.map(({ type }) => normalizeMonsterType(type)));
  return [...types].filter((type) => type !== '').sort();
}

/** Lists the challenges that occur in `monsters`, from the weakest. */
export function listMonsterChallenges(monsters: readonly BestiaryEntry[]): string[] {
  const challenges = new Set(monsters.map(({ challenge }) => challenge));
  return Object.values(CHALLENGES_BY_SYSTEM)
    .flat()
    .filter((challenge) => challenges.has(challenge));
}
