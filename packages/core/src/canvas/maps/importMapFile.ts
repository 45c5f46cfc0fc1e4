import { UserFacingError } from '../../errors/index.ts';
import {
  createImagePath,
  importImage,
  type ImageServices,
  type ImportedImage,
  type ImportStepListener,
} from '../../images/index.ts';
import type { ExternalFile } from '../../services/index.ts';
import { parseUniversalVtt } from './universalVtt.ts';

const BYTES_PER_MB = 1024 * 1024;
const MAX_MAP_FILE_MB = 150;
const UNIVERSAL_VTT_PATTERN = /\.(dd2vtt|df2vtt|uvtt)$/i;
const IMAGE_NAME_PATTERN = /\.(avif|bmp|gif|hei[cf]|jpe?g|png|webp)$/i;

export interface ImportedMap extends ImportedImage {
  /** The number of grid squares across the image, if its file states it. */
  columnCount?: number;
}

export function isMapFile({ name, mimeType }: ExternalFile): boolean {
  const isImage = mimeType?.startsWith('image/') === true || IMAGE_NAME_PATTERN.test(name);
  return isImage || UNIVERSAL_VTT_PATTERN.test(name);
}

async function importUniversalVtt(
  services: ImageServices,
  file: ExternalFile,
  onStep?: ImportStepListener,
): Promise<ImportedMap> {
  const { fileStore, random } = services;
  const { imageBytes, columnCount } = await parseUniversalVtt(await file.readBytes());
  // The codec reads from a URI, and identifies the format by content rather than by extension.
  const temporaryPath = createImagePath(random, 'png');
  await fileStore.writeFile(temporaryPath, imageBytes);
  try {
    return {
      ...(await importImage(services, fileStore.getUri(temporaryPath), 'map', onStep)),
      columnCount,
    };
  } finally {
    await fileStore.deleteFile(temporaryPath);
  }
}

/** Stores the picture in an image file or a Universal VTT file. */
export async function importMapFile(
  services: ImageServices,
  file: ExternalFile,
  onStep?: ImportStepListener,
): Promise<ImportedMap> {
  const sizeMb = Math.ceil(file.byteLength / BYTES_PER_MB);
  if (sizeMb > MAX_MAP_FILE_MB) {
    throw new UserFacingError(
      `This file is ${sizeMb} MB, and the limit is ${MAX_MAP_FILE_MB} MB. Export the map at a lower resolution.`,
    );
  }
  return UNIVERSAL_VTT_PATTERN.test(file.name)
    ? importUniversalVtt(services, file, onStep)
    : importImage(services, file.uri, 'map', onStep);
}
