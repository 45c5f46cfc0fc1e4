import type { Point, Rectangle, Size } from './geometry.ts';
import { getCenter } from './rectangles.ts';

/** Maps scene units to screen units: screen = scene × scale + offset. */
export interface ViewTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** Returns the transform that shows the scene point `center` in the middle of `screenSize`. */
export function centerView(center: Point, scale: number, screenSize: Size): ViewTransform {
  return {
    scale,
    offsetX: screenSize.width / 2 - center.x * scale,
    offsetY: screenSize.height / 2 - center.y * scale,
  };
}

/** Returns the largest scale at which `size` fits in `bounds`. */
export function getFitScale(size: Size, bounds: Size): number {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

/** Returns the transform that centres `viewport` in `screenSize`, as large as fits. */
export function fitViewport(viewport: Rectangle, screenSize: Size): ViewTransform {
  return centerView(getCenter(viewport), getFitScale(viewport, screenSize), screenSize);
}

/** Multiplies the screen units of `transform` by `factor`, such as a device's pixel ratio. */
export function scaleTransform(transform: ViewTransform, factor: number): ViewTransform {
  const { scale, offsetX, offsetY } = transform;
  return { scale: scale * factor, offsetX: offsetX * factor, offsetY: offsetY * factor };
}

export function toScenePoint(screenPoint: Point, transform: ViewTransform): Point {
  const { scale, offsetX, offsetY } = transform;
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

/** Returns the part of the scene that a screen of `screenSize` shows. */
export function getVisibleRectangle(transform: ViewTransform, screenSize: Size): Rectangle {
  return {
    ...toScenePoint({ x: 0, y: 0 }, transform),
    width: screenSize.width / transform.scale,
    height: screenSize.height / transform.scale,
  };
}
