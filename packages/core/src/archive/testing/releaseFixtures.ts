import { cpSync, globSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import {
  createTemporaryDirectory,
  createTestCoreServices,
  openTestCore,
  type TestCore,
} from '@tableside/test';
import { listTables } from '../../database/index.ts';
import { listStoredImages } from '../../images/index.ts';
import { selectRows, type Row } from '../campaignRows.ts';
import { importBytes, openEmptyCore } from './archiveFixtures.ts';

const FIXTURE_DIRECTORY = 'test/fixtures';

/** A fixture is a directory with a `data` directory and the archives of its campaigns. */
export function listFixtureNames(): string[] {
  return globSync('**/data', { cwd: FIXTURE_DIRECTORY })
    .map((dataPath) => path.dirname(dataPath))
    .sort();
}

export function readFixtureFile(fixtureName: string, relativePath: string): Buffer {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fixtureName, relativePath));
}

/** SQLite writes beside a database even to read it, so a fixture is never opened in place. */
function copyDataDirectory(fixtureName: string): string {
  const dataDirectory = createTemporaryDirectory();
  cpSync(path.join(FIXTURE_DIRECTORY, fixtureName, 'data'), dataDirectory, { recursive: true });
  return dataDirectory;
}

/** Returns the rows of every table as they were released, without any migration or app code. */
export function readFixtureRows(fixtureName: string): Record<string, Row[]> {
  const database = new DatabaseSync(path.join(copyDataDirectory(fixtureName), 'tableside.sqlite'));
  const tables = database.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").all();
  const entries = tables.map(({ name }) => [
    name,
    database.prepare(`SELECT * FROM "${name}" ORDER BY rowid`).all(),
  ]);
  database.close();
  return Object.fromEntries(entries);
}

export function readFixtureImages(fixtureName: string): Record<string, Uint8Array> {
  const fileNames = readdirSync(path.join(FIXTURE_DIRECTORY, fixtureName, 'data/images'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      `images/${fileName}`,
      new Uint8Array(readFixtureFile(fixtureName, `data/images/${fileName}`)),
    ]),
  );
}

/** Starts the app on a copy of the fixture, `elapsedMs` after its last clock reading. */
export function openFixtureDatabase(fixtureName: string, elapsedMs = 0): Promise<TestCore> {
  // With the fixture's own seed, a lost sessionCode would be generated again with the same value.
  const services = createTestCoreServices(copyDataDirectory(fixtureName), 3);
  const [entitlement] = readFixtureRows(fixtureName).entitlement;
  services.clock.setTime(entitlement.last_observed_at + elapsedMs);
  return openTestCore(services);
}

export async function importFixtureArchives(fixtureName: string): Promise<TestCore> {
  const core = await openEmptyCore();
  const fileNames = globSync('*.tableside', { cwd: path.join(FIXTURE_DIRECTORY, fixtureName) });
  for (const fileName of fileNames.sort()) {
    await importBytes(core, new Uint8Array(readFixtureFile(fixtureName, fileName)));
  }
  return core;
}

export async function readStoredRows({ reader }: TestCore): Promise<Record<string, Row[]>> {
  const rows: Record<string, Row[]> = {};
  for (const table of await listTables(reader)) rows[table.name] = await selectRows(reader, table);
  return rows;
}

export async function readStoredImages({ services: { fileStore } }: TestCore) {
  const images: Record<string, Uint8Array> = {};
  for (const imagePath of await listStoredImages(fileStore)) {
    images[imagePath] = new Uint8Array(await fileStore.readFile(imagePath));
  }
  return images;
}
