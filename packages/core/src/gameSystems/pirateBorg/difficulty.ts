import { sumValues } from '../../math/index.ts';
import { capitalizeText, formatCount } from '../../text/index.ts';
import {
  formatThresholds,
  getDifficulty,
  type EncounterRating,
  type MonsterGroup,
} from '../encounterRating.ts';
import type { PirateBorgCharacter } from './character.ts';
import type { PirateBorgStatblock } from './statblock.ts';

const HP_RATIO_THRESHOLDS = [0.5, 1, 1.5, 2.5];

export function rateEncounter(
  groups: readonly MonsterGroup<PirateBorgStatblock>[],
  party: readonly PirateBorgCharacter[],
): EncounterRating {
  const monsterHp = sumValues(groups.map(({ statblock, count }) => statblock.hp * count));
  const partyHp = sumValues(party.map(({ maxHp }) => maxHp));
  // Rounding down keeps a ratio just under a threshold from being displayed as that threshold.
  const score = Math.floor((monsterHp * 100) / partyHp) / 100;
  const difficulty = getDifficulty(score, HP_RATIO_THRESHOLDS);

  const steps = [
    ...groups.map(({ statblock, count }) => ({
      label: `${count} × ${statblock.name}`,
      value: `${statblock.hp * count} HP`,
    })),
    { label: `Crew of ${formatCount(party.length, 'pirate')}`, value: `${partyHp} HP` },
  ];
  const reading = {
    title: 'HP ratio',
    result: capitalizeText(difficulty),
    steps,
    total: { label: `Ratio, ${monsterHp} ÷ ${partyHp}`, value: String(score) },
    limits: formatThresholds(HP_RATIO_THRESHOLDS),
    note: 'This is an estimate. It ignores armor, damage and special rules.',
  };
  return {
    difficulty,
    score,
    scoreLabel: `Enemy HP: ${score} × the crew’s`,
    thresholds: HP_RATIO_THRESHOLDS,
    readings: [reading],
  };
}
