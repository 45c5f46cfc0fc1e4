import {
  getSegmentDistance,
  type Point,
  type Segment,
  type Stroke,
  type StrokePoint,
} from '../drawing/index.ts';
import type { SceneEdit } from './sceneEditor.ts';

/** The pressure of a finger or a mouse. */
export const DEFAULT_PRESSURE = 0.5;

/** A pointer position in scene units. */
export interface PointerSample extends Point {
  pressure: number;
}

/** Receives the samples of one pointer, from pointer-down to pointer-up. */
export interface ToolGesture {
  move(sample: PointerSample): void;
  finish(): Promise<void>;
  cancel(): void;
}

/** Rounds the sample, because every digit is stored and transmitted. */
function toStrokePoint({ x, y, pressure }: PointerSample): StrokePoint {
  return [Math.round(x * 10) / 10, Math.round(y * 10) / 10, Math.round(pressure * 100) / 100];
}

export function startPenGesture(
  edit: SceneEdit,
  { id, color, width }: Pick<Stroke, 'id' | 'color' | 'width'>,
): ToolGesture {
  let stroke: Stroke = { type: 'stroke', id, tool: 'pen', color, width, points: [] };

  return {
    move(sample) {
      stroke = { ...stroke, points: [...stroke.points, toStrokePoint(sample)] };
      edit.preview({ elements: edit.baseElements, activeStroke: stroke });
    },
    finish: () => edit.commit([...edit.baseElements, stroke]),
    cancel: edit.cancel,
  };
}

function isStrokeHit(stroke: Stroke, eraserPath: Segment, radius: number): boolean {
  return stroke.points.some(([x, y], index) => {
    const [previousX, previousY] = stroke.points[index - 1] ?? [x, y];
    const segment = { start: { x: previousX, y: previousY }, end: { x, y } };
    return getSegmentDistance(segment, eraserPath) <= radius + stroke.width / 2;
  });
}

/** Removes each stroke that comes within `radius` scene units of the pointer's path. */
export function startEraserGesture(edit: SceneEdit, radius: number): ToolGesture {
  let elements = edit.baseElements;
  let previousSample: Point | undefined;

  return {
    move(sample) {
      const eraserPath = { start: previousSample ?? sample, end: sample };
      previousSample = sample;
      const keptElements = elements.filter((element) => !isStrokeHit(element, eraserPath, radius));
      if (keptElements.length === elements.length) return;
      elements = keptElements;
      edit.preview({ elements, activeStroke: null });
    },
    finish: async () => (elements === edit.baseElements ? edit.cancel() : edit.commit(elements)),
    cancel: edit.cancel,
  };
}
