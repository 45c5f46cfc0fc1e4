import { HORIZON_Y } from '../viewBounds.ts';
import type { DrawingContext, Layer } from './context.ts';
import { drawLens, drawOutline, drawRectangle, formatPath, repeatShape } from './shapes.ts';

/** Draws a band across the whole width. */
export function drawBand({ left, right }: DrawingContext, fromY: number, toY: number): string {
  return drawRectangle(left - 1, fromY, right - left + 2, toY - fromY + 1);
}

/** Fills the area under `edge`, which is path data that continues from the left edge at `y`. */
export function drawGround(
  { left, right, bottom }: DrawingContext,
  y: number,
  edge: string,
): string {
  return (
    formatPath`M${left - 300} ${bottom + 1}V${y}` +
    edge +
    formatPath`H${right + 300}V${bottom + 1}z`
  );
}

/** Draws rolling ground whose crests rise up to `height` above `y`. */
export function drawHills(
  context: DrawingContext,
  y: number,
  height: number,
  spacing: number,
): string {
  let isCrest = context.getRandom(0, 1) < 0.5;
  const edge = context.repeatAcross(spacing, (x) => {
    isCrest = !isCrest;
    const pointY = y - height * (isCrest ? context.getRandom(0.6, 1) : context.getRandom(0, 0.2));
    return formatPath`S${x - spacing * 0.4} ${pointY} ${x} ${pointY}`;
  });
  return drawGround(context, y, edge);
}

/** Draws angular ground whose corners rise up to `height` above `y`. */
export function drawRocks(
  context: DrawingContext,
  y: number,
  height: number,
  spacing: number,
): string {
  const edge = context.repeatAcross(
    spacing,
    (x) => formatPath`L${x} ${y - context.getRandom(0, height)}`,
  );
  return drawGround(context, y, edge);
}

/** Draws one of `outlines`, chosen at random. */
export function drawRandomOutline(
  { getRandom }: DrawingContext,
  outlines: readonly string[],
  x: number,
  y: number,
  scale: number,
): string {
  return drawOutline(outlines[Math.floor(getRandom(0, outlines.length))] ?? '', x, y, scale);
}

/** Draws calm water from the horizon down, with the moon's reflection. */
export function drawWater(context: DrawingContext): Layer[] {
  const { left, right, bottom, foregroundScale, getRandom, getGroundY } = context;
  const rowCount = Math.round(15 * foregroundScale);
  const reflection = repeatShape(rowCount, (index) => {
    const depth = ((index + 1) / rowCount) ** 1.3;
    const width = getRandom(70, 170) * (1 - depth * 0.7);
    return drawLens(getRandom(-22, 22), getGroundY(depth), width, 1.8 + depth * 2.5);
  });
  const ripples = repeatShape(((right - left) / 14) * foregroundScale, () =>
    drawLens(getRandom(left, right), getGroundY(getRandom(0.05, 1)), getRandom(20, 70), 1.4),
  );

  return [
    { paint: 'middle', path: drawBand(context, HORIZON_Y, bottom) },
    { paint: 'beam', path: drawBand(context, HORIZON_Y, getGroundY(0.7)), opacity: 0.22 },
    { paint: 'glow', path: ripples, opacity: 0.6 },
    { paint: 'beam', path: reflection },
  ];
}
