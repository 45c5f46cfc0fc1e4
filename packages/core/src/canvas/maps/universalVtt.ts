import { byteLength, toByteArray } from 'base64-js';
import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { UserFacingError } from '../../errors/index.ts';
import { systemClock } from '../../services/index.ts';

/** A multiple of 4, because base64 encodes 3 bytes in 4 characters. */
const BASE64_CHUNK_LENGTH = 512 * 1024;

const universalVttSchema = z.object({
  resolution: z.object({ map_size: z.object({ x: z.number().min(1).max(1000) }) }),
  image: z.string().min(1),
});

export interface UniversalVttMap {
  /** A PNG or WebP file. Its top left corner is a corner of the grid. */
  imageBytes: Uint8Array;
  columnCount: number;
}

/** Yields between chunks, because the host shares this thread and `text` can exceed 50 MB. */
async function decodeBase64(text: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteLength(text));
  for (let start = 0; start < text.length; start += BASE64_CHUNK_LENGTH) {
    await new Promise<void>((resolve) => systemClock.setTimer(resolve, 0));
    bytes.set(toByteArray(text.slice(start, start + BASE64_CHUNK_LENGTH)), (start / 4) * 3);
  }
  return bytes;
}

export async function parseUniversalVtt(fileBytes: Uint8Array): Promise<UniversalVttMap> {
  try {
    const { resolution, image } = universalVttSchema.parse(JSON.parse(strFromU8(fileBytes)));
    return { imageBytes: await decodeBase64(image), columnCount: resolution.map_size.x };
  } catch (cause) {
    throw new UserFacingError(
      'This is not a complete Universal VTT map. Export it again with its image included.',
      { cause },
    );
  }
}
