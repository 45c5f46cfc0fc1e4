import type { SceneEditor } from '@tableside/core/canvas';
import { useLayoutEffect } from 'react';
import { useCanvasStore } from '../canvasStore.ts';

/** Selects the pen when a scene opens without elements, on which most tools have no effect. */
export function useInitialTool(editor: SceneEditor): void {
  const canvasStore = useCanvasStore();

  useLayoutEffect(() => {
    if (editor.getElements().length > 0) return;
    canvasStore.setState(({ toolSettings }) => ({
      toolSettings: { ...toolSettings, tool: 'pen' },
    }));
  }, [canvasStore, editor]);
}
