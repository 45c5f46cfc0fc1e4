import * as fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { encodeUpload, readJpegSize } from './index.ts';

test.each([false, true])('readJpegSize reads a file with progressive %s', async (progressive) => {
  const image = sharp({ create: { width: 31, height: 17, channels: 3, background: 'red' } });

  const bytes = await image.withMetadata().jpeg({ progressive }).toBuffer();

  expect(readJpegSize(bytes)).toEqual({ width: 31, height: 17 });
});

test('readJpegSize never throws on a malformed segment', () => {
  fc.assert(
    fc.property(fc.constantFrom(0xc0, 0xe0, 0xdb), fc.uint8Array(), (marker, bytes) => {
      expect(() => readJpegSize(Uint8Array.of(0xff, 0xd8, 0xff, marker, ...bytes))).not.toThrow();
    }),
  );
});

test('encodeUpload scales down until the file fits', async () => {
  const encodeJpeg = async ({ width, height }) => new Uint8Array(width * height);

  const upload = await encodeUpload({ width: 4000, height: 3000 }, encodeJpeg);

  expect([upload.width, upload.height]).toEqual([640, 480]);
});
