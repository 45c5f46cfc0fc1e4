import {
  rotatePoint,
  toVertex,
  type Point,
  type Rectangle,
  type Size,
  type Vertex,
} from './geometry.ts';
import { getBounds, getCenter, listCorners } from './rectangles.ts';

/** A rectangle that is rotated clockwise around `center` by `rotation` radians. */
export interface Frame extends Size {
  center: Point;
  rotation: number;
}

const UNIT_CORNERS = listCorners({ x: -0.5, y: -0.5, width: 1, height: 1 });

export function createFrame(rectangle: Rectangle): Frame {
  const { width, height } = rectangle;
  return { center: getCenter(rectangle), width, height, rotation: 0 };
}

/** Converts `offset`, measured from the centre along the frame's axes, to a scene point. */
export function fromFrameOffset({ center, rotation }: Frame, offset: Point): Point {
  const { x, y } = rotatePoint(offset, rotation);
  return { x: center.x + x, y: center.y + y };
}

export function toFrameOffset({ center, rotation }: Frame, point: Point): Point {
  return rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -rotation);
}

/** Maps vertices from a 1 × 1 square around the origin onto `frame`. */
export function mapUnitVertices(frame: Frame, unitVertices: readonly Vertex[]): Vertex[] {
  return unitVertices.map(([x, y]) =>
    toVertex(fromFrameOffset(frame, { x: x * frame.width, y: y * frame.height })),
  );
}

export function listFrameCorners(frame: Frame): Vertex[] {
  return mapUnitVertices(frame, UNIT_CORNERS);
}

export function getFrameBounds(frame: Frame): Rectangle {
  return getBounds(listFrameCorners(frame));
}

export function isInsideFrame(point: Point, frame: Frame): boolean {
  const { x, y } = toFrameOffset(frame, point);
  return Math.abs(x) <= frame.width / 2 && Math.abs(y) <= frame.height / 2;
}
