import type { SkImage } from '@shopify/react-native-skia';
import { UserFacingError } from '@tableside/core/errors';
import { memoizeByReference } from '@tableside/core/memoize';
import { systemClock, type FileStore } from '@tableside/core/services';
import { decodeImage, drawScaledImage, renderImage } from './skiaDrawing.ts';

/** Keeps a bitmap between two uses in quick succession, such as consecutive tiles. */
const RELEASE_DELAY_MS = 250;

export interface MapBitmap {
  /** Returns the smallest halving of the image that is at least `minWidthPx` wide, or the image. */
  getLevel(minWidthPx: number): SkImage;
  dispose(): void;
}

function resizeImage(image: SkImage, divisor: number): SkImage {
  const size = {
    width: Math.ceil(image.width() / divisor),
    height: Math.ceil(image.height() / divisor),
  };
  return renderImage(size, (canvas) => drawScaledImage(canvas, image, { x: 0, y: 0, ...size }));
}

/** Takes ownership of `image`. A linear filter skips pixels below half size, so it is halved in steps. */
export function createMapBitmap(image: SkImage): MapBitmap {
  let half: MapBitmap | undefined;
  return {
    getLevel(minWidthPx) {
      if (image.width() / 2 < Math.max(1, minWidthPx)) return image;
      half ??= createMapBitmap(resizeImage(image, 2));
      return half.getLevel(minWidthPx);
    },
    dispose() {
      half?.dispose();
      image.dispose();
    },
  };
}

async function loadMapBitmap(fileStore: FileStore, imagePath: string): Promise<MapBitmap> {
  const encodedImage = await fileStore.readFile(imagePath).then(decodeImage, () => null);
  if (!encodedImage) {
    throw new UserFacingError(
      'A picture on this scene is missing or damaged. Delete it and add it again.',
    );
  }
  // Skia would decode a large encoded image again for each draw, so its pixels are copied once.
  const image = resizeImage(encodedImage, 1);
  encodedImage.dispose();
  return createMapBitmap(image);
}

export interface MapBitmapLease {
  bitmap: Promise<MapBitmap>;
  release(): void;
}

interface CacheEntry {
  bitmap: Promise<MapBitmap>;
  leaseCount: number;
}

const getCache = memoizeByReference<FileStore, Map<string, CacheEntry>>(() => new Map());

/** The canvas, the tile cutter and thumbnails share one decoded copy, which can take 64 MB. */
export function acquireMapBitmap(fileStore: FileStore, imagePath: string): MapBitmapLease {
  const cache = getCache(fileStore);
  const entry = cache.get(imagePath) ?? {
    bitmap: loadMapBitmap(fileStore, imagePath),
    leaseCount: 0,
  };
  cache.set(imagePath, entry);
  entry.leaseCount += 1;

  function endLease(): void {
    entry.leaseCount -= 1;
    if (entry.leaseCount > 0) return;
    cache.delete(imagePath);
    // The holders of the leases have already received a load error.
    entry.bitmap.then(
      (bitmap) => bitmap.dispose(),
      () => {},
    );
  }

  return {
    bitmap: entry.bitmap,
    release: () => void systemClock.setTimer(endLease, RELEASE_DELAY_MS),
  };
}

/** Calls `draw` with each of `items` joined with its bitmap, and releases the bitmaps afterwards. */
export async function withMapBitmaps<Item extends { imagePath: string }, Result>(
  fileStore: FileStore,
  items: readonly Item[],
  draw: (loadedItems: (Item & { bitmap: MapBitmap })[]) => Result,
): Promise<Result> {
  const leases = items.map((item) => ({ item, ...acquireMapBitmap(fileStore, item.imagePath) }));
  try {
    return draw(
      await Promise.all(
        leases.map(async ({ item, bitmap }) => ({ ...item, bitmap: await bitmap })),
      ),
    );
  } finally {
    for (const lease of leases) lease.release();
  }
}
