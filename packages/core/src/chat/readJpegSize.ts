import type { ImageSize } from '../services/index.ts';

const START_OF_IMAGE = 0xffd8;
/** Baseline, extended sequential and progressive. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
/** Huffman tables, quantisation tables, restart interval and comment. */
const TABLE_MARKERS = [0xffc4, 0xffdb, 0xffdd, 0xfffe];
const APPLICATION_MARKERS = { first: 0xffe0, last: 0xffef };
const MARKER_BYTES = 2;
const FRAME_HEADER = { heightOffset: 5, widthOffset: 7, byteCount: 9 };

function canPrecedeFrame(marker: number): boolean {
  const { first, last } = APPLICATION_MARKERS;
  return TABLE_MARKERS.includes(marker) || (marker >= first && marker <= last);
}

/** Returns the size in the frame header, or null if `bytes` do not start as a JPEG file does. */
export function readJpegSize(bytes: Uint8Array): ImageSize | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < MARKER_BYTES || view.getUint16(0) !== START_OF_IMAGE) return null;

  let offset = MARKER_BYTES;
  while (offset + FRAME_HEADER.byteCount <= bytes.length) {
    const marker = view.getUint16(offset);
    if (FRAME_MARKERS.includes(marker)) {
      const height = view.getUint16(offset + FRAME_HEADER.heightOffset);
      const width = view.getUint16(offset + FRAME_HEADER.widthOffset);
      return width > 0 && height > 0 ? { width, height } : null;
    }
    if (!canPrecedeFrame(marker)) return null;
    offset += MARKER_BYTES + view.getUint16(offset + MARKER_BYTES);
  }
  return null;
}
