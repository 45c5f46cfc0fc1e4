import { File, Paths } from 'expo-file-system';
import { fileStore } from './fileStore.ts';
import { createTemporaryFile, deleteTemporaryFiles } from './files.ts';
import { clearFileSystem } from './testing/fileSystem.ts';

function interruptNextWrite() {
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(function () {
    this.writeSync(Uint8Array.of(0));
    return { writeBytes: () => Promise.reject(new Error('No space left on device')), close() {} };
  });
}

beforeEach(clearFileSystem);

test('writeFile creates missing parent directories', async () => {
  await fileStore.writeFile('images/maps/a.png', Uint8Array.of(1, 2));

  expect(await fileStore.readFile('images/maps/a.png')).toEqual(Uint8Array.of(1, 2));
});

test('writeFile replaces an existing file', async () => {
  await fileStore.writeFile('a.png', Uint8Array.of(1, 2));

  await fileStore.writeFile('a.png', Uint8Array.of(3));

  expect(await fileStore.readFile('a.png')).toEqual(Uint8Array.of(3));
});

test('an interrupted writeFile keeps the previous content', async () => {
  await fileStore.writeFile('a.png', Uint8Array.of(1, 2));
  interruptNextWrite();

  await expect(fileStore.writeFile('a.png', Uint8Array.of(3))).rejects.toThrow('No space');

  expect(await fileStore.readFile('a.png')).toEqual(Uint8Array.of(1, 2));
});

test('an interrupted writeFile deletes its temporary file', async () => {
  interruptNextWrite();

  await expect(fileStore.writeFile('a.png', Uint8Array.of(3))).rejects.toThrow('No space');

  expect(Paths.cache.list()).toEqual([]);
});

test('deleteFile removes the file', async () => {
  await fileStore.writeFile('images/a.png', Uint8Array.of(1));

  await fileStore.deleteFile('images/a.png');

  expect(await fileStore.listFiles('images')).toEqual([]);
});

test('deleteFile ignores a missing file', async () => {
  await expect(fileStore.deleteFile('a.png')).resolves.toBeUndefined();
});

test('listFiles omits subdirectories', async () => {
  await fileStore.writeFile('images/a.png', Uint8Array.of(1));
  await fileStore.writeFile('images/maps/b.png', Uint8Array.of(1));

  expect(await fileStore.listFiles('images')).toEqual(['a.png']);
});

test('listFiles returns an empty array for a missing directory', async () => {
  expect(await fileStore.listFiles('images')).toEqual([]);
});

test('getUri escapes reserved characters', () => {
  expect(fileStore.getUri('50% #2?.zip')).toBe('file:///mock/document/50%25%20%232%3F.zip');
});

test('readFile rejects a path outside the directory', async () => {
  await expect(fileStore.readFile('images/../../a.png')).rejects.toThrow(RangeError);
});

test('appendFile builds a file in a missing directory', async () => {
  await fileStore.appendFile('exports/A Crown.tableside', Uint8Array.of(1));
  await fileStore.appendFile('exports/A Crown.tableside', Uint8Array.of(2));

  expect(await fileStore.readFile('exports/A Crown.tableside')).toEqual(Uint8Array.of(1, 2));
});

test('moveFile replaces an existing file', async () => {
  await fileStore.writeFile('a.sqlite', Uint8Array.of(1));
  await fileStore.writeFile('b.sqlite', Uint8Array.of(2));

  await fileStore.moveFile('a.sqlite', 'b.sqlite');

  expect(await fileStore.readFile('b.sqlite')).toEqual(Uint8Array.of(1));
});

test('listFiles lists the root directory for an empty path', async () => {
  await fileStore.writeFile('a.sqlite', Uint8Array.of(1));

  expect(await fileStore.listFiles('')).toEqual(['a.sqlite']);
});

test('appendFile rejects on a full disk', async () => {
  interruptNextWrite();

  await expect(fileStore.appendFile('a.tableside', Uint8Array.of(1))).rejects.toThrow('No space');
});

test('deleteTemporaryFiles keeps only the content packs', () => {
  createTemporaryFile('.png').create();
  for (const directoryName of ['DocumentPicker', 'ImagePicker', 'packs']) {
    new File(Paths.cache, directoryName, 'a').create({ intermediates: true });
  }

  deleteTemporaryFiles();

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['packs']);
});
