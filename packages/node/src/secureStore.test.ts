import { stat } from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDirectory } from '@tableside/test';
import { expect, test } from 'vitest';
import { createNodeSecureStore } from './secureStore.ts';

async function createStoreWithItem() {
  const filePath = path.join(createTemporaryDirectory(), 'store.json');
  const store = createNodeSecureStore(filePath);
  await store.setItem('deviceToken', 'abc');
  return { store, filePath };
}

test('an item is read by a later store', async () => {
  const { filePath } = await createStoreWithItem();

  expect(await createNodeSecureStore(filePath).getItem('deviceToken')).toBe('abc');
});

test('the file has mode 0600', async () => {
  const { filePath } = await createStoreWithItem();

  expect((await stat(filePath)).mode & 0o777).toBe(0o600);
});

test('a deleted item reads as null', async () => {
  const { store } = await createStoreWithItem();

  await store.deleteItem('deviceToken');

  expect(await store.getItem('deviceToken')).toBeNull();
});

test('concurrent writes are all kept', async () => {
  const { store } = await createStoreWithItem();

  await Promise.all([store.setItem('first', '1'), store.setItem('second', '2')]);

  expect([await store.getItem('first'), await store.getItem('second')]).toEqual(['1', '2']);
});
