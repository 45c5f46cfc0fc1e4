import { type Grid, type GridShape, type Point, type Rectangle } from '../../drawing/index.ts';
import { clamp } from '../../math/index.ts';
import { getSceneLayers, type Elements } from '../sceneLayers.ts';
import { setTrueScale } from './displayView.ts';
import { updateSceneSettings } from './elementEdits.ts';

const CELL_SIZE = { min: 2, max: 1000 };
const NUDGE_CELL_RATIO = 1 / 16;

/** Map tokens keep their size in cells, and true scale follows the new cell size. */
export function updateGrid(elements: Elements, changes: Partial<Grid>): Elements {
  const { grid, displayWidthInches } = getSceneLayers(elements).settings;
  const cellSize = clamp(changes.cellSize ?? grid.cellSize, CELL_SIZE.min, CELL_SIZE.max);

  const resizedElements = elements.map((element) => {
    if (element.type !== 'mapToken' || cellSize === grid.cellSize) return element;
    const size = (element.frame.width * cellSize) / grid.cellSize;
    return { ...element, frame: { ...element.frame, width: size, height: size } };
  });
  const nextGrid = { ...grid, ...changes, cellSize };
  return setTrueScale(updateSceneSettings(resizedElements, { grid: nextGrid }), displayWidthInches);
}

/** In cells. Columns of hexagons interlock, so they are less than one cell apart. */
function getColumnSpacing(shape: GridShape): number {
  return shape === 'hexColumns' ? Math.sqrt(3) / 2 : 1;
}

/** Returns the number of the grid's columns that span `area`. */
export function countGridColumns({ shape, cellSize }: Grid, area: Rectangle): number {
  return area.width / cellSize / getColumnSpacing(shape);
}

/** Starts the grid at the top left corner of `area`, with `columnCount` cells across it. */
export function alignGridToArea(
  elements: Elements,
  area: Rectangle,
  columnCount: number,
): Elements {
  const { shape } = getSceneLayers(elements).settings.grid;
  return updateGrid(elements, {
    cellSize: area.width / columnCount / getColumnSpacing(shape),
    origin: { x: area.x, y: area.y },
  });
}

/** Moves the grid by one step. The components of `direction` are -1, 0 or 1. */
export function nudgeGrid(elements: Elements, direction: Point): Elements {
  const { origin, cellSize } = getSceneLayers(elements).settings.grid;
  const distance = cellSize * NUDGE_CELL_RATIO;
  return updateGrid(elements, {
    origin: { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance },
  });
}

export function scaleGrid(elements: Elements, factor: number): Elements {
  const { cellSize } = getSceneLayers(elements).settings.grid;
  return updateGrid(elements, { cellSize: cellSize * factor });
}
