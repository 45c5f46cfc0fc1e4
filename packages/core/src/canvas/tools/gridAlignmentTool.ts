import {
  createGridCommands,
  getBounds,
  getDistance,
  inflateRectangle,
  toVertex,
  type Grid,
  type Point,
  type Vertex,
} from '../../drawing/index.ts';
import { updateGrid } from '../editing/gridEdits.ts';
import { clearDraft, getGrid, isDrag, type ToolContext, type ToolGesture } from './toolContext.ts';

const ALIGNMENT_CELL_COUNT = 3;

interface Alignment extends Pick<Grid, 'origin' | 'cellSize'> {
  /** The cells that the drag spans. */
  contours: readonly (readonly Vertex[])[];
}

/** The drag runs diagonally across three by three squares. */
function getSquareAlignment(start: Point, end: Point): Alignment {
  const length = Math.max(Math.abs(end.x - start.x), Math.abs(end.y - start.y));
  const x = end.x < start.x ? start.x - length : start.x;
  const y = end.y < start.y ? start.y - length : start.y;
  const cellSize = length / ALIGNMENT_CELL_COUNT;

  const offsets = Array.from({ length: ALIGNMENT_CELL_COUNT + 1 }, (_, index) => index * cellSize);
  const contours = offsets.flatMap((offset) => [
    [0, length].map((distance): Vertex => [x + offset, y + distance]),
    [0, length].map((distance): Vertex => [x + distance, y + offset]),
  ]);
  return { origin: { x, y }, cellSize, contours };
}

/** The drag runs between the centres of two hexagons that are three steps apart in a straight line. */
function getHexAlignment(grid: Grid, start: Point, end: Point): Alignment {
  const cellSize = getDistance(start, end) / ALIGNMENT_CELL_COUNT;
  const origin = { x: start.x - cellSize / 2, y: start.y - cellSize / 2 };

  const area = inflateRectangle(getBounds([start, end].map(toVertex)), cellSize / 4);
  const alignedGrid = { ...grid, origin, cellSize, isVisible: true };
  const [command] = createGridCommands(alignedGrid, area, 'transparent');
  return { origin, cellSize, contours: command?.contours ?? [] };
}

/** Sets the grid from a drag across the cells that are printed on a map. */
export function startGridAlignment(context: ToolContext, start: Point): ToolGesture {
  const grid = getGrid(context);
  let alignment: Alignment | null = null;

  return {
    move(end) {
      if (!isDrag(context, start, end)) return;
      alignment =
        grid.shape === 'square'
          ? getSquareAlignment(start, end)
          : getHexAlignment(grid, start, end);
      context.toolStore.setState({ guide: { contours: alignment.contours } });
    },
    async finish() {
      clearDraft(context);
      if (alignment === null) return;
      const changes = { origin: alignment.origin, cellSize: alignment.cellSize, isVisible: true };
      await context.editor.applyEdit((elements) => updateGrid(elements, changes));
    },
    cancel: () => clearDraft(context),
  };
}
