import { INITIAL_TOOL_STATE, type ToolStore } from '@tableside/core/canvas';
import { useEffect } from 'react';
import { useCanvasStore } from '../canvasStore.ts';

/** Discards one tool's unfinished work when another is selected. */
export function useToolReset(toolStore: ToolStore): void {
  const canvasStore = useCanvasStore();

  useEffect(
    () =>
      canvasStore.subscribe((state, previousState) => {
        if (state.toolSettings.tool === previousState.toolSettings.tool) return;
        // An import that finishes while the GM types also changes the tool.
        toolStore.setState(({ editedText }) => ({ ...INITIAL_TOOL_STATE, editedText }));
      }),
    [canvasStore, toolStore],
  );
}
