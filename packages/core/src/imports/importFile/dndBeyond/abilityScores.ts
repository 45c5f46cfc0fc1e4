import { type Dnd5eAbility } from '../../../gameSystems/index.ts';
import { sumValues } from '../../../math/index.ts';
import { ABILITY_NAMES, DEFAULT_ABILITY_SCORE, getMaximum } from '../dnd5eRules.ts';
import { getStatId, type Character, type Modifier } from './characterSchema.ts';
import { filterModifiers } from './modifiers.ts';

const DEFAULT_MAX_SCORE = 20;
const STATED_MAXIMUM_PATTERN = /maximum\D{0,20}(\d\d)/i;

function findStat(stats: Character['stats'], ability: Dnd5eAbility): number | undefined {
  return stats.find(({ id }) => id === getStatId(ability))?.value ?? undefined;
}

function listValues(modifiers: readonly Modifier[]): number[] {
  return modifiers.map(({ value }) => value ?? 0);
}

export function getAbilityScore(
  character: Character,
  modifiers: readonly Modifier[],
  ability: Dnd5eAbility,
): number {
  const overrideScore = findStat(character.overrideStats, ability);
  if (overrideScore) return overrideScore;

  const subType = `${ABILITY_NAMES[ability]}-score`;
  const increases = filterModifiers(modifiers, 'bonus', subType);
  const maximumIncreases = filterModifiers(modifiers, 'bonus', 'ability-score-maximum').filter(
    ({ statId }) => statId === getStatId(ability),
  );
  const maxScore = getMaximum(
    increases.map(({ restriction }) =>
      Number(STATED_MAXIMUM_PATTERN.exec(restriction ?? '')?.[1] ?? 0),
    ),
    DEFAULT_MAX_SCORE + sumValues(listValues(maximumIncreases)),
  );

  const baseScore = findStat(character.stats, ability) ?? DEFAULT_ABILITY_SCORE;
  const cappedScore = Math.min(maxScore, baseScore + sumValues(listValues(increases)));
  // The player's own bonus may exceed the maximum.
  const score = cappedScore + (findStat(character.bonusStats, ability) ?? 0);
  return getMaximum(listValues(filterModifiers(modifiers, 'set', subType)), score);
}
