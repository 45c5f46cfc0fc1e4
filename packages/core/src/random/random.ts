import { v4 as createUuid } from 'uuid';
import type { RandomSource } from '../services/index.ts';

const UINT32_COUNT = 2 ** 32;

export function createId(random: RandomSource): string {
  return createUuid({ random: random.getBytes(16) });
}

/** Returns a uniformly distributed integer in [0, `upperBound`). */
export function getRandomInteger(random: RandomSource, upperBound: number): number {
  // Values at or above the last full multiple of upperBound are rejected to avoid modulo bias.
  const acceptedCount = UINT32_COUNT - (UINT32_COUNT % upperBound);
  let value: number;
  do {
    value = random.getBytes(4).reduce((sum, byte) => sum * 256 + byte, 0);
  } while (value >= acceptedCount);
  return value % upperBound;
}

export function pickRandomItem<Item>(random: RandomSource, items: readonly Item[]): Item {
  const item = items[getRandomInteger(random, items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Returns one face of a die, from 1 to `sideCount`. */
export type RollDie = (sideCount: number) => number;

export function createDieRoller(random: RandomSource): RollDie {
  return (sideCount) => getRandomInteger(random, sideCount) + 1;
}
