import {
  finishPolygon,
  MIN_POLYGON_VERTEX_COUNT,
  type ToolContext,
  type ToolId,
} from '@tableside/core/canvas';
import { Button } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useErrorHandler } from '../../../hooks/index.ts';
import { useToolSettings } from '../canvasStore.ts';
import { useSelection } from '../surface/draftHooks.ts';
import { BarHint, FloatingBar } from './FloatingBar.tsx';
import { SelectionBar } from './SelectionBar.tsx';

const TOOL_HINTS: Partial<Record<ToolId, string>> = {
  text: 'Tap where the text should go.',
  pointer: 'Tap to ping, or drag to point.',
  alignGrid: 'Drag diagonally across 3 × 3 of the map’s own squares.',
};

interface ToolPromptProps {
  toolContext: ToolContext;
  /** Shown when the tool has no next step to offer. */
  children: ReactNode;
}

/** The next step with the current tool: acting on a selection, finishing a polygon, or a hint. */
export function ToolPrompt({ toolContext, children }: ToolPromptProps): ReactNode {
  const { editor, toolStore } = toolContext;
  const [{ tool }, updateSettings] = useToolSettings();
  const handleError = useErrorHandler();
  const selection = useSelection(toolContext);
  const vertexCount = useStore(toolStore, (state) => state.polygonVertices.length);

  if (selection.length > 0)
    return <SelectionBar editor={editor} toolStore={toolStore} selection={selection} />;

  if (vertexCount > 0) {
    return (
      <FloatingBar gap={5}>
        <BarHint>Tap each corner.</BarHint>
        <Button
          isCompact
          label="Cancel"
          onPress={() => toolStore.setState({ polygonVertices: [] })}
        />
        <Button
          isCompact
          label="Finish"
          variant="primary"
          disabled={vertexCount < MIN_POLYGON_VERTEX_COUNT}
          onPress={() => void finishPolygon(toolContext).catch(handleError)}
        />
      </FloatingBar>
    );
  }

  const hint = TOOL_HINTS[tool];
  if (hint === undefined) return children;
  return (
    <FloatingBar>
      <BarHint>{hint}</BarHint>
      {tool === 'alignGrid' && (
        <Button
          isCompact
          label="Done"
          variant="primary"
          onPress={() => updateSettings({ tool: 'select' })}
        />
      )}
    </FloatingBar>
  );
}
