import type { GameSystemId } from '../gameSystems/index.ts';

export const BEGIN_STATEMENT = 'BEGIN IMMEDIATE';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Executes one statement. Each result row is an array of values in column order. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens or creates the database at `relativePath` in the `FileStore`'s directory. */
  openDatabase(relativePath: string): Promise<SqlExecutor>;
  /** Opens the read-only content pack that is bundled for `systemId`. */
  openContentPack(systemId: GameSystemId): Promise<SqlExecutor>;
}

/**
 * The app's private directory. Paths are relative and use "/", because the absolute path of an iOS
 * app container changes with each update.
 */
export interface FileStore {
  readFile(relativePath: string): Promise<Uint8Array>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(relativePath: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file and its parent directories if they are missing. */
  appendFile(relativePath: string, bytes: Uint8Array): Promise<void>;
  /** Creates missing parent directories and replaces an existing file at `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if `relativePath` does not exist. */
  deleteFile(relativePath: string): Promise<void>;
  /** Returns the file names in `relativeDirectory`, or an empty array if it does not exist. */
  listFiles(relativeDirectory: string): Promise<string[]>;
  /** Returns a URI that an image component on this device can load. */
  getUri(relativePath: string): string;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
