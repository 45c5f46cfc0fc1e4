import {
  createDrawCommand,
  createFogCommands,
  createGridCommands,
  FOG_COLOR,
  SCENE_BACKGROUNDS,
  simplifyElement,
  type Size,
  type ViewTransform,
} from '@tableside/core/drawing';
import type { PlayerScene } from '@tableside/core/playerView';
import { use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { PointerMark } from './PointerMark.tsx';
import { SceneOverlayItems } from './SceneOverlayItems.tsx';
import { SceneRendererContext } from './sceneRenderer.ts';

type ScenePictureProps = { scene: PlayerScene } & Size & ViewTransform;

/** Draws every layer of `scene`. It takes numbers, so that an equal view keeps the cached bitmaps. */
export function ScenePicture({
  scene,
  width,
  height,
  scale,
  offsetX,
  offsetY,
}: ScenePictureProps): ReactNode {
  const SceneRenderer = use(SceneRendererContext);
  if (SceneRenderer === null) throw new Error('SceneView requires a SceneRendererContext ancestor');

  const { properties, content, tiles, overlay, pointer } = scene;
  const { grid, viewport, coveredAreas, tileKeys } = properties;
  const background = SCENE_BACKGROUNDS[properties.background];
  const placeholderColor = coveredAreas.length > 0 ? FOG_COLOR : 'transparent';

  const size = useMemo(() => ({ width, height }), [width, height]);
  const transform = useMemo(() => ({ scale, offsetX, offsetY }), [scale, offsetX, offsetY]);
  const tileLayer = useMemo(
    () => ({ tileKeys, tiles, placeholderColor }),
    [tileKeys, tiles, placeholderColor],
  );
  const gridCommands = useMemo(
    () => createGridCommands(grid, viewport, background.gridColor),
    [grid, viewport, background],
  );
  const drawings = useMemo(
    () => [...gridCommands, ...content.elements.map(createDrawCommand)],
    [gridCommands, content.elements],
  );
  const activeStroke = useMemo(
    () => (content.activeStroke ? [createDrawCommand(simplifyElement(content.activeStroke))] : []),
    [content.activeStroke],
  );
  const fog = useMemo(() => createFogCommands(coveredAreas, viewport), [coveredAreas, viewport]);

  return (
    <>
      <SceneRenderer
        size={size}
        transform={transform}
        backgroundColor={background.color}
        backdrop={background.commands}
        tileLayer={tileLayer}
        drawings={drawings}
        activeStroke={activeStroke}
        fog={fog}
      />
      <View
        style={{
          position: 'absolute',
          transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }],
        }}
      >
        <SceneOverlayItems texts={overlay.texts} mapTokens={overlay.mapTokens} />
        {pointer && <PointerMark key={pointer.id} position={pointer} size={width / scale} />}
      </View>
    </>
  );
}
