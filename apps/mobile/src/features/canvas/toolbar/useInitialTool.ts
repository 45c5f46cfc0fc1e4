import {
  getSceneLayers,
  type Elements,
  type SceneEditor,
  type ToolId,
} from '@tableside/core/canvas';
import { useLayoutEffect } from 'react';
import { useCanvasStore } from '../canvasStore.ts';

/** Most tools have no effect on an empty scene, and a drag to look around a map must not mark it. */
function getInitialTool(elements: Elements, currentTool: ToolId): ToolId {
  if (elements.length === 0) return 'pen';
  return getSceneLayers(elements).images.length > 0 ? 'select' : currentTool;
}

/** Selects a suitable tool when a scene opens. */
export function useInitialTool(editor: SceneEditor): void {
  const canvasStore = useCanvasStore();

  useLayoutEffect(() => {
    const { toolSettings } = canvasStore.getState();
    const tool = getInitialTool(editor.getElements(), toolSettings.tool);
    canvasStore.setState({ toolSettings: { ...toolSettings, tool } });
  }, [canvasStore, editor]);
}
