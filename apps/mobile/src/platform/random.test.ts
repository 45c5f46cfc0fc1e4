import { random } from './random.ts';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));

test('getBytes returns byteCount bytes from the secure generator', () => {
  expect(random.getBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});
