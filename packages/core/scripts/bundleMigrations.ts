// Collects the generated SQL files into one JSON module, which Metro, Jest and Node all import.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Migration } from '../src/database/migrate.ts';

const migrationDirectory = path.join(import.meta.dirname, '../migrations');

async function readMigration(fileName: string): Promise<Migration> {
  const source = await readFile(path.join(migrationDirectory, fileName), 'utf8');
  return {
    tag: path.basename(fileName, '.sql'),
    statements: source.split('--> statement-breakpoint').map((statement) => statement.trim()),
  };
}

const fileNames = (await readdir(migrationDirectory)).filter((name) => name.endsWith('.sql'));
const migrations = await Promise.all(fileNames.sort().map(readMigration));
await writeFile(
  path.join(migrationDirectory, 'bundle.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
