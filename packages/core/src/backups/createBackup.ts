import { campaignTable } from '../campaign/index.ts';
import { copyDatabase, runOnDatabaseFile, USER_DATABASE_PATH } from '../database/index.ts';
import {
  getBackupDatabasePath,
  getBackupMetadataPath,
  listBackups,
  type Backup,
  type BackupReason,
  type BackupServices,
} from './backup.ts';
import { listReferencedImages } from './imageReferences.ts';
import { writeJsonFile } from './jsonFile.ts';

const PENDING_BACKUP_PATH = 'pending-backup.sqlite';

const RETAINED_BACKUP_COUNTS: Record<BackupReason, number> = {
  daily: 7,
  manual: 3,
  migration: 3,
  import: 3,
  restore: 3,
};

/** Copies the user's database, then deletes the oldest backups with the same `reason`. */
export async function createBackup(services: BackupServices, reason: BackupReason): Promise<void> {
  const { sqlite, fileStore, clock } = services;
  const earlierBackups = await listBackups(fileStore);

  await copyDatabase(services, USER_DATABASE_PATH, PENDING_BACKUP_PATH);
  const backup = await runOnDatabaseFile(
    sqlite,
    PENDING_BACKUP_PATH,
    async ({ reader }): Promise<Backup> => {
      const campaigns = await reader.select({ name: campaignTable.name }).from(campaignTable);
      return {
        id: (earlierBackups[0]?.id ?? 0) + 1,
        reason,
        createdAt: clock.now(),
        campaignNames: campaigns.map(({ name }) => name),
        imagePaths: [...(await listReferencedImages(reader))],
      };
    },
  );
  await fileStore.moveFile(PENDING_BACKUP_PATH, getBackupDatabasePath(backup.id));
  await writeJsonFile(fileStore, getBackupMetadataPath(backup.id), backup);

  const expiredBackups = [backup, ...earlierBackups]
    .filter((other) => other.reason === reason)
    .slice(RETAINED_BACKUP_COUNTS[reason]);
  for (const { id } of expiredBackups) {
    await fileStore.deleteFile(getBackupDatabasePath(id));
    await fileStore.deleteFile(getBackupMetadataPath(id));
  }
}
