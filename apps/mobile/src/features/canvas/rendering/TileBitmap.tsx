import { ClipOp, Image, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import {
  createTileChangeTracker,
  getTilePixelBounds,
  type Rectangle,
  type TileContent,
  type TileLayer,
} from '@tableside/core/drawing';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { createViewSurface, type RasterView } from './CommandLayers.tsx';
import { createMapBitmap } from './mapBitmaps.ts';
import { decodeImage, drawScaledImage } from './skiaDrawing.ts';
import { useDisposal } from './useDisposal.ts';

/** Tiles arrive one by one. Each update copies the whole bitmap, so they are drawn in batches. */
const BATCH_INTERVAL_MS = 120;

function paintTile(canvas: SkCanvas, bounds: Rectangle, content: TileContent): void {
  const isColor = typeof content === 'string';
  canvas.save();
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  canvas.clear(Skia.Color(isColor ? content : 'transparent'));
  canvas.restore();

  const image = isColor ? null : decodeImage(content);
  if (!image) return;
  const bitmap = createMapBitmap(image);
  drawScaledImage(canvas, bitmap.getLevel(bounds.width), bounds);
  bitmap.dispose();
}

interface TileSurface {
  render(layer: TileLayer): SkImage;
  dispose(): void;
}

function createTileSurface(view: Rectangle, pixelScale: number): TileSurface {
  const surface = createViewSurface({ view, pixelScale });
  const transform = {
    scale: pixelScale,
    offsetX: -view.x * pixelScale,
    offsetY: -view.y * pixelScale,
  };
  const listChanges = createTileChangeTracker();

  return {
    render(layer) {
      for (const [tileKey, content] of listChanges(layer)) {
        paintTile(surface.getCanvas(), getTilePixelBounds(tileKey, transform), content);
      }
      return surface.makeImageSnapshot();
    },
    dispose: () => surface.dispose(),
  };
}

/** Follows `value` with a delay of at most `BATCH_INTERVAL_MS`. */
function useBatchedValue<Value>(value: Value): Value {
  const [batchedValue, setBatchedValue] = useState(value);
  const catchUp = useEffectEvent(() => setBatchedValue(value));
  const isStale = batchedValue !== value;

  useEffect(() => {
    if (!isStale) return;
    const timeoutId = setTimeout(() => catchUp(), BATCH_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isStale, batchedValue]);

  return batchedValue;
}

export function TileBitmap({
  layer,
  view,
  pixelScale,
}: RasterView & { layer: TileLayer }): ReactNode {
  const batchedLayer = useBatchedValue(layer);
  const surface = useDisposal(
    useMemo(() => createTileSurface(view, pixelScale), [view, pixelScale]),
  );
  const image = useDisposal(useMemo(() => surface.render(batchedLayer), [surface, batchedLayer]));
  return <Image image={image} fit="fill" rect={view} />;
}
