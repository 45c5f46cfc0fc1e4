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
  let litFaces = '';
  const dunes = context.repeatAcross(maxHeight * 7, (x) => {
    const height = maxHeight * context.getRandom(0.7, 1);
    const reach = height * 5.5;
    const litReach = x > 0 ? -reach : reach;
    litFaces +=
      formatPath`M${x} ${y - height}q${litReach * 0.2} 0 ${litReach} ${height}h${-litReach * 0.9}` +
      formatPath`c${-litReach * 0.5} ${-height * 0.5} ${litReach * 0.15} ${-height * 0.55} ${-litReach * 0.1} ${-height}z`;
    return formatPath`M${x - reach} ${y}q${reach * 0.8} ${-height} ${reach} ${-height}t${reach} ${height}v1H${x - reach}z`;
  });
  return [
    { paint, path: dunes + drawGround(context, y, '') },
    { paint: 'beam', path: litFaces, opacity: 0.5 },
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
    ...drawDunes(context, 'haze', getGroundY(0.3), 15 * foregroundScale),
    ...drawDunes(context, 'far', getGroundY(0.6), 22 * foregroundScale),
    ...drawDunes(context, 'near', getGroundY(0.95), 28 * foregroundScale),
    { paint: 'ink', path: cacti + drawHills(context, bottom - 1, 10 * foregroundScale, 120) },
  ];
}
