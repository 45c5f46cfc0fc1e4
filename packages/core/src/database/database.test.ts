import { openNodeExecutor } from '@tableside/node';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createDatabase, getSchemaVersion, migrateDatabase } from './index.ts';

const CREATE_NOTES = { tag: 'create', statements: ['CREATE TABLE notes (body text)'] };
const INSERT_NOTE = { tag: 'insert', statements: ["INSERT INTO notes VALUES ('first')"] };

async function openMigratedDatabase(migrations = [CREATE_NOTES]) {
  const database = createDatabase(openNodeExecutor(':memory:'));
  await migrateDatabase(database, migrations);
  return database;
}

function insertThenThrow(database) {
  return database.runTransaction(async (transaction) => {
    await transaction.run(sql`INSERT INTO notes VALUES ('uncommitted')`);
    throw new Error('rule failed');
  });
}

test('a transaction that throws keeps none of its writes', async () => {
  const database = await openMigratedDatabase();

  await expect(insertThenThrow(database)).rejects.toThrow('rule failed');

  expect(await database.reader.values(sql`SELECT * FROM notes`)).toEqual([]);
});

test('a concurrent query does not see uncommitted rows', async () => {
  const database = await openMigratedDatabase();

  const [, query] = await Promise.allSettled([
    insertThenThrow(database),
    database.reader.values(sql`SELECT * FROM notes`),
  ]);

  expect(query.value).toEqual([]);
});

test('migrateDatabase applies each migration once', async () => {
  const database = await openMigratedDatabase();

  await migrateDatabase(database, [CREATE_NOTES, INSERT_NOTE]);
  await migrateDatabase(database, [CREATE_NOTES, INSERT_NOTE]);

  expect(await database.reader.values(sql`SELECT * FROM notes`)).toEqual([['first']]);
});

test('a failed migration leaves the schema version unchanged', async () => {
  const database = await openMigratedDatabase();
  const migrations = [CREATE_NOTES, INSERT_NOTE, { tag: 'invalid', statements: ['NOT SQL'] }];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow();

  expect(await getSchemaVersion(database.reader)).toBe(1);
});

test('migrateDatabase refuses a database from a newer version', async () => {
  const database = await openMigratedDatabase([CREATE_NOTES, INSERT_NOTE]);

  await expect(migrateDatabase(database, [CREATE_NOTES])).rejects.toThrow('newer version');
});
