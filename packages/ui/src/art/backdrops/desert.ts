import {
  drawClouds,
  drawGround,
  drawHills,
  drawMist,
  drawOutline,
  drawRandomOutline,
  drawStars,
  formatPath,
  type DrawingContext,
  type Layer,
  type Paint,
} from '../drawing/index.ts';

const CACTUS =
  'm-3 0v-18q-11 0-11-10v-9q2.5-5 5 0v8q0 6 6 6v-26q3-6 6 0v19q6 0 6-5v-8q2.5-5 5 0v9q0 9-11 9v25z';
const MESAS = [
  'm-52 0l24-22l3-34l5-4h17l3 5l2 20h4l2-25l6-2l4 4l3 36l27 22z',
  'm-58 0l20-16l4-22l8-3h34l5 5h12l5 21l26 15z',
  'm-46 0l12-18l2-26q14-20 46-12l14 12l4 28l16 16zm30-6h30q2-34-14-36q-18 2-16 36z',
];

/** Draws a row of dunes, each with a lit face that curves away from its crest. */
function drawDunes(context: DrawingContext, paint: Paint, y: number, maxHeight: number): Layer[] {
  const { left, right, getRandom } = context;
  let edge = '';
  let litFaces = '';
  let x = left - getRandom(0, maxHeight * 8);
  while (x < right) {
    const height = maxHeight * getRandom(0.65, 1);
    const reach = height * getRandom(4, 6.5);
    const ascent = formatPath`${x} ${y}c${reach * 0.4} 0 ${reach * 0.7} ${-height} ${reach} ${-height}`;
    edge += `L${ascent}` + formatPath`q${reach * 0.4} ${height} ${reach * 0.8} ${height}`;
    litFaces +=
      `M${ascent}` +
      formatPath`c${-reach * 0.3} ${height * 0.6} ${reach * 0.5} ${height} ${-reach * 0.3} ${height * 1.7}z`;
    x += reach * 1.8;
  }
  return [
    { paint, path: drawGround(context, y, edge) },
    { paint: 'beam', path: litFaces, opacity: 0.6 },
  ];
}

export function drawDesert(context: DrawingContext): Layer[] {
  const { bottom, foregroundScale, getRandom, getGroundY, repeatBeside } = context;
  const farY = getGroundY(0.03);
  const mesas = repeatBeside(128, 105, (x) =>
    drawRandomOutline(context, MESAS, x, farY + 1, getRandom(0.85, 1.4)),
  );
  const cacti = repeatBeside(122, 85, (x) =>
    drawOutline(CACTUS, x, bottom, getRandom(0.9, 1.9) * foregroundScale ** 0.7),
  );

  return [
    drawStars(context),
    drawClouds(context),
    { paint: 'far', path: mesas + drawHills(context, farY, 4, 90) },
    drawMist(context, farY + 8, 50, 0.8),
    ...drawDunes(context, 'haze', getGroundY(0.22), 14 * foregroundScale),
    ...drawDunes(context, 'far', getGroundY(0.5), 21 * foregroundScale),
    ...drawDunes(context, 'near', getGroundY(0.84), 27 * foregroundScale),
    { paint: 'ink', path: cacti + drawHills(context, bottom - 1, 10 * foregroundScale, 120) },
  ];
}
