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
import { createClearRowCache, type ClearRowCache } from './clearRows.ts';
import type { Lattice } from './rasterizeRegion.ts';
import { intersectSpans, listRanges, shrinkSpans, subtractSpans, type Spans } from './spans.ts';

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

/** The caches of each cell size, kept for as long as the bounds are in use. */
const getRowCaches = memoizeByReference<Rectangle, Map<number, ClearRowCache>>(() => new Map());

function getRowCache(bounds: Rectangle, lattice: Lattice): ClearRowCache {
  const caches = getRowCaches(bounds);
  const cache = caches.get(lattice.cellSize) ?? createClearRowCache(lattice);
  caches.set(lattice.cellSize, cache);
  return cache;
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
  const { cellSize } = lattice;
  if (fog.length === 0) return { bounds, cellSize, revealedAreas: [bounds], coveredAreas: [] };

  const rows = getRowCache(bounds, lattice).listRows(fog);
  // Columns outside the view are dropped first, so that they cannot split a rectangle inside it.
  const innerRow = shrinkSpans([lattice.startColumn, lattice.endColumn]);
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
