import { sql } from 'drizzle-orm';
import { UserFacingError } from '../errors/index.ts';
import type { Database, Reader } from './database.ts';

export interface Migration {
  tag: string;
  statements: readonly string[];
}

/** Returns the number of migrations that have been applied. */
export async function getSchemaVersion(reader: Reader): Promise<number> {
  const [row] = await reader.values<[number]>(sql`PRAGMA user_version`);
  return row?.[0] ?? 0;
}

/** Applies the pending `migrations` in one transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const schemaVersion = await getSchemaVersion(database.reader);
  if (schemaVersion === migrations.length) return;
  if (schemaVersion > migrations.length) {
    throw new UserFacingError(
      'Your campaigns were saved by a newer version of Tableside. Update the app to open them.',
    );
  }

  const statements = migrations.slice(schemaVersion).flatMap((migration) => migration.statements);
  await database.runTransaction(async (transaction) => {
    for (const statement of statements) await transaction.run(sql.raw(statement));
    await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
