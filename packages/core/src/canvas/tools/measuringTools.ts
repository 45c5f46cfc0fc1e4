import {
  countCellSteps,
  getCellCenter,
  getDistance,
  toVertex,
  type Grid,
  type Point,
  type Vertex,
} from '../../drawing/index.ts';
import { updateGrid } from '../editing/gridEdits.ts';
import { clearDraft, getGrid, isDrag, type ToolContext, type ToolGesture } from './toolContext.ts';

const FEET_PER_CELL = 5;
const ALIGNMENT_CELL_COUNT = 3;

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

function createAlignmentLines({ origin, cellSize }: Pick<Grid, 'origin' | 'cellSize'>): Vertex[][] {
  const { x, y } = origin;
  const length = cellSize * ALIGNMENT_CELL_COUNT;
  const offsets = Array.from({ length: ALIGNMENT_CELL_COUNT + 1 }, (_, index) => index * cellSize);
  return offsets.flatMap((offset) => [
    [0, length].map((distance): Vertex => [x + offset, y + distance]),
    [0, length].map((distance): Vertex => [x + distance, y + offset]),
  ]);
}

/** Sets the grid from a drag across three by three of the squares that are printed on a map. */
export function startGridAlignment(context: ToolContext, start: Point): ToolGesture {
  let alignment: Pick<Grid, 'origin' | 'cellSize'> | null = null;

  return {
    move(sample) {
      if (!isDrag(context, start, sample)) return;
      const length = Math.max(Math.abs(sample.x - start.x), Math.abs(sample.y - start.y));
      const origin = {
        x: sample.x < start.x ? start.x - length : start.x,
        y: sample.y < start.y ? start.y - length : start.y,
      };
      alignment = { origin, cellSize: length / ALIGNMENT_CELL_COUNT };
      context.toolStore.setState({ guide: { contours: createAlignmentLines(alignment) } });
    },
    async finish() {
      clearDraft(context);
      if (alignment === null) return;
      const changes = { ...alignment, isVisible: true };
      await context.editor.applyEdit((elements) => updateGrid(elements, changes));
    },
    cancel: () => clearDraft(context),
  };
}
