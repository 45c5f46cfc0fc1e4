import {
  finishPolygon,
  getSceneLayers,
  INITIAL_TOOL_STATE,
  removeUnlockedElements,
  requestHistoryStep,
  type ToolContext,
} from '@tableside/core/canvas';
import { clamp } from '@tableside/core/math';
import type { WheelInput } from '@tableside/core/services';
import { createRestartableTimer } from '@tableside/core/timing';
import { useEffect, useEffectEvent } from 'react';
import { useErrorHandler, useServices } from '../../../hooks/index.ts';
import { useToolSettings } from '../canvasStore.ts';
import { TOOLS } from '../toolbar/toolCatalog.ts';
import { panView, zoomView, type Camera } from './useCamera.ts';

const WHEEL_SETTLE_DELAY_MS = 120;
/** A mouse reports about 100 for one notch, and a trackpad a few units for each pinch event. */
const MAX_WHEEL_ZOOM_DELTA = 25;
const WHEEL_ZOOM_RATE = 0.01;
const KEY_ZOOM_FACTOR = 1.25;
const KEY_PAN_POINTS = 80;

type Shortcuts = Record<string, (() => Promise<void> | void) | undefined>;

function createShortcuts(toolContext: ToolContext, camera: Camera): Shortcuts {
  const { editor, toolStore } = toolContext;
  const center = { x: camera.size.width / 2, y: camera.size.height / 2 };
  const zoomIn = (): void => camera.jumpTo(zoomView(camera.transform, center, KEY_ZOOM_FACTOR));
  const zoomOut = (): void =>
    camera.jumpTo(zoomView(camera.transform, center, 1 / KEY_ZOOM_FACTOR));
  const fitDisplayView = (): void =>
    camera.fitArea(getSceneLayers(editor.getElements()).settings.viewport);
  const panBy = (x: number, y: number): void =>
    camera.jumpTo(panView(camera.transform, x * KEY_PAN_POINTS, y * KEY_PAN_POINTS));
  const deleteSelection = (): Promise<void> =>
    editor.applyEdit((elements) =>
      removeUnlockedElements(elements, toolStore.getState().selectedIds),
    );

  return {
    'mod+z': () => requestHistoryStep(toolContext, 'undo'),
    'mod+shift+z': () => requestHistoryStep(toolContext, 'redo'),
    'mod+y': () => requestHistoryStep(toolContext, 'redo'),
    delete: deleteSelection,
    backspace: deleteSelection,
    escape: () => toolStore.setState(INITIAL_TOOL_STATE),
    // Otherwise Enter presses the focused button.
    enter:
      toolStore.getState().polygonVertices.length > 0
        ? () => finishPolygon(toolContext)
        : undefined,
    '+': zoomIn,
    '=': zoomIn,
    'mod++': zoomIn,
    'mod+=': zoomIn,
    '-': zoomOut,
    'mod+-': zoomOut,
    '0': fitDisplayView,
    'mod+0': fitDisplayView,
    arrowleft: () => panBy(1, 0),
    arrowright: () => panBy(-1, 0),
    arrowup: () => panBy(0, 1),
    arrowdown: () => panBy(0, -1),
  };
}

/** Connects the wheel and the keyboard to the view with `viewId`, on a device that has them. */
export function useDesktopInput(viewId: string, toolContext: ToolContext, camera: Camera): void {
  const { desktopInput, clock } = useServices();
  const [, updateToolSettings] = useToolSettings();
  const handleError = useErrorHandler();
  const { liveTransform, beginMovement, endMovement } = camera;

  const handleShortcut = useEffectEvent((shortcut: string): boolean => {
    const tool = Object.values(TOOLS).find((candidate) => candidate.shortcut === shortcut);
    if (tool) updateToolSettings({ tool: tool.id });
    const runAction = createShortcuts(toolContext, camera)[shortcut];
    runAction?.()?.catch(handleError);
    return tool !== undefined || runAction !== undefined;
  });

  useEffect(() => {
    const settleTimer = createRestartableTimer(clock, () => endMovement(liveTransform.get()));

    function onWheel(wheel: WheelInput): void {
      const zoomDelta = clamp(wheel.deltaY, -MAX_WHEEL_ZOOM_DELTA, MAX_WHEEL_ZOOM_DELTA);
      liveTransform.set(
        wheel.isZoom
          ? zoomView(liveTransform.get(), wheel, Math.exp(-zoomDelta * WHEEL_ZOOM_RATE))
          : panView(liveTransform.get(), -wheel.deltaX, -wheel.deltaY),
      );
      beginMovement();
      settleTimer.start(WHEEL_SETTLE_DELAY_MS);
    }

    const unsubscribe = desktopInput?.subscribe(viewId, {
      onWheel,
      onShortcut: (shortcut) => handleShortcut(shortcut),
    });
    return () => {
      unsubscribe?.();
      settleTimer.cancel();
    };
  }, [desktopInput, viewId, clock, liveTransform, beginMovement, endMovement]);
}
