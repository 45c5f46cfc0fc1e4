import { clamp } from '@tableside/core/math';

// An illustration's coordinates have their origin at the centre of the moon, with y pointing down.
export const MOON_RADIUS = 100;
export const HORIZON_Y = 72;

const MIN_WIDTH = 310;
const MIN_HEIGHT = 264;
/** Puts the horizon above the lowest third, so that text on the scrim never crosses the moon. */
const MIN_HEIGHT_WITH_SCRIM = 292;
const MIN_TOP_MARGIN = 120;
/** The share of any height beyond the minimum that is added above the moon. */
const SKY_SHARE = 0.58;
/** These limit the number of shapes. A box beyond them is cropped. */
const MIN_ASPECT_RATIO = 0.1;
const MAX_ASPECT_RATIO = 16;

export type FigurePosition = 'center' | 'right';

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns the smallest area of `aspectRatio` that contains the moon, the figure and some ground. */
export function getViewBounds(
  aspectRatio: number,
  figurePosition: FigurePosition,
  hasScrim: boolean,
): Bounds {
  const clampedRatio = clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const minHeight = hasScrim ? MIN_HEIGHT_WITH_SCRIM : MIN_HEIGHT;
  const height = Math.round(Math.max(minHeight, MIN_WIDTH / clampedRatio));
  const width = Math.round(height * clampedRatio);
  const top = -Math.round(MIN_TOP_MARGIN + (height - minHeight) * SKY_SHARE);
  const right = Math.round(
    figurePosition === 'right' ? Math.max(MIN_WIDTH / 2, width * 0.27) : width / 2,
  );
  return { left: right - width, right, top, bottom: top + height };
}
