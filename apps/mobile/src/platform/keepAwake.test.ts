import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { createKeepAwake } from './keepAwake.ts';

const mockActiveTags = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag) => mockActiveTags.add(tag)),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test('releasing the only acquisition deactivates its tag', () => {
  const release = createKeepAwake({ report: jest.fn() }).acquire();

  release();

  expect(mockActiveTags.size).toBe(0);
});

test('releasing one acquisition twice leaves another active', () => {
  const keepAwake = createKeepAwake({ report: jest.fn() });
  const release = keepAwake.acquire();
  keepAwake.acquire();

  release();
  release();

  expect(mockActiveTags.size).toBe(1);
});

test('a failed activation is reported', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('no activity'));

  const error = await new Promise((report) => createKeepAwake({ report }).acquire());

  expect(error).toEqual(new Error('no activity'));
});
