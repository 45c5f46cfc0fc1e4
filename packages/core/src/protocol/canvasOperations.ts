import { dequal } from 'dequal/lite';
import type { DrawnElement, Stroke, StrokePoint } from '../drawing/index.ts';
import type { PlayerSceneContent } from '../playerView/index.ts';

/** Limits the size of one `canvas.delta`, so that Blank never waits behind a whole scene. */
export const MAX_INSERTED_ELEMENT_COUNT = 100;

export type CanvasOperation =
  | { op: 'remove'; ids: string[] }
  | { op: 'insert'; index: number; element: DrawnElement }
  | { op: 'stroke.set'; stroke: Stroke | null }
  | { op: 'stroke.extend'; points: StrokePoint[] };

/**
 * Returns the ids in `sent` that must be removed so that the rest is a subsequence of `target`.
 */
function listOutdatedIds(sent: readonly DrawnElement[], target: readonly DrawnElement[]): string[] {
  const firstChangedIndex = sent.findIndex((element, index) => element !== target[index]);
  if (firstChangedIndex === -1) return [];

  const targetIndexById = new Map(target.map(({ id }, index) => [id, index]));
  const outdatedIds: string[] = [];
  let previousIndex = firstChangedIndex - 1;
  for (const element of sent.slice(firstChangedIndex)) {
    const targetIndex = targetIndexById.get(element.id) ?? -1;
    if (targetIndex > previousIndex && dequal(element, target[targetIndex])) {
      previousIndex = targetIndex;
    } else {
      outdatedIds.push(element.id);
    }
  }
  return outdatedIds;
}

function excludeElements(elements: readonly DrawnElement[], ids: string[]): DrawnElement[] {
  const excludedIds = new Set(ids);
  return elements.filter(({ id }) => !excludedIds.has(id));
}

function diffElements(
  sent: readonly DrawnElement[],
  target: readonly DrawnElement[],
): CanvasOperation[] {
  if (sent === target) return [];

  const ids = listOutdatedIds(sent, target);
  const keptElements = ids.length > 0 ? excludeElements(sent, ids) : sent;
  const insertions: CanvasOperation[] = [];
  for (const [index, element] of target.entries()) {
    if (keptElements[index - insertions.length]?.id === element.id) continue;
    insertions.push({ op: 'insert', index, element });
    if (insertions.length === MAX_INSERTED_ELEMENT_COUNT) break;
  }
  return ids.length > 0 ? [{ op: 'remove', ids }, ...insertions] : insertions;
}

function isExtendedBy(sent: Stroke, target: Stroke): boolean {
  const lastIndex = sent.points.length - 1;
  return sent.id === target.id && dequal(sent.points[lastIndex], target.points[lastIndex]);
}

function diffActiveStroke(sent: Stroke | null, target: Stroke | null): CanvasOperation[] {
  if (sent === target) return [];
  if (!sent || !target || !isExtendedBy(sent, target))
    return [{ op: 'stroke.set', stroke: target }];

  const points = target.points.slice(sent.points.length);
  return points.length > 0 ? [{ op: 'stroke.extend', points }] : [];
}

/** Returns the next operations that move `sent` towards `target`, or none if they are equal. */
export function diffSceneContent(
  sent: PlayerSceneContent,
  target: PlayerSceneContent,
): CanvasOperation[] {
  return [
    ...diffElements(sent.elements, target.elements),
    ...diffActiveStroke(sent.activeStroke, target.activeStroke),
  ];
}

function applyToElements(
  elements: readonly DrawnElement[],
  operations: readonly CanvasOperation[],
): readonly DrawnElement[] {
  // An unchanged reference tells renderers that their cached bitmap is current.
  if (!operations.some(({ op }) => op === 'insert' || op === 'remove')) return elements;

  let nextElements = [...elements];
  for (const operation of operations) {
    if (operation.op === 'remove') nextElements = excludeElements(nextElements, operation.ids);
    if (operation.op === 'insert') nextElements.splice(operation.index, 0, operation.element);
  }
  return nextElements;
}

function applyToActiveStroke(stroke: Stroke | null, operation: CanvasOperation): Stroke | null {
  if (operation.op === 'stroke.set') return operation.stroke;
  if (operation.op !== 'stroke.extend' || stroke === null) return stroke;
  return { ...stroke, points: [...stroke.points, ...operation.points] };
}

export function applyCanvasOperations(
  content: PlayerSceneContent,
  operations: readonly CanvasOperation[],
): PlayerSceneContent {
  return {
    elements: applyToElements(content.elements, operations),
    activeStroke: operations.reduce(applyToActiveStroke, content.activeStroke),
  };
}
