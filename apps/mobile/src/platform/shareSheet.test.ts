import { shareAsync } from 'expo-sharing';
import { shareSheet } from './shareSheet.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareFile offers the file at relativePath', async () => {
  await shareSheet.shareFile('exports/map.png', 'image/png');

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/exports/map.png', {
    mimeType: 'image/png',
  });
});
