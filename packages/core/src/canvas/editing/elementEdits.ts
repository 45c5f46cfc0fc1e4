import {
  fromFrameOffset,
  roundCoordinate,
  toFrameOffset,
  type CanvasElement,
  type Frame,
  type Point,
  type SceneSettings,
  type SelectableElement,
  type StrokePoint,
} from '../../drawing/index.ts';
import { getSceneLayers, type Elements } from '../sceneLayers.ts';
import { isSelectable } from './elementGeometry.ts';

/** Replaces the elements that have the id of one in `changedElements`, and appends the others. */
export function upsertElements(elements: Elements, changedElements: Elements): Elements {
  const elementById = new Map<string, CanvasElement>();
  for (const element of [...elements, ...changedElements]) elementById.set(element.id, element);
  return [...elementById.values()];
}

function removeElements(elements: Elements, ids: readonly string[]): Elements {
  const removedIds = new Set(ids);
  return elements.filter(({ id }) => !removedIds.has(id));
}

export function pickElements(elements: Elements, ids: readonly string[]): SelectableElement[] {
  if (ids.length === 0) return [];
  const pickedIds = new Set(ids);
  return elements.filter(isSelectable).filter(({ id }) => pickedIds.has(id));
}

export function removeUnlockedElements(elements: Elements, ids: readonly string[]): Elements {
  const unlockedElements = pickElements(elements, ids).filter(({ isLocked }) => !isLocked);
  return removeElements(
    elements,
    unlockedElements.map(({ id }) => id),
  );
}

export function bringToFront(elements: Elements, ids: readonly string[]): Elements {
  return [...removeElements(elements, ids), ...pickElements(elements, ids)];
}

/** Applies the difference between `base` and `edited` to `current`. */
export function rebaseElements(base: Elements, edited: Elements, current: Elements): Elements {
  if (base === current) return edited;
  const baseElements = new Set(base);
  const editedIds = new Set(edited.map(({ id }) => id));
  const removedIds = base.map(({ id }) => id).filter((id) => !editedIds.has(id));
  const changedElements = edited.filter((element) => !baseElements.has(element));
  return upsertElements(removeElements(current, removedIds), changedElements);
}

export function updateSceneSettings(elements: Elements, changes: Partial<SceneSettings>): Elements {
  return upsertElements(elements, [{ ...getSceneLayers(elements).settings, ...changes }]);
}

export function setElementsLocked(
  elements: Elements,
  ids: readonly string[],
  isLocked: boolean,
): Elements {
  const changedElements = pickElements(elements, ids).map((element) => ({ ...element, isLocked }));
  return upsertElements(elements, changedElements);
}

export function setImagesShown(
  elements: Elements,
  ids: readonly string[],
  isShown: boolean,
): Elements {
  const images = pickElements(elements, ids).filter((element) => element.type === 'image');
  return upsertElements(
    elements,
    images.map((image) => ({ ...image, isShown })),
  );
}

/** Moves, rotates and uniformly scales `element` in the same way that turns `from` into `to`. */
export function transformElement(
  element: SelectableElement,
  from: Frame,
  to: Frame,
): SelectableElement {
  const scale = to.width / from.width;

  function transformPoint(point: Point): Point {
    const { x, y } = toFrameOffset(from, point);
    return fromFrameOffset(to, { x: x * scale, y: y * scale });
  }

  if (element.type === 'stroke') {
    const points = element.points.map(([x, y, pressure]): StrokePoint => {
      const point = transformPoint({ x, y });
      return [roundCoordinate(point.x), roundCoordinate(point.y), pressure];
    });
    return { ...element, points };
  }

  const { center, width, height, rotation } = element.frame;
  const frame = {
    center: transformPoint(center),
    width: width * scale,
    height: height * scale,
    rotation: element.type === 'mapToken' ? 0 : rotation + to.rotation - from.rotation,
  };
  return { ...element, frame };
}
