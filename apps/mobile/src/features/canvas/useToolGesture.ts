import {
  DEFAULT_PRESSURE,
  startEraserGesture,
  startPenGesture,
  type SceneEditor,
  type ToolGesture,
} from '@tableside/core/canvas';
import { toScenePoint, type ViewTransform } from '@tableside/core/drawing';
import { createId } from '@tableside/core/random';
import { useRef } from 'react';
import { usePanGesture, type PanGesture, type PanGestureEvent } from 'react-native-gesture-handler';
import { useErrorHandler, useServices } from '../../hooks/index.ts';
import type { ToolSettings } from './toolSettings.ts';

const PEN_WIDTH_SCENE_UNITS = 12;
const ERASER_RADIUS_POINTS = 12;

/** Returns the gesture that applies the selected tool to `editor`. */
export function useToolGesture(
  editor: SceneEditor,
  transform: ViewTransform,
  settings: ToolSettings,
): PanGesture {
  const { random } = useServices();
  const handleError = useErrorHandler();
  const gestureRef = useRef<ToolGesture | null>(null);

  function startToolGesture(): ToolGesture {
    const edit = editor.beginEdit();
    if (settings.tool === 'eraser')
      return startEraserGesture(edit, ERASER_RADIUS_POINTS / transform.scale);
    return startPenGesture(edit, {
      id: createId(random),
      color: settings.color,
      width: PEN_WIDTH_SCENE_UNITS,
    });
  }

  function addSample(event: PanGestureEvent): void {
    // stylusData is absent for a finger or a mouse, although its type says otherwise.
    const pressure = event.stylusData?.pressure ?? DEFAULT_PRESSURE;
    gestureRef.current?.move({ ...toScenePoint(event, transform), pressure });
  }

  return usePanGesture({
    testID: 'canvasTool',
    // The host streams each sample from the JavaScript thread.
    runOnJS: true,
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin(event) {
      try {
        gestureRef.current = startToolGesture();
        addSample(event);
      } catch (error) {
        handleError(error);
      }
    },
    onUpdate: addSample,
    onFinalize() {
      gestureRef.current?.finish().catch(handleError);
      gestureRef.current = null;
    },
  });
}
