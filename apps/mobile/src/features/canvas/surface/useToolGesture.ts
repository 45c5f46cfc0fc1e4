import {
  createPointerRouter,
  DEFAULT_PRESSURE,
  isMarkingTool,
  startToolGesture,
  type PointerSample,
  type ToolContext,
  type Touch,
} from '@tableside/core/canvas';
import { toScenePoint } from '@tableside/core/drawing';
import { useToast } from '@tableside/ui/layout';
import { useMemo } from 'react';
import {
  PointerType,
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
  type PanGestureEvent,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useErrorHandler } from '../../../hooks/index.ts';
import { useCanvasStore } from '../canvasStore.ts';
import type { Camera } from './useCamera.ts';

/** Returns the gesture that applies the selected tool. */
export function useToolGesture(
  toolContext: ToolContext,
  { liveTransform }: Camera,
  isStylusDown: SharedValue<boolean>,
): PanGesture {
  const canvasStore = useCanvasStore();
  const showToast = useToast();
  const handleError = useErrorHandler();
  const router = useMemo(() => createPointerRouter(handleError), [handleError]);

  function readSample(event: PanGestureEvent): PointerSample {
    // stylusData is absent for a finger or a mouse, although its type says otherwise.
    const pressure = event.stylusData?.pressure ?? DEFAULT_PRESSURE;
    return { ...toScenePoint(event, liveTransform.get()), pressure };
  }

  function readTouches({ changedTouches }: GestureTouchEvent): Touch[] {
    return changedTouches.map((touch) => ({
      id: touch.id,
      ...toScenePoint(touch, liveTransform.get()),
    }));
  }

  function enablePalmRejection(): void {
    if (canvasStore.getState().hasUsedStylus) return;
    canvasStore.setState({ hasUsedStylus: true, canFingersDraw: false });
    showToast({
      message: 'Only the stylus draws now, so you can rest your hand.',
      action: {
        label: 'Fingers too',
        onPress: () => canvasStore.setState({ canFingersDraw: true }),
      },
    });
  }

  function beginGesture(event: PanGestureEvent): void {
    const isStylus = event.pointerType === PointerType.STYLUS;
    isStylusDown.set(isStylus);
    if (isStylus) enablePalmRejection();

    const isPalm =
      event.pointerType === PointerType.TOUCH &&
      !canvasStore.getState().canFingersDraw &&
      isMarkingTool(toolContext.settings.tool);
    if (!isPalm)
      router.begin(readSample(event), isStylus, (start) => startToolGesture(toolContext, start));
  }

  return usePanGesture({
    testID: 'canvasTool',
    // The host streams each sample from the JavaScript thread.
    runOnJS: true,
    disableReanimated: true,
    minDistance: 0,
    onBegin: beginGesture,
    onUpdate: (event) => router.update(readSample(event), event.numberOfPointers),
    onTouchesDown: (event) => router.addTouches(readTouches(event)),
    onTouchesMove: (event) => router.moveTouches(readTouches(event)),
    onTouchesUp: (event) => router.removeTouches(readTouches(event)),
    onTouchesCancel: (event) => router.cancelTouches(readTouches(event)),
    onFinalize() {
      router.end();
      isStylusDown.set(false);
    },
  });
}
