import {
  drawBranches,
  drawEllipse,
  drawHills,
  drawMist,
  drawOutline,
  drawPolygon,
  drawTaper,
  listScatteredPoints,
  repeatShape,
  type DrawingContext,
  type Layer,
  type Point,
} from '../drawing/index.ts';

const FISH = 'm-7 0q6-6 12-1l4-3l-1 4l1 4l-4-3q-6 5-12-1z';
const KELP = 'm-2 0c-9-18 7-26-1-44s6-26 1-38q-3-9 4-18q-2 9 2 17c6 14-7 21 1 38s-7 27-2 45z';
const SPONGES = 'm-9 0l-5-17l6-2l4 12l0-21h7l0 19l5-12l6 2l-6 19z';

export function drawReef(context: DrawingContext): Layer[] {
  const { top, bottom, foregroundScale, getRandom, getGroundY, repeatAcross, repeatBeside } =
    context;
  const rays = repeatAcross(52, (x) => {
    const width = getRandom(6, 26);
    return drawPolygon([
      [x, top],
      [x + width, top],
      [(x + width) * 1.8, 110],
      [x * 1.8, 110],
    ]);
  });
  const shoals = repeatBeside(132, 120, (x) => {
    const y = getRandom(top + 35, -30);
    return repeatShape(8, (index) =>
      drawOutline(FISH, x + getRandom(-32, 32), y + index * 5 - 20, getRandom(0.45, 0.8)),
    );
  });
  const bubbles = listScatteredPoints(context, top, bottom, 3600).map(([x, y]) =>
    drawEllipse(x, y, getRandom(0.7, 2.8)),
  );
  const drawBed = (depth: number, clearance: number, scale: number): string =>
    drawHills(context, getGroundY(depth), 6 + depth * 12 * foregroundScale, 45) +
    repeatBeside(clearance, 26 * scale, (x) =>
      drawOutline(KELP, x, getGroundY(depth), scale * getRandom(0.6, 1.15)),
    );
  const corals = repeatAcross(58 * foregroundScale, (x) => {
    const base: Point = [x, getGroundY(0.74)];
    const length = getRandom(26, 42) * foregroundScale;
    if (getRandom(0, 1) < 0.35) return drawOutline(SPONGES, ...base, length / 32);
    return repeatShape(3, (index) => drawBranches(context, base, length, (index - 1) * 0.55, 2));
  });
  const anemones = repeatAcross(70 * foregroundScale, (x) => {
    const length = getRandom(20, 32) * foregroundScale;
    return repeatShape(9, (index) => {
      const angle = (index - 4) * 0.26;
      const tip: Point = [x + Math.sin(angle) * length, bottom - Math.cos(angle) * length];
      return drawTaper([x, bottom], tip, length * 0.2, length * 0.2);
    });
  });

  return [
    { paint: 'beam', path: rays, opacity: 0.18 },
    { paint: 'accent', path: shoals, opacity: 0.55 },
    { paint: 'haze', path: drawBed(0.08, 92, 0.7) },
    drawMist(context, getGroundY(0.25), 50, 0.6),
    { paint: 'middle', path: drawBed(0.42, 122, 1.3) },
    { paint: 'glow', path: corals },
    { paint: 'near', path: drawHills(context, getGroundY(0.74), 10 * foregroundScale, 36) },
    { paint: 'ink', path: drawBed(1, 178, 2.1) + anemones },
    { paint: 'light', path: bubbles.join(''), opacity: 0.28 },
  ];
}
