import type { ImageSize } from '@tableside/core/services';

/** Applies the EXIF orientation. Rejects if `uri` is not an image that the browser can decode. */
export async function loadBitmap(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

export function drawScaled(
  source: CanvasImageSource,
  { width, height }: ImageSize,
  backgroundColor = 'transparent',
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new RangeError(`no 2D context for width ${width} and height ${height}`);
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
}

/** Returns the RGBA bytes of `source` scaled to `size`. */
export function readPixels(
  source: CanvasImageSource,
  size: ImageSize,
  backgroundColor?: string,
): Uint8ClampedArray {
  return drawScaled(source, size, backgroundColor).getImageData(0, 0, size.width, size.height).data;
}
