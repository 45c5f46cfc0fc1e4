export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** Maps scene units to screen units: screen = scene × scale + offset. */
export interface ViewTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** Returns the transform that centres `viewport` in `screenSize`, as large as fits. */
export function fitViewport(viewport: Rectangle, screenSize: Size): ViewTransform {
  const scale = Math.min(screenSize.width / viewport.width, screenSize.height / viewport.height);
  return {
    scale,
    offsetX: screenSize.width / 2 - (viewport.x + viewport.width / 2) * scale,
    offsetY: screenSize.height / 2 - (viewport.y + viewport.height / 2) * scale,
  };
}

export function toScenePoint(
  screenPoint: Point,
  { scale, offsetX, offsetY }: ViewTransform,
): Point {
  return { x: (screenPoint.x - offsetX) / scale, y: (screenPoint.y - offsetY) / scale };
}

export function toScreenRectangle(rectangle: Rectangle, transform: ViewTransform): Rectangle {
  const { scale, offsetX, offsetY } = transform;
  return {
    x: rectangle.x * scale + offsetX,
    y: rectangle.y * scale + offsetY,
    width: rectangle.width * scale,
    height: rectangle.height * scale,
  };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export interface Segment {
  start: Point;
  end: Point;
}

function getPointDistance(point: Point, { start, end }: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const ratio = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  return Math.hypot(start.x + ratio * deltaX - point.x, start.y + ratio * deltaY - point.y);
}

function getCrossProduct({ start, end }: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function isCrossingLine(segment: Segment, line: Segment): boolean {
  return getCrossProduct(line, segment.start) * getCrossProduct(line, segment.end) < 0;
}

export function getSegmentDistance(first: Segment, second: Segment): number {
  if (isCrossingLine(first, second) && isCrossingLine(second, first)) return 0;
  return Math.min(
    getPointDistance(first.start, second),
    getPointDistance(first.end, second),
    getPointDistance(second.start, first),
    getPointDistance(second.end, first),
  );
}
