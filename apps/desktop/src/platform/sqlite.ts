import type { SqlExecutor, SqliteDriver } from '@tableside/core/services';
import type { ProcessRpc } from './processRpc.ts';

export function createSqliteDriver(rpc: ProcessRpc): SqliteDriver {
  async function openExecutor(open: (databaseId: string) => Promise<void>): Promise<SqlExecutor> {
    const databaseId = crypto.randomUUID();
    await open(databaseId);
    return {
      execute: (sql, parameters) => rpc.executeSql(databaseId, sql, parameters),
      close: () => rpc.closeDatabase(databaseId),
    };
  }

  return {
    openDatabase: (relativePath) => openExecutor((id) => rpc.openDatabase(id, relativePath)),
    openContentPack: (systemId) => openExecutor((id) => rpc.openContentPack(id, systemId)),
  };
}
