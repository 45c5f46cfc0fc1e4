import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { openNodeExecutor } from '@tableside/node';

const OWNER_ONLY_MODE = 0o700;
const SQLITE_BUSY = 5;

/**
 * Creates `dataDirectory`, reserves it for this process and returns the release function. The lock
 * is an SQLite file lock, which the OS releases after a crash.
 */
export async function lockDataDirectory(dataDirectory: string): Promise<() => Promise<void>> {
  await mkdir(dataDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  const lockFile = openNodeExecutor(path.join(dataDirectory, 'process.lock'));
  await lockFile
    .execute('BEGIN EXCLUSIVE', [])
    .catch(async (error: Error & { errcode?: number }) => {
      await lockFile.close();
      if (error.errcode !== SQLITE_BUSY) throw error;
      throw new Error(
        `the app is already running with the data in "${dataDirectory}". Open the link that it printed, or stop it first.`,
      );
    });
  return lockFile.close;
}
