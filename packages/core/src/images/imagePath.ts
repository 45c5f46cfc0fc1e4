import { z } from 'zod';
import { createId } from '../random/index.ts';
import type { FileStore, ImageFormat, RandomSource } from '../services/index.ts';

export const IMAGE_DIRECTORY = 'images';

const IMAGE_PATH_PATTERN = /images\/[0-9a-f-]{36}\.(?:jpeg|png)/g;

export const imagePathSchema = z.string().regex(new RegExp(`^${IMAGE_PATH_PATTERN.source}$`));

/** The file name is random, so that a path which is sent to players reveals nothing. */
export function createImagePath(random: RandomSource, format: ImageFormat): string {
  return `${IMAGE_DIRECTORY}/${createId(random)}.${format}`;
}

export function getImageMimeType(imagePath: string): string {
  return imagePath.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

/** Returns the image paths that occur anywhere in `text`, which may be JSON. */
export function findImagePaths(text: string): string[] {
  return text.match(IMAGE_PATH_PATTERN) ?? [];
}

export async function listStoredImages(fileStore: FileStore): Promise<string[]> {
  const fileNames = await fileStore.listFiles(IMAGE_DIRECTORY);
  return fileNames.map((fileName) => `${IMAGE_DIRECTORY}/${fileName}`);
}
