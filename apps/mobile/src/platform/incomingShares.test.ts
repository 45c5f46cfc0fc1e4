import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import { createIncomingShares } from './incomingShares.ts';
import { clearFileSystem, writeCacheFile } from './testing/fileSystem.ts';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const listener = jest.fn();
const onFailure = jest.fn();
const errorReporter = { report: jest.fn() };
let pendingPayloads;

function createImagePayload(originalName) {
  const { uri } = writeCacheFile(originalName, [1, 2, 3]);
  return { shareType: 'image', value: uri, contentUri: uri, originalName };
}

function emitUrlEvent() {
  Linking.addEventListener.mock.lastCall[1]({ url: 'tableside://expo-sharing' });
}

function emitForegroundEvent() {
  AppState.addEventListener.mock.lastCall[1]('active');
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function subscribeToShares() {
  createIncomingShares(errorReporter).subscribe(listener, onFailure);
  await flushPromises();
}

function getDeliveredNames() {
  return listener.mock.calls.map(([files]) => files.map((file) => file.name));
}

beforeEach(() => {
  jest.clearAllMocks();
  clearFileSystem();
  pendingPayloads = [];
  getSharedPayloads.mockImplementation(() => pendingPayloads);
  getResolvedSharedPayloadsAsync.mockImplementation(async () => pendingPayloads);
  clearSharedPayloads.mockImplementation(() => {
    const files = pendingPayloads.flatMap(({ contentUri }) =>
      contentUri ? [new File(contentUri)] : [],
    );
    for (const file of files) if (file.exists) file.delete();
    pendingPayloads = [];
  });
});

test('a share that launched the app is delivered', async () => {
  pendingPayloads = [createImagePayload('map.png'), createImagePayload('ogre.png')];

  await subscribeToShares();

  expect(getDeliveredNames()).toEqual([['map.png', 'ogre.png']]);
});

test.each([
  ['a URL event', [emitUrlEvent]],
  ['a foreground event', [emitForegroundEvent]],
  ['both events', [emitUrlEvent, emitForegroundEvent]],
])('a share to the running app is delivered once after %s', async (_events, emitters) => {
  await subscribeToShares();
  pendingPayloads = [createImagePayload('map.png')];

  for (const emitEvent of emitters) emitEvent();
  await flushPromises();

  expect(getDeliveredNames()).toEqual([['map.png']]);
});

test('a delivered file is readable after the library has deleted its own', async () => {
  pendingPayloads = [createImagePayload('map.png')];

  await subscribeToShares();

  const [file] = listener.mock.lastCall[0];
  expect(await file.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('a share that arrives while another is copied is also delivered', async () => {
  const firstPayloads = [createImagePayload('first.png')];
  pendingPayloads = firstPayloads;
  getResolvedSharedPayloadsAsync.mockImplementationOnce(async () => {
    pendingPayloads = [createImagePayload('second.png')];
    emitUrlEvent();
    return firstPayloads;
  });

  await subscribeToShares();

  expect(getDeliveredNames()).toEqual([['first.png'], ['second.png']]);
});

test('a share stays pending if its listener unsubscribes before delivery', async () => {
  pendingPayloads = [createImagePayload('map.png')];
  const unsubscribe = createIncomingShares(errorReporter).subscribe(listener, onFailure);

  unsubscribe();
  await flushPromises();

  expect(pendingPayloads).toHaveLength(1);
});

test('an unreadable file does not block the other files of a share', async () => {
  pendingPayloads = [createImagePayload('missing.png'), createImagePayload('map.png')];
  new File(pendingPayloads[0].contentUri).delete();

  await subscribeToShares();

  expect(getDeliveredNames()).toEqual([['map.png']]);
});

test('a readable share does not call onFailure', async () => {
  pendingPayloads = [createImagePayload('map.png')];

  await subscribeToShares();

  expect(onFailure).not.toHaveBeenCalled();
});

test('an unreadable file calls onFailure', async () => {
  pendingPayloads = [createImagePayload('missing.png'), createImagePayload('map.png')];
  new File(pendingPayloads[0].contentUri).delete();

  await subscribeToShares();

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('a share that cannot be resolved calls onFailure', async () => {
  pendingPayloads = [createImagePayload('map.png')];
  getResolvedSharedPayloadsAsync.mockRejectedValueOnce(new Error('Permission denial'));

  await subscribeToShares();

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('a share that cannot be resolved is cleared', async () => {
  pendingPayloads = [createImagePayload('map.png')];
  getResolvedSharedPayloadsAsync.mockRejectedValueOnce(new Error('Permission denial'));

  await subscribeToShares();

  expect(pendingPayloads).toEqual([]);
});

test('a shared URL is not requested', async () => {
  pendingPayloads = [{ shareType: 'url', value: 'https://maps.test/cave' }];

  await subscribeToShares();

  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});
