import type { Stroke, StrokePoint } from './elements.ts';
import { getSegmentLength, type Point } from './geometry.ts';

/** The part of a pen's diameter that depends on its pressure. */
const PRESSURE_SENSITIVITY = 0.7;
/** A turn of more than 80° is a corner. */
const MIN_CURVE_COSINE = 0.17;
/** Half the side of a regular hexagon around a circle of radius 1. */
const HEXAGON_HALF_SIDE = Math.tan(Math.PI / 6);

/** The control points of a closed curve, as x, y, x, y. One array per point would burden the garbage collector. */
export type ClosedCurve = readonly number[];

/** A unit vector along a segment, with the segment's length. */
interface Direction extends Point {
  length: number;
}

function getDirection(start: StrokePoint, end: StrokePoint): Direction {
  const length = getSegmentLength(start, end);
  if (length === 0) return { x: 1, y: 0, length };
  return { x: (end[0] - start[0]) / length, y: (end[1] - start[1]) / length, length };
}

function getRadius({ tool, width }: Stroke, point: StrokePoint): number {
  const sensitivity = tool === 'pen' ? PRESSURE_SENSITIVITY : 0;
  return width * (0.5 + sensitivity * (point[2] - 0.5));
}

/** Returns the control points of a round cap: five corners of the hexagon around it. */
function createCap(point: StrokePoint, direction: Point, signedRadius: number): number[] {
  const x = direction.x * signedRadius;
  const y = direction.y * signedRadius;
  const stepX = x * HEXAGON_HALF_SIDE;
  const stepY = y * HEXAGON_HALF_SIDE;
  // prettier-ignore
  return [
    point[0] - stepX - y, point[1] - stepY + x,
    point[0] + stepX - y, point[1] + stepY + x,
    point[0] + 2 * stepX, point[1] + 2 * stepY,
    point[0] + stepX + y, point[1] + stepY - x,
    point[0] - stepX + y, point[1] - stepY - x,
  ];
}

/** Returns the offset of the outline from a joint, or null if the joint is a corner. */
function getMiterOffset(incoming: Direction, outgoing: Direction, radius: number): Point | null {
  const cosine = incoming.x * outgoing.x + incoming.y * outgoing.y;
  if (cosine < MIN_CURVE_COSINE) return null;

  const scale = radius / (1 + cosine);
  const insetLength = scale * Math.abs(incoming.x * outgoing.y - incoming.y * outgoing.x);
  // The inner edge of a tighter turn would cross itself, and leave a hole in the fill.
  if (2 * insetLength > Math.min(incoming.length, outgoing.length)) return null;
  return { x: -(incoming.y + outgoing.y) * scale, y: (incoming.x + outgoing.x) * scale };
}

/**
 * Returns the curves whose union is the stroke. Each runs from one corner
 * to the next, where their round caps overlap.
 */
export function createStrokeOutline(stroke: Stroke): ClosedCurve[] {
  // A dot is a segment of length 0.
  const points = stroke.points.length === 1 ? [...stroke.points, ...stroke.points] : stroke.points;
  const [firstPoint, secondPoint] = points;
  if (!firstPoint || !secondPoint) return [];

  let incoming = getDirection(firstPoint, secondPoint);
  let forwardEdge = createCap(firstPoint, incoming, -getRadius(stroke, firstPoint));
  const curves: ClosedCurve[] = [];
  let returnEdge: number[] = [];
  points.slice(1).forEach((point, previousIndex) => {
    const radius = getRadius(stroke, point);
    const next = points[previousIndex + 2];
    const outgoing = next ? getDirection(point, next) : incoming;
    const offset = next && getMiterOffset(incoming, outgoing, radius);
    if (offset) {
      forwardEdge.push(point[0] + offset.x, point[1] + offset.y);
      // y is first, because this edge is reversed.
      returnEdge.push(point[1] - offset.y, point[0] - offset.x);
    } else {
      curves.push(forwardEdge.concat(createCap(point, incoming, radius), returnEdge.reverse()));
      forwardEdge = createCap(point, outgoing, -radius);
      returnEdge = [];
    }
    incoming = outgoing;
  });
  return curves;
}
