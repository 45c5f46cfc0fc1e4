import {
  drawEllipse,
  drawHills,
  drawLens,
  drawMist,
  drawOutline,
  drawRocks,
  drawSparks,
  drawTaper,
  repeatShape,
  type DrawingContext,
  type Layer,
} from '../drawing/index.ts';

const CONE_HEIGHT = 100;
const CONE = 'm-115 0q70-30 100-100l8 3l7-2l8 3l7-4q30 70 100 100z';
const LAVA_FLOW =
  'm-15 0l8 3l7-2l8 3l7-4l3 8c-8 14 14 24 10 40q2 14 18 30q-22-14-22-30c2-14-18-22-16-36' +
  'c-10 10 2 22-3 36s8 28 2 48c0-20-14-32-7-48s-6-24-6-36c0 16-16 22-15 34q-2 12-16 22' +
  'q12-12 12-24c0-12 16-24 7-36z';

export function drawVolcano(context: DrawingContext): Layer[] {
  const { top, bottom, foregroundScale, getRandom, getGroundY, repeatAcross, repeatBeside } =
    context;
  const farY = getGroundY(0.08);
  let smoke = '';
  let lava = '';
  let ejecta = '';
  const cones = repeatBeside(140, 190, (x) => {
    const scale = getRandom(0.6, 1);
    const craterY = farY - CONE_HEIGHT * scale;
    smoke += repeatShape(26, (index) =>
      drawEllipse(
        x + Math.sign(x) * index ** 2 * 0.09 + getRandom(-1, 1) * (3 + index),
        craterY - index * 5,
        7 + index * getRandom(0.4, 0.9),
      ),
    );
    lava += drawOutline(LAVA_FLOW, x, craterY, scale);
    ejecta += repeatShape(30, () => {
      const altitude = getRandom(1, 6.5) ** 2 * scale;
      const offset = getRandom(-1, 1) * (9 + altitude * 0.5);
      return drawEllipse(x + offset, craterY - altitude, getRandom(0.4, 1.4));
    });
    return drawOutline(CONE, x, farY, scale);
  });
  const crust = repeatAcross(16, (x) =>
    drawLens(
      x,
      getGroundY(getRandom(0.45, 0.72)),
      getRandom(14, 44) * foregroundScale,
      2.6 * foregroundScale,
    ),
  );
  const spires = repeatBeside(135, 26, (x) =>
    drawTaper(
      [x, bottom + 8],
      [x + getRandom(-14, 14), bottom - getRandom(22, 72) * foregroundScale],
      30 * foregroundScale,
    ),
  );

  return [
    { paint: 'near', path: smoke, opacity: 0.55 },
    { paint: 'accent', path: ejecta },
    { paint: 'middle', path: cones + drawRocks(context, farY, 8, 16) },
    { paint: 'beam', path: lava },
    drawMist(context, getGroundY(0.24), 44, 0.75),
    {
      paint: 'near',
      path: drawRocks(context, getGroundY(0.34), 11 * foregroundScale, 15 * foregroundScale),
    },
    { paint: 'glow', path: drawHills(context, getGroundY(0.48), 7 * foregroundScale, 50) },
    {
      paint: 'beam',
      path: drawHills(context, getGroundY(0.54), 8 * foregroundScale, 60),
      opacity: 0.7,
    },
    { paint: 'middle', path: crust },
    {
      paint: 'ink',
      path:
        spires + drawRocks(context, getGroundY(0.84), 15 * foregroundScale, 20 * foregroundScale),
    },
    ...drawSparks(context, top, 3400),
  ];
}
