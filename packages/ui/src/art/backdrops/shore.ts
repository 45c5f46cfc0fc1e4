import {
  drawClouds,
  drawFlock,
  drawGrass,
  drawHills,
  drawRandomOutline,
  drawStars,
  drawTaper,
  drawWater,
  formatPath,
  repeatShape,
  type DrawingContext,
  type Layer,
  type Point,
} from '../drawing/index.ts';
import { HORIZON_Y } from '../viewBounds.ts';

const FROND_COUNT = 8;
const LEAFLET_COUNT = 11;
const ISLANDS = [
  'm-55 1l18-9l10-17l9-5l8 8l9 2l12 11l16 3l22 7z',
  'm-40 1l5-14l5-3l4 12l8-2l4-26l9-5l14 3l5 18l12 5l14 12z',
];

/** Draws an arching rib with leaflets that hang from it. `angle` is in radians from upright. */
function drawFrond([x, y]: Point, length: number, angle: number): string {
  const getRibPoint = (ratio: number): Point => [
    x + Math.sin(angle) * length * ratio,
    y - Math.cos(angle) * length * ratio + length * 0.45 * ratio ** 2,
  ];
  return repeatShape(LEAFLET_COUNT, (index) => {
    const ratio = index / LEAFLET_COUNT;
    const base = getRibPoint(ratio);
    const [tipX, tipY] = getRibPoint(ratio + 0.2);
    const drop = length * 0.22 * Math.sin(Math.PI * (0.15 + ratio * 0.8));
    return (
      drawTaper(base, [tipX, tipY], length * 0.06) +
      drawTaper(base, [tipX, tipY + drop], length * 0.08)
    );
  });
}

function drawPalm({ getRandom }: DrawingContext, x: number, y: number, crownY: number): string {
  const lean = Math.sign(x) * getRandom(20, 42);
  const middleY = (y + crownY) / 2;
  const trunk = formatPath`M${x + lean - 6} ${y}Q${x + lean - 4} ${middleY} ${x - 2} ${crownY}h4Q${x + lean + 4} ${middleY} ${x + lean + 6} ${y}z`;
  const fronds = repeatShape(FROND_COUNT, (index) =>
    drawFrond([x, crownY], getRandom(42, 54), (index - 3.5) * 0.56 + getRandom(-0.12, 0.12)),
  );
  return trunk + fronds;
}

export function drawShore(context: DrawingContext): Layer[] {
  const { bottom, foregroundScale, getRandom, getGroundY, repeatBeside } = context;
  const islands = repeatBeside(125, 130, (x) =>
    drawRandomOutline(context, ISLANDS, x, HORIZON_Y, getRandom(0.7, 1.2)),
  );
  const palms = repeatBeside(142, 105, (x) => drawPalm(context, x, bottom, getRandom(-70, 10)));
  const grass = repeatBeside(85, 22 * foregroundScale, (x) =>
    drawGrass(context, x, bottom, getRandom(16, 32) * foregroundScale),
  );

  return [
    drawStars(context),
    drawClouds(context),
    drawFlock(context),
    { paint: 'far', path: islands },
    ...drawWater(context),
    {
      paint: 'glow',
      path: drawHills(context, getGroundY(0.66), 9 * foregroundScale, 50),
      opacity: 0.5,
    },
    {
      paint: 'light',
      path: drawHills(context, getGroundY(0.72), 6 * foregroundScale, 34),
      opacity: 0.4,
    },
    { paint: 'near', path: drawHills(context, getGroundY(0.76), 8 * foregroundScale, 90) },
    {
      paint: 'ink',
      path: palms + grass + drawHills(context, bottom - 1, 9 * foregroundScale, 110),
    },
  ];
}
