import {
  drawClouds,
  drawFlock,
  drawGround,
  drawLens,
  drawStars,
  formatPath,
  repeatShape,
  type DrawingContext,
  type Layer,
  type Paint,
} from '../drawing/index.ts';

const WAVE_PAINTS: Paint[] = ['haze', 'far', 'middle', 'near', 'ink'];

function drawWaveRow(context: DrawingContext, paint: Paint, rowIndex: number): Layer[] {
  const { left, right, foregroundScale, getRandom, getGroundY } = context;
  const y = getGroundY(0.86 * (rowIndex / 4) ** 1.25) - 4;
  const length = 26 + rowIndex * 15 * foregroundScale;
  const startX = left - getRandom(0, length);
  const crestYs = Array.from(
    { length: (right - startX) / length + 2 },
    () => y - getRandom(0, length * 0.09),
  );
  const drawRow = (troughDepth: number): string => {
    const curves = crestYs.map((crestY, index) => {
      const x = startX + index * length;
      return formatPath`Q${x - length * 0.6} ${y + length * troughDepth} ${x} ${crestY}`;
    });
    return drawGround(context, y, curves.join(''));
  };
  const glints = repeatShape(4, () =>
    drawLens(getRandom(-55, 55), y + length * getRandom(0.14, 0.28), getRandom(16, 50), 1.6),
  );

  return [
    { paint: 'glow', path: drawRow(0.17) },
    { paint: 'accent', path: drawRow(0.17), opacity: 0.6 - rowIndex * 0.15 },
    { paint, path: drawRow(0.25) },
    { paint: 'accent', path: glints, opacity: 0.7 - rowIndex * 0.14 },
  ];
}

export function drawSea(context: DrawingContext): Layer[] {
  return [
    drawStars(context),
    drawClouds(context),
    drawFlock(context),
    ...WAVE_PAINTS.flatMap((paint, rowIndex) => drawWaveRow(context, paint, rowIndex)),
  ];
}
