import type { GameSystemId } from '@tableside/core/gameSystems';
import type { SqlExecutor, SqliteDriver, SqlValue } from '@tableside/core/services';
import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { installContentPack } from './contentPacks.ts';
import { fileStore } from './fileStore.ts';

async function openExecutor(file: File): Promise<SqlExecutor> {
  // By default, the library shares one connection, and so its transaction, among all callers.
  const options = { useNewConnection: true };
  const database = await openDatabaseAsync(file.name, options, file.parentDirectory.uri);

  return {
    async execute(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        // Raw rows keep columns that share a name, as in a join.
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
          ...parameters,
        ]);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export function createSqliteDriver(packAssetIds: Record<GameSystemId, number>): SqliteDriver {
  return {
    openDatabase: async (relativePath) => openExecutor(new File(fileStore.getUri(relativePath))),
    async openContentPack(systemId) {
      const packFile = await installContentPack(systemId, packAssetIds[systemId]);
      const executor = await openExecutor(packFile);
      // The library has no read-only open mode.
      await executor.execute('PRAGMA query_only = ON', []);
      return executor;
    },
  };
}
