import { Canvas, Group, Rect } from '@shopify/react-native-skia';
import { getVisibleRectangle } from '@tableside/core/drawing';
import type { SceneRendererProps } from '@tableside/ui/scene';
import { memo, useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { CommandBitmap, CommandPicture, FogBitmap, getBitmapPixelRatio } from './CommandLayers.tsx';
import { TileBitmap } from './TileBitmap.tsx';

/** Tiles arrive one by one. Each update copies the whole bitmap, so they are drawn in batches. */
const TILE_BATCH_INTERVAL_MS = 150;

const SceneCanvas = memo(function SceneCanvas({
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
        <FogBitmap commands={fog} view={view} maxPixelScale={pixelScale} />
      </Group>
    </Canvas>
  );
});

/** Draws the players' scene in Player Mode and in the GM's previews. */
export function SkiaRenderer({ tileLayer, ...props }: SceneRendererProps): ReactNode {
  const [batchedLayer, setBatchedLayer] = useState(tileLayer);
  const applyLatestLayer = useEffectEvent(() => setBatchedLayer(tileLayer));
  const isStale = batchedLayer !== tileLayer;

  useEffect(() => {
    if (!isStale) return;
    const timeoutId = setTimeout(() => applyLatestLayer(), TILE_BATCH_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isStale, batchedLayer]);

  // New tile keys come with new fog, and their placeholders must be drawn together with it.
  if (batchedLayer.tileKeys !== tileLayer.tileKeys) setBatchedLayer(tileLayer);

  return <SceneCanvas {...props} tileLayer={batchedLayer} />;
}
