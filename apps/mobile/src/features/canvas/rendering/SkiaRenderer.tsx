import { Canvas, Group, Rect } from '@shopify/react-native-skia';
import { getVisibleRectangle } from '@tableside/core/drawing';
import type { SceneRendererProps } from '@tableside/ui/scene';
import { memo, useMemo, type ReactNode } from 'react';
import { CommandBitmap, CommandPicture, FogBitmap, getBitmapPixelRatio } from './CommandLayers.tsx';
import { TileBitmap } from './TileBitmap.tsx';

/** Draws the players' scene in Player Mode and in the GM's previews. */
export const SkiaRenderer = memo(function SkiaRenderer({
  size,
  transform,
  backgroundColor,
  backdrop,
  tileLayer,
  drawings,
  activeStroke,
  fog,
}: SceneRendererProps): ReactNode {
  const { scale, offsetX, offsetY } = transform;
  const view = useMemo(() => getVisibleRectangle(transform, size), [transform, size]);
  const pixelScale = scale * getBitmapPixelRatio();

  return (
    <Canvas style={size}>
      <Group transform={[{ translateX: offsetX }, { translateY: offsetY }, { scale }]}>
        <Rect rect={view} color={backgroundColor} />
        <CommandPicture commands={backdrop} />
        {tileLayer.tileKeys.length > 0 && (
          <TileBitmap layer={tileLayer} view={view} pixelScale={pixelScale} />
        )}
        <CommandBitmap commands={drawings} view={view} pixelScale={pixelScale} />
        <CommandPicture commands={activeStroke} />
        <FogBitmap commands={fog} view={view} />
      </Group>
    </Canvas>
  );
});
