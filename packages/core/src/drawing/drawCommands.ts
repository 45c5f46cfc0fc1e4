import { getStroke } from 'perfect-freehand';
import { memoizeByReference } from '../memoize/index.ts';
import type { CanvasElement, SceneBackground } from './elements.ts';

export const SCENE_BACKGROUND_COLORS: Record<SceneBackground, string> = {
  parchment: '#eee2c2',
  dark: '#1b1820',
  seaChart: '#cfe0d6',
};

/** An instruction in scene units. Skia and Canvas 2D each execute it. */
export interface DrawCommand {
  type: 'fillPolygon';
  color: string;
  vertices: readonly (readonly [x: number, y: number])[];
}

export const createDrawCommands = memoizeByReference((element: CanvasElement): DrawCommand[] => {
  const vertices = getStroke(element.points, {
    size: element.width,
    thinning: 0.7,
    streamline: 0.3,
    simulatePressure: false,
    last: true,
  });
  return [{ type: 'fillPolygon', color: element.color, vertices }];
});

/**
 * Returns the elements that follow `drawnElements` in `elements`, which a renderer can add to its
 * cached bitmap. Returns null if `drawnElements` is not a prefix and the bitmap must be redrawn.
 */
export function getAppendedElements(
  drawnElements: readonly CanvasElement[],
  elements: readonly CanvasElement[],
): readonly CanvasElement[] | null {
  const isPrefix = drawnElements.every((element, index) => element === elements[index]);
  return isPrefix ? elements.slice(drawnElements.length) : null;
}
