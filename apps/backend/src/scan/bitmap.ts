import sharp, { type Channels, type Sharp } from 'sharp';

export const WHITE = 255;
/** After lighting correction, a pixel below this value is ink. */
export const INK_THRESHOLD = 170;

export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
  channels: Channels;
}

export async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: info.channels };
}

export function toSharp({ pixels, ...raw }: Bitmap): Sharp {
  return sharp(pixels, { raw }).toColourspace(raw.channels === 1 ? 'b-w' : 'srgb');
}

export function isInk({ pixels }: Bitmap, index: number): boolean {
  return (pixels[index] ?? WHITE) < INK_THRESHOLD;
}
