import type { ShareSheet } from '@tableside/core/services';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { fileStore } from './fileStore.ts';

// React Native's Share reports a dismissal, but shares a file only on iOS. expo-sharing shares a
// file on Android too, but reports no outcome.
export const shareSheet: ShareSheet = {
  async shareFile(relativePath, mimeType) {
    const url = fileStore.getUri(relativePath);
    if (Platform.OS === 'ios') {
      const { action } = await Share.share({ url });
      return action === Share.sharedAction ? 'shared' : 'dismissed';
    }
    await shareAsync(url, { mimeType });
    return 'unknown';
  },
};
