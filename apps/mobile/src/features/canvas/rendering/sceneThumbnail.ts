import { ImageFormat } from '@shopify/react-native-skia';
import {
  getContentBounds,
  getEnclosingViewport,
  getSceneLayers,
  type Elements,
} from '@tableside/core/canvas';
import { listCorners, SCENE_BACKGROUNDS } from '@tableside/core/drawing';
import { memoizeByReference } from '@tableside/core/memoize';
import type { FileStore } from '@tableside/core/services';
import { applyOpacity } from '@tableside/ui/theme';
import { withMapBitmaps } from './mapBitmaps.ts';
import { createDrawingCommands, createViewFogCommands, GM_FOG_OPACITY } from './sceneCommands.ts';
import { applyView, drawFramedImage, executeCommands, renderImage } from './skiaDrawing.ts';

const THUMBNAIL_SIZE = { width: 512, height: 288 };
const JPEG_QUALITY = 85;

async function renderThumbnail(fileStore: FileStore, elements: Elements): Promise<string> {
  const { settings, images, drawings, fog } = getSceneLayers(elements);
  const background = SCENE_BACKGROUNDS[settings.background];
  const view = getEnclosingViewport(getContentBounds(elements) ?? settings.viewport);
  const pixelScale = THUMBNAIL_SIZE.width / view.width;
  const backgroundFill = { contours: [listCorners(view)], color: background.color, width: null };
  const fogCommands = createViewFogCommands(fog, view).map((command) => ({
    ...command,
    color: applyOpacity(command.color, GM_FOG_OPACITY),
  }));

  const thumbnail = await withMapBitmaps(fileStore, images, (loadedImages) =>
    renderImage(THUMBNAIL_SIZE, (canvas) => {
      applyView(canvas, view, pixelScale);
      executeCommands(canvas, [backgroundFill, ...background.commands]);
      for (const { bitmap, frame } of loadedImages) {
        drawFramedImage(canvas, bitmap.getLevel(frame.width * pixelScale), frame);
      }
      executeCommands(canvas, [...createDrawingCommands(drawings), ...fogCommands]);
    }),
  );
  const base64Data = thumbnail.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  thumbnail.dispose();
  return `data:image/jpeg;base64,${base64Data}`;
}

const getThumbnailCache = memoizeByReference((fileStore: FileStore) => {
  // Thumbnails render in sequence, so that a list of scenes does not decode all its maps at once.
  let lastRender: Promise<unknown> = Promise.resolve();
  return memoizeByReference((elements: Elements) => {
    const startRender = (): Promise<string> => renderThumbnail(fileStore, elements);
    const thumbnailUri = lastRender.then(startRender, startRender);
    lastRender = thumbnailUri;
    return thumbnailUri;
  });
});

/** Resolves to a data URI of the whole scene as the GM sees it. */
export function getThumbnailUri(fileStore: FileStore, elements: Elements): Promise<string> {
  return getThumbnailCache(fileStore)(elements);
}
