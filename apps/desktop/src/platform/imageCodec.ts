import { limitImageSize } from '@tableside/core/images';
import type { ImageCodec } from '@tableside/core/services';
import { drawScaled, loadBitmap, readPixels } from './bitmaps.ts';

const ALPHA_SAMPLE_EDGE_PX = 2048;
const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;
const OPAQUE_ALPHA = 255;

function hasTransparentPixel(bitmap: ImageBitmap): boolean {
  const pixels = readPixels(bitmap, limitImageSize(bitmap, ALPHA_SAMPLE_EDGE_PX));
  for (let index = ALPHA_OFFSET; index < pixels.length; index += BYTES_PER_PIXEL) {
    if (pixels[index] !== OPAQUE_ALPHA) return true;
  }
  return false;
}

export const imageCodec: ImageCodec = {
  async decode(uri) {
    const bitmap = await loadBitmap(uri);
    return {
      width: bitmap.width,
      height: bitmap.height,
      hasTransparency: hasTransparentPixel(bitmap),
      async encode(size, format, quality) {
        const { canvas } = drawScaled(bitmap, size);
        const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
        return new Uint8Array(await blob.arrayBuffer());
      },
      release: () => bitmap.close(),
    };
  },
};
