import migrations from '../../migrations/bundle.json' with { type: 'json' };
import type { SqliteDriver } from '../services/index.ts';
import { createDatabase, type Database } from './database.ts';
import { migrateDatabase } from './migrate.ts';

export const USER_DATABASE_PATH = 'tableside.sqlite';

export async function openUserDatabase(sqlite: SqliteDriver): Promise<Database> {
  const executor = await sqlite.openDatabase(USER_DATABASE_PATH);
  const database = createDatabase(executor);
  try {
    await executor.execute('PRAGMA journal_mode = WAL', []);
    // FULL syncs the log at each commit, so an acknowledged edit survives a power failure.
    await executor.execute('PRAGMA synchronous = FULL', []);
    // A migration that rebuilds a table drops it first, which would cascade to its child rows.
    await executor.execute('PRAGMA foreign_keys = OFF', []);
    await migrateDatabase(database, migrations);
    await executor.execute('PRAGMA foreign_keys = ON', []);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
