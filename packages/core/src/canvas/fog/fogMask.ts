import {
  areOverlapping,
  containsPoint,
  containsRectangle,
  intersectRectangles,
  type FogElement,
  type Point,
  type Rectangle,
} from '../../drawing/index.ts';
import { hasSameItems, memoizeByReference } from '../../memoize/index.ts';
import { rasterizeFogElement, type FogStrip, type Lattice } from './rasterizeRegion.ts';
import {
  intersectSpans,
  listRanges,
  roundSpansInward,
  shrinkSpans,
  subtractSpans,
  uniteSpans,
  type Spans,
} from './spans.ts';

const MAX_CELLS_PER_EDGE = 512;

/**
 * Divides `bounds` into what players may and may not see. A cell that contains any fog is covered,
 * and every revealed point is at least one cell away from the fog.
 */
export interface FogMask {
  bounds: Rectangle;
  /** A power of two, in scene units. */
  cellSize: number;
  revealedAreas: readonly Rectangle[];
  coveredAreas: readonly Rectangle[];
}

/** Includes a border of one cell, which erosion removes. */
function createLattice({ x, y, width, height }: Rectangle, minCellSize: number): Lattice {
  const viewCellSize = Math.max(width, height, 1) / MAX_CELLS_PER_EDGE;
  const cellSize = 2 ** Math.ceil(Math.log2(Math.max(viewCellSize, minCellSize)));
  return {
    cellSize,
    startColumn: Math.floor(x / cellSize) - 1,
    endColumn: Math.ceil((x + width) / cellSize) + 1,
    startRow: Math.floor(y / cellSize) - 1,
    endRow: Math.ceil((y + height) / cellSize) + 1,
  };
}

/** Caches each element's raster for as long as `bounds` is in use. */
const getRasterizer = memoizeByReference((bounds: Rectangle) => {
  const lattice = createLattice(bounds, 0);
  return memoizeByReference((element: FogElement) => rasterizeFogElement(element, lattice));
});

/** Returns the cells of `fullRow` in which no fog remains after `strips` are applied in order. */
function listClearCells(strips: readonly FogStrip[], row: number, fullRow: Spans): Spans {
  const boundaryHeights = new Set<number>();
  for (const { top, bottom } of strips) boundaryHeights.add(top).add(bottom);
  boundaryHeights.delete(row + 1);

  let clearSpans = fullRow;
  for (const y of boundaryHeights) {
    let spans = fullRow;
    for (const strip of strips) {
      const applySpans = strip.mode === 'reveal' ? uniteSpans : subtractSpans;
      if (strip.top <= y && y < strip.bottom) spans = applySpans(spans, strip.spans);
    }
    clearSpans = intersectSpans(clearSpans, spans);
  }
  return roundSpansInward(clearSpans);
}

/** Keeps a cell only if its eight neighbours are present too. */
function erodeRows(rows: readonly Spans[]): Spans[] {
  return rows.map((spans, index) =>
    shrinkSpans(
      intersectSpans(spans, intersectSpans(rows[index - 1] ?? [], rows[index + 1] ?? [])),
    ),
  );
}

/** Converts `rows` to rectangles inside `bounds`. Consecutive equal rows share their rectangles. */
function listAreas(rows: readonly Spans[], lattice: Lattice, bounds: Rectangle): Rectangle[] {
  const { cellSize, startRow } = lattice;
  const areas: Rectangle[] = [];
  let bandStartIndex = 0;

  rows.forEach((spans, index) => {
    const nextSpans = rows[index + 1];
    if (nextSpans && hasSameItems(spans, nextSpans)) return;

    const y = (startRow + bandStartIndex) * cellSize;
    const height = (index + 1 - bandStartIndex) * cellSize;
    for (const [start, end] of listRanges(spans)) {
      const band = { x: start * cellSize, y, width: (end - start) * cellSize, height };
      const area = intersectRectangles(band, bounds);
      if (area) areas.push(area);
    }
    bandStartIndex = index + 1;
  });
  return areas;
}

export function createFogMask(
  fog: readonly FogElement[],
  bounds: Rectangle,
  minCellSize = 0,
): FogMask {
  const lattice = createLattice(bounds, minCellSize);
  const { cellSize, startRow, endRow } = lattice;
  if (fog.length === 0) return { bounds, cellSize, revealedAreas: [bounds], coveredAreas: [] };

  const fullRow = [lattice.startColumn, lattice.endColumn];
  const stripsByRow = Array.from({ length: endRow - startRow }, (): FogStrip[] => []);
  for (const element of fog) {
    const strips =
      minCellSize === 0 ? getRasterizer(bounds)(element) : rasterizeFogElement(element, lattice);
    for (const strip of strips) stripsByRow[Math.floor(strip.top) - startRow]?.push(strip);
  }
  const rows = stripsByRow.map((strips, index) =>
    listClearCells(strips, startRow + index, fullRow),
  );

  // Columns outside the view are dropped first, so that they cannot split a rectangle inside it.
  const innerRow = shrinkSpans(fullRow);
  const revealedRows = erodeRows(rows).map((spans) => intersectSpans(spans, innerRow));
  const coveredRows = revealedRows.map((spans) => subtractSpans(innerRow, spans));
  return {
    bounds,
    cellSize,
    revealedAreas: listAreas(revealedRows, lattice, bounds),
    coveredAreas: listAreas(coveredRows, lattice, bounds),
  };
}

export function isPointRevealed(mask: FogMask, point: Point): boolean {
  return mask.revealedAreas.some((area) => containsPoint(area, point));
}

export function isWhollyRevealed(mask: FogMask, rectangle: Rectangle): boolean {
  return (
    containsRectangle(mask.bounds, rectangle) &&
    !mask.coveredAreas.some((area) => areOverlapping(area, rectangle))
  );
}
