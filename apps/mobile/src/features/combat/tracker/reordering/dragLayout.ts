import { sumValues } from '@tableside/core/math';

export interface DragLayout {
  toIndex: number;
  /** Each row's displacement from its position in the normal flow. */
  offsets: number[];
}

/** Returns the index of the row that contains `y`, or -1 if `y` is below the last row. */
export function findRowIndex(heights: readonly number[], y: number): number {
  let bottom = 0;
  return heights.findIndex((height) => {
    bottom += height;
    return y < bottom;
  });
}

/**
 * Positions the rows while the one at `fromIndex` is dragged by `distance`, which is clamped to the
 * list. Another row is displaced once the dragged row's leading edge has passed its midpoint.
 */
export function computeDragLayout(
  heights: readonly number[],
  fromIndex: number,
  distance: number,
): DragLayout {
  const draggedHeight = heights[fromIndex] ?? 0;
  const startTop = sumValues(heights.slice(0, fromIndex));
  const maxTop = sumValues(heights) - draggedHeight;
  const draggedTop = Math.max(0, Math.min(maxTop, startTop + distance));

  const layout: DragLayout = { toIndex: fromIndex, offsets: [] };
  let top = 0;
  for (const [index, height] of heights.entries()) {
    const midpoint = top + height / 2;
    let direction = 0;
    if (index < fromIndex && draggedTop < midpoint) direction = 1;
    if (index > fromIndex && draggedTop + draggedHeight > midpoint) direction = -1;
    layout.offsets.push(index === fromIndex ? draggedTop - startTop : direction * draggedHeight);
    layout.toIndex -= direction;
    top += height;
  }
  return layout;
}
