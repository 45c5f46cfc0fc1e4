import { toByteArray } from 'base64-js';
import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { UserFacingError } from '../../errors/index.ts';

const universalVttSchema = z.object({
  resolution: z.object({ map_size: z.object({ x: z.number().min(1).max(1000) }) }),
  image: z.string().min(1),
});

export interface UniversalVttMap {
  /** A PNG or WebP file. Its top left corner is a corner of the grid. */
  imageBytes: Uint8Array;
  columnCount: number;
}

export function parseUniversalVtt(fileBytes: Uint8Array): UniversalVttMap {
  try {
    const { resolution, image } = universalVttSchema.parse(JSON.parse(strFromU8(fileBytes)));
    return { imageBytes: toByteArray(image), columnCount: resolution.map_size.x };
  } catch (cause) {
    throw new UserFacingError(
      'This is not a complete Universal VTT map. Export it again with its image included.',
      { cause },
    );
  }
}
