import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { listCampaigns, type Campaign } from '../campaign/index.ts';
import {
  deleteDatabase,
  migrateDatabase,
  MIGRATIONS,
  runOnDatabaseFile,
  type ColumnInfo,
  type Database,
  type StorageServices,
  type TableInfo,
} from '../database/index.ts';
import { imagePathSchema } from '../images/index.ts';
import { openArchiveFile, parseJsonEntry, type ArchiveFile } from './archiveFile.ts';
import {
  getPrimaryKey,
  insertRows,
  listArchivedTables,
  selectRows,
  type Row,
  type TableRows,
} from './campaignRows.ts';
import { COLUMN_SCHEMAS, describeInvalidRow } from './columnSchemas.ts';
import {
  createDamagedError,
  getTablePath,
  numberSchema,
  type ArchiveSource,
  type ProgressListener,
} from './format.ts';

const PENDING_IMPORT_PATH = 'pending-import.sqlite';

/** The validated content of an archive, in the current schema version. */
export interface CampaignArchive {
  file: ArchiveFile;
  campaign: Campaign;
  tables: TableRows[];
  imagePaths: string[];
}

function createTypeSchema({ isText, isNullable }: ColumnInfo): z.ZodType {
  const schema = isText ? z.string() : numberSchema;
  return isNullable ? schema.nullable() : schema;
}

function checkRows(tableName: string, rows: unknown, shape: z.ZodRawShape): asserts rows is Row[] {
  if (!Array.isArray(rows)) throw createDamagedError(`${getTablePath(tableName)} is not a list`);

  const reason = describeInvalidRow(tableName, rows, shape);
  if (reason !== null) throw createDamagedError(reason);
}

async function readTableRows(file: ArchiveFile, table: TableInfo): Promise<TableRows> {
  const path = getTablePath(table.name);
  const rows = parseJsonEntry(path, await file.readEntry(path));
  const typeSchemas = table.columns.map(
    (column) => [column.name, createTypeSchema(column)] as const,
  );
  checkRows(table.name, rows, Object.fromEntries(typeSchemas));
  if (new Set(rows.map((row) => getPrimaryKey(table, row))).size < rows.length) {
    throw createDamagedError(`${table.name} holds the same record twice`);
  }
  return { table, rows };
}

/** Fills the empty `database` in the archive's schema version, then applies the later migrations. */
async function loadRows(
  database: Database,
  file: ArchiveFile,
  onProgress: ProgressListener,
): Promise<void> {
  await migrateDatabase(database, MIGRATIONS.slice(0, file.manifest.schemaVersion));
  await database.runTransaction(async (transaction) => {
    const tables = await listArchivedTables(transaction);
    for (const [index, table] of tables.entries()) {
      await insertRows(transaction, await readTableRows(file, table));
      onProgress((index + 1) / tables.length);
    }
  });
  await migrateDatabase(database, MIGRATIONS);
}

async function validateRows({ reader }: Database): Promise<TableRows[]> {
  const [violation] = await reader.values<[string]>(sql`PRAGMA foreign_key_check`);
  if (violation) throw createDamagedError(`a record of ${violation[0]} refers to a missing one`);

  const tables: TableRows[] = [];
  for (const table of await listArchivedTables(reader)) {
    const rows = await selectRows(reader, table);
    checkRows(table.name, rows, COLUMN_SCHEMAS[table.name] ?? {});
    tables.push({ table, rows });
  }
  return tables;
}

/** Checks the records of `source` in a temporary database. The user's data is not touched. */
export async function readArchive(
  { sqlite, fileStore }: StorageServices,
  source: ArchiveSource,
  onProgress: ProgressListener,
): Promise<CampaignArchive> {
  const file = await openArchiveFile(source);
  // No other path from the archive is ever written to.
  const imagePaths = Object.keys(file.manifest.checksums).filter(
    (path) => imagePathSchema.safeParse(path).success,
  );

  await deleteDatabase(fileStore, PENDING_IMPORT_PATH);
  return runOnDatabaseFile(sqlite, PENDING_IMPORT_PATH, async (database) => {
    await loadRows(database, file, onProgress);
    const tables = await validateRows(database);
    const [campaign, otherCampaign] = await listCampaigns(database.reader);
    if (!campaign || otherCampaign) {
      throw createDamagedError('it does not hold exactly one campaign');
    }
    return { file, campaign, tables, imagePaths };
  }).finally(() => deleteDatabase(fileStore, PENDING_IMPORT_PATH));
}
