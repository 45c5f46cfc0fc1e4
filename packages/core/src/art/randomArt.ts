import { getRandomInteger, pickRandomItem } from '../random/index.ts';
import type { RandomSource } from '../services/index.ts';
import type { Art, BackdropId, PaletteId } from './art.ts';

const SEED_COUNT = 100_000;

export interface ArtOptions {
  figures: readonly string[];
  palettes: readonly PaletteId[];
  backdrops: readonly BackdropId[];
}

export function createRandomArt(random: RandomSource, options: ArtOptions): Art {
  return {
    figure: pickRandomItem(random, options.figures),
    palette: pickRandomItem(random, options.palettes),
    backdrop: pickRandomItem(random, options.backdrops),
    seed: getRandomInteger(random, SEED_COUNT),
    imagePath: null,
  };
}
