import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { shareSheet } from './shareSheet.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URI = 'file:///mock/document/exports/Old%20map.png';

afterEach(() => jest.restoreAllMocks());

function shareFileOn(platformName, iosAction = 'sharedAction') {
  jest.replaceProperty(Platform, 'OS', platformName);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: iosAction });
  return shareSheet.shareFile('exports/Old map.png', 'image/png');
}

test('shareFile offers the file at relativePath on Android', async () => {
  await shareFileOn('android');

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'image/png' });
});

test('shareFile offers the file at relativePath on iOS', async () => {
  await shareFileOn('ios');

  expect(Share.share).toHaveBeenCalledWith({ url: FILE_URI });
});

test('the outcome of a share on Android is unknown', async () => {
  expect(await shareFileOn('android')).toBe('unknown');
});

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'dismissed'],
])('the outcome of %s on iOS is "%s"', async (action, expectedOutcome) => {
  expect(await shareFileOn('ios', action)).toBe(expectedOutcome);
});
