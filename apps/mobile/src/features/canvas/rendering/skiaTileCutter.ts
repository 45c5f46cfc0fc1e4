import {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { TileCutter, TileImage, TilePlan } from '@tableside/core/canvas';
import { FOG_COLOR, listCorners, TILE_EDGE_PX } from '@tableside/core/drawing';
import { hasTransparentPixel, systemClock, type FileStore } from '@tableside/core/services';
import { withMapBitmaps, type MapBitmap } from './mapBitmaps.ts';
import { applyView, createPath, drawFramedImage, renderImage } from './skiaDrawing.ts';

const TILE_SIZE = { width: TILE_EDGE_PX, height: TILE_EDGE_PX };
const JPEG_QUALITY = 85;
/** Long enough to cut a revealed room before the GM's canvas repaints, and too short for another tap. */
const FIRST_TIME_SLICE_MS = 70;
/** Further cutting yields after this long, so that Blank and touches wait for one more tile at most. */
const TIME_SLICE_MS = 14;

function drawTile(
  canvas: SkCanvas,
  plan: TilePlan,
  images: (TileImage & { bitmap: MapBitmap })[],
): void {
  const pixelScale = TILE_EDGE_PX / plan.bounds.width;
  canvas.clear(Skia.Color(FOG_COLOR));
  applyView(canvas, plan.bounds, pixelScale);

  // Without antialiasing, each pixel is either drawn or left out entirely.
  const clipPath = createPath({ contours: plan.revealedAreas.map(listCorners) });
  canvas.clipPath(clipPath, ClipOp.Intersect, false);
  clipPath.dispose();
  canvas.clear(Skia.Color('transparent'));

  for (const { bitmap, frame, canInterpolate } of images) {
    const filterMode = canInterpolate ? FilterMode.Linear : FilterMode.Nearest;
    drawFramedImage(canvas, bitmap.getLevel(frame.width * pixelScale), frame, filterMode);
  }
}

/** Reads the tile rather than its source, whose transparent pixels could all be covered. */
function isOpaque(tile: SkImage): boolean {
  const pixelFormat = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = tile.readPixels(0, 0, { ...TILE_SIZE, ...pixelFormat }) ?? [];
  return !hasTransparentPixel(pixels);
}

export function createSkiaTileCutter(fileStore: FileStore): TileCutter {
  let timeSlice: { endTime: number; nextTask: Promise<void> } | null = null;

  async function yieldAfterTimeSlice(): Promise<void> {
    if (timeSlice === null) return startTimeSlice(FIRST_TIME_SLICE_MS);
    if (systemClock.now() < timeSlice.endTime) return;
    await timeSlice.nextTask;
    startTimeSlice(TIME_SLICE_MS);
  }

  function startTimeSlice(durationMs: number): void {
    timeSlice ??= { endTime: systemClock.now() + durationMs, nextTask: endTimeSliceInNextTask() };
  }

  async function endTimeSliceInNextTask(): Promise<void> {
    await new Promise<void>((resolve) => systemClock.setTimer(resolve, 0));
    timeSlice = null;
  }

  return {
    async cutTile(plan) {
      await yieldAfterTimeSlice();
      const tile = await withMapBitmaps(fileStore, plan.images, (images) =>
        renderImage(TILE_SIZE, (canvas) => drawTile(canvas, plan, images)),
      );
      try {
        return tile.encodeToBytes(
          isOpaque(tile) ? ImageFormat.JPEG : ImageFormat.PNG,
          JPEG_QUALITY,
        );
      } finally {
        tile.dispose();
      }
    },
  };
}
