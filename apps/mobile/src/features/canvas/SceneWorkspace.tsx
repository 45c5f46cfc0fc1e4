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
import { SideControls } from './controls/SideControls.tsx';
import { TopControls } from './controls/TopControls.tsx';
import { useAddedImageFocus } from './images/useAddedImageFocus.ts';
import { useMapTokenOwnerIds, useSceneEditor } from './sceneHooks.ts';
import { DrawingSurface } from './surface/DrawingSurface.tsx';
import { useCamera } from './surface/useCamera.ts';
import { CanvasToolbar } from './toolbar/CanvasToolbar.tsx';
import { useContrastingPenColor } from './toolbar/useContrastingPenColor.ts';
import { useToolReset } from './toolbar/useToolReset.ts';

/** Larger floating controls would cover the scene. */
const MAX_FONT_SCALE = 1.3;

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
  useToolReset(toolStore);
  useContrastingPenColor(editor);
  useAddedImageFocus({ editor, toolStore }, camera);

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
      <TopControls scene={scene} toolContext={toolContext} onOpenScenes={onOpenScenes} />
      <CanvasToolbar toolContext={toolContext} onAddImage={onAddImage} />
      <SideControls editor={editor} camera={camera} />
    </MaxFontScaleContext>
  );
}

export function SceneWorkspace(props: SceneWorkspaceProps): ReactNode {
  const editor = useSceneEditor(props.scene.id);
  return editor ? <LoadedWorkspace {...props} editor={editor} /> : <LoadingState />;
}
