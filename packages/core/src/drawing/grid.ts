import type { DrawCommand } from './drawCommands.ts';
import { getDistance, type Point, type Rectangle, type Vertex } from './geometry.ts';

/** Hexagons form rows if a corner points up, and columns if an edge does. */
export type GridShape = 'square' | 'hexRows' | 'hexColumns';

export interface Grid {
  shape: GridShape;
  /** The distance between the centres of adjacent cells, in scene units. */
  cellSize: number;
  /** The top left corner of one cell's `cellSize` square. */
  origin: Point;
  isVisible: boolean;
  isSnapping: boolean;
}

const HEX_ROW_SPACING = Math.sqrt(3) / 2;
const HEX_RADIUS = 1 / Math.sqrt(3);
/** A denser grid would only tint the picture, so it is not drawn. */
const MAX_DRAWN_CELL_COUNT = 14_000;
const LINE_WIDTH_RATIO = 1 / 48;

/** Grid units are cells, measured from a cell's centre. Columns are transposed to rows. */
function toGridUnits({ shape, cellSize, origin }: Grid, point: Point): Point {
  const x = (point.x - origin.x) / cellSize - 0.5;
  const y = (point.y - origin.y) / cellSize - 0.5;
  return shape === 'hexColumns' ? { x: y, y: x } : { x, y };
}

function toSceneUnits({ shape, cellSize, origin }: Grid, point: Point): Point {
  const { x, y } = shape === 'hexColumns' ? { x: point.y, y: point.x } : point;
  return { x: origin.x + (x + 0.5) * cellSize, y: origin.y + (y + 0.5) * cellSize };
}

/** Returns the centre of the cell that contains `point`. The result is in grid units. */
function findCell(grid: Grid, point: Point): Point {
  const position = toGridUnits(grid, point);
  if (grid.shape === 'square') return { x: Math.round(position.x), y: Math.round(position.y) };

  const findCellInRow = (row: number): Point => ({
    x: Math.round(position.x - row / 2) + row / 2,
    y: row * HEX_ROW_SPACING,
  });
  const above = findCellInRow(Math.floor(position.y / HEX_ROW_SPACING));
  const below = findCellInRow(Math.ceil(position.y / HEX_ROW_SPACING));
  return getDistance(position, above) <= getDistance(position, below) ? above : below;
}

export function getCellCenter(grid: Grid, point: Point): Point {
  return toSceneUnits(grid, findCell(grid, point));
}

/** Returns the nearest corner of a square or centre of a hexagon, or `point` if snapping is off. */
export function snapToGrid(grid: Grid, point: Point): Point {
  if (!grid.isSnapping) return { x: point.x, y: point.y };
  const offset = grid.shape === 'square' ? grid.cellSize / 2 : 0;
  const { x, y } = getCellCenter(grid, { x: point.x + offset, y: point.y + offset });
  return { x: x - offset, y: y - offset };
}

/** Returns the number of steps between the cells of two points. A diagonal step counts as one. */
export function countCellSteps(grid: Grid, from: Point, to: Point): number {
  const fromCell = findCell(grid, from);
  const toCell = findCell(grid, to);
  const deltaX = Math.abs(toCell.x - fromCell.x);
  const deltaY = Math.abs(toCell.y - fromCell.y);
  if (grid.shape === 'square') return Math.max(deltaX, deltaY);

  const rowCount = Math.round(deltaY / HEX_ROW_SPACING);
  return rowCount + Math.max(0, deltaX - rowCount / 2);
}

/** Returns the integers that enclose the range from `start` to `end`. */
function listEnclosingIntegers(start: number, end: number): number[] {
  const first = Math.floor(start);
  return Array.from({ length: Math.ceil(end) - first + 1 }, (_, index) => first + index);
}

function listSquareLines(start: Point, end: Point): Point[][] {
  return [
    ...listEnclosingIntegers(start.x, end.x).map((x) =>
      [start.y, end.y].map((y) => ({ x: x - 0.5, y })),
    ),
    ...listEnclosingIntegers(start.y, end.y).map((y) =>
      [start.x, end.x].map((x) => ({ x, y: y - 0.5 })),
    ),
  ];
}

/** Each hexagon contributes its left edge and its two upper edges. */
function listHexLines(start: Point, end: Point): Point[][] {
  return listEnclosingIntegers(start.y / HEX_ROW_SPACING, end.y / HEX_ROW_SPACING).flatMap((row) =>
    listEnclosingIntegers(start.x - row / 2, end.x - row / 2).map((column) => {
      const x = column + row / 2;
      const y = row * HEX_ROW_SPACING;
      return [
        { x: x - 0.5, y: y + HEX_RADIUS / 2 },
        { x: x - 0.5, y: y - HEX_RADIUS / 2 },
        { x, y: y - HEX_RADIUS },
        { x: x + 0.5, y: y - HEX_RADIUS / 2 },
      ];
    }),
  );
}

export function createGridCommands(grid: Grid, view: Rectangle, color: string): DrawCommand[] {
  const cellCount = (view.width * view.height) / grid.cellSize ** 2;
  if (!grid.isVisible || cellCount > MAX_DRAWN_CELL_COUNT) return [];

  const start = toGridUnits(grid, view);
  const end = toGridUnits(grid, { x: view.x + view.width, y: view.y + view.height });
  const lines = grid.shape === 'square' ? listSquareLines(start, end) : listHexLines(start, end);
  const contours = lines.map((line) =>
    line.map((point): Vertex => {
      const { x, y } = toSceneUnits(grid, point);
      return [x, y];
    }),
  );
  return [{ contours, color, width: grid.cellSize * LINE_WIDTH_RATIO }];
}
