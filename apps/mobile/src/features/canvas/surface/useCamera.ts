import { getRevealedBounds, getSceneLayers, type SceneEditor } from '@tableside/core/canvas';
import {
  centerView,
  getCenter,
  getFitScale,
  getVisibleRectangle,
  type Point,
  type Rectangle,
  type Size,
  type ViewTransform,
} from '@tableside/core/drawing';
import { clamp } from '@tableside/core/math';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

const MIN_SCALE = 0.02;
const MAX_SCALE = 8;
/** The height that floating controls cover at the top of the pane, and again at its bottom. */
const CONTROLS_HEIGHT_POINTS = 60;
const FIT_MARGIN_POINTS = 12;
/** The share of the pane that the display's view takes at first, which leaves its outline visible. */
const INITIAL_FIT_RATIO = 0.94;
/** In a tall pane, the display's view starts at this share of the height, with its sides cropped. */
const INITIAL_HEIGHT_RATIO = 0.7;

/** The GM's own view of a scene. Players never receive it. */
export interface Camera {
  /** Follows a gesture on the UI thread. */
  liveTransform: SharedValue<ViewTransform>;
  /** The transform at the end of the last movement. Bitmaps are drawn for this one. */
  transform: ViewTransform;
  /** The part of the scene that `transform` shows. */
  view: Rectangle;
  size: Size;
  isMoving: boolean;
  beginMovement(): void;
  /** Ends a movement at `transform`, which `liveTransform` already has. */
  endMovement(transform: ViewTransform): void;
  jumpTo(transform: ViewTransform): void;
  /** Shows `area` between the floating controls, with `marginPoints` of the screen around it. */
  fitArea(area: Rectangle, marginPoints?: number): void;
}

export function panView(transform: ViewTransform, deltaX: number, deltaY: number): ViewTransform {
  'worklet';
  return {
    scale: transform.scale,
    offsetX: transform.offsetX + deltaX,
    offsetY: transform.offsetY + deltaY,
  };
}

/** Multiplies the scale by `factor`, keeping the scene still under the screen point `focus`. */
export function zoomView(transform: ViewTransform, focus: Point, factor: number): ViewTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, transform.scale * factor));
  const ratio = scale / transform.scale;
  return {
    scale,
    offsetX: focus.x - (focus.x - transform.offsetX) * ratio,
    offsetY: focus.y - (focus.y - transform.offsetY) * ratio,
  };
}

function getInitialTransform(editor: SceneEditor, size: Size): ViewTransform {
  const { viewport } = getSceneLayers(editor.getElements()).settings;
  const scale = Math.max(
    getFitScale(viewport, size) * INITIAL_FIT_RATIO,
    (size.height * INITIAL_HEIGHT_RATIO) / viewport.height,
  );

  // A pane that crops the sides starts on what players can see.
  const { x, y } = getCenter(viewport);
  const revealedCenter = getCenter(getRevealedBounds(editor.getElements(), viewport) ?? viewport);
  const maxOffset = Math.max(0, viewport.width - size.width / scale) / 2;
  return centerView({ x: clamp(revealedCenter.x, x - maxOffset, x + maxOffset), y }, scale, size);
}

function getFitTransform(area: Rectangle, size: Size, marginPoints: number): ViewTransform {
  const freeSize = {
    width: size.width - 2 * marginPoints,
    height: size.height - 2 * (CONTROLS_HEIGHT_POINTS + marginPoints),
  };
  const scale = clamp(getFitScale(area, freeSize), MIN_SCALE, MAX_SCALE);
  return centerView(getCenter(area), scale, size);
}

export function useCamera(editor: SceneEditor, size: Size): Camera {
  const [transform, setTransform] = useState(() => getInitialTransform(editor, size));
  const [isMoving, setIsMoving] = useState(false);
  const liveTransform = useSharedValue(transform);
  const previousSizeRef = useRef(size);

  const beginMovement = useCallback(() => setIsMoving(true), []);
  const endMovement = useCallback((nextTransform: ViewTransform) => {
    setTransform(nextTransform);
    setIsMoving(false);
  }, []);
  const jumpTo = useCallback(
    (nextTransform: ViewTransform) => {
      liveTransform.set(nextTransform);
      endMovement(nextTransform);
    },
    [liveTransform, endMovement],
  );

  // A resized pane keeps the same scene point in its centre.
  useLayoutEffect(() => {
    const previousSize = previousSizeRef.current;
    if (previousSize === size) return;
    previousSizeRef.current = size;
    jumpTo(
      panView(
        transform,
        (size.width - previousSize.width) / 2,
        (size.height - previousSize.height) / 2,
      ),
    );
  }, [size, transform, jumpTo]);

  return {
    liveTransform,
    transform,
    view: useMemo(() => getVisibleRectangle(transform, size), [transform, size]),
    size,
    isMoving,
    beginMovement,
    endMovement,
    jumpTo,
    fitArea: (area, marginPoints = FIT_MARGIN_POINTS) =>
      jumpTo(getFitTransform(area, size, marginPoints)),
  };
}
