import { memoizeByReference } from '../memoize/index.ts';
import type { DrawnElement } from './elements.ts';
import type { Rectangle, Vertex } from './geometry.ts';
import { inflateRectangle, listCorners } from './rectangles.ts';
import { createStrokeOutline } from './strokeOutline.ts';

export const FOG_COLOR = '#08070a';
/** The longest edge of the bitmap on which fog is drawn. Feathering hides its low resolution. */
export const FOG_BITMAP_EDGE_PX = 480;

const HIGHLIGHTER_ALPHA_HEX = '66';
/** The standard deviation of the fog's blur, relative to the longest edge of the view. */
const FOG_BLUR_RATIO = 1 / 230;
/** At this many standard deviations inside its edge, a blurred shape is 98% opaque. */
const FOG_SPREAD = 2;

/** An instruction in scene units. Skia and Canvas 2D each execute it. */
export interface DrawCommand {
  contours: readonly (readonly Vertex[])[];
  color: string;
  /** The width of a line with round caps and joins, or null to fill the contours. */
  width: number | null;
  /** Uses the vertices of each contour as the control points of a closed curve. */
  isSmooth?: boolean;
  /** The standard deviation of a Gaussian blur. */
  blur?: number;
}

export type PathGeometry = Pick<DrawCommand, 'contours' | 'isSmooth'>;

/** The path methods of Canvas 2D that `tracePath` calls. */
export interface PathBuilder {
  moveTo(x: number, y: number): void;
  lineTo(x: number, y: number): void;
  quadraticCurveTo(controlX: number, controlY: number, x: number, y: number): void;
}

function tracePolyline(contour: readonly Vertex[], builder: PathBuilder): void {
  contour.forEach((vertex, index) => {
    if (index === 0) builder.moveTo(vertex[0], vertex[1]);
    else builder.lineTo(vertex[0], vertex[1]);
  });
}

/** The curve passes through the midpoint of each pair of consecutive vertices. */
function traceClosedCurve(contour: readonly Vertex[], builder: PathBuilder): void {
  const first = contour[0];
  const last = contour[contour.length - 1];
  if (!first || !last) return;

  builder.moveTo((last[0] + first[0]) / 2, (last[1] + first[1]) / 2);
  contour.forEach((vertex, index) => {
    const x = vertex[0];
    const y = vertex[1];
    const next = contour[index + 1] ?? first;
    builder.quadraticCurveTo(x, y, (x + next[0]) / 2, (y + next[1]) / 2);
  });
}

export function tracePath({ contours, isSmooth }: PathGeometry, builder: PathBuilder): void {
  const traceContour = isSmooth ? traceClosedCurve : tracePolyline;
  for (const contour of contours) traceContour(contour, builder);
}

/** `element` must come from `simplifyElement`. */
export const createDrawCommand = memoizeByReference((element: DrawnElement): DrawCommand => {
  const { color } = element;
  if (element.type === 'path') return { contours: element.contours, color, width: element.width };

  return {
    contours: createStrokeOutline(element),
    color: element.tool === 'highlighter' ? color + HIGHLIGHTER_ALPHA_HEX : color,
    width: null,
    isSmooth: true,
  };
});

/** The areas grow before they are blurred, so that feathering only darkens the revealed side. */
export function createFogCommands(
  coveredAreas: readonly Rectangle[],
  view: Rectangle,
): DrawCommand[] {
  if (coveredAreas.length === 0) return [];
  const blur = Math.max(view.width, view.height) * FOG_BLUR_RATIO;
  // Past the edge of the view the fog continues further, so that the blur does not thin it there.
  const edgeMargin = 2 * blur;

  const contours = coveredAreas.map((area) =>
    listCorners(inflateRectangle(area, blur * FOG_SPREAD)).map(([x, y]): Vertex => [
      x + edgeMargin * getOverflowSign(x, view.x, view.width),
      y + edgeMargin * getOverflowSign(y, view.y, view.height),
    ]),
  );
  return [{ contours, color: FOG_COLOR, width: null, blur }];
}

/** Returns -1 if `value` is before the range, 1 if it is after it, and otherwise 0. */
function getOverflowSign(value: number, start: number, length: number): number {
  if (value < start) return -1;
  return value > start + length ? 1 : 0;
}

/**
 * Returns the commands that follow `drawnCommands` in `commands`, which a renderer can add to its
 * cached bitmap. Returns null if `drawnCommands` is not a prefix and the bitmap must be redrawn.
 */
export function getAppendedCommands(
  drawnCommands: readonly DrawCommand[],
  commands: readonly DrawCommand[],
): readonly DrawCommand[] | null {
  const isPrefix = drawnCommands.every((command, index) => command === commands[index]);
  return isPrefix ? commands.slice(drawnCommands.length) : null;
}
