import { BackendError } from '@tableside/core/backendApi';
import sharp from 'sharp';
import { toBitmap, type Bitmap } from './bitmap.ts';

const MAX_SCAN_EDGE_PX = 2000;
const MAX_INPUT_PIXEL_COUNT = 50_000_000;

/** Returns the upright photo with `MAX_SCAN_EDGE_PX` on its longer edge. */
export async function decodePhoto(bytes: Buffer): Promise<Bitmap> {
  try {
    return await toBitmap(
      sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
        .flatten({ background: 'white' })
        .resize(MAX_SCAN_EDGE_PX, MAX_SCAN_EDGE_PX, { fit: 'inside' }),
    );
  } catch (cause) {
    throw new BackendError('unreadableImage', { cause });
  }
}
