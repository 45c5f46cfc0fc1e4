import { sql } from 'drizzle-orm';
import type { FileStore, SqliteDriver } from '../services/index.ts';
import type { Reader } from './database.ts';
import { runOnDatabaseFile } from './openUserDatabase.ts';

const DATABASE_FILE_SUFFIXES = ['-journal', '-shm', '-wal', ''];

export interface StorageServices {
  sqlite: SqliteDriver;
  fileStore: FileStore;
}

/** Returns the paths of a database and of the files that SQLite may keep beside it. */
export function listDatabasePaths(relativePath: string): string[] {
  return DATABASE_FILE_SUFFIXES.map((suffix) => relativePath + suffix);
}

export async function deleteDatabase(fileStore: FileStore, relativePath: string): Promise<void> {
  for (const path of listDatabasePaths(relativePath)) await fileStore.deleteFile(path);
}

/** Returns the absolute path of `targetPath`. `reader` is open on the file at `openPath`. */
export async function resolveDatabasePath(
  reader: Reader,
  openPath: string,
  targetPath: string,
): Promise<string> {
  const [row] = await reader.values<[string]>(
    sql`SELECT file FROM pragma_database_list WHERE name = 'main'`,
  );
  if (row === undefined) throw new Error(`openPath ${openPath} has no main database`);
  return row[0].slice(0, -openPath.length) + targetPath;
}

/** Writes a consistent copy, also of a database that is in use. Rejects if the source is corrupt. */
export async function copyDatabase(
  { sqlite, fileStore }: StorageServices,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  await deleteDatabase(fileStore, targetPath);
  try {
    await runOnDatabaseFile(sqlite, sourcePath, async ({ reader }) => {
      const absolutePath = await resolveDatabasePath(reader, sourcePath, targetPath);
      await reader.values(sql`VACUUM INTO ${absolutePath}`);
    });
  } catch (error) {
    // A partial copy would keep a full disk full.
    await deleteDatabase(fileStore, targetPath);
    throw error;
  }
}
