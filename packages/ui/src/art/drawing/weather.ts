import { HORIZON_Y, MOON_RADIUS } from '../viewBounds.ts';
import type { DrawingContext, Layer } from './context.ts';
import { drawEllipse, drawOutline, repeatShape, type Point } from './shapes.ts';
import { drawBand, drawRandomOutline } from './terrain.ts';

/** Keeps mist off the upper part of the moon. */
const MIN_MIST_Y = HORIZON_Y - 22;
const BIRD = 'q-4-4-10-2q6-5 10-1q4-6 11-3q-7 0-11 6z';
const CLOUDS = [
  'm-55 0q10-4 22-4q5-8 15-6q8-11 21-4q5 2 7 6q10-3 15 3q18 0 32 5q-56 3-112 0z',
  'm-60 0q16-4 34-4q8-7 18-4q10-8 22-2q9-1 13 5q20 1 36 5q-60 3-123 0zm45 7q35-4 72 0q-35 3-72 0z',
];

/** Returns about one random point for each `area`, leaving out those in front of the moon. */
export function listScatteredPoints(
  { left, right, getRandom }: DrawingContext,
  fromY: number,
  toY: number,
  area: number,
): Point[] {
  const pointCount = Math.ceil(((right - left) * (toY - fromY)) / area);
  const points = Array.from({ length: pointCount }, (): Point => [
    getRandom(left, right),
    getRandom(fromY, toY),
  ]);
  return points.filter(([x, y]) => Math.hypot(x, y) > MOON_RADIUS + 8);
}

export function drawStars(context: DrawingContext): Layer {
  const sparkle = 'm0-4q0.5 3.5 4 4q-3.5 0.5-4 4q-0.5-3.5-4-4q3.5-0.5 4-4z';
  const stars = listScatteredPoints(context, context.top, 20, 900).map(([x, y], index) =>
    index % 14 === 0
      ? drawOutline(sparkle, x, y, context.getRandom(0.5, 0.9))
      : drawEllipse(x, y, context.getRandom(0.25, 0.8)),
  );
  return { paint: 'light', path: stars.join(''), opacity: 0.7 };
}

/** Draws points of light with halos, such as fireflies and embers. */
export function drawSparks(context: DrawingContext, fromY: number, area: number): Layer[] {
  const points = listScatteredPoints(context, fromY, context.bottom, area);
  const drawDots = (radius: number): string =>
    points.map(([x, y], index) => drawEllipse(x, y, radius * (1 + (index % 3) * 0.4))).join('');
  return [
    { paint: 'accent', path: drawDots(2.2), opacity: 0.16 },
    { paint: 'accent', path: drawDots(0.7) },
  ];
}

/** Draws thin clouds beside the moon and, in a tall illustration, above it. */
export function drawClouds(context: DrawingContext): Layer {
  const { top, getRandom, repeatBeside } = context;
  const drawCloud = (x: number, y: number): string =>
    drawRandomOutline(context, CLOUDS, x, y, getRandom(0.7, 1.15));
  const sideClouds = repeatBeside(122, 110, (x) => drawCloud(x, getRandom(-85, -5)));
  const highClouds = repeatShape((-top - 110) / 60, (index) =>
    drawCloud((-1) ** index * getRandom(40, 130), -140 - index * 55),
  );
  return { paint: 'accent', path: sideClouds + highClouds, opacity: 0.2 };
}

/** Draws a small group of `outline` in the sky on one side of the moon. */
export function drawFlock({ getRandom }: DrawingContext, outline = BIRD): Layer {
  const side = Math.sign(getRandom(-1, 0.6));
  const path = repeatShape(4, (index) =>
    drawOutline(outline, side * (92 + index * 17), -66 - getRandom(0, 32), getRandom(0.45, 0.85)),
  );
  return { paint: 'near', path };
}

/** Draws mist that is densest at `y`. `height` is multiplied by `foregroundScale`. */
export function drawMist(
  context: DrawingContext,
  y: number,
  height: number,
  opacity: number,
): Layer {
  const scaledHeight = height * context.foregroundScale;
  const fromY = Math.max(MIN_MIST_Y, y - scaledHeight * 0.65);
  return { paint: 'mist', path: drawBand(context, fromY, y + scaledHeight * 0.35), opacity };
}
