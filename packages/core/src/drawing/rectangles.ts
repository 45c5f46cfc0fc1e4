import type { Point, Rectangle, Size, Vertex } from './geometry.ts';

export function getBounds(vertices: readonly Vertex[]): Rectangle {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const vertex of vertices) {
    left = Math.min(left, vertex[0]);
    top = Math.min(top, vertex[1]);
    right = Math.max(right, vertex[0]);
    bottom = Math.max(bottom, vertex[1]);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the corners clockwise from the top left. */
export function listCorners({ x, y, width, height }: Rectangle): Vertex[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function createCenteredRectangle(center: Point, { width, height }: Size): Rectangle {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function inflateRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns the bounds of `rectangles`, or null if there are none. */
export function uniteRectangles(rectangles: readonly Rectangle[]): Rectangle | null {
  return rectangles.length > 0 ? getBounds(rectangles.flatMap(listCorners)) : null;
}

/** Returns null if the intersection has no area. */
export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Rectangles that only touch count as overlapping. */
export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

export function containsPoint(rectangle: Rectangle, { x, y }: Point): boolean {
  return containsRectangle(rectangle, { x, y, width: 0, height: 0 });
}
