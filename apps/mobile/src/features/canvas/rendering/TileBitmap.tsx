import { ClipOp, Image, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import {
  createTileChangeTracker,
  getTilePixelBounds,
  type Rectangle,
  type TileContent,
  type TileLayer,
} from '@tableside/core/drawing';
import { useMemo, type ReactNode } from 'react';
import { createViewSurface, type RasterView } from './CommandLayers.tsx';
import { createMapBitmap } from './mapBitmaps.ts';
import { decodeImage, drawScaledImage, releaseSurface } from './skiaDrawing.ts';
import { useDisposal } from './useDisposal.ts';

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
    dispose: () => releaseSurface(surface),
  };
}

export function TileBitmap({
  layer,
  view,
  pixelScale,
}: RasterView & { layer: TileLayer }): ReactNode {
  const surface = useDisposal(
    useMemo(() => createTileSurface(view, pixelScale), [view, pixelScale]),
  );
  const image = useDisposal(useMemo(() => surface.render(layer), [surface, layer]));
  return <Image image={image} fit="fill" rect={view} />;
}
