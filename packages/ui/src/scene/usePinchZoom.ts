import {
  getDistance,
  toScenePoint,
  type Point,
  type Size,
  type ViewTransform,
} from '@tableside/core/drawing';
import { clamp } from '@tableside/core/math';
import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps, ViewStyle } from 'react-native';

const MAX_ZOOM_SCALE = 6;
const NO_ZOOM: ViewTransform = { scale: 1, offsetX: 0, offsetY: 0 };

/** `touchAction` stops a browser from zooming the page instead. Native views ignore it. */
export const PINCH_AREA_STYLE: object = { overflow: 'hidden', touchAction: 'none' };

interface Pinch {
  center: Point;
  /** The distance between two fingers, or null for one finger. */
  span: number | null;
}

function readPinch({ nativeEvent }: GestureResponderEvent): Pinch | null {
  const [first, second] = nativeEvent.touches.map((touch) => ({
    x: touch.locationX,
    y: touch.locationY,
  }));
  if (!first) return null;
  if (!second) return { center: first, span: null };
  const center = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return { center, span: getDistance(first, second) };
}

/** Keeps the point between the fingers under them, and the picture over all of `bounds`. */
function applyPinch(zoom: ViewTransform, from: Pinch, to: Pinch, bounds: Size): ViewTransform {
  const spanRatio = from.span && to.span ? to.span / from.span : 1;
  const scale = clamp(zoom.scale * spanRatio, 1, MAX_ZOOM_SCALE);
  const anchor = toScenePoint(from.center, zoom);
  return {
    scale,
    offsetX: clamp(to.center.x - anchor.x * scale, bounds.width * (1 - scale), 0),
    offsetY: clamp(to.center.y - anchor.y * scale, bounds.height * (1 - scale), 0),
  };
}

interface PinchZoom {
  /** The zoom at which to draw. It changes when the fingers lift. */
  settledZoom: ViewTransform;
  /** Stretches the picture that was drawn at `settledZoom` while the fingers move. */
  gestureTransform: ViewStyle['transform'];
  responderProps: ViewProps;
}

/** Uses the responder system, because the display page does not load Gesture Handler. */
export function usePinchZoom(bounds: Size | null): PinchZoom {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [zoomAtGestureStart, setZoomAtGestureStart] = useState<ViewTransform | null>(null);
  const pinchRef = useRef<Pinch | null>(null);

  function shouldRespond({ nativeEvent }: GestureResponderEvent): boolean {
    return nativeEvent.touches.length > 1 || zoom.scale > 1;
  }

  function resetPinch(event: GestureResponderEvent): void {
    pinchRef.current = readPinch(event);
  }

  function movePinch(event: GestureResponderEvent): void {
    const from = pinchRef.current;
    const to = readPinch(event);
    pinchRef.current = to;
    if (from && to && bounds) setZoom((current) => applyPinch(current, from, to, bounds));
  }

  const settledZoom = zoomAtGestureStart ?? zoom;
  const scale = zoom.scale / settledZoom.scale;
  return {
    settledZoom,
    gestureTransform: [
      { translateX: zoom.offsetX - settledZoom.offsetX * scale },
      { translateY: zoom.offsetY - settledZoom.offsetY * scale },
      { scale },
    ],
    responderProps: {
      onStartShouldSetResponder: shouldRespond,
      onMoveShouldSetResponder: shouldRespond,
      onResponderTerminationRequest: () => false,
      onResponderGrant: () => setZoomAtGestureStart(zoom),
      onResponderStart: resetPinch,
      onResponderEnd: resetPinch,
      onResponderMove: movePinch,
      onResponderRelease: () => setZoomAtGestureStart(null),
      onResponderTerminate: () => setZoomAtGestureStart(null),
    },
  };
}
