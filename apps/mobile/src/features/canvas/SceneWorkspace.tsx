import {
  createToolStore,
  type Scene,
  type SceneEditor,
  type ToolContext,
} from '@tableside/core/canvas';
import type { Size } from '@tableside/core/drawing';
import { LoadingState, MaxFontScaleContext } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/index.ts';
import { useTableState } from '../displayBar/tableHooks.ts';
import { useToolSettings } from './canvasStore.ts';
import { EmptySceneHint } from './controls/EmptySceneHint.tsx';
import { PlayControls } from './controls/PlayControls.tsx';
import { TopControls } from './controls/TopControls.tsx';
import { useAddedImageFocus } from './images/useAddedImageFocus.ts';
import { useMapTokenOwnerIds, useSceneEditor } from './sceneHooks.ts';
import { DrawingSurface } from './surface/DrawingSurface.tsx';
import { useCamera } from './surface/useCamera.ts';
import { CanvasToolbar } from './toolbar/CanvasToolbar.tsx';
import { useContrastingPenColor } from './toolbar/useContrastingPenColor.ts';
import { useInitialTool } from './toolbar/useInitialTool.ts';
import { useToolReset } from './toolbar/useToolReset.ts';

/** Larger floating controls would cover the scene. */
const MAX_FONT_SCALE = 1.3;
/** In such a pane the option bars would overlap a column of controls, and the top row has room. */
const SHORT_PANE = { maxHeight: 400, minWidth: 520 };

interface SceneWorkspaceProps {
  scene: Scene;
  size: Size;
  onOpenScenes: () => void;
  onAddImage: () => void;
}

function LoadedWorkspace({
  scene,
  editor,
  size,
  onOpenScenes,
  onAddImage,
}: SceneWorkspaceProps & { editor: SceneEditor }): ReactNode {
  const { random, clock } = useServices();
  const [settings] = useToolSettings();
  const [toolStore] = useState(createToolStore);
  const camera = useCamera(editor, size);
  const combatantIds = useMapTokenOwnerIds();
  // The host's state changes before the query for `scene` has refetched.
  const isSceneLive = useTableState(({ liveScene }) => liveScene?.id === scene.id);
  useInitialTool(editor);
  useToolReset(toolStore);
  useContrastingPenColor(editor);
  useAddedImageFocus({ editor, toolStore }, camera);

  const isShortPane = size.height <= SHORT_PANE.maxHeight && size.width >= SHORT_PANE.minWidth;
  const { scale } = camera.transform;
  const toolContext: ToolContext = {
    editor,
    toolStore,
    settings,
    isSceneLive,
    scale,
    combatantIds,
    random,
    clock,
  };

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <DrawingSurface toolContext={toolContext} camera={camera} />
      <EmptySceneHint editor={editor} toolStore={toolStore} />
      <TopControls scene={scene} toolContext={toolContext} onOpenScenes={onOpenScenes}>
        {isShortPane && <PlayControls editor={editor} camera={camera} direction="row" />}
      </TopControls>
      <CanvasToolbar toolContext={toolContext} isShortPane={isShortPane} onAddImage={onAddImage} />
      {!isShortPane && <PlayControls editor={editor} camera={camera} direction="column" />}
    </MaxFontScaleContext>
  );
}

export function SceneWorkspace(props: SceneWorkspaceProps): ReactNode {
  const editor = useSceneEditor(props.scene.id);
  return editor ? <LoadedWorkspace {...props} editor={editor} /> : <LoadingState />;
}
