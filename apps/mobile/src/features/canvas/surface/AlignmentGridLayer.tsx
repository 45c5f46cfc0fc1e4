import type { SceneEditor } from '@tableside/core/canvas';
import { createGridCommands, type Rectangle } from '@tableside/core/drawing';
import { useMemo, type ReactNode } from 'react';
import { CommandPicture } from '../rendering/CommandLayers.tsx';
import { useSceneLayer } from '../sceneHooks.ts';

/** Maps rarely use magenta, so it contrasts with light and dark ones. */
const LINE_COLOR = '#ff2bd6';
const LINE_WIDTH_POINTS = 1;

interface AlignmentGridLayerProps {
  editor: SceneEditor;
  view: Rectangle;
  scale: number;
}

/** Highlights the grid for the GM, who compares it with the one that is printed on a map. */
export function AlignmentGridLayer({ editor, view, scale }: AlignmentGridLayerProps): ReactNode {
  const { grid } = useSceneLayer(editor, 'settings');
  const commands = useMemo(
    () =>
      createGridCommands(grid, view, LINE_COLOR).map((command) => ({
        ...command,
        width: LINE_WIDTH_POINTS / scale,
      })),
    [grid, view, scale],
  );
  return <CommandPicture commands={commands} />;
}
