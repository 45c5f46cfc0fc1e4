import type { ToolContext, ToolId } from '@tableside/core/canvas';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSelection } from '../surface/draftHooks.ts';
import { BarHint, FloatingBar } from './FloatingBar.tsx';
import { GridAlignmentBar } from './GridAlignmentBar.tsx';
import { PolygonBar } from './PolygonBar.tsx';
import { SelectionBar } from './SelectionBar.tsx';

const TOOL_HINTS: Partial<Record<ToolId, string>> = {
  text: 'Tap where the text should go.',
  pointer: 'Tap to ping, or drag to point.',
};

interface ToolPromptProps {
  toolContext: ToolContext;
  /** Shown when the tool has no next step to offer. */
  children: ReactNode;
}

/** The next step with the current tool, such as acting on a selection or finishing a polygon. */
export function ToolPrompt({ toolContext, children }: ToolPromptProps): ReactNode {
  const { editor, toolStore, settings } = toolContext;
  const selection = useSelection(toolContext);
  const vertexCount = useStore(toolStore, (state) => state.polygonVertices.length);

  if (selection.length > 0) {
    return <SelectionBar editor={editor} toolStore={toolStore} selection={selection} />;
  }
  if (vertexCount > 0) return <PolygonBar toolContext={toolContext} vertexCount={vertexCount} />;
  if (settings.tool === 'alignGrid') return <GridAlignmentBar editor={editor} />;

  const hint = TOOL_HINTS[settings.tool];
  if (hint === undefined) return children;
  return (
    <FloatingBar>
      <BarHint>{hint}</BarHint>
    </FloatingBar>
  );
}
