import type { DrawingContext } from './context.ts';
import { drawPolygon, drawTaper, repeatShape, type Point } from './shapes.ts';

export function drawPine(
  { getRandom }: DrawingContext,
  x: number,
  y: number,
  height: number,
): string {
  const tierCount = Math.round(3 + height / 18);
  const listEdgePoints = (side: number): Point[] =>
    Array.from({ length: tierCount }, (_, index): Point[] => {
      const ratio = (index + 1) / tierCount;
      const reach = side * height * 0.2 * ratio * getRandom(0.85, 1.2);
      const tierY = y - height * (0.96 - ratio * 0.9);
      return [
        [x + reach, tierY],
        [x + reach * 0.45, tierY - height * 0.015],
      ];
    }).flat();

  const crown = drawPolygon([
    [x, y - height],
    ...listEdgePoints(1),
    ...listEdgePoints(-1).reverse(),
  ]);
  return crown + drawTaper([x, y + 2], [x, y - height], height * 0.05);
}

export function drawGrass(
  { getRandom }: DrawingContext,
  x: number,
  y: number,
  height: number,
): string {
  return repeatShape(5, (index) => {
    const lean = (index - 2 + getRandom(-0.4, 0.8)) * height * 0.2;
    const tip: Point = [x + lean, y - height * getRandom(0.55, 1)];
    return drawTaper([x + lean * 0.25, y], tip, height * 0.09, -lean * 0.4);
  });
}

/** Draws a leafless tree. `angle` is in radians from upright, and each level adds three limbs. */
export function drawBranches(
  context: DrawingContext,
  [x, y]: Point,
  length: number,
  angle: number,
  levelCount: number,
): string {
  const { getRandom } = context;
  const bend = length * getRandom(-0.2, 0.2);
  const getAxisPoint = (ratio: number): Point => {
    const offset = 2 * ratio * (1 - ratio) * bend;
    return [
      x + Math.sin(angle) * length * ratio + Math.cos(angle) * offset,
      y - Math.cos(angle) * length * ratio + Math.sin(angle) * offset,
    ];
  };
  const stem = drawTaper([x, y], getAxisPoint(1), length * 0.11, bend);
  if (levelCount === 0) return stem;

  const limbs = repeatShape(3, (index) => {
    const turn = Math.sign(bend) * (-1) ** index * getRandom(0.6, 1.05);
    const limbLength = length * (0.52 - index * 0.08);
    return drawBranches(
      context,
      getAxisPoint(0.38 + index * 0.15),
      limbLength,
      angle + turn,
      levelCount - 1,
    );
  });
  return stem + limbs;
}
