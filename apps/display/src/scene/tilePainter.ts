import {
  createTileChangeTracker,
  getTilePixelBounds,
  type TileContent,
  type TileLayer,
} from '@tableside/core/drawing';
import { memoizeByReference } from '@tableside/core/memoize';
import type { CreatePainter } from './LayerCanvas.tsx';

const decodeTile = memoizeByReference((bytes: Uint8Array) =>
  createImageBitmap(new Blob([bytes.slice()])),
);

export const createTilePainter: CreatePainter<TileLayer> = (context, transform, signal) => {
  const listChanges = createTileChangeTracker();
  const latestContents = new Map<string, TileContent>();
  context.imageSmoothingQuality = 'medium';

  async function paintTile(tileKey: string, content: TileContent): Promise<void> {
    latestContents.set(tileKey, content);
    const source = typeof content === 'string' ? content : await decodeTile(content);
    if (signal.aborted || latestContents.get(tileKey) !== content) return;

    const { x, y, width, height } = getTilePixelBounds(tileKey, transform);
    context.clearRect(x, y, width, height);
    if (typeof source === 'string') {
      context.fillStyle = source;
      context.fillRect(x, y, width, height);
    } else {
      context.drawImage(source, x, y, width, height);
    }
  }

  return (layer) => {
    for (const [tileKey, content] of listChanges(layer)) void paintTile(tileKey, content);
  };
};
