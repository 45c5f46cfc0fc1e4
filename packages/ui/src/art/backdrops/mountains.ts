import {
  drawClouds,
  drawHills,
  drawMist,
  drawPine,
  drawPolygon,
  drawRocks,
  drawStars,
  type DrawingContext,
  type Layer,
  type Paint,
  type Point,
} from '../drawing/index.ts';

const SLOPE_RATIOS = [0.14, 0.24, 0.42, 0.54, 0.76, 1];

/** Draws peaks beside the figure, with the faces towards the moon lit. */
function drawRange(
  context: DrawingContext,
  paint: Paint,
  y: number,
  clearance: number,
  maxHeight: number,
): Layer[] {
  const { getRandom, repeatBeside } = context;
  let litFaces = '';
  const peaks = repeatBeside(clearance, maxHeight * 1.1, (x) => {
    const height = maxHeight * getRandom(0.72, 1);
    const summit: Point = [x, y - height];
    const listSlopePoints = (gradient: number): Point[] =>
      SLOPE_RATIOS.map((ratio) => [
        x + height * (gradient * ratio + getRandom(-0.07, 0.07)),
        y - height * (1 - ratio),
      ]);
    const leftSlope = listSlopePoints(-0.85).reverse();
    const rightSlope = listSlopePoints(0.85);
    const spine = listSlopePoints(Math.sign(x) * 0.12);

    litFaces += drawPolygon(
      x > 0 ? [summit, ...spine, ...leftSlope] : [summit, ...rightSlope, ...spine.reverse()],
    );
    return drawPolygon([summit, ...rightSlope, ...leftSlope]);
  });

  return [
    { paint, path: peaks + drawRocks(context, y, 8, 18) },
    { paint: 'beam', path: litFaces, opacity: 0.7 },
  ];
}

export function drawMountains(context: DrawingContext): Layer[] {
  const { bottom, foregroundScale, getRandom, getGroundY, repeatAcross } = context;
  const pines = repeatAcross(10 * foregroundScale, (x) => {
    const height = getRandom(12, 24) * foregroundScale * Math.min(2.6, 1 + Math.abs(x) / 140);
    return drawPine(context, x, bottom - 2, height);
  });

  return [
    drawStars(context),
    drawClouds(context),
    ...drawRange(context, 'haze', getGroundY(0.06), 122, 96),
    drawMist(context, getGroundY(0.18), 44, 0.7),
    ...drawRange(context, 'middle', getGroundY(0.4), 180, 160),
    drawMist(context, getGroundY(0.62), 50 * foregroundScale, 0.45),
    {
      paint: 'near',
      path: drawRocks(context, getGroundY(0.8), 22 * foregroundScale, 22 * foregroundScale),
    },
    { paint: 'ink', path: drawHills(context, bottom - 2, 8, 80) + pines },
  ];
}
