import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { limitImageSize } from '@tableside/core/images';
import {
  hasTransparentPixel,
  type ImageCodec,
  type ImageFormat,
  type ImageSize,
} from '@tableside/core/services';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

/** A larger image is downsampled during decoding: a 200-megapixel bitmap would take 800 MB. */
const MAX_DECODED_EDGE_PX = 8192;
const ALPHA_SAMPLE_EDGE_PX = 512;
const SAVE_FORMATS: Record<ImageFormat, SaveFormat> = {
  jpeg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
};

function renderBitmap(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

function resizeBitmap(bitmap: ImageRef, size: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(bitmap);
  // Android's bilinear filter skips pixels below half size, which drops a map's grid lines.
  for (let width = bitmap.width / 2; width > size.width; width /= 2) {
    const height = (size.height * width) / size.width;
    context.resize({ width: Math.round(width), height: Math.round(height) });
  }
  return renderBitmap(context.resize({ width: size.width, height: size.height }));
}

async function encodeBitmap(
  bitmap: ImageRef,
  size: ImageSize,
  format: ImageFormat,
  quality: number,
): Promise<Uint8Array> {
  const resizedBitmap = await resizeBitmap(bitmap, size);
  const { uri } = await resizedBitmap
    .saveAsync({ format: SAVE_FORMATS[format], compress: quality })
    .finally(() => resizedBitmap.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

/** The manipulator exposes no pixels, so Skia reads them from a downscaled PNG of `bitmap`. */
async function detectTransparency(bitmap: ImageRef): Promise<boolean> {
  const size = limitImageSize(bitmap, ALPHA_SAMPLE_EDGE_PX);
  const pngBytes = await encodeBitmap(bitmap, size, 'png', 1);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
  const pixelFormat = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = image?.readPixels(0, 0, { ...size, ...pixelFormat });
  image?.dispose();
  if (!pixels) throw new Error(`cannot read the pixels of a ${size.width}x${size.height} PNG`);

  return hasTransparentPixel(pixels);
}

export const imageCodec: ImageCodec = {
  async decode(uri) {
    // The manipulator applies the EXIF orientation as it loads, and its bitmaps hold no metadata.
    const bounds = { maxWidth: MAX_DECODED_EDGE_PX, maxHeight: MAX_DECODED_EDGE_PX };
    const bitmap = await renderBitmap(ImageManipulator.manipulate(uri, bounds));
    try {
      return {
        width: bitmap.width,
        height: bitmap.height,
        hasTransparency: await detectTransparency(bitmap),
        encode: (size, format, quality) => encodeBitmap(bitmap, size, format, quality),
        release: () => bitmap.release(),
      };
    } catch (error) {
      bitmap.release();
      throw error;
    }
  },
};
