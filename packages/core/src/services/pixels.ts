const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;
/** Allows for rounding errors when an opaque image is resampled. */
const MIN_OPAQUE_ALPHA = 250;

export function hasTransparentPixel(rgbaBytes: ArrayLike<number>): boolean {
  for (let index = ALPHA_OFFSET; index < rgbaBytes.length; index += BYTES_PER_PIXEL) {
    if ((rgbaBytes[index] ?? 0) < MIN_OPAQUE_ALPHA) return true;
  }
  return false;
}
