import { secureStore } from './secureStore.ts';

const mockItems = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockItems.get(key) ?? null,
  setItemAsync: async (key, value) => mockItems.set(key, value),
  deleteItemAsync: async (key) => mockItems.delete(key),
}));

beforeEach(() => mockItems.clear());

test('getItem returns the stored value', async () => {
  await secureStore.setItem('deviceToken:AB12', 'secret');

  expect(await secureStore.getItem('deviceToken:AB12')).toBe('secret');
});

test('getItem returns null after deleteItem', async () => {
  await secureStore.setItem('deviceToken:AB12', 'secret');

  await secureStore.deleteItem('deviceToken:AB12');

  expect(await secureStore.getItem('deviceToken:AB12')).toBeNull();
});

test('setItem escapes the key characters that the library rejects', async () => {
  await secureStore.setItem('host:4747/é', 'secret');

  expect([...mockItems.keys()]).toEqual(['host.3a.4747.2f..e9.']);
});

test('a key does not collide with the escaped form of another key', async () => {
  await secureStore.setItem('a:b', 'secret');

  expect(await secureStore.getItem('a.3a.b')).toBeNull();
});
