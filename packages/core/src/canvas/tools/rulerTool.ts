import {
  countCellSteps,
  getCellCenter,
  getDistance,
  toVertex,
  type Point,
} from '../../drawing/index.ts';
import { clearDraft, getGrid, type ToolContext, type ToolGesture } from './toolContext.ts';

const FEET_PER_CELL = 5;

/** Counts cells on a visible grid, and otherwise measures the straight line. */
export function startRuler(context: ToolContext, start: Point): ToolGesture {
  const grid = getGrid(context);
  const snapPoint = (point: Point): Point => (grid.isVisible ? getCellCenter(grid, point) : point);

  return {
    move(sample) {
      const end = snapPoint(sample);
      const cellCount = grid.isVisible
        ? countCellSteps(grid, start, end)
        : getDistance(start, end) / grid.cellSize;
      const label = { text: `${Math.round(cellCount * FEET_PER_CELL)} ft`, position: end };
      context.toolStore.setState({
        guide: { contours: [[snapPoint(start), end].map(toVertex)], label },
      });
    },
    // The measurement stays until the next gesture, because the finger was covering it.
    async finish() {},
    cancel: () => clearDraft(context),
  };
}
