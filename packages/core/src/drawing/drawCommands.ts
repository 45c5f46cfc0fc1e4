import { getStroke } from 'perfect-freehand';
import { memoizeByReference } from '../memoize/index.ts';
import type { DrawnElement } from './elements.ts';
import type { Rectangle, Vertex } from './geometry.ts';
import { inflateRectangle, listCorners } from './rectangles.ts';

export const FOG_COLOR = '#08070a';
/** The longest edge of the bitmap on which fog is drawn. Feathering hides its low resolution. */
export const FOG_BITMAP_EDGE_PX = 480;

const HIGHLIGHTER_ALPHA_HEX = '66';
// Both are relative to a stroke's width. Drawing time is proportional to the number of vertices,
// and the curve through the remaining ones looks the same.
const MIN_POINT_SPACING = 0.75;
const MIN_VERTEX_SPACING = 0.3;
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
  /** Uses the inner vertices as the control points of a curve. */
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

export function tracePath({ contours, isSmooth }: PathGeometry, builder: PathBuilder): void {
  for (const contour of contours) {
    contour.forEach((vertex, index) => {
      const x = vertex[0];
      const y = vertex[1];
      const next = contour[index + 1];
      if (index === 0) builder.moveTo(x, y);
      else if (!isSmooth || !next) builder.lineTo(x, y);
      else builder.quadraticCurveTo(x, y, (x + next[0]) / 2, (y + next[1]) / 2);
    });
  }
}

/** Keeps the first and the last vertex. */
function dropCloseVertices<Item extends Vertex>(
  vertices: readonly Item[],
  minDistance: number,
): Item[] {
  let previous: Vertex = [Infinity, Infinity];
  return vertices.filter((vertex, index) => {
    const squaredDistance = (vertex[0] - previous[0]) ** 2 + (vertex[1] - previous[1]) ** 2;
    if (squaredDistance < minDistance ** 2 && index < vertices.length - 1) return false;
    previous = vertex;
    return true;
  });
}

export const createDrawCommand = memoizeByReference((element: DrawnElement): DrawCommand => {
  const { color } = element;
  if (element.type === 'path') return { contours: element.contours, color, width: element.width };

  const isHighlighter = element.tool === 'highlighter';
  const points = dropCloseVertices(element.points, element.width * MIN_POINT_SPACING);
  const outline = getStroke(points, {
    size: element.width,
    thinning: isHighlighter ? 0 : 0.7,
    streamline: 0.2,
    simulatePressure: false,
    last: true,
  });
  return {
    contours: [dropCloseVertices(outline, element.width * MIN_VERTEX_SPACING)],
    color: isHighlighter ? color + HIGHLIGHTER_ALPHA_HEX : color,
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
