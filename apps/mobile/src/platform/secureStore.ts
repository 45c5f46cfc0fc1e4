import type { SecureStore } from '@tableside/core/services';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// Items stay readable while the screen is locked, and a backup cannot copy them to another device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The library accepts only keys that match /^[\w.-]+$/, so "." delimits escaped characters. */
function escapeKey(key: string): string {
  return key.replace(/[^\w-]/g, (character) => `.${character.charCodeAt(0).toString(16)}.`);
}

export const secureStore: SecureStore = {
  getItem: (key) => getItemAsync(escapeKey(key), OPTIONS),
  setItem: (key, value) => setItemAsync(escapeKey(key), value, OPTIONS),
  deleteItem: (key) => deleteItemAsync(escapeKey(key), OPTIONS),
};
