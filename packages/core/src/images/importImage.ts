import { UserFacingError } from '../errors/index.ts';
import type { FileStore, ImageCodec, ImageSize, RandomSource } from '../services/index.ts';
import { createImagePath } from './imagePath.ts';

/** The longest edge of a stored image, in pixels, by what the image is used for. */
export const MAX_IMAGE_EDGE_PX = { art: 1280, handout: 2048, map: 4096 } as const;
export type ImageUsage = keyof typeof MAX_IMAGE_EDGE_PX;

const ENCODING_QUALITY = 0.85;

export interface ImageServices {
  imageCodec: ImageCodec;
  fileStore: FileStore;
  random: RandomSource;
}

export interface ImportedImage extends ImageSize {
  imagePath: string;
  originalSize: ImageSize;
}

export type ImageImportStep = 'decoding' | 'encoding' | 'storing';
export type ImportStepListener = (step: ImageImportStep) => void;

/** Scales `size` down, keeping its aspect ratio, until no edge exceeds `maxEdge`. */
export function limitImageSize(size: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Stores a downscaled, upright copy of `sourceUri`. Re-encoding removes all metadata. */
export async function importImage(
  { imageCodec, fileStore, random }: ImageServices,
  sourceUri: string,
  usage: ImageUsage,
  onStep?: ImportStepListener,
): Promise<ImportedImage> {
  onStep?.('decoding');
  const image = await imageCodec.decode(sourceUri).catch((cause: unknown) => {
    throw new UserFacingError('This picture could not be opened. Try a JPEG, PNG or WebP file.', {
      cause,
    });
  });

  try {
    const size = limitImageSize(image, MAX_IMAGE_EDGE_PX[usage]);
    // JPEG mixes the pixels of each block, which would carry covered ones across the fog's edge.
    const format = usage === 'map' || image.hasTransparency ? 'png' : 'jpeg';
    onStep?.('encoding');
    const bytes = await image.encode(size, format, ENCODING_QUALITY);

    onStep?.('storing');
    const imagePath = createImagePath(random, format);
    await fileStore.writeFile(imagePath, bytes);
    return { imagePath, ...size, originalSize: { width: image.width, height: image.height } };
  } finally {
    image.release();
  }
}
