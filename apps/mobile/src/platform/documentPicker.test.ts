import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { documentPicker } from './documentPicker.ts';
import { writeCacheFile } from './testing/fileSystem.ts';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  const { uri } = writeCacheFile('copy.json', [123, 125]);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'goblin.json' }] });
});

test('pickDocuments describes a file whose provider reports only a name', async () => {
  const files = await documentPicker.pickDocuments({ allowsMultiple: false });

  expect(files).toMatchObject([{ name: 'goblin.json', mimeType: null, byteLength: 2 }]);
});

test('readBytes returns the content of a picked file', async () => {
  const [file] = await documentPicker.pickDocuments({ allowsMultiple: false });

  expect(await file.readBytes()).toEqual(Uint8Array.of(123, 125));
});

test('the picker copies the file itself only on iOS', async () => {
  await documentPicker.pickDocuments({ allowsMultiple: false });

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
});

test('pickDocuments accepts a name that resembles a malformed URL', async () => {
  const { uri } = writeCacheFile('copy.png', [1]);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Cave: 50%.png' }] });

  const [file] = await documentPicker.pickDocuments({ allowsMultiple: false });

  expect(file.name).toBe('Cave: 50%.png');
});

test('readRange returns the bytes from offset', async () => {
  const [file] = await documentPicker.pickDocuments({ allowsMultiple: false });

  expect(await file.readRange(1, 1)).toEqual(Uint8Array.of(125));
});

test('allowsMultiple enables multiple selection', async () => {
  await documentPicker.pickDocuments({ allowsMultiple: true });

  expect(getDocumentAsync.mock.lastCall[0].multiple).toBe(true);
});

test('pickDocuments returns an empty array if the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocuments({ allowsMultiple: false })).toEqual([]);
});

test('a failure of the picker rejects with a NativeModuleError', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));

  const result = documentPicker.pickDocuments({ allowsMultiple: false });

  await expect(result).rejects.toMatchObject({ name: 'NativeModuleError' });
});
