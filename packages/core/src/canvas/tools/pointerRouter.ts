import type { Point } from '../../drawing/index.ts';
import type { PointerSample, ToolGesture } from './toolContext.ts';

export interface Touch extends Point {
  id: number;
}

type StartGesture = (start: PointerSample) => ToolGesture | null;

/**
 * Feeds one pointer to a tool. A second finger cancels a finger's gesture, because the two pan and
 * zoom. Contacts that join a stylus are a palm, and are ignored.
 */
export interface PointerRouter {
  begin(sample: PointerSample, isStylus: boolean, startGesture: StartGesture): void;
  /** With several contacts, the position of `sample` is their average and is not used. */
  update(sample: PointerSample, contactCount: number): void;
  addTouches(touches: readonly Touch[]): void;
  moveTouches(touches: readonly Touch[]): void;
  removeTouches(touches: readonly Touch[]): void;
  /**
   * The system cancels a palm or an edge swipe, so a finger's gesture is discarded. A stylus's is
   * deliberate, and is kept.
   */
  cancelTouches(touches: readonly Touch[]): void;
  end(): void;
}

export function createPointerRouter(onError: (error: unknown) => void): PointerRouter {
  let gesture: ToolGesture | null = null;
  let isStylusGesture = false;
  let pressure = 0;
  /** In the order of contact, so the first one drives the gesture. */
  let touchIds: number[] = [];

  function cancelGesture(): void {
    gesture?.cancel();
    gesture = null;
  }

  function finishGesture(): void {
    gesture?.finish().catch(onError);
    gesture = null;
  }

  function cancelOnError(action: () => void): void {
    try {
      action();
    } catch (error) {
      cancelGesture();
      onError(error);
    }
  }

  function releaseTouches(touches: readonly Touch[], endGesture: () => void): void {
    const releasedIds = touches.map(({ id }) => id);
    if (releasedIds.some((id) => id === touchIds[0])) endGesture();
    touchIds = touchIds.filter((id) => !releasedIds.includes(id));
  }

  return {
    begin(sample, isStylus, startGesture) {
      cancelGesture();
      isStylusGesture = isStylus;
      pressure = sample.pressure;
      cancelOnError(() => (gesture = startGesture(sample)));
    },
    update(sample, contactCount) {
      pressure = sample.pressure;
      if (contactCount <= 1) cancelOnError(() => gesture?.move(sample));
      else if (!isStylusGesture) cancelGesture();
    },
    addTouches(touches) {
      touchIds = [...new Set([...touchIds, ...touches.map(({ id }) => id)])];
      if (touchIds.length > 1 && !isStylusGesture) cancelGesture();
    },
    moveTouches(touches) {
      const touch = touches.find(({ id }) => id === touchIds[0]);
      if (!touch || touchIds.length === 1) return;
      cancelOnError(() => gesture?.move({ x: touch.x, y: touch.y, pressure }));
    },
    removeTouches: (touches) => releaseTouches(touches, finishGesture),
    cancelTouches: (touches) =>
      releaseTouches(touches, isStylusGesture ? finishGesture : cancelGesture),
    end() {
      finishGesture();
      touchIds = [];
    },
  };
}
