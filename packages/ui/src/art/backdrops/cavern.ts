import {
  drawBand,
  drawEllipse,
  drawOutline,
  drawPolygon,
  drawRocks,
  drawSparks,
  drawTaper,
  drawWater,
  type DrawingContext,
  type Layer,
  type Point,
} from '../drawing/index.ts';

const WALL_CORNER_COUNT = 38;
const CRYSTALS = 'm-3 0l-2-22l5-9l5 9l-2 22zm-1 0l-10-11l-1-8l7 4l5 12zm7 0l4-15l8-6l0 9l-8 12z';
const CRYSTAL_FACETS = 'l0-31l5 9l-2 22zm-4 0l-11-19l7 4l5 12zm9 0l10-21l0 9l-8 12z';

/** Draws a rock wall with an opening around the moon, and stalactites along the opening's top. */
function drawWall(context: DrawingContext, radiusX: number, radiusY: number): string {
  const { top, bottom, getRandom } = context;
  const corners = Array.from({ length: WALL_CORNER_COUNT }, (_, index): Point => {
    const angle = (-2 * Math.PI * index) / WALL_CORNER_COUNT;
    const scale = getRandom(0.96, 1.06);
    return [Math.cos(angle) * radiusX * scale, 25 + Math.sin(angle) * radiusY * scale];
  });
  const stalactites = corners
    .filter(([, y]) => y < -15)
    .map(([x, y]) => {
      const length =
        getRandom(0.25, 1) * (Math.abs(x) < 85 ? Math.min(100, Math.max(4, -82 - y)) : 62);
      return drawTaper([x, y - 16], [x, y + length], 9 + length * 0.22);
    });
  return drawBand(context, top - 1, bottom) + drawPolygon(corners) + stalactites.join('');
}

export function drawCavern(context: DrawingContext): Layer[] {
  const { left, top, bottom, foregroundScale, getRandom, getGroundY, repeatBeside } = context;
  const drawWallAt = (ratio: number): string =>
    drawWall(context, 132 + (-left - 116) * ratio, 140 + (-top - 112) * ratio);
  const drawStalagmites = (depth: number, clearance: number, height: number): string =>
    repeatBeside(clearance, height * 0.32, (x) => {
      const y = getGroundY(depth);
      const tip: Point = [x + getRandom(-3, 3), y - height * getRandom(0.25, 1)];
      return drawTaper([x, y], tip, height * 0.3) + drawEllipse(x, y, height * 0.5, height * 0.07);
    });

  let facets = '';
  const crystals = repeatBeside(100, 110, (x) => {
    const y = getGroundY(getRandom(0.9, 0.96));
    const scale = getRandom(0.7, 1.35) * foregroundScale;
    facets += drawOutline(CRYSTAL_FACETS, x, y, scale);
    return drawOutline(CRYSTALS, x, y, scale);
  });

  return [
    { paint: 'haze', path: drawWallAt(0) },
    { paint: 'far', path: drawWallAt(0.3) },
    { paint: 'middle', path: drawWallAt(0.62) },
    ...drawWater(context),
    { paint: 'middle', path: drawStalagmites(0.06, 96, 44) },
    { paint: 'near', path: drawStalagmites(0.45, 142, 88) },
    { paint: 'ink', path: drawWallAt(1.2) },
    { paint: 'glow', path: crystals },
    { paint: 'accent', path: facets, opacity: 0.8 },
    {
      paint: 'ink',
      path:
        drawRocks(context, getGroundY(0.9), 9 * foregroundScale, 16) +
        drawBand(context, bottom - 1, bottom),
    },
    ...drawSparks(context, top, 9000),
  ];
}
