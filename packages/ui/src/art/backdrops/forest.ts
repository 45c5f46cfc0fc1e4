import {
  drawGrass,
  drawHills,
  drawMist,
  drawPine,
  drawSparks,
  drawStars,
  type DrawingContext,
  type Layer,
} from '../drawing/index.ts';

export function drawForest(context: DrawingContext): Layer[] {
  const { bottom, foregroundScale, getRandom, getGroundY, repeatAcross, repeatBeside } = context;

  function drawTreeRow(depth: number, clearance: number, height: number): string {
    const y = getGroundY(depth);
    const trees = repeatBeside(clearance, height ** 2 / 420 + 5, (x) =>
      drawPine(context, x, y, height * getRandom(0.7, 1.1)),
    );
    return drawHills(context, y, 5 + depth * 12 * foregroundScale, 90) + trees;
  }

  const saplings = repeatAcross(11 * foregroundScale, (x) =>
    drawPine(context, x, getGroundY(0.7), getRandom(16, 34) * foregroundScale),
  );
  const grass = repeatAcross(26 * foregroundScale, (x) =>
    drawGrass(context, x, bottom, getRandom(14, 26) * foregroundScale),
  );

  return [
    drawStars(context),
    { paint: 'haze', path: drawTreeRow(0.04, 86, 62) },
    drawMist(context, getGroundY(0.15), 50, 0.7),
    { paint: 'middle', path: drawTreeRow(0.36, 112, 112) },
    drawMist(context, getGroundY(0.55), 55, 0.4),
    { paint: 'near', path: drawTreeRow(0.7, 146, 150 + 20 * foregroundScale) + saplings },
    { paint: 'ink', path: drawTreeRow(1, 205, 245) + grass },
    ...drawSparks(context, 30, 3200),
  ];
}
