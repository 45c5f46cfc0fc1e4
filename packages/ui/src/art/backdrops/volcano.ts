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

export function drawVolcano(context: DrawingContext): Layer[] {
  const { top, bottom, foregroundScale, getRandom, getGroundY, repeatAcross, repeatBeside } =
    context;
  const farY = getGroundY(0.08);
  let smoke = '';
  let lava = '';
  let jets = '';
  const cones = repeatBeside(138, 190, (x) => {
    const scale = getRandom(0.6, 1.15);
    const craterY = farY - CONE_HEIGHT * scale + 3;
    smoke += repeatShape(26, (index) =>
      drawEllipse(
        x + Math.sign(x) * index ** 2 * 0.09 + getRandom(-1, 1) * (3 + index),
        craterY - index * 5,
        7 + index * getRandom(0.4, 0.9),
      ),
    );
    lava += repeatShape(4, (index) => {
      const offset = (index - 1.5) * 7 * scale;
      const length = getRandom(45, 95) * scale;
      return drawTaper(
        [x + offset, craterY],
        [x + offset * (1 + length / 26), craterY + length],
        7 * scale,
        offset * 0.7,
      );
    });
    jets += repeatShape(7, (index) => {
      const offset = (index - 3) * 3 * scale;
      return drawTaper(
        [x + offset, craterY + 3],
        [x + offset * 2.6, craterY - getRandom(10, 32) * scale],
        5 * scale,
        -offset * 0.5,
      );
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
    { paint: 'accent', path: jets },
    { paint: 'middle', path: cones + drawRocks(context, farY, 8, 16) },
    { paint: 'beam', path: lava },
    drawMist(context, getGroundY(0.24), 44, 0.75),
    {
      paint: 'near',
      path: drawRocks(context, getGroundY(0.34), 11 * foregroundScale, 15 * foregroundScale),
    },
    { paint: 'glow', path: drawHills(context, getGroundY(0.48), 7 * foregroundScale, 50) },
    { paint: 'beam', path: drawHills(context, getGroundY(0.54), 8 * foregroundScale, 60) },
    { paint: 'middle', path: crust },
    {
      paint: 'ink',
      path:
        spires + drawRocks(context, getGroundY(0.84), 15 * foregroundScale, 20 * foregroundScale),
    },
    ...drawSparks(context, top, 3400),
  ];
}
