import {
  drawBand,
  drawClouds,
  drawFlock,
  drawMist,
  drawOutline,
  drawRandomOutline,
  drawRectangle,
  drawStars,
  repeatShape,
  type DrawingContext,
  type Layer,
  type Paint,
} from '../drawing/index.ts';

/** Each roof covers a wall that is `ROOF_WIDTH` wide. */
const ROOF_WIDTH = 20;
const TOWER_ROOFS = [
  'm-13 1q9-12 12.5-32v-11h1l10 3l-10 3v5q3.5 20 12.5 32z',
  'm-10 4l-3-4v-9h5v4h5v-4h6v4h5v-4h5v9l-3 4z',
  'm-11 1c-5-14 8-16 10-23l1-9l1 9c2 7 15 9 10 23z',
  'm-11 1l2-15l3 10l6-34l6 34l3-10l2 15z',
];
const HOUSE_ROOFS = [
  'm-12 1l12-14l5 6v-5h3v8l4 5z',
  'm-12 1l5-9h2v-4h3v4h9l5 9z',
  'm-10 1v-4h3v-3h3v-3h2l2-4l2 4h2v3h3v3h3v4z',
];
const WINDOW = 'm-1.2 0v-3q1.2-2 2.4 0v3z';

export function drawCity(context: DrawingContext): Layer[] {
  const { bottom, foregroundScale, getRandom, getGroundY, repeatAcross, repeatBeside } = context;

  function drawStreet(
    paint: Paint,
    depth: number,
    houseWidth: number,
    towerClearance: number,
    towerHeight: number,
  ): Layer[] {
    const y = getGroundY(depth);
    let windows = '';

    function drawBuilding(roofs: string[], x: number, width: number, height: number): string {
      const scale = width / ROOF_WIDTH;
      windows += repeatShape(Math.ceil(height / scale / 11) * 2, (index) => {
        const windowY = y - height + (8 + Math.floor(index / 2) * 11) * scale;
        const isLit = getRandom(0, 1) < 0.4;
        return isLit ? drawOutline(WINDOW, x + (-1) ** index * 4 * scale, windowY, scale) : '';
      });
      const wall = drawRectangle(x - width / 2, y - height, width, height + 1);
      return wall + drawRandomOutline(context, roofs, x, y - height, scale);
    }

    const houses = repeatAcross(houseWidth * 1.15, (x) =>
      drawBuilding(HOUSE_ROOFS, x, houseWidth, houseWidth * getRandom(0.1, 0.55)),
    );
    const towers = repeatBeside(towerClearance, towerHeight * 0.6, (x) =>
      drawBuilding(
        TOWER_ROOFS,
        x,
        towerHeight * getRandom(0.18, 0.25),
        towerHeight * getRandom(0.55, 1),
      ),
    );
    return [
      { paint, path: houses + towers + drawBand(context, y, bottom) },
      { paint: 'accent', path: windows, opacity: 0.85 },
    ];
  }

  return [
    drawStars(context),
    drawClouds(context),
    drawFlock(context),
    ...drawStreet('haze', 0.1 / foregroundScale, 11, 92, 60),
    drawMist(context, getGroundY(0.3), 44, 0.7),
    ...drawStreet('middle', 0.5, 18 * foregroundScale ** 0.7, 124, 112),
    drawMist(context, getGroundY(0.8), 44, 0.35),
    ...drawStreet('ink', 0.98, 28 * foregroundScale, 212, 165),
  ];
}
