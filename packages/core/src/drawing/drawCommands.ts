import { memoizeByReference } from '../memoize/index.ts';
import type { DrawnElement } from './elements.ts';
import type { Rectangle, Vertex } from './geometry.ts';
import { getBounds, inflateRectangle, listCorners } from './rectangles.ts';
import { createStrokeOutline, type ClosedCurve } from './strokeOutline.ts';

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
  curves?: readonly ClosedCurve[];
  color: string;
  /** The width of a line with round caps and joins, or null to fill the contours. */
  width: number | null;
  /** The standard deviation of a Gaussian blur. */
  blur?: number;
}

export type PathGeometry = Pick<DrawCommand, 'contours' | 'curves'>;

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

/** The curve passes through the midpoint of each pair of consecutive control points. */
function traceClosedCurve(curve: ClosedCurve, builder: PathBuilder): void {
  let x = curve[curve.length - 2] ?? 0;
  let y = curve[curve.length - 1] ?? 0;
  for (let index = 0; index <= curve.length; index += 2) {
    const nextX = curve[index % curve.length] ?? 0;
    const nextY = curve[(index + 1) % curve.length] ?? 0;
    if (index === 0) builder.moveTo((x + nextX) / 2, (y + nextY) / 2);
    else builder.quadraticCurveTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
    x = nextX;
    y = nextY;
  }
}

export function tracePath({ contours, curves = [] }: PathGeometry, builder: PathBuilder): void {
  for (const contour of contours) tracePolyline(contour, builder);
  for (const curve of curves) traceClosedCurve(curve, builder);
}

export const getCommandBounds = memoizeByReference(
  ({ contours, curves = [], width }: DrawCommand): Rectangle => {
    const vertices = contours.flat();
    for (const curve of curves) {
      for (let index = 0; index < curve.length; index += 2) {
        vertices.push([curve[index] ?? 0, curve[index + 1] ?? 0]);
      }
    }
    return inflateRectangle(getBounds(vertices), width ?? 0);
  },
);

/** `element` must come from `simplifyElement`. */
export const createDrawCommand = memoizeByReference((element: DrawnElement): DrawCommand => {
  const { color } = element;
  if (element.type === 'path') return { contours: element.contours, color, width: element.width };

  return {
    contours: [],
    curves: createStrokeOutline(element),
    color: element.tool === 'highlighter' ? color + HIGHLIGHTER_ALPHA_HEX : color,
    width: null,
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
