import type { ShareSheet } from '@tableside/core/services';
import { shareAsync } from 'expo-sharing';
import { fileStore } from './fileStore.ts';

export const shareSheet: ShareSheet = {
  async shareFile(relativePath, mimeType) {
    await shareAsync(fileStore.getUri(relativePath), { mimeType });
  },
};
