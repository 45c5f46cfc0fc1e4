import { getContrastingPenColor, PEN_COLORS, type SceneEditor } from '@tableside/core/canvas';
import { useEffect } from 'react';
import { useCanvasStore } from '../canvasStore.ts';
import { useSceneLayer } from '../sceneHooks.ts';

/** Switches between Ink and White when the background changes. Other colours stay selected. */
export function useContrastingPenColor(editor: SceneEditor): void {
  const canvasStore = useCanvasStore();
  const color = getContrastingPenColor(useSceneLayer(editor, 'settings').background);

  useEffect(() => {
    const { toolSettings } = canvasStore.getState();
    const isNeutral = [PEN_COLORS.Ink, PEN_COLORS.White].includes(toolSettings.color);
    if (isNeutral) canvasStore.setState({ toolSettings: { ...toolSettings, color } });
  }, [canvasStore, color]);
}
