import { createTemporaryDirectory } from '@tableside/test';
import { expect, test } from 'vitest';
import { createNodeFileStore, resolveInDirectory } from './fileStore.ts';

async function createStoreWithImage() {
  const store = createNodeFileStore(createTemporaryDirectory());
  await store.writeFile('images/map.png', Uint8Array.of(1, 2));
  return store;
}

test('readFile returns the written bytes', async () => {
  const store = await createStoreWithImage();

  expect(await store.readFile('images/map.png')).toEqual(Uint8Array.of(1, 2));
});

test('writeFile replaces an existing file', async () => {
  const store = await createStoreWithImage();

  await store.writeFile('images/map.png', Uint8Array.of(3));

  expect(await store.readFile('images/map.png')).toEqual(Uint8Array.of(3));
});

test('a failed writeFile leaves no temporary file', async () => {
  const store = await createStoreWithImage();

  await expect(store.writeFile('images', Uint8Array.of(3))).rejects.toThrow('rename');

  expect(await store.listFiles('.')).toEqual([]);
});

test('listFiles omits directories', async () => {
  const store = await createStoreWithImage();
  await store.writeFile('images/tiles/0.png', Uint8Array.of(3));

  expect(await store.listFiles('images')).toEqual(['map.png']);
});

test('listFiles returns an empty array for a missing directory', async () => {
  const store = await createStoreWithImage();

  expect(await store.listFiles('exports')).toEqual([]);
});

test('deleteFile is idempotent', async () => {
  const store = await createStoreWithImage();

  await store.deleteFile('images/map.png');
  await store.deleteFile('images/map.png');

  expect(await store.listFiles('images')).toEqual([]);
});

test.each(['../file', 'images/../../file', '/file', '../data-other/file'])(
  'resolveInDirectory refuses %s',
  (relativePath) => {
    expect(() => resolveInDirectory('/data', relativePath)).toThrow('is outside rootDirectory');
  },
);

test('appendFile adds to the end of a file', async () => {
  const store = await createStoreWithImage();

  await store.appendFile('images/map.png', Uint8Array.of(3));

  expect(await store.readFile('images/map.png')).toEqual(Uint8Array.of(1, 2, 3));
});

test('moveFile creates missing parent directories', async () => {
  const store = await createStoreWithImage();

  await store.moveFile('images/map.png', 'moved/map.png');

  expect(await store.listFiles('moved')).toEqual(['map.png']);
});
