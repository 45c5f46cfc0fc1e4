import {
  drawBand,
  drawBranches,
  drawFlock,
  drawGrass,
  drawHills,
  drawMist,
  drawOutline,
  drawRandomOutline,
  drawSparks,
  drawStars,
  type DrawingContext,
  type Layer,
} from '../drawing/index.ts';

const BAT = 'm0 3q-2-4-5-2q-2-4-8-2q4-7 10-5l2 2l1-2l1 2l2-2q6-2 10 5q-6-2-8 2q-3-2-5 2z';
const RAILING = 'm-0.6 0v-17h-1.4l2-5l2 5h-1.4v17z';
const GRAVESTONES = [
  'm-7 2v-15c0-10 14-10 14 0v15z',
  'm-6 2v-5h4v-15h-6v-4h6v-7h4v7h6v4h-6v15h4v5z',
  'm-8 2l3-18l8-5l6 7l-3 16z',
  'm-1 2l-3-17l-6 1l-0.6-3.6l6-1l-1-6l3.6-0.6l1 6l6-1l0.6 3.6l-6 1l3.4 17.6z',
  'm-6 2v-7h2l1.5-22l2.5-4l2.5 4l1.5 22h2v7z',
];
const RUINS = [
  // A mausoleum with a doorway and two niches.
  'm-30 0v-5h4v-32h-5l29.5-18v-7h-4v-3h4v-5h3v5h4v3h-4v7l29.5 18h-5v32h4v5z' +
    'm23-6h14v-18q-1-8-7-11q-6 3-7 11zm-13-4h5v-22h-5zm35 0h5v-22h-5z',
  // An abbey wall with three lancet windows.
  'm-34 0l3-30v-36l3-14l3 14l17-22l9 12l3 10l7 2l3 14l9 3l2 16l6 4l4 27z' +
    'm14-14h9v-32q0-8-4.5-12q-4.5 4-4.5 12zm14 0h9v-32q0-8-4.5-12q-4.5 4-4.5 12z' +
    'm16 0h8v-16q0-6-4-9q-4 3-4 9zm-18.5-48l5-6l-5-6l-5 6z',
];

export function drawCrypt(context: DrawingContext): Layer[] {
  const { bottom, foregroundScale, getRandom, getGroundY, repeatAcross, repeatBeside } = context;
  const farY = getGroundY(0.04);
  const fenceY = getGroundY(0.2) + 18;
  const ruins = repeatBeside(126, 130, (x) =>
    drawRandomOutline(context, RUINS, x, farY, getRandom(0.95, 1.2)),
  );
  const fence =
    repeatAcross(7, (x) => drawOutline(RAILING, x, fenceY, 1)) +
    drawBand(context, fenceY - 14, fenceY - 14);
  const trees = repeatBeside(205, 210, (x) =>
    drawBranches(context, [x, getGroundY(0.8)], getRandom(170, 205), getRandom(-0.1, 0.1), 3),
  );
  const drawGraves = (depth: number, scale: number): string =>
    drawHills(context, getGroundY(depth), 5 * scale, 70) +
    repeatAcross(44 * scale, (x) =>
      drawRandomOutline(
        context,
        GRAVESTONES,
        x,
        getGroundY(depth) - 1,
        scale * getRandom(0.8, 1.1),
      ),
    );
  const grass = repeatAcross(30 * foregroundScale, (x) =>
    drawGrass(context, x, bottom, 18 * foregroundScale),
  );

  return [
    drawStars(context),
    drawFlock(context, BAT),
    { paint: 'middle', path: ruins + drawHills(context, farY, 5, 90) },
    drawMist(context, fenceY - 12, 46, 0.85),
    { paint: 'middle', path: fence + drawHills(context, fenceY, 5, 80) },
    drawMist(context, getGroundY(0.62), 30, 0.55),
    { paint: 'near', path: trees + drawGraves(0.68, 0.9 * foregroundScale ** 0.7) },
    drawMist(context, getGroundY(0.92), 30, 0.3),
    { paint: 'ink', path: drawGraves(0.98, 1.5 * foregroundScale ** 0.7) + grass },
    ...drawSparks(context, 40, 8000),
  ];
}
