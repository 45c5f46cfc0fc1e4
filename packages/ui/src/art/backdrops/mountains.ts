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

const SLOPE_RATIOS = [0.12, 0.2, 0.33, 0.42, 0.56, 0.66, 0.82, 1];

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
  const peaks = repeatBeside(clearance, maxHeight * 0.95, (x) => {
    const height = maxHeight * getRandom(0.6, 1);
    const summit: Point = [x, y - height];
    const listSlopePoints = (gradient: number, roughness: number): Point[] =>
      SLOPE_RATIOS.map((ratio, index) => {
        const offset =
          Math.sign(gradient) * (-1) ** index * getRandom(0, roughness) * Math.sqrt(ratio);
        return [x + height * (gradient * ratio - offset), y - height * (1 - ratio)];
      });
    const leftSlope = listSlopePoints(-0.8, 0.04).reverse();
    const rightSlope = listSlopePoints(0.8, 0.04);
    const spine = listSlopePoints(Math.sign(x) * -0.2, 0.17);

    litFaces += drawPolygon(
      x > 0 ? [summit, ...spine, ...leftSlope] : [summit, ...rightSlope, ...spine.reverse()],
    );
    return drawPolygon([summit, ...rightSlope, ...leftSlope]);
  });

  return [
    { paint, path: peaks + drawRocks(context, y, 8, 18) },
    { paint: 'beam', path: litFaces, opacity: 0.6 },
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
    ...drawRange(context, 'middle', getGroundY(0.06), 138, 132),
    drawMist(context, getGroundY(0.18), 50, 0.8),
    ...drawRange(context, 'near', getGroundY(0.42), 102, 58 * foregroundScale ** 0.7),
    drawMist(context, getGroundY(0.62), 50, 0.45),
    {
      paint: 'near',
      path: drawRocks(context, getGroundY(0.8), 22 * foregroundScale, 22 * foregroundScale),
    },
    { paint: 'ink', path: drawHills(context, getGroundY(0.93), 8, 80) + pines },
  ];
}
