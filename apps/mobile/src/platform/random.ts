import type { RandomSource } from '@tableside/core/services';
import { getRandomValues } from 'expo-crypto';

export const random: RandomSource = {
  // getRandomBytes() is limited to 1024 bytes and can use Math.random() in a development build.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
