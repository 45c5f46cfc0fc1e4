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
import { useToolSettings } from './canvasStore.ts';
import { SideControls } from './controls/SideControls.tsx';
import { TopControls } from './controls/TopControls.tsx';
import { useAddedImageFocus } from './images/useAddedImageFocus.ts';
import { useCreatures, useSceneEditor } from './sceneHooks.ts';
import { DrawingSurface } from './surface/DrawingSurface.tsx';
import { useCamera } from './surface/useCamera.ts';
import { CanvasToolbar } from './toolbar/CanvasToolbar.tsx';
import { useToolReset } from './toolbar/useToolReset.ts';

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
  const combatantIds = useCreatures().map(({ id }) => id);
  useToolReset({ editor, toolStore });
  useAddedImageFocus({ editor, toolStore }, camera);

  const { scale } = camera.transform;
  const toolContext: ToolContext = {
    editor,
    toolStore,
    settings,
    scale,
    combatantIds,
    random,
    clock,
  };

  return (
    <>
      <DrawingSurface toolContext={toolContext} camera={camera} />
      <MaxFontScaleContext value={1.3}>
        <TopControls scene={scene} editor={editor} onOpenScenes={onOpenScenes} />
        <CanvasToolbar toolContext={toolContext} onAddImage={onAddImage} />
      </MaxFontScaleContext>
      <SideControls editor={editor} camera={camera} />
    </>
  );
}

export function SceneWorkspace(props: SceneWorkspaceProps): ReactNode {
  const editor = useSceneEditor(props.scene.id);
  return editor ? <LoadedWorkspace {...props} editor={editor} /> : <LoadingState />;
}
