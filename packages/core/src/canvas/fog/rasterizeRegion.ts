import {
  closeContour,
  getBounds,
  listCrossings,
  listSegments,
  type FogElement,
  type Segment,
  type Vertex,
} from '../../drawing/index.ts';
import { uniteSpans, type Spans } from './spans.ts';

/** A range of square cells. Cell (0, 0) has its top left corner at the scene's origin. */
export interface Lattice {
  cellSize: number;
  startColumn: number;
  endColumn: number;
  startRow: number;
  endRow: number;
}

/** The cells whose centres lie in a region, by row. */
type Raster = Map<number, Spans>;

/** Adds the cells between `top` and `bottom` for which `listBoundaries(y)` gives ranges of x. */
function addScanlines(
  raster: Raster,
  { cellSize, startRow, endRow }: Lattice,
  [top, bottom]: [number, number],
  listBoundaries: (y: number) => number[],
): void {
  const lastRow = Math.min(endRow - 1, Math.floor(bottom / cellSize));
  for (let row = Math.max(startRow, Math.floor(top / cellSize)); row <= lastRow; row++) {
    const spans = listBoundaries((row + 0.5) * cellSize).map((x) => Math.round(x / cellSize));
    raster.set(row, uniteSpans(raster.get(row) ?? [], spans));
  }
}

function addPolygon(raster: Raster, lattice: Lattice, vertices: readonly Vertex[]): void {
  const edges = listSegments(closeContour(vertices));
  const { y: top, height } = getBounds(vertices);
  addScanlines(raster, lattice, [top, top + height], (y) => listCrossings(edges, y));
}

/** Adds the points within `radius` of `segment`: two circles and the band between them. */
function addCapsule(raster: Raster, lattice: Lattice, segment: Segment, radius: number): void {
  const [[startX, startY], [endX, endY]] = segment;
  const angle = Math.atan2(endY - startY, endX - startX);
  const sides = [radius, -radius].map((distance): Segment => {
    const offsetX = -Math.sin(angle) * distance;
    const offsetY = Math.cos(angle) * distance;
    return [
      [startX + offsetX, startY + offsetY],
      [endX + offsetX, endY + offsetY],
    ];
  });

  const top = Math.min(startY, endY) - radius;
  const bottom = Math.max(startY, endY) + radius;
  addScanlines(raster, lattice, [top, bottom], (y) => {
    const crossings = listCrossings(sides, y);
    for (const [centerX, centerY] of segment) {
      if (Math.abs(y - centerY) > radius) continue;
      const halfChord = Math.sqrt(radius ** 2 - (y - centerY) ** 2);
      crossings.push(centerX - halfChord, centerX + halfChord);
    }
    return crossings.length > 0 ? [Math.min(...crossings), Math.max(...crossings)] : [];
  });
}

/** A reveal includes the cells whose centres it contains. A cover includes every cell that it touches. */
export function rasterizeFogElement({ mode, region }: FogElement, lattice: Lattice): Raster {
  const raster: Raster = new Map();
  const margin = mode === 'cover' ? lattice.cellSize * Math.SQRT1_2 : 0;

  function addPolyline(vertices: readonly Vertex[], radius: number): void {
    for (const segment of listSegments(vertices)) addCapsule(raster, lattice, segment, radius);
  }

  switch (region.kind) {
    case 'all':
      for (let row = lattice.startRow; row < lattice.endRow; row++) {
        raster.set(row, [lattice.startColumn, lattice.endColumn]);
      }
      break;
    case 'brush':
      addPolyline(region.vertices, region.radius + margin);
      break;
    case 'polygon':
      addPolygon(raster, lattice, region.vertices);
      if (margin > 0) addPolyline(closeContour(region.vertices), margin);
  }
  return raster;
}
