import { z } from 'zod';
import { createId } from '../random/index.ts';
import type { ImageFormat, RandomSource } from '../services/index.ts';

export const imagePathSchema = z.string().regex(/^images\/[0-9a-f-]{36}\.(jpeg|png)$/);

/** The file name is random, so that a path which is sent to players reveals nothing. */
export function createImagePath(random: RandomSource, format: ImageFormat): string {
  return `images/${createId(random)}.${format}`;
}

export function getImageMimeType(imagePath: string): string {
  return imagePath.endsWith('.png') ? 'image/png' : 'image/jpeg';
}
