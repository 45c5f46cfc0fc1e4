import { BEGIN_STATEMENT, type SqlExecutor, type SqliteDriver } from '@tableside/core/services';
import type { SqliteFunctions } from '../control/protocol.ts';
import type { Relay } from './relay.ts';
import { createResourceTable } from './resourceTable.ts';

export function createSqliteRelay(sqlite: SqliteDriver): Relay<SqliteFunctions> {
  const databases = createResourceTable<SqlExecutor>();

  return {
    functions: {
      async openDatabase(databaseId, relativePath) {
        await databases.open(databaseId, () => sqlite.openDatabase(relativePath));
      },
      async openContentPack(databaseId, systemId) {
        await databases.open(databaseId, () => sqlite.openContentPack(systemId));
      },
      async beginTransaction(databaseId, sql, parameters) {
        const database = await databases.get(databaseId);
        await database.execute(BEGIN_STATEMENT, []);
        return database.execute(sql, parameters);
      },
      async executeSql(databaseId, sql, parameters) {
        const database = await databases.get(databaseId);
        return database.execute(sql, parameters);
      },
      closeDatabase: databases.close,
    },
    // SQLite rolls back the open transaction of a connection that closes.
    close: databases.closeAll,
  };
}
