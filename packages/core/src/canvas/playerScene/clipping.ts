import {
  areOverlapping,
  closeContour,
  getBounds,
  listSegments,
  roundCoordinate,
  type Rectangle,
  type Segment,
  type Vertex,
} from '../../drawing/index.ts';

const RATIO_TOLERANCE = 1e-9;
const MIN_POLYGON_AREA = 0.01;

/** A part of a segment. 0 is the segment's start and 1 is its end. */
type RatioRange = [start: number, end: number];

/** The points for which `direction` × (coordinate on `axis` − `limit`) is not negative. */
interface HalfPlane {
  axis: 0 | 1;
  limit: number;
  direction: 1 | -1;
}

function listHalfPlanes({ x, y, width, height }: Rectangle): HalfPlane[] {
  return [
    { axis: 0, limit: x, direction: 1 },
    { axis: 0, limit: x + width, direction: -1 },
    { axis: 1, limit: y, direction: 1 },
    { axis: 1, limit: y + height, direction: -1 },
  ];
}

function getDepth(vertex: Vertex, { axis, limit, direction }: HalfPlane): number {
  return direction * (vertex[axis] - limit);
}

/** The result has no attributes, which would carry information about both ends. */
function interpolateVertex([[startX, startY], [endX, endY]]: Segment, ratio: number): Vertex {
  return [startX + (endX - startX) * ratio, startY + (endY - startY) * ratio];
}

function roundVertex([x, y]: Vertex): Vertex {
  return [roundCoordinate(x), roundCoordinate(y)];
}

/** Liang–Barsky clipping. */
function clipSegment([start, end]: Segment, area: Rectangle): RatioRange | null {
  const range: RatioRange = [0, 1];
  for (const halfPlane of listHalfPlanes(area)) {
    const startDepth = getDepth(start, halfPlane);
    const endDepth = getDepth(end, halfPlane);
    if (startDepth < 0 && endDepth < 0) return null;

    const crossingRatio = startDepth / (startDepth - endDepth);
    if (startDepth < 0) range[0] = Math.max(range[0], crossingRatio);
    if (endDepth < 0) range[1] = Math.min(range[1], crossingRatio);
  }
  return range[0] < range[1] ? range : null;
}

function listRangesInside(segment: Segment, areas: readonly Rectangle[]): RatioRange[] {
  const bounds = getBounds(segment);
  const ranges = areas
    .filter((area) => areOverlapping(area, bounds))
    .map((area) => clipSegment(segment, area))
    .filter((range) => range !== null)
    .sort(([leftStart], [rightStart]) => leftStart - rightStart);

  const mergedRanges: RatioRange[] = [];
  for (const [start, end] of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && start <= previous[1] + RATIO_TOLERANCE)
      previous[1] = Math.max(previous[1], end);
    else mergedRanges.push([start, end]);
  }
  return mergedRanges;
}

/** Returns the runs of `vertices` that lie inside `areas`, cut exactly at their boundary. */
export function clipPolyline(vertices: readonly Vertex[], areas: readonly Rectangle[]): Vertex[][] {
  const runs: Vertex[][] = [];
  for (const segment of listSegments(vertices)) {
    for (const [startRatio, endRatio] of listRangesInside(segment, areas)) {
      const start =
        startRatio === 0 ? segment[0] : roundVertex(interpolateVertex(segment, startRatio));
      const end = endRatio === 1 ? segment[1] : roundVertex(interpolateVertex(segment, endRatio));
      const run = runs.at(-1);
      if (run?.at(-1) === start) run.push(end);
      else runs.push([start, end]);
    }
  }
  return runs;
}

function clipToHalfPlane(vertices: readonly Vertex[], halfPlane: HalfPlane): Vertex[] {
  return listSegments(closeContour(vertices)).flatMap((edge) => {
    const startDepth = getDepth(edge[0], halfPlane);
    const endDepth = getDepth(edge[1], halfPlane);
    const keptVertices = startDepth >= 0 ? [edge[0]] : [];
    if (startDepth * endDepth >= 0) return keptVertices;
    return [...keptVertices, interpolateVertex(edge, startDepth / (startDepth - endDepth))];
  });
}

function getPolygonArea(vertices: readonly Vertex[]): number {
  const doubledArea = listSegments(closeContour(vertices)).reduce(
    (sum, [[startX, startY], [endX, endY]]) => sum + startX * endY - endX * startY,
    0,
  );
  return Math.abs(doubledArea) / 2;
}

/** Returns the part of a polygon inside each of `areas`, by Sutherland–Hodgman clipping. */
export function clipPolygon(vertices: readonly Vertex[], areas: readonly Rectangle[]): Vertex[][] {
  return areas
    .map((area) => listHalfPlanes(area).reduce(clipToHalfPlane, vertices))
    .filter((part) => getPolygonArea(part) >= MIN_POLYGON_AREA)
    .map((part) => part.map(roundVertex));
}
