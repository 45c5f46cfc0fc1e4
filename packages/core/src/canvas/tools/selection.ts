import {
  createFrame,
  fromFrameOffset,
  getAngle,
  getCellCenter,
  inflateRectangle,
  snapToGrid,
  toFrameOffset,
  uniteRectangles,
  type Frame,
  type Grid,
  type Point,
  type SelectableElement,
} from '../../drawing/index.ts';
import { getElementBounds } from '../editing/elementGeometry.ts';

const MIN_FRAME_SIZE = 8;
const HANDLE_OFFSET_POINTS = { resize: 14, rotate: 34 };
const ROTATION_STEP = Math.PI / 12;
const ROTATION_SNAP_TOLERANCE = Math.PI / 60;

export interface SelectionHandle {
  kind: 'resize' | 'rotate';
  position: Point;
}

/** Returns a single element's own frame, or the bounds of several. */
export function getSelectionFrame(selection: readonly SelectableElement[]): Frame | null {
  const [element] = selection;
  if (element && element.type !== 'stroke' && selection.length === 1) return element.frame;
  const bounds = uniteRectangles(selection.map(getElementBounds));
  return bounds && createFrame(inflateRectangle(bounds, MIN_FRAME_SIZE / 2));
}

/** `scale` is screen points per scene unit. A locked selection has no handles. */
export function listSelectionHandles(
  selection: readonly SelectableElement[],
  scale: number,
): SelectionHandle[] {
  const frame = getSelectionFrame(selection);
  if (frame === null || selection.some(({ isLocked }) => isLocked)) return [];

  const resizeOffset = HANDLE_OFFSET_POINTS.resize / scale;
  const corner = { x: frame.width / 2 + resizeOffset, y: frame.height / 2 + resizeOffset };
  const resizeHandle: SelectionHandle = {
    kind: 'resize',
    position: fromFrameOffset(frame, corner),
  };
  if (selection.every(({ type }) => type === 'mapToken')) return [resizeHandle];

  const top = { x: 0, y: -frame.height / 2 - HANDLE_OFFSET_POINTS.rotate / scale };
  return [resizeHandle, { kind: 'rotate', position: fromFrameOffset(frame, top) }];
}

/** A drag of a selection or of one of its handles. */
export interface FrameDrag {
  frame: Frame;
  start: Point;
  end: Point;
  grid: Grid;
  /** The selected element, unless there are several. */
  element: SelectableElement | undefined;
}

export function moveFrame({ frame, start, end, grid, element }: FrameDrag): Frame {
  const center = { x: frame.center.x + end.x - start.x, y: frame.center.y + end.y - start.y };
  const movedFrame = { ...frame, center };
  if (!grid.isSnapping || !element || element.type === 'stroke' || element.type === 'text') {
    return movedFrame;
  }

  const spansEvenCellCount = Math.round(frame.width / grid.cellSize) % 2 === 0;
  if (element.type === 'mapToken') {
    const snapPoint = spansEvenCellCount ? snapToGrid : getCellCenter;
    return { ...frame, center: snapPoint(grid, center) };
  }

  const corner = fromFrameOffset(movedFrame, { x: -frame.width / 2, y: -frame.height / 2 });
  const { x, y } = snapToGrid(grid, corner);
  return { ...frame, center: { x: center.x + x - corner.x, y: center.y + y - corner.y } };
}

/** Keeps the top left corner fixed. Only a single shape with an area may change its proportions. */
export function resizeFrame({ frame, start, end, grid, element }: FrameDrag): Frame {
  const startOffset = toFrameOffset(frame, start);
  const endOffset = toFrameOffset(frame, end);
  let width = Math.max(MIN_FRAME_SIZE, frame.width + endOffset.x - startOffset.x);
  let height = Math.max(MIN_FRAME_SIZE, frame.height + endOffset.y - startOffset.y);

  if (element?.type !== 'shape' || frame.height === 0) {
    // Projects the dragged corner onto the frame's diagonal.
    const scale =
      (width * frame.width + height * frame.height) / (frame.width ** 2 + frame.height ** 2);
    width = frame.width * scale;
    height = frame.height * scale;
  }
  if (element?.type === 'mapToken' && grid.isSnapping) {
    width = Math.max(1, Math.round(width / grid.cellSize)) * grid.cellSize;
    height = width;
  }

  const centerOffset = { x: (width - frame.width) / 2, y: (height - frame.height) / 2 };
  return { ...frame, center: fromFrameOffset(frame, centerOffset), width, height };
}

/** Snaps to a multiple of 15° when it is within 3° of one. */
export function rotateFrame({ frame, start, end }: FrameDrag): Frame {
  const rotation = frame.rotation + getAngle(frame.center, end) - getAngle(frame.center, start);
  const snappedRotation = Math.round(rotation / ROTATION_STEP) * ROTATION_STEP;
  const isNearStep = Math.abs(rotation - snappedRotation) <= ROTATION_SNAP_TOLERANCE;
  return { ...frame, rotation: isNearStep ? snappedRotation : rotation };
}
