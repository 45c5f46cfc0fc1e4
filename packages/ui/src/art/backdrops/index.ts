import type { BackdropId } from '@tableside/core/art';
import type { Bounds } from '../viewBounds.ts';
import { createDrawingContext, type DrawingContext, type Layer } from '../drawing/index.ts';
import { drawCavern } from './cavern.ts';
import { drawCity } from './city.ts';
import { drawCrypt } from './crypt.ts';
import { drawDesert } from './desert.ts';
import { drawForest } from './forest.ts';
import { drawMountains } from './mountains.ts';
import { drawPlains } from './plains.ts';
import { drawReef } from './reef.ts';
import { drawSea } from './sea.ts';
import { drawShore } from './shore.ts';
import { drawSky } from './sky.ts';
import { drawSwamp } from './swamp.ts';
import { drawVolcano } from './volcano.ts';

export type { Paint } from '../drawing/index.ts';

const BACKDROPS: Record<BackdropId, (context: DrawingContext) => Layer[]> = {
  cavern: drawCavern,
  city: drawCity,
  crypt: drawCrypt,
  desert: drawDesert,
  forest: drawForest,
  mountains: drawMountains,
  plains: drawPlains,
  reef: drawReef,
  sea: drawSea,
  shore: drawShore,
  sky: drawSky,
  swamp: drawSwamp,
  volcano: drawVolcano,
};

/** Returns the layers between the moon and the figure, from back to front. */
export function drawBackdrop(backdropId: BackdropId, bounds: Bounds, seed: number): Layer[] {
  const layers = BACKDROPS[backdropId](createDrawingContext(bounds, seed));
  return layers.filter(({ path }) => path !== '');
}
