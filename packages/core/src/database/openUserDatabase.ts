import migrations from '../../migrations/bundle.json' with { type: 'json' };
import type { SqliteDriver } from '../services/index.ts';
import { createDatabase, type Database } from './database.ts';
import { getSchemaVersion, migrateDatabase, type Migration } from './migrate.ts';

export const USER_DATABASE_PATH = 'tableside.sqlite';
export const MIGRATIONS: readonly Migration[] = migrations;

/** If migrations are pending, `prepareMigration` runs first, and can prevent them by rejecting. */
export async function openUserDatabase(
  sqlite: SqliteDriver,
  prepareMigration?: (schemaVersion: number) => Promise<void>,
): Promise<Database> {
  const executor = await sqlite.openDatabase(USER_DATABASE_PATH);
  const database = createDatabase(executor);
  try {
    await executor.execute('PRAGMA journal_mode = WAL', []);
    // FULL syncs the log at each commit, so an acknowledged edit survives a power failure.
    await executor.execute('PRAGMA synchronous = FULL', []);
    const schemaVersion = await getSchemaVersion(database.reader);
    if (schemaVersion < MIGRATIONS.length) await prepareMigration?.(schemaVersion);
    // A migration that rebuilds a table drops it first, which would cascade to its child rows.
    await executor.execute('PRAGMA foreign_keys = OFF', []);
    await migrateDatabase(database, MIGRATIONS);
    await executor.execute('PRAGMA foreign_keys = ON', []);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Runs `execute` on a connection of its own, without foreign key enforcement, and closes it. */
export async function runOnDatabaseFile<Result>(
  sqlite: SqliteDriver,
  relativePath: string,
  execute: (database: Database) => Promise<Result>,
): Promise<Result> {
  const executor = await sqlite.openDatabase(relativePath);
  try {
    await executor.execute('PRAGMA foreign_keys = OFF', []);
    return await execute(createDatabase(executor));
  } finally {
    await executor.close();
  }
}
