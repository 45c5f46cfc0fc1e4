import {
  areOverlapping,
  createFrame,
  getBounds,
  getFrameBounds,
  getSegmentDistance,
  inflateRectangle,
  isInsideFrame,
  isInsidePolygon,
  listSegments,
  listShapeContours,
  toPoint,
  type CanvasElement,
  type Rectangle,
  type Segment,
  type SelectableElement,
  type Shape,
  type Vertex,
} from '../../drawing/index.ts';
import { memoizeByReference } from '../../memoize/index.ts';

export function isSelectable(element: CanvasElement): element is SelectableElement {
  return element.type !== 'fog' && element.type !== 'settings';
}

/** For a stroke or a shape, the bounds are those of its centre line. */
export const getElementBounds = memoizeByReference((element: SelectableElement): Rectangle => {
  if (element.type === 'stroke') return getBounds(element.points);
  if (element.type === 'shape') return getBounds(listShapeContours(element).flat());
  return getFrameBounds(element.frame);
});

/** Returns whether `path` comes within `radius` of the element's lines, or ends inside its area. */
export function isElementHit(element: SelectableElement, path: Segment, radius: number): boolean {
  const endPoint = toPoint(path[1]);
  if (element.type !== 'stroke' && element.type !== 'shape') {
    return isInsideFrame(endPoint, element.frame);
  }

  const maxDistance = radius + element.width / 2;
  const pathBounds = inflateRectangle(getBounds(path), maxDistance);
  if (!areOverlapping(getElementBounds(element), pathBounds)) return false;

  const isFilled = element.type === 'shape' && element.fillColor !== null;
  const contours: readonly Vertex[][] =
    element.type === 'stroke' ? [element.points] : listShapeContours(element);
  return contours.some(
    (contour) =>
      (isFilled && isInsidePolygon(endPoint, contour)) ||
      listSegments(contour).some((segment) => getSegmentDistance(segment, path) <= maxDistance),
  );
}

/** Converts a polygon in scene units to the form in which a shape stores it. */
export function createPolygonGeometry(
  vertices: readonly Vertex[],
): Pick<Shape, 'frame' | 'geometry'> {
  const frame = createFrame(inflateRectangle(getBounds(vertices), 0.5));
  const unitVertices = vertices.map(([x, y]): Vertex => [
    (x - frame.center.x) / frame.width,
    (y - frame.center.y) / frame.height,
  ]);
  return { frame, geometry: { kind: 'polygon', unitVertices } };
}
