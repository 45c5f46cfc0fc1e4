import { HORIZON_Y, type Bounds } from '../viewBounds.ts';

/** The height of the ground at which `foregroundScale` is 1. */
const BASE_GROUND_HEIGHT = 72;

/** A palette colour, or a gradient: `mist` fades at both edges and `beam` fades downwards. */
export type Paint =
  'light' | 'accent' | 'glow' | 'haze' | 'far' | 'middle' | 'near' | 'ink' | 'mist' | 'beam';

export interface Layer {
  paint: Paint;
  /** SVG path data. Solid shapes run clockwise, so that they merge; holes run anticlockwise. */
  path: string;
  opacity?: number;
}

export interface DrawingContext extends Bounds {
  /** Enlarges the foreground of a tall illustration. */
  foregroundScale: number;
  getRandom: (min: number, max: number) => number;
  /** Maps `depth`, from 0 at the horizon to 1 at the bottom edge, to a y coordinate. */
  getGroundY: (depth: number) => number;
  /** Joins shapes that are about `spacing` apart across the whole width. */
  repeatAcross: (spacing: number, drawShape: (x: number) => string) => string;
  /** Joins shapes on both sides of the figure, from `clearance` outwards. */
  repeatBeside: (clearance: number, spacing: number, drawShape: (x: number) => string) => string;
}

export function createDrawingContext(bounds: Bounds, seed: number): DrawingContext {
  const groundHeight = bounds.bottom - HORIZON_Y;
  // A linear congruential generator. Core's generator would add its libraries to the display page.
  let state = Math.imul(seed + 1, 0x9e3779b1);

  function getRandom(min: number, max: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (max - min) * (state / 2 ** 32);
  }

  function listPositions(start: number, end: number, spacing: number): number[] {
    const positions = [];
    for (let x = start; x < end; x += spacing * getRandom(0.7, 1.3)) positions.push(x);
    return positions;
  }

  return {
    ...bounds,
    foregroundScale: (groundHeight / BASE_GROUND_HEIGHT) ** 0.7,
    getRandom,
    getGroundY: (depth) => HORIZON_Y + groundHeight * depth,
    repeatAcross(spacing, drawShape) {
      const start = bounds.left - spacing * getRandom(0.5, 1);
      return listPositions(start, bounds.right + spacing * 1.3, spacing)
        .map(drawShape)
        .join('');
    },
    repeatBeside(clearance, spacing, drawShape) {
      const listDistances = (edge: number): number[] =>
        listPositions(clearance * getRandom(1, 1.15), edge + spacing / 2, spacing);
      const leftPositions = listDistances(-bounds.left).map((distance) => -distance);
      return [...leftPositions, ...listDistances(bounds.right)].map(drawShape).join('');
    },
  };
}
