import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { SecureStore } from '@tableside/core/services';

const OWNER_READ_WRITE_MODE = 0o600;

/** File access is synchronous, so concurrent updates cannot overwrite each other. */
export function createNodeSecureStore(filePath: string): SecureStore {
  function readItems(): Map<string, string> {
    if (!existsSync(filePath)) return new Map();
    return new Map(JSON.parse(readFileSync(filePath, 'utf8')) as [string, string][]);
  }

  function writeItems(items: Map<string, string>): void {
    const temporaryPath = `${filePath}.tmp`;
    const json = JSON.stringify([...items]);
    writeFileSync(temporaryPath, json, { mode: OWNER_READ_WRITE_MODE, flush: true });
    renameSync(temporaryPath, filePath);
  }

  return {
    getItem: async (key) => readItems().get(key) ?? null,
    setItem: async (key, value) => writeItems(readItems().set(key, value)),
    async deleteItem(key) {
      const items = readItems();
      if (items.delete(key)) writeItems(items);
    },
  };
}
