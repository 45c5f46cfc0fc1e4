import { deflateRawSync } from 'node:zlib';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createSeededRandom } from '../random/index.ts';
import { computeChecksum, listZipEntries, unpackEntry } from './zipReader.ts';

const createEntry = (packedBytes, unpackedByteCount) => ({
  path: 'entry',
  isCompressed: true,
  packedBytes,
  unpackedByteCount,
});

test('an entry unpacks to the bytes that were zipped', () => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.nat(9), (bytes, level) => {
      const entries = listZipEntries(zipSync({ first: bytes, second: bytes }, { level }));

      expect(unpackEntry(entries.get('second'))).toEqual(bytes);
    }),
  );
});

test.each([0, 1, 9])('an entry of many chunks unpacks at compression level %i', (level) => {
  const bytes = createSeededRandom(1)
    .getBytes(900_000)
    .map((byte) => byte % 16);

  const unpackedBytes = unpackEntry(createEntry(deflateRawSync(bytes, { level }), bytes.length));

  expect(computeChecksum(unpackedBytes)).toBe(computeChecksum(bytes));
});

test('unpacking stops when the output exceeds the declared size', () => {
  const packedBytes = deflateRawSync(new Uint8Array(5_000_000));

  expect(() => unpackEntry(createEntry(packedBytes, packedBytes.length))).toThrow('wrong size');
});

test('unpacking stops at padding after the end of the stream', () => {
  const packedBytes = new Uint8Array(1_000_000);
  packedBytes.set(deflateRawSync('{}'));

  expect(() => unpackEntry(createEntry(packedBytes, packedBytes.length))).toThrow('wrong size');
});
