import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { UserFacingError } from '../errors/index.ts';
import { createSeededRandom } from '../random/index.ts';
import { readArchive } from './index.ts';
import {
  createArchiveSource,
  createSourceDevice,
  editEntries,
  editJsonEntry,
  exportBytes,
  importBytes,
  importSource,
  openEmptyCore,
  readDeviceContent,
} from './testing/archiveFixtures.ts';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

let validBytes;
let lastImagePath;

beforeAll(async () => {
  const { core, campaign } = await createSourceDevice();
  validBytes = await exportBytes(core, campaign);
  lastImagePath = Object.keys(unzipSync(validBytes)).findLast((path) => path.startsWith('images/'));
});

const editManifest = (fields) =>
  editJsonEntry(validBytes, 'manifest.json', (manifest) => ({ ...manifest, ...fields }));
const editRows = (tableName, edit) => editJsonEntry(validBytes, `tables/${tableName}.json`, edit);
const editFirstRow = (tableName, fields) =>
  editRows(tableName, ([row, ...otherRows]) => [{ ...row, ...fields }, ...otherRows]);
const replaceEntry = (path, bytes) =>
  editEntries(validBytes, (entries) => ({ ...entries, [path]: bytes }));
const removeEntry = (removedPath) =>
  editEntries(validBytes, (entries) =>
    Object.fromEntries(Object.entries(entries).filter(([path]) => path !== removedPath)),
  );

/** Returns a ZIP file of 1 MB whose directory states `declaredSize`. */
function createZipBomb(declaredSize) {
  const bytes = Buffer.from(
    zipSync({ 'manifest.json': createSeededRandom(1).getBytes(1_000_000) }),
  );
  bytes.writeUInt32LE(
    declaredSize,
    bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
  );
  return new Uint8Array(bytes);
}

test.each([
  ['an empty file', () => new Uint8Array(), 'not a Tableside campaign'],
  ['a text file', () => strToU8('{"v":1}'), 'not a Tableside campaign'],
  ['another ZIP file', () => zipSync({ 'a.txt': strToU8('a') }), 'not a Tableside campaign'],
  ['an archive inside a ZIP file', () => zipSync({ 'a.tableside': validBytes }), 'Unzip it'],
  ['a truncated archive', () => validBytes.slice(0, -200), 'damaged: it is incomplete'],
  ['a newer format', () => editManifest({ version: 2, checksums: null }), 'newer version'],
  ['a newer schema', () => editManifest({ schemaVersion: 999 }), 'newer version'],
  ['a missing table', () => removeEntry('tables/npcs.json'), 'tables/npcs.json is missing'],
  ['a missing picture', () => removeEntry(lastImagePath), 'a picture is missing'],
  [
    'an altered picture',
    () => replaceEntry(lastImagePath, Uint8Array.of(1)),
    'a picture has changed',
  ],
  [
    'a value of the wrong type',
    () => editFirstRow('npcs', { name: 7 }),
    'npcs has an invalid name',
  ],
  ['malformed JSON in a column', () => editFirstRow('characters', { sheet: '{' }), 'invalid sheet'],
  ['a malformed fight', () => editFirstRow('combat_revisions', { combat: '{}' }), 'invalid combat'],
  [
    'a row of another campaign',
    () => editFirstRow('npcs', { campaign_id: 'other' }),
    'refers to a missing one',
  ],
  ['a repeated row', () => editRows('npcs', (rows) => [...rows, rows[0]]), 'the same record twice'],
  ['a ZIP bomb', () => createZipBomb(900_000_000), 'one of its parts takes 900 MB'],
  ['a ZIP bomb with a false size', () => createZipBomb(100), 'has the wrong size'],
])('%s is refused with its cause', async (_description, createBytes, expectedMessage) => {
  await expect(importBytes(await openEmptyCore(), createBytes())).rejects.toThrow(expectedMessage);
});

test('a file that cannot be read is refused with its cause', async () => {
  const source = { byteLength: 1000, readRange: () => Promise.reject(new Error('ENOENT')) };

  await expect(importSource(await openEmptyCore(), source)).rejects.toThrow('could not be read');
});

test('an entry with an unsafe path is not written', async () => {
  const core = await openEmptyCore();
  const unsafePath = 'images/../unsafe.jpeg';
  const bytes = editJsonEntry(
    replaceEntry(unsafePath, Uint8Array.of(1)),
    'manifest.json',
    (manifest) => ({
      ...manifest,
      checksums: { ...manifest.checksums, [unsafePath]: crc32(Uint8Array.of(1)) },
    }),
  );

  await importBytes(core, bytes);

  expect(await core.services.fileStore.listFiles('')).not.toContain('unsafe.jpeg');
});

test('an import whose commit fails changes nothing', async () => {
  const core = await openEmptyCore();
  const expectedContent = await readDeviceContent(core);
  const failingCore = {
    ...core,
    runCommand(command, input) {
      core.services.sqlite.isDiskFull = true;
      return core.runCommand(command, input);
    },
  };

  await expect(importBytes(failingCore, validBytes)).rejects.toThrow('disk is full');

  expect(await readDeviceContent(core)).toEqual(expectedContent);
});

test('one changed byte never changes the records that are read', async () => {
  const { services } = await openEmptyCore();
  const readBytes = (bytes) => readArchive(services, createArchiveSource(bytes), () => {});
  const { tables: expectedTables } = await readBytes(validBytes);

  await fc.assert(
    fc.asyncProperty(fc.nat(validBytes.length - 1), fc.nat(255), (offset, byte) =>
      readBytes(validBytes.with(offset, byte))
        .then(
          ({ tables }) => expect(tables).toEqual(expectedTables),
          (error) => expect(error).toBeInstanceOf(UserFacingError),
        )
        .then(() => true),
    ),
    { numRuns: 40 },
  );
});
