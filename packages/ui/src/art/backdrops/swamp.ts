import {
  drawBranches,
  drawEllipse,
  drawGrass,
  drawLens,
  drawMist,
  drawOutline,
  drawSparks,
  drawStars,
  drawTaper,
  drawWater,
  repeatShape,
  type DrawingContext,
  type Layer,
} from '../drawing/index.ts';
import { HORIZON_Y } from '../viewBounds.ts';

const CATTAIL =
  'm-0.6 0l1.6-30q-1.6 0-1.2-3l0.4-7q0.2-2 1.6-2l0.6-6l0.2 6q1.4 0 1.2 2l-0.4 7q0 3-1.6 3l-1.2 30z';
const LILY_PAD = 'l7 2c-8 3-20 0-16-3s20-3 19 1z';

/** Draws a cypress on stilt roots, with moss hanging from its flat crowns. */
function drawCypress(context: DrawingContext, x: number, y: number, height: number): string {
  const { getRandom } = context;
  const roots = repeatShape(6, (index) => {
    const reach = (index - 2.5) * height * 0.08;
    return drawTaper([x, y - height * 0.2], [x + reach, y + 3], height * 0.06, -reach * 0.35);
  });
  const crowns = repeatShape(4, (index) => {
    const crownX = x + (-1) ** index * height * (0.05 + index * 0.055);
    const crownY = y - height * (1 - index * 0.11);
    const foliage = repeatShape(14, () => {
      const offset = getRandom(-0.15, 0.15) * height;
      const mossX = crownX + offset;
      const moss = drawTaper(
        [mossX, crownY],
        [mossX, crownY + height * getRandom(0.06, 0.24)],
        3,
        getRandom(-2, 2),
      );
      return (
        moss +
        drawEllipse(
          mossX,
          crownY - getRandom(0, height * 0.05 - Math.abs(offset) * 0.3),
          height * 0.055,
          height * 0.022,
        )
      );
    });
    return foliage + drawTaper([x, crownY + height * 0.25], [crownX, crownY - 3], height * 0.035);
  });
  return (
    roots +
    crowns +
    drawTaper([x, y - height * 0.14], [x, y - height], height * 0.085, getRandom(-5, 5))
  );
}

export function drawSwamp(context: DrawingContext): Layer[] {
  const { bottom, foregroundScale, getRandom, getGroundY, repeatAcross, repeatBeside } = context;
  const deadTrees = repeatBeside(
    104,
    40,
    (x) =>
      drawBranches(context, [x, HORIZON_Y + 2], getRandom(45, 85), getRandom(-0.2, 0.2), 2) +
      drawLens(x, HORIZON_Y, 80, 12),
  );
  const cypressY = HORIZON_Y + 32;
  const cypresses = repeatBeside(
    156,
    135,
    (x) =>
      drawCypress(context, x, cypressY, getRandom(160, 200)) + drawLens(x, cypressY + 2, 120, 7),
  );
  const lilyPads = repeatAcross(24, (x) => {
    const depth = getRandom(0.35, 0.95);
    return drawOutline(LILY_PAD, x, getGroundY(depth), (0.3 + depth) * foregroundScale ** 0.7);
  });
  const reeds = repeatBeside(78, 20 * foregroundScale, (x) => {
    const scale = getRandom(0.6, 1.25) * foregroundScale;
    return drawOutline(CATTAIL, x, bottom, scale) + drawGrass(context, x, bottom + 2, 36 * scale);
  });

  return [
    drawStars(context),
    { paint: 'far', path: deadTrees },
    ...drawWater(context),
    drawMist(context, HORIZON_Y + 3, 30, 0.7),
    { paint: 'near', path: cypresses + lilyPads },
    { paint: 'ink', path: reeds },
    ...drawSparks(context, 0, 4200),
  ];
}
