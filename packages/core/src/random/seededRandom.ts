import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomSource } from '../services/index.ts';

/** Returns a deterministic source for artwork, tests and benchmarks. It is not secure. */
export function createSeededRandom(seed: number): RandomSource {
  const generator = mersenne(seed);
  return {
    getBytes: (byteCount) => new Uint8Array(byteCount).map(() => uniformInt(generator, 0, 255)),
  };
}
