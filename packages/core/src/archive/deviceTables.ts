import { getTableName, sql } from 'drizzle-orm';
import { activeAlertTable } from '../alerts/tables.ts';
import { assistantExchangeTable } from '../assistant/tables.ts';
import { breakTable } from '../breaks/tables.ts';
import { listTables, type Reader, type TableInfo, type Transaction } from '../database/index.ts';
import { entitlementTable } from '../entitlement/tables.ts';
import { shownHandoutTable } from '../handouts/tables.ts';
import { safetySignalTable } from '../safetySignals/tables.ts';
import { sharedHandoutTable } from '../sharedHandouts/tables.ts';
import { pairedDeviceTable, tableSessionTable } from '../tableSession/tables.ts';
import { campaignExportTable } from './tables.ts';

const DEVICE_TABLE_NAMES: string[] = [
  activeAlertTable,
  assistantExchangeTable,
  breakTable,
  campaignExportTable,
  entitlementTable,
  pairedDeviceTable,
  safetySignalTable,
  sharedHandoutTable,
  shownHandoutTable,
  tableSessionTable,
].map(getTableName);

/**
 * A device table describes this device or its table session, or refers to a table that does. It is
 * in no archive, and it keeps its rows in a restore.
 */
export function isDeviceTable({ name, foreignKeys }: TableInfo): boolean {
  const parentNames = foreignKeys.map(({ parentTableName }) => parentTableName);
  return [name, ...parentNames].some((tableName) => DEVICE_TABLE_NAMES.includes(tableName));
}

export async function listDeviceTables(reader: Reader): Promise<TableInfo[]> {
  return (await listTables(reader)).filter(isDeviceTable);
}

/** Deletes each row that refers to a missing one, such as a link to a character that is gone. */
export async function deleteOrphanRows(transaction: Transaction): Promise<void> {
  const violations = await transaction.values<[string, number]>(sql`PRAGMA foreign_key_check`);
  for (const [tableName, rowId] of violations) {
    await transaction.run(sql`DELETE FROM ${sql.identifier(tableName)} WHERE rowid = ${rowId}`);
  }
  if (violations.length > 0) await deleteOrphanRows(transaction);
}
