import { getTableName, sql, type SQL } from 'drizzle-orm';
import { customMonsterTable, monsterPictureTable } from '../bestiary/index.ts';
import { campaignTable } from '../campaign/index.ts';
import {
  formatColumnList,
  listTables,
  splitIntoBatches,
  type ForeignKeyInfo,
  type Reader,
  type TableInfo,
  type Transaction,
} from '../database/index.ts';
import type { SqlValue } from '../services/index.ts';
import { isDeviceTable } from './deviceTables.ts';

/** A row as SQLite stores it, by column name. */
export type Row = Record<string, SqlValue>;

export interface TableRows {
  table: TableInfo;
  rows: Row[];
}

export const CAMPAIGN_TABLE_NAME: string = getTableName(campaignTable);

/** All campaigns share these. An archive has the rows whose primary key its campaign mentions. */
const SHARED_TABLE_NAMES: string[] = [customMonsterTable, monsterPictureTable].map(getTableName);

export function isSharedTable({ name }: TableInfo): boolean {
  return SHARED_TABLE_NAMES.includes(name);
}

export function getPrimaryKey({ columns }: TableInfo, row: Row): string {
  return columns
    .filter(({ isPrimaryKey }) => isPrimaryKey)
    .map(({ name }) => row[name])
    .join();
}

export function listTextValues(tables: readonly TableRows[]): string[] {
  return tables.flatMap(({ rows }) =>
    rows.flatMap((row) => Object.values(row).filter((value) => typeof value === 'string')),
  );
}

function findOwnerKey({ foreignKeys }: TableInfo): ForeignKeyInfo | undefined {
  return foreignKeys.find(({ isCascading }) => isCascading);
}

/**
 * Lists the tables of an archive, parents first: the campaign's, every table whose rows are deleted
 * with a campaign, and the shared ones.
 */
export async function listArchivedTables(reader: Reader): Promise<TableInfo[]> {
  const allTables = await listTables(reader);
  const tables = allTables.filter((table) => !isDeviceTable(table));

  function listWithDescendants(parent: TableInfo): TableInfo[] {
    const children = tables.filter((table) => findOwnerKey(table)?.parentTableName === parent.name);
    return [parent, ...children.flatMap(listWithDescendants)];
  }

  const rootTables = tables.filter(({ name }) => name === CAMPAIGN_TABLE_NAME);
  return [...rootTables.flatMap(listWithDescendants), ...tables.filter(isSharedTable)];
}

/** Follows the foreign keys from `table` up to the campaign with `campaignId`. */
function createCampaignCondition(tables: TableInfo[], table: TableInfo, campaignId: string): SQL {
  const key = findOwnerKey(table);
  const parent = tables.find(({ name }) => name === key?.parentTableName);
  if (!key || !parent) return sql`id = ${campaignId}`;

  return sql`${sql.identifier(key.columnName)} IN (
    SELECT ${sql.identifier(key.parentColumnName)} FROM ${sql.identifier(parent.name)}
    WHERE ${createCampaignCondition(tables, parent, campaignId)})`;
}

export async function selectRows(
  reader: Reader,
  { name, columns }: TableInfo,
  condition = sql`TRUE`,
): Promise<Row[]> {
  const rows = await reader.values<SqlValue[]>(
    sql`SELECT ${formatColumnList(columns)} FROM ${sql.identifier(name)} WHERE ${condition} ORDER BY rowid`,
  );
  return rows.map((values) =>
    Object.fromEntries(columns.map((column, index) => [column.name, values[index] ?? null])),
  );
}

/** `onConflict` is SQLite's resolution for a row whose primary key exists. */
export async function insertRows(
  transaction: Transaction,
  { table, rows }: TableRows,
  onConflict: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): Promise<void> {
  const verb = sql.raw(`INSERT OR ${onConflict}`);
  for (const batch of splitIntoBatches(rows)) {
    const tuples = batch.map((row) => sql`${table.columns.map(({ name }) => row[name])}`);
    await transaction.run(
      sql`${verb} INTO ${sql.identifier(table.name)} (${formatColumnList(table.columns)}) VALUES ${sql.join(tuples, sql`, `)}`,
    );
  }
}

export async function readCampaignRows(reader: Reader, campaignId: string): Promise<TableRows[]> {
  const tables = await listArchivedTables(reader);
  const results: TableRows[] = [];
  for (const table of tables.filter((table) => !isSharedTable(table))) {
    const condition = createCampaignCondition(tables, table, campaignId);
    results.push({ table, rows: await selectRows(reader, table, condition) });
  }

  // Splitting at quotation marks yields each string of a JSON value.
  const mentionedKeys = new Set(listTextValues(results).flatMap((text) => text.split('"')));
  for (const table of tables.filter(isSharedTable)) {
    const allRows = await selectRows(reader, table);
    const rows = allRows.filter((row) => mentionedKeys.has(getPrimaryKey(table, row)));
    results.push({ table, rows });
  }
  return results;
}
