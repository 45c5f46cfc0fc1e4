import {
  closeContour,
  containsRectangle,
  getBounds,
  getDistance,
  isInsideFrame,
  listCorners,
  toVertex,
  type Frame,
  type Point,
  type Rectangle,
  type SelectableElement,
} from '../../drawing/index.ts';
import { pickElements, transformElement, upsertElements } from '../editing/elementEdits.ts';
import { getElementBounds, isElementHit } from '../editing/elementGeometry.ts';
import type { SceneEdit } from '../sceneEditor.ts';
import { getSceneLayers } from '../sceneLayers.ts';
import {
  getSelectionFrame,
  listSelectionHandles,
  moveFrame,
  resizeFrame,
  rotateFrame,
  type FrameDrag,
} from './selection.ts';
import { clearDraft, getGrid, isDrag, type ToolContext, type ToolGesture } from './toolContext.ts';

const HIT_RADIUS_POINTS = 12;
const HANDLE_RADIUS_POINTS = 22;

/** Lists the elements that the GM sees, from front to back. */
function listVisibleElements({ editor, combatantIds }: ToolContext): SelectableElement[] {
  const { images, drawings, texts, mapTokens } = getSceneLayers(editor.getElements());
  const currentTokens = mapTokens.filter(({ combatantId }) => combatantIds.includes(combatantId));
  return [...images, ...drawings, ...texts, ...currentTokens].reverse();
}

function selectElements({ toolStore }: ToolContext, elements: readonly SelectableElement[]): void {
  toolStore.setState({ selectedIds: elements.map(({ id }) => id) });
}

/** Players watch a map token move. Anything else changes for them on pointer-up. */
function startTransform(
  context: ToolContext,
  start: Point,
  selection: readonly SelectableElement[],
  dragFrame: (drag: FrameDrag) => Frame,
): ToolGesture {
  const frame = getSelectionFrame(selection);
  const element = selection.length === 1 ? selection[0] : undefined;
  const isStreamed = selection.every(({ type }) => type === 'mapToken');
  let edit: SceneEdit | undefined;
  let draftElements = selection;

  return {
    move(end) {
      if (frame === null || (!edit && !isDrag(context, start, end))) return;
      edit ??= context.editor.beginEdit();
      const nextFrame = dragFrame({ frame, start, end, grid: getGrid(context), element });
      draftElements =
        element && element.type !== 'stroke'
          ? [{ ...element, frame: nextFrame }]
          : selection.map((selected) => transformElement(selected, frame, nextFrame));

      if (isStreamed) edit.previewElements(upsertElements(edit.baseElements, draftElements));
      else context.toolStore.setState({ draftElements });
    },
    async finish() {
      clearDraft(context);
      await edit?.commit(upsertElements(edit.baseElements, draftElements));
    },
    cancel() {
      clearDraft(context);
      edit?.cancel();
    },
  };
}

/** Selects and moves `element`. A moved map token stays unselected: its handle would cover a neighbour. */
function startElementDrag(
  context: ToolContext,
  start: Point,
  element: SelectableElement,
): ToolGesture {
  const transform = startTransform(context, start, [element], moveFrame);
  let hasMoved = false;

  return {
    move(sample) {
      if (!hasMoved && isDrag(context, start, sample)) {
        hasMoved = true;
        selectElements(context, element.type === 'mapToken' ? [] : [element]);
      }
      transform.move(sample);
    },
    finish() {
      if (!hasMoved) selectElements(context, [element]);
      return transform.finish();
    },
    cancel: transform.cancel,
  };
}

/** A drag selects the unlocked elements inside its rectangle. A tap selects `tappedElements`. */
function startMarquee(
  context: ToolContext,
  start: Point,
  tappedElements: SelectableElement[],
): ToolGesture {
  let end = start;
  const getArea = (): Rectangle => getBounds([start, end].map(toVertex));

  return {
    move(sample) {
      end = sample;
      context.toolStore.setState({ guide: { contours: [closeContour(listCorners(getArea()))] } });
    },
    async finish() {
      clearDraft(context);
      if (!isDrag(context, start, end)) return selectElements(context, tappedElements);
      const area = getArea();
      const enclosedElements = listVisibleElements(context).filter(
        (element) => !element.isLocked && containsRectangle(area, getElementBounds(element)),
      );
      selectElements(context, enclosedElements);
    },
    cancel: () => clearDraft(context),
  };
}

export function startSelect(context: ToolContext, start: Point): ToolGesture {
  const { editor, toolStore, scale } = context;
  const selection = pickElements(editor.getElements(), toolStore.getState().selectedIds);
  const frame = getSelectionFrame(selection);
  const handles = listSelectionHandles(selection, scale);
  const isInsideSelection = handles.length > 0 && frame !== null && isInsideFrame(start, frame);

  const handle = handles.find(
    ({ position }) => getDistance(position, start) * scale <= HANDLE_RADIUS_POINTS,
  );
  if (handle && !isInsideSelection) {
    const dragFrame = handle.kind === 'resize' ? resizeFrame : rotateFrame;
    return startTransform(context, start, selection, dragFrame);
  }
  if (isInsideSelection && selection.length > 1) {
    return startTransform(context, start, selection, moveFrame);
  }

  const path = [toVertex(start), toVertex(start)] as const;
  const hitElements = listVisibleElements(context).filter((element) =>
    isElementHit(element, path, HIT_RADIUS_POINTS / scale),
  );
  const unlockedElement = hitElements.find(({ isLocked }) => !isLocked);
  if (unlockedElement) return startElementDrag(context, start, unlockedElement);
  if (isInsideSelection) return startTransform(context, start, selection, moveFrame);

  // A locked map can fill the screen, so a tap on it first clears the selection.
  return startMarquee(context, start, selection.length > 0 ? [] : hitElements.slice(0, 1));
}
