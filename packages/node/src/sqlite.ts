import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { SqlExecutor, SqliteDriver, SqlValue } from '@tableside/core/services';
import { resolveInDirectory } from './fileStore.ts';

export function openNodeExecutor(filePath: string, { readOnly = false } = {}): SqlExecutor {
  const connection = new DatabaseSync(filePath, { readOnly, returnArrays: true });
  return {
    // The declared row type of all() does not reflect returnArrays.
    execute: async (sql, parameters) =>
      connection.prepare(sql).all(...parameters) as unknown as SqlValue[][],
    close: async () => connection.close(),
  };
}

export function createNodeSqliteDriver(dataDirectory: string, packDirectory: string): SqliteDriver {
  return {
    async openDatabase(relativePath) {
      const filePath = resolveInDirectory(dataDirectory, relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      return openNodeExecutor(filePath);
    },
    openContentPack: async (systemId) =>
      openNodeExecutor(path.join(packDirectory, `${systemId}.db`), { readOnly: true }),
  };
}
