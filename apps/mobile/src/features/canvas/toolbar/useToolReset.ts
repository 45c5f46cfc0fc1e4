import { INITIAL_TOOL_STATE, PEN_COLORS } from '@tableside/core/canvas';
import { useEffect } from 'react';
import { useCanvasStore } from '../canvasStore.ts';
import { useSceneLayer, type EditingProps } from '../sceneHooks.ts';

/** Discards one tool's unfinished work when another is selected, and keeps the ink legible. */
export function useToolReset({ editor, toolStore }: EditingProps): void {
  const canvasStore = useCanvasStore();
  const isDark = useSceneLayer(editor, 'settings').background === 'dark';

  useEffect(
    () =>
      canvasStore.subscribe((state, previousState) => {
        const hasToolChanged = state.toolSettings.tool !== previousState.toolSettings.tool;
        if (hasToolChanged) toolStore.setState(INITIAL_TOOL_STATE);
      }),
    [canvasStore, toolStore],
  );

  useEffect(() => {
    const { toolSettings } = canvasStore.getState();
    if (toolSettings.color !== (isDark ? PEN_COLORS.Ink : PEN_COLORS.White)) return;
    const color = isDark ? PEN_COLORS.White : PEN_COLORS.Ink;
    canvasStore.setState({ toolSettings: { ...toolSettings, color } });
  }, [canvasStore, isDark]);
}
