import {
  closeContour,
  listCrossings,
  listSegments,
  type FogElement,
  type Segment,
  type Vertex,
} from '../../drawing/index.ts';
import { clamp } from '../../math/index.ts';
import { subtractSpans, uniteSpans, type Spans } from './spans.ts';

/** A thin brush gets thinner strips, so that overlapping strokes still join. */
const STRIPS_PER_BRUSH_RADIUS = 4;
const MAX_STRIPS_PER_ROW = 8;

/** A range of square cells. Cell (0, 0) has its top left corner at the scene's origin. */
export interface Lattice {
  cellSize: number;
  startColumn: number;
  endColumn: number;
  startRow: number;
  endRow: number;
}

/** The part of a fog edit between two heights of one row. Coordinates are fractional cells. */
export interface FogStrip {
  mode: FogElement['mode'];
  top: number;
  bottom: number;
  spans: Spans;
}

/** Returns the range of x that `edge` passes through between `top` and `bottom`. */
function getEdgeRange(
  [[startX, startY], [endX, endY]]: Segment,
  top: number,
  bottom: number,
): Spans {
  if (Math.max(startY, endY) <= top || Math.min(startY, endY) >= bottom) return [];
  const slope = (endX - startX) / (endY - startY);
  return [top, bottom]
    .map((y) => startX + (y - startY) * slope)
    .sort((left, right) => left - right);
}

/** Strips end at each vertex, so that rectangles which share an edge leave no fog between them. */
function listPolygonStrips(
  mode: FogElement['mode'],
  vertices: readonly Vertex[],
  { startRow, endRow }: Lattice,
): FogStrip[] {
  const edges = listSegments(closeContour(vertices));
  const vertexHeights = vertices.map(([, y]) => y);
  const endHeight = Math.min(endRow, Math.max(...vertexHeights));
  const applyEdgeRange = mode === 'cover' ? uniteSpans : subtractSpans;
  const strips: FogStrip[] = [];

  let top = Math.max(startRow, Math.min(...vertexHeights));
  while (top < endHeight) {
    const bottom = Math.min(Math.floor(top) + 1, ...vertexHeights.filter((y) => y > top));
    let spans: Spans = listCrossings(edges, top);
    for (const edge of edges) spans = applyEdgeRange(spans, getEdgeRange(edge, top, bottom));
    strips.push({ mode, top, bottom, spans });
    top = bottom;
  }
  return strips;
}

/** The returned function gives the range of x within `radius` of `segment` at the height `y`. */
function createCapsuleScanner(segment: Segment, radius: number): (y: number) => Spans {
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

  return (y) => {
    const crossings = listCrossings(sides, y);
    for (const [centerX, centerY] of segment) {
      if (Math.abs(y - centerY) > radius) continue;
      const halfChord = Math.sqrt(radius ** 2 - (y - centerY) ** 2);
      crossings.push(centerX - halfChord, centerX + halfChord);
    }
    return crossings.length > 0 ? [Math.min(...crossings), Math.max(...crossings)] : [];
  };
}

function listBrushStrips(
  mode: FogElement['mode'],
  vertices: readonly Vertex[],
  brushRadius: number,
  { startRow, endRow }: Lattice,
): FogStrip[] {
  const idealHeight = 2 ** Math.floor(Math.log2(brushRadius / STRIPS_PER_BRUSH_RADIUS));
  const height = clamp(idealHeight, 1 / MAX_STRIPS_PER_ROW, 1);
  // A strip is scanned along its centre line, from which its points are up to half a height away.
  const radius = brushRadius + (mode === 'cover' ? height : -height) / 2;
  if (radius <= 0) return [];

  const spansByTop = new Map<number, Spans>();
  for (const segment of listSegments(vertices)) {
    const [[, startY], [, endY]] = segment;
    const scanCapsule = createCapsuleScanner(segment, radius);
    const startHeight = Math.max(startRow, Math.min(startY, endY) - radius);
    const endHeight = Math.min(endRow, Math.max(startY, endY) + radius);
    for (let top = Math.floor(startHeight / height) * height; top < endHeight; top += height) {
      spansByTop.set(top, uniteSpans(spansByTop.get(top) ?? [], scanCapsule(top + height / 2)));
    }
  }
  return [...spansByTop].map(([top, spans]) => ({ mode, top, bottom: top + height, spans }));
}

/** The strips of a reveal lie wholly inside its region. The strips of a cover contain its region. */
export function rasterizeFogElement({ mode, region }: FogElement, lattice: Lattice): FogStrip[] {
  const { cellSize, startColumn, endColumn, startRow, endRow } = lattice;
  if (region.kind === 'all') {
    return Array.from({ length: endRow - startRow }, (_, index) => ({
      mode,
      top: startRow + index,
      bottom: startRow + index + 1,
      spans: [startColumn, endColumn],
    }));
  }

  const vertices = region.vertices.map(([x, y]): Vertex => [x / cellSize, y / cellSize]);
  return region.kind === 'brush'
    ? listBrushStrips(mode, vertices, region.radius / cellSize, lattice)
    : listPolygonStrips(mode, vertices, lattice);
}
