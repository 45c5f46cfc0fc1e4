import { crc32 } from 'node:zlib';
import { concatBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';
import { deflateSync, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createSeededRandom } from '../random/index.ts';
import { createArchiveSource } from './testing/archiveFixtures.ts';
import { listZipEntries, unpackEntry } from './zipReader.ts';
import { DEFLATE_METHOD } from './zipRecords.ts';
import { createZipWriter } from './zipWriter.ts';

async function writeZip(bytesByPath, startOffset) {
  const chunks = [];
  const writer = createZipWriter(async (chunk) => chunks.push(chunk), startOffset);
  for (const [path, bytes] of Object.entries(bytesByPath)) await writer.addEntry(path, bytes);
  await writer.writeDirectory();
  return concatBytes(...chunks);
}

async function readZipEntry(source, path, entryOverrides) {
  const entry = (await listZipEntries(source)).get(path);
  return unpackEntry(source, { ...entry, ...entryOverrides });
}

/** Unpacks `packedBytes` as a DEFLATE stream whose directory entry declares `unpackedByteCount`. */
function inflateEntry(packedBytes, unpackedByteCount) {
  const source = createArchiveSource(zipSync({ entry: packedBytes }, { level: 0 }));
  return readZipEntry(source, 'entry', { method: DEFLATE_METHOD, unpackedByteCount });
}

test('an entry that fflate zipped unpacks to its bytes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), fc.nat(9), async (bytes, level) => {
      const source = createArchiveSource(zipSync({ first: bytes, second: bytes }, { level }));

      expect((await readZipEntry(source, 'second')).bytes).toEqual(bytes);
    }),
  );
});

test('fflate unzips what the writer wrote', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (bytes) => {
      const bytesByPath = { 'rows.json': bytes, 'map.png': bytes };

      expect(unzipSync(await writeZip(bytesByPath))).toEqual(bytesByPath);
    }),
  );
});

test.each([2 ** 32 - 50, 2 ** 32 - 1, 40_000_000_000])(
  'entries that start at file offset %i are read back',
  async (startOffset) => {
    const zipBytes = await writeZip({ a: Uint8Array.of(1), b: Uint8Array.of(2) }, startOffset);
    const sparseSource = {
      byteLength: startOffset + zipBytes.length,
      readRange: async (offset, length) =>
        Uint8Array.from({ length }, (_, index) => zipBytes[offset + index - startOffset] ?? 0),
    };

    const entries = await Promise.all(['a', 'b'].map((path) => readZipEntry(sparseSource, path)));

    expect(entries.map(({ bytes }) => [...bytes])).toEqual([[1], [2]]);
  },
);

test.each([0, 1, 9])('an entry of many chunks has its CRC-32 at level %i', async (level) => {
  const bytes = createSeededRandom(1)
    .getBytes(900_000)
    .map((byte) => byte % 16);
  const source = createArchiveSource(zipSync({ entry: bytes }, { level }));

  expect((await readZipEntry(source, 'entry')).checksum).toBe(crc32(bytes));
});

test('unpacking stops when the output exceeds the declared size', async () => {
  const packedBytes = deflateSync(new Uint8Array(5_000_000));

  await expect(inflateEntry(packedBytes, packedBytes.length)).rejects.toThrow('wrong size');
});

test('unpacking stops at padding after the end of the stream', async () => {
  const packedBytes = new Uint8Array(1_000_000);
  packedBytes.set(deflateSync(Uint8Array.of(1, 2)));

  await expect(inflateEntry(packedBytes, packedBytes.length)).rejects.toThrow('wrong size');
});
