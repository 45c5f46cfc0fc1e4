import type { Scene, SceneEditor } from '@tableside/core/canvas';
import { fitViewport, toScreenRectangle, type Size } from '@tableside/core/drawing';
import { applyOpacity, createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { SceneRendererProps } from '@tableside/ui/scene';
import { SkiaRenderer } from './rendering/SkiaRenderer.tsx';
import type { ToolSettings } from './toolSettings.ts';
import { useToolGesture } from './useToolGesture.ts';

const useStyles = createStyleHook(({ colors }) => ({
  surface: { position: 'absolute', overflow: 'hidden' },
  viewportOutline: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    // The spread dims everything that the display does not show.
    boxShadow: `0 0 0 2000px ${applyOpacity(colors.scrim, 0.62)}`,
  },
}));

/** Subscribes separately, so that a new sample renders nothing but the scene. */
function EditorRenderer({
  editor,
  ...props
}: Omit<SceneRendererProps, 'content'> & { editor: SceneEditor }): ReactNode {
  return <SkiaRenderer content={useStore(editor.store, ({ content }) => content)} {...props} />;
}

interface DrawingSurfaceProps {
  scene: Scene;
  editor: SceneEditor;
  size: Size;
  toolSettings: ToolSettings;
}

export function DrawingSurface({
  scene,
  editor,
  size,
  toolSettings,
}: DrawingSurfaceProps): ReactNode {
  const styles = useStyles();
  const transform = fitViewport(scene.viewport, size);
  const toolGesture = useToolGesture(editor, transform, toolSettings);
  const { x, y, width, height } = toScreenRectangle(scene.viewport, transform);

  return (
    <GestureDetector gesture={toolGesture}>
      <View accessible aria-label="Drawing surface" style={styles.surface}>
        <EditorRenderer
          editor={editor}
          background={scene.background}
          size={size}
          transform={transform}
        />
        <View style={[styles.viewportOutline, { left: x, top: y, width, height }]} />
      </View>
    </GestureDetector>
  );
}
