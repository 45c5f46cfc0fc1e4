import { clamp } from '../math/index.ts';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** A point in the compact form in which lists of points are stored and transmitted. */
export type Vertex = readonly [x: number, y: number, ...attributes: number[]];

export type Segment = readonly [start: Vertex, end: Vertex];

/** Rounds to a tenth of a scene unit, because every digit is stored and transmitted. */
export function roundCoordinate(value: number): number {
  // Adding 0 turns -0 into 0, which is what JSON would transmit.
  return Math.round(value * 10) / 10 + 0;
}

export function toVertex({ x, y }: Point): Vertex {
  return [roundCoordinate(x), roundCoordinate(y)];
}

export function toPoint([x, y]: Vertex): Point {
  return { x, y };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the clockwise angle of the direction from `from` to `to`, in radians. */
export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Rotates `point` clockwise around the origin by `angle` radians. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function closeContour(vertices: readonly Vertex[]): Vertex[] {
  return [...vertices, ...vertices.slice(0, 1)];
}

/** Returns the segments of a polyline. A single vertex yields one segment of length 0. */
export function listSegments<Item extends Vertex>(vertices: readonly Item[]): [Item, Item][] {
  const starts = vertices.length === 1 ? vertices : vertices.slice(0, -1);
  return starts.map((start, index) => [start, vertices[index + 1] ?? start]);
}

// The next two run for every point of every stroke, so they avoid destructuring and Math.hypot.

export function getSegmentLength(start: Vertex, end: Vertex): number {
  return Math.sqrt((end[0] - start[0]) ** 2 + (end[1] - start[1]) ** 2);
}

export function getVertexDistance(vertex: Vertex, segment: Segment): number {
  const start = segment[0];
  const x = vertex[0] - start[0];
  const y = vertex[1] - start[1];
  const deltaX = segment[1][0] - start[0];
  const deltaY = segment[1][1] - start[1];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const ratio = squaredLength === 0 ? 0 : clamp((x * deltaX + y * deltaY) / squaredLength, 0, 1);
  return Math.sqrt((ratio * deltaX - x) ** 2 + (ratio * deltaY - y) ** 2);
}

function getCrossProduct([[startX, startY], [endX, endY]]: Segment, [x, y]: Vertex): number {
  return (endX - startX) * (y - startY) - (endY - startY) * (x - startX);
}

function isCrossingLine([start, end]: Segment, line: Segment): boolean {
  return getCrossProduct(line, start) * getCrossProduct(line, end) < 0;
}

export function getSegmentDistance(first: Segment, second: Segment): number {
  if (isCrossingLine(first, second) && isCrossingLine(second, first)) return 0;
  return Math.min(
    getVertexDistance(first[0], second),
    getVertexDistance(first[1], second),
    getVertexDistance(second[0], first),
    getVertexDistance(second[1], first),
  );
}

/** Returns the x of each point at which one of `edges` crosses the horizontal line `y`, ascending. */
export function listCrossings(edges: readonly Segment[], y: number): number[] {
  const crossings: number[] = [];
  for (const [[startX, startY], [endX, endY]] of edges) {
    const isCrossing = Math.min(startY, endY) <= y && y < Math.max(startY, endY);
    if (isCrossing) crossings.push(startX + ((y - startY) * (endX - startX)) / (endY - startY));
  }
  return crossings.sort((left, right) => left - right);
}

export function isInsidePolygon({ x, y }: Point, vertices: readonly Vertex[]): boolean {
  const crossings = listCrossings(listSegments(closeContour(vertices)), y);
  return crossings.filter((crossingX) => crossingX < x).length % 2 === 1;
}
