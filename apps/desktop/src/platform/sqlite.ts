import { BEGIN_STATEMENT, type SqlExecutor, type SqliteDriver } from '@tableside/core/services';
import type { ProcessRpc } from './processRpc.ts';

/** BEGIN travels with the transaction's first statement, which saves each command a round trip. */
function createExecutor(rpc: ProcessRpc, databaseId: string): SqlExecutor {
  let isBeginPending = false;

  return {
    async execute(sql, parameters) {
      if (sql === BEGIN_STATEMENT) {
        isBeginPending = true;
        return [];
      }
      if (!isBeginPending) return rpc.executeSql(databaseId, sql, parameters);

      isBeginPending = false;
      return rpc.beginTransaction(databaseId, sql, parameters);
    },
    close: () => rpc.closeDatabase(databaseId),
  };
}

export function createSqliteDriver(rpc: ProcessRpc): SqliteDriver {
  async function openExecutor(open: (databaseId: string) => Promise<void>): Promise<SqlExecutor> {
    const databaseId = crypto.randomUUID();
    await open(databaseId);
    return createExecutor(rpc, databaseId);
  }

  return {
    openDatabase: (relativePath) => openExecutor((id) => rpc.openDatabase(id, relativePath)),
    openContentPack: (systemId) => openExecutor((id) => rpc.openContentPack(id, systemId)),
  };
}
