import { limitImageSize } from '@tableside/core/images';
import { hasTransparentPixel, type ImageCodec } from '@tableside/core/services';
import { drawScaled, loadBitmap, readPixels } from './bitmaps.ts';

const ALPHA_SAMPLE_EDGE_PX = 2048;

export const imageCodec: ImageCodec = {
  async decode(uri) {
    const bitmap = await loadBitmap(uri);
    const sampleSize = limitImageSize(bitmap, ALPHA_SAMPLE_EDGE_PX);
    return {
      width: bitmap.width,
      height: bitmap.height,
      hasTransparency: hasTransparentPixel(readPixels(bitmap, sampleSize)),
      async encode(size, format, quality) {
        const { canvas } = drawScaled(bitmap, size);
        const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
        return new Uint8Array(await blob.arrayBuffer());
      },
      release: () => bitmap.close(),
    };
  },
};
