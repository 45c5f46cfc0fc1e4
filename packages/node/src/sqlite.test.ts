import { addCleanup, createTemporaryDirectory } from '@tableside/test';
import { expect, test } from 'vitest';
import { createNodeSqliteDriver } from './sqlite.ts';

async function createDriverWithDatabase(relativePath) {
  const directory = createTemporaryDirectory();
  const driver = createNodeSqliteDriver(directory, directory);
  const database = await driver.openDatabase(relativePath);
  await database.execute('CREATE TABLE monsters (name, hp, note)', []);
  await database.execute('INSERT INTO monsters VALUES (?, ?, ?)', ["Will-o'-wisp", 22, null]);
  await database.close();
  return driver;
}

test('a reopened database returns its rows as arrays in column order', async () => {
  const driver = await createDriverWithDatabase('nested/user.sqlite');
  const database = await driver.openDatabase('nested/user.sqlite');
  addCleanup(database.close);

  expect(await database.execute('SELECT hp, name, note FROM monsters', [])).toEqual([
    [22, "Will-o'-wisp", null],
  ]);
});

test('a content pack is read-only', async () => {
  const driver = await createDriverWithDatabase('dnd5e.db');
  const pack = await driver.openContentPack('dnd5e');
  addCleanup(pack.close);

  await expect(pack.execute('DELETE FROM monsters', [])).rejects.toThrow('readonly database');
});
