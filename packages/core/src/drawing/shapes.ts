import { memoizeByReference } from '../memoize/index.ts';
import type { DrawnElement, PathElement, Shape, Stroke } from './elements.ts';
import { fromFrameOffset, listFrameCorners, mapUnitVertices } from './frames.ts';
import { closeContour, toVertex, type Vertex } from './geometry.ts';

const CIRCLE_VERTEX_COUNT = 96;
/** The length of an arrowhead, relative to the line width. */
const ARROWHEAD_RATIO = 5;

export const UNIT_CIRCLE = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index): Vertex => {
  const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
  return [Math.cos(angle) / 2, Math.sin(angle) / 2];
});

const UNIT_LINE: Vertex[] = [
  [-0.5, 0],
  [0.5, 0],
];

function createArrowhead({ frame, width }: Shape): Vertex[] {
  const length = Math.min(width * ARROWHEAD_RATIO, frame.width / 2);
  const tipX = frame.width / 2;
  return [
    { x: tipX - length, y: -length * 0.6 },
    { x: tipX, y: 0 },
    { x: tipX - length, y: length * 0.6 },
  ].map((offset) => toVertex(fromFrameOffset(frame, offset)));
}

function createContours(shape: Shape): Vertex[][] {
  const { geometry, frame } = shape;
  switch (geometry.kind) {
    case 'line':
      return [mapUnitVertices(frame, UNIT_LINE)];
    case 'arrow':
      return [mapUnitVertices(frame, UNIT_LINE), createArrowhead(shape)];
    case 'rectangle':
      return [closeContour(listFrameCorners(frame))];
    case 'ellipse':
      return [closeContour(mapUnitVertices(frame, UNIT_CIRCLE))];
    case 'polygon':
      return [closeContour(mapUnitVertices(frame, geometry.unitVertices))];
  }
}

export const listShapeContours = memoizeByReference(createContours);

/** Converts a shape to its fill and its outline. A stroke is drawn as it is. */
export const listDrawnElements = memoizeByReference((element: Stroke | Shape): DrawnElement[] => {
  if (element.type === 'stroke') return [element];

  const { id, color, width, fillColor } = element;
  const contours = listShapeContours(element);
  const outline: PathElement = { type: 'path', id, color, width, contours };
  if (fillColor === null) return [outline];
  return [{ type: 'path', id: `${id} fill`, color: fillColor, width: null, contours }, outline];
});
