import {
  fitViewport,
  toScreenRectangle,
  type SceneBackground,
  type SceneContent,
  type Size,
  type ViewTransform,
} from '@tableside/core/drawing';
import type { PlayerScene } from '@tableside/core/playerView';
import { createContext, use, type ComponentType, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { commonStyles, useMeasuredSize } from '../primitives/index.ts';

export interface SceneRendererProps {
  content: SceneContent;
  background: SceneBackground;
  size: Size;
  transform: ViewTransform;
}

/** Supplies Skia in the app and Canvas 2D on the display page. */
export const SceneRendererContext = createContext<ComponentType<SceneRendererProps> | null>(null);

function FittedScene({ scene, bounds }: { scene: PlayerScene; bounds: Size }): ReactNode {
  const SceneRenderer = use(SceneRendererContext);
  if (SceneRenderer === null) throw new Error('SceneView requires a SceneRendererContext ancestor');

  const { viewport, background } = scene.properties;
  const { width, height } = toScreenRectangle(viewport, fitViewport(viewport, bounds));
  const size = { width: Math.ceil(width), height: Math.ceil(height) };
  return (
    <SceneRenderer
      content={scene.content}
      background={background}
      size={size}
      transform={fitViewport(viewport, size)}
    />
  );
}

interface SceneViewProps {
  scene: PlayerScene;
  style: ViewProps['style'];
}

/** Shows the scene's viewport as large as fits in the box that `style` gives it. */
export function SceneView({ scene, style }: SceneViewProps): ReactNode {
  const [bounds, handleLayout] = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label="Scene"
      style={[commonStyles.center, style]}
      onLayout={handleLayout}
    >
      {bounds && <FittedScene scene={scene} bounds={bounds} />}
    </View>
  );
}
