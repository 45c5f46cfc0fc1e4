import { fromByteArray } from 'base64-js';
import { limitImageSize } from '../images/index.ts';
import type { ImageSize } from '../services/index.ts';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_EDGE_PX } from './chat.ts';

const CANDIDATE_EDGES_PX = [MAX_UPLOAD_EDGE_PX, 960, 640, 480];
const ENCODING_QUALITY = 0.8;

/** A JPEG file that a player's device has not sent yet. */
export interface UploadImage extends ImageSize {
  base64: string;
}

/** Encodes the largest candidate size whose file fits in `MAX_UPLOAD_BYTES`. */
export async function encodeUpload(
  originalSize: ImageSize,
  encodeJpeg: (size: ImageSize, quality: number) => Promise<Uint8Array>,
): Promise<UploadImage> {
  for (const maxEdge of CANDIDATE_EDGES_PX) {
    const size = limitImageSize(originalSize, maxEdge);
    const bytes = await encodeJpeg(size, ENCODING_QUALITY);
    if (bytes.length <= MAX_UPLOAD_BYTES) return { ...size, base64: fromByteArray(bytes) };
  }
  throw new RangeError(`every candidate size exceeds MAX_UPLOAD_BYTES ${MAX_UPLOAD_BYTES}`);
}

export function getUploadUri({ base64 }: UploadImage): string {
  return `data:image/jpeg;base64,${base64}`;
}
