import {
  createCenteredRectangle,
  createFrame,
  getAngle,
  getBounds,
  getDistance,
  isInsideFrame,
  roundCoordinate,
  snapToGrid,
  toVertex,
  type Frame,
  type Point,
  type Shape,
  type Stroke,
  type StrokePoint,
  type TextElement,
} from '../../drawing/index.ts';
import { clamp } from '../../math/index.ts';
import { createId } from '../../random/index.ts';
import { isElementHit, isSelectable } from '../editing/elementGeometry.ts';
import { getSceneLayers } from '../sceneLayers.ts';
import {
  clearDraft,
  DEFAULT_PRESSURE,
  getGrid,
  getToolSize,
  isDrag,
  type PointerSample,
  type ToolContext,
  type ToolGesture,
} from './toolContext.ts';

const CELL_RATIOS = { pen: 0.1, highlighter: 0.4, shape: 0.1, textLine: 0.75 };
const ERASER_RADIUS_POINTS = 12;
const FILL_ALPHA_HEX = '55';

function toStrokePoint({ x, y, pressure }: PointerSample): StrokePoint {
  // Android can report more than 1. iOS divides by the maximum force, which is 0 without a sensor.
  const validPressure = Number.isFinite(pressure) ? clamp(pressure, 0, 1) : DEFAULT_PRESSURE;
  return [roundCoordinate(x), roundCoordinate(y), Math.round(validPressure * 100) / 100];
}

export function startStroke(
  context: ToolContext,
  start: PointerSample,
  tool: Stroke['tool'],
): ToolGesture {
  const edit = context.editor.beginEdit();
  let stroke: Stroke = {
    type: 'stroke',
    id: createId(context.random),
    tool,
    color: context.settings.color,
    width: getToolSize(context, CELL_RATIOS[tool]),
    points: [],
  };

  function move(sample: PointerSample): void {
    stroke = { ...stroke, points: [...stroke.points, toStrokePoint(sample)] };
    edit.previewStroke(stroke);
  }

  move(start);
  return { move, finish: () => edit.commit([...edit.baseElements, stroke]), cancel: edit.cancel };
}

export function createShape(
  context: ToolContext,
  outline: Pick<Shape, 'geometry' | 'frame'>,
): Shape {
  const { color, isFilled } = context.settings;
  const hasArea = outline.geometry.kind !== 'line' && outline.geometry.kind !== 'arrow';
  return {
    type: 'shape',
    id: createId(context.random),
    ...outline,
    color,
    width: getToolSize(context, CELL_RATIOS.shape),
    fillColor: isFilled && hasArea ? color + FILL_ALPHA_HEX : null,
  };
}

export type DraggedShapeKind = 'line' | 'arrow' | 'rectangle' | 'ellipse';

export function createDraggedFrame(kind: DraggedShapeKind, start: Point, end: Point): Frame {
  const frame = createFrame(getBounds([toVertex(start), toVertex(end)]));
  if (kind === 'rectangle' || kind === 'ellipse') return frame;
  return { ...frame, width: getDistance(start, end), height: 0, rotation: getAngle(start, end) };
}

export function startShape(
  context: ToolContext,
  start: Point,
  kind: DraggedShapeKind,
): ToolGesture {
  const edit = context.editor.beginEdit();
  const grid = getGrid(context);
  const corner = snapToGrid(grid, start);
  const emptyFrame = createDraggedFrame(kind, corner, corner);
  const emptyShape = createShape(context, { geometry: { kind }, frame: emptyFrame });
  let draftElements: Shape[] = [];

  return {
    move(sample) {
      const end = snapToGrid(grid, sample);
      const shape = { ...emptyShape, frame: createDraggedFrame(kind, corner, end) };
      draftElements = isDrag(context, corner, end) ? [shape] : [];
      context.toolStore.setState({ draftElements });
    },
    async finish() {
      clearDraft(context);
      if (draftElements.length > 0) await edit.commit([...edit.baseElements, ...draftElements]);
    },
    cancel: () => clearDraft(context),
  };
}

/** Requests the editor for the unlocked text under `start`, or for a new text there. */
export function startText(context: ToolContext, start: Point): ToolGesture {
  const { texts } = getSceneLayers(context.editor.beginEdit().baseElements);
  const height = getToolSize(context, CELL_RATIOS.textLine);
  const emptyText: TextElement = {
    type: 'text',
    id: createId(context.random),
    frame: createFrame(createCenteredRectangle(start, { width: 0, height })),
    text: '',
    color: context.settings.color,
  };
  const editedText =
    texts.find(({ frame, isLocked }) => !isLocked && isInsideFrame(start, frame)) ?? emptyText;

  return {
    move() {},
    finish: async () => context.toolStore.setState({ editedText }),
    cancel() {},
  };
}

/** Removes each unlocked stroke, shape and text that the pointer touches. */
export function startEraser(context: ToolContext, start: PointerSample): ToolGesture {
  const edit = context.editor.beginEdit();
  const radius = ERASER_RADIUS_POINTS / context.scale;
  let elements = edit.baseElements;
  let previousSample = start;

  function move(sample: PointerSample): void {
    const path = [toVertex(previousSample), toVertex(sample)] as const;
    previousSample = sample;
    const keptElements = elements.filter((element) => {
      if (!isSelectable(element) || element.isLocked) return true;
      if (element.type === 'image' || element.type === 'mapToken') return true;
      return !isElementHit(element, path, radius);
    });
    if (keptElements.length === elements.length) return;
    elements = keptElements;
    edit.previewElements(elements);
  }

  move(start);
  return { move, finish: () => edit.commit(elements), cancel: edit.cancel };
}
