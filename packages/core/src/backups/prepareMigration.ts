import { UserFacingError } from '../errors/index.ts';
import { listBackups, type BackupServices } from './backup.ts';
import { createBackup } from './createBackup.ts';

/** Backs up an existing database, and refuses to create a new one in place of one that is lost. */
export async function prepareMigration(
  services: BackupServices,
  schemaVersion: number,
): Promise<void> {
  if (schemaVersion > 0) return createBackup(services, 'migration');

  if ((await listBackups(services.fileStore)).length > 0) {
    throw new UserFacingError('The file that holds your campaigns is missing or empty.');
  }
}
