import { sql } from 'drizzle-orm';
import { deleteOrphanRows, listDeviceTables } from '../archive/index.ts';
import {
  copyDatabase,
  deleteDatabase,
  getSchemaVersion,
  listDatabasePaths,
  migrateDatabase,
  MIGRATIONS,
  resolveDatabasePath,
  runOnDatabaseFile,
  USER_DATABASE_PATH,
  type Database,
} from '../database/index.ts';
import { entitlementTable } from '../entitlement/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { getBackupDatabasePath, type Backup, type BackupServices } from './backup.ts';
import { createBackup } from './createBackup.ts';
import { readEntitlementCopy } from './entitlementCopy.ts';

const PENDING_RESTORE_PATH = 'pending-restore.sqlite';
const DAMAGED_DIRECTORY = 'damaged';

async function copyBackup(services: BackupServices, backup: Backup): Promise<void> {
  await copyDatabase(services, getBackupDatabasePath(backup.id), PENDING_RESTORE_PATH);
  const schemaVersion = await runOnDatabaseFile(services.sqlite, PENDING_RESTORE_PATH, (database) =>
    getSchemaVersion(database.reader),
  );
  if (schemaVersion === 0) throw new Error(`the database of backup ${backup.id} is empty`);
}

async function createPendingDatabase(
  services: BackupServices,
  backup: Backup | null,
): Promise<void> {
  await deleteDatabase(services.fileStore, PENDING_RESTORE_PATH);
  if (backup !== null) await copyBackup(services, backup);

  await runOnDatabaseFile(services.sqlite, PENDING_RESTORE_PATH, async (database) => {
    await migrateDatabase(database, MIGRATIONS);
    await database.runTransaction(async (transaction) => {
      for (const { name } of await listDeviceTables(transaction)) {
        await transaction.run(sql`DELETE FROM ${sql.identifier(name)}`);
      }
    });
  });
}

function isUserDatabaseIntact({ sqlite }: BackupServices): Promise<boolean> {
  return runOnDatabaseFile(sqlite, USER_DATABASE_PATH, async ({ reader }) => {
    const [row] = await reader.values<[string]>(sql`PRAGMA quick_check(1)`);
    return row?.[0] === 'ok' && (await getSchemaVersion(reader)) === MIGRATIONS.length;
  }).catch(() => false);
}

/** With these rows, a restore neither resets the trial nor readmits a removed device. */
async function copyDeviceTables({ reader, runTransaction }: Database): Promise<void> {
  const userPath = await resolveDatabasePath(reader, PENDING_RESTORE_PATH, USER_DATABASE_PATH);
  await reader.values(sql`ATTACH ${userPath} AS previous`);
  await runTransaction(async (transaction) => {
    for (const { name } of await listDeviceTables(transaction)) {
      const table = sql.identifier(name);
      await transaction.run(sql`INSERT INTO main.${table} SELECT * FROM previous.${table}`);
    }
    await deleteOrphanRows(transaction);
    // The backup may have been made in Player Mode.
    await transaction.run(
      sql`UPDATE main.settings SET role = coalesce((SELECT role FROM previous.settings), role)`,
    );
  });
}

async function insertEntitlementCopy({ sqlite, fileStore }: BackupServices): Promise<void> {
  const entitlement = await readEntitlementCopy(fileStore);
  if (entitlement === null) return;
  await runOnDatabaseFile(sqlite, PENDING_RESTORE_PATH, ({ runTransaction }) =>
    runTransaction((transaction) => transaction.insert(entitlementTable).values(entitlement)),
  );
}

async function moveDamagedDatabase({ fileStore, clock }: BackupServices): Promise<void> {
  const fileNames = await fileStore.listFiles('');
  const targetDirectory = `${DAMAGED_DIRECTORY}/${clock.now()}`;
  for (const path of listDatabasePaths(USER_DATABASE_PATH)) {
    if (fileNames.includes(path)) await fileStore.moveFile(path, `${targetDirectory}/${path}`);
  }
}

/**
 * Replaces the user's database, which must be closed, with `backup`, or with an empty one if it is
 * null. The replaced database becomes a backup itself or, if it is damaged, is moved aside.
 */
export async function restoreDatabase(
  services: BackupServices,
  backup: Backup | null,
): Promise<void> {
  try {
    await createPendingDatabase(services, backup);
    if (await isUserDatabaseIntact(services)) {
      await runOnDatabaseFile(services.sqlite, PENDING_RESTORE_PATH, copyDeviceTables);
      await createBackup(services, 'restore');
    } else {
      await insertEntitlementCopy(services);
      await moveDamagedDatabase(services);
    }
    await services.fileStore.moveFile(PENDING_RESTORE_PATH, USER_DATABASE_PATH);
  } catch (cause) {
    await deleteDatabase(services.fileStore, PENDING_RESTORE_PATH);
    if (cause instanceof UserFacingError) throw cause;
    throw new UserFacingError(
      'That backup could not be restored. It may be damaged, or this device may be out of space.',
      { cause },
    );
  }
}
