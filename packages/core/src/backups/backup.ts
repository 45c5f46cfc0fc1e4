import { z } from 'zod';
import type { StorageServices } from '../database/index.ts';
import type { Clock, ErrorReporter, FileStore } from '../services/index.ts';
import { readJsonFile } from './jsonFile.ts';

const BACKUP_DIRECTORY = 'backups';

const backupSchema = z.object({
  /** A sequence number, so that the order of backups does not depend on the clock. */
  id: z.int().positive(),
  reason: z.enum(['daily', 'manual', 'migration', 'import', 'restore']),
  createdAt: z.number(),
  campaignNames: z.array(z.string()),
  imagePaths: z.array(z.string()),
});
export type Backup = z.infer<typeof backupSchema>;
export type BackupReason = Backup['reason'];

export interface BackupServices extends StorageServices {
  clock: Clock;
  errorReporter: ErrorReporter;
}

export function getBackupDatabasePath(backupId: number): string {
  return `${BACKUP_DIRECTORY}/${backupId}.sqlite`;
}

export function getBackupMetadataPath(backupId: number): string {
  return `${BACKUP_DIRECTORY}/${backupId}.json`;
}

/** Lists the complete backups, newest first. It does not need the user's database. */
export async function listBackups(fileStore: FileStore): Promise<Backup[]> {
  const fileNames = await fileStore.listFiles(BACKUP_DIRECTORY);
  const backups = await Promise.all(
    fileNames
      .filter((fileName) => /^\d+\.sqlite$/.test(fileName))
      .map((fileName) => getBackupMetadataPath(Number.parseInt(fileName, 10)))
      .map((metadataPath) => readJsonFile(fileStore, metadataPath, backupSchema)),
  );
  return backups.filter((backup) => backup !== null).sort((left, right) => right.id - left.id);
}
