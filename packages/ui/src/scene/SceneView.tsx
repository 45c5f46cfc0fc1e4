import {
  centerView,
  getCenter,
  getFitScale,
  intersectRectangles,
  toScreenRectangle,
  type Size,
  type ViewTransform,
} from '@tableside/core/drawing';
import type { PlayerScene, PlayerSceneProperties } from '@tableside/core/playerView';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useMeasuredSize } from '../primitives/index.ts';
import { ScenePicture } from './ScenePicture.tsx';
import { PINCH_AREA_STYLE, usePinchZoom } from './usePinchZoom.ts';

/** The width of the whole table display, or null on a screen that true scale does not apply to. */
export const DisplayWidthContext = createContext<number | null>(null);

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  picture: { position: 'absolute', overflow: 'hidden' },
});

function getSceneTransform(
  { viewport, grid, displayWidthInches }: PlayerSceneProperties,
  bounds: Size,
  displayWidth: number | null,
): ViewTransform {
  const isTrueScale = displayWidth !== null && displayWidthInches !== null;
  const scale = isTrueScale
    ? displayWidth / displayWidthInches / grid.cellSize
    : getFitScale(viewport, bounds);
  return centerView(getCenter(viewport), scale, bounds);
}

interface ZoomedSceneProps {
  scene: PlayerScene;
  bounds: Size;
  zoom: ViewTransform;
}

/** Draws the part of the scene's viewport that falls inside `bounds`. */
function ZoomedScene({ scene, bounds, zoom }: ZoomedSceneProps): ReactNode {
  const base = getSceneTransform(scene.properties, bounds, use(DisplayWidthContext));
  const scale = base.scale * zoom.scale;
  const offsetX = base.offsetX * zoom.scale + zoom.offsetX;
  const offsetY = base.offsetY * zoom.scale + zoom.offsetY;
  const viewportBox = toScreenRectangle(scene.properties.viewport, { scale, offsetX, offsetY });
  const box = intersectRectangles(viewportBox, { x: 0, y: 0, ...bounds });
  if (box === null) return null;

  const left = Math.round(box.x);
  const top = Math.round(box.y);
  const size = {
    width: Math.max(1, Math.round(box.width)),
    height: Math.max(1, Math.round(box.height)),
  };
  return (
    <View style={[styles.picture, { left, top }, size]}>
      <ScenePicture
        scene={scene}
        {...size}
        scale={scale}
        offsetX={offsetX - left}
        offsetY={offsetY - top}
      />
    </View>
  );
}

interface SceneViewProps {
  scene: PlayerScene;
  style: ViewProps['style'];
}

/** Shows the scene's viewport in the box that `style` gives it. Two fingers zoom it. */
export function SceneView({ scene, style }: SceneViewProps): ReactNode {
  const [bounds, handleLayout] = useMeasuredSize();
  const { settledZoom, gestureTransform, responderProps } = usePinchZoom(bounds);

  return (
    <View
      accessible
      role="img"
      aria-label="Scene"
      style={[PINCH_AREA_STYLE, style]}
      onLayout={handleLayout}
      {...responderProps}
    >
      <View style={[styles.origin, { transform: gestureTransform }]}>
        {bounds && (
          <ZoomedScene key={scene.properties.id} scene={scene} bounds={bounds} zoom={settledZoom} />
        )}
      </View>
    </View>
  );
}
