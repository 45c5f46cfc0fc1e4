import { dequal } from 'dequal';
import { eq, sql } from 'drizzle-orm';
import { campaignTable, getCampaign, type Campaign } from '../campaign/index.ts';
import { defineCommand, type CommandContext } from '../commands/index.ts';
import { createId } from '../random/index.ts';
import { updateSettings } from '../settings/index.ts';
import { MAX_NAME_LENGTH } from '../validation/index.ts';
import {
  getPrimaryKey,
  insertRows,
  isSharedTable,
  selectRows,
  type Row,
  type TableRows,
} from './campaignRows.ts';
import { deleteOrphanRows, listDeviceTables } from './deviceTables.ts';
import type { CampaignArchive } from './readArchive.ts';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;
const COPY_SUFFIX = ' (copy)';

/** `add` is for a campaign that this device does not have. The others are the GM's choice. */
export type ImportMode = 'add' | 'keepBoth' | 'replace';

/** The id that each renamed record has on this device, by its id in the archive. */
type IdMap = Map<string, string>;

function replaceIds({ table, rows }: TableRows, idMap: IdMap): TableRows {
  if (idMap.size === 0) return { table, rows };
  const replaceRowIds = (row: Row): Row =>
    JSON.parse(JSON.stringify(row).replace(ID_PATTERN, (id) => idMap.get(id) ?? id)) as Row;
  return { table, rows: rows.map(replaceRowIds) };
}

function createCopyName(name: string): string {
  const prefix = name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE_PATTERN, '') + COPY_SUFFIX;
}

/**
 * Returns the shared rows to insert without changing one that exists. A row whose id is taken by
 * different content is added to `idMap`, with the id of an earlier copy of it or with a new id.
 */
async function selectNewSharedRows(
  { transaction, random }: CommandContext,
  { table, rows }: TableRows,
  idMap: IdMap,
): Promise<Row[]> {
  const storedRows = await selectRows(transaction, table);
  const storedKeys = new Set(storedRows.map((row) => getPrimaryKey(table, row)));
  const newRows: Row[] = [];

  for (const row of rows) {
    if (!storedKeys.has(getPrimaryKey(table, row))) {
      newRows.push(row);
    } else if (typeof row.id === 'string') {
      const equalRow = storedRows.find((storedRow) => dequal({ ...storedRow, id: row.id }, row));
      idMap.set(row.id, equalRow ? String(equalRow.id) : createId(random));
      if (!equalRow) newRows.push(row);
    }
  }
  return newRows;
}

/** Returns the id that the campaign has on this device. */
async function insertArchive(
  context: CommandContext,
  archive: CampaignArchive,
  mode: ImportMode,
): Promise<string> {
  const idMap: IdMap = new Map();
  const ownTables = archive.tables.filter(({ table }) => !isSharedTable(table));
  const copiedRows = mode === 'keepBoth' ? ownTables.flatMap(({ rows }) => rows) : [];
  for (const { id } of copiedRows) {
    if (typeof id === 'string') idMap.set(id, createId(context.random));
  }

  for (const { table, rows } of archive.tables.filter(({ table }) => isSharedTable(table))) {
    const newRows =
      mode === 'replace' ? rows : await selectNewSharedRows(context, { table, rows }, idMap);
    await insertRows(context.transaction, replaceIds({ table, rows: newRows }, idMap), 'REPLACE');
  }
  for (const tableRows of ownTables) {
    await insertRows(context.transaction, replaceIds(tableRows, idMap));
  }
  return idMap.get(archive.campaign.id) ?? archive.campaign.id;
}

async function insertCopy(context: CommandContext, archive: CampaignArchive): Promise<string> {
  const campaignId = await insertArchive(context, archive, 'keepBoth');
  await context.transaction
    .update(campaignTable)
    .set({ name: createCopyName(archive.campaign.name) })
    .where(eq(campaignTable.id, campaignId));
  return campaignId;
}

async function replaceCampaign(context: CommandContext, archive: CampaignArchive): Promise<string> {
  const { transaction } = context;
  // The deletion cascades to device rows, such as the link between a player and a character.
  const deviceRows: TableRows[] = [];
  for (const table of await listDeviceTables(transaction)) {
    deviceRows.push({ table, rows: await selectRows(transaction, table) });
  }

  await transaction.delete(campaignTable).where(eq(campaignTable.id, archive.campaign.id));
  const campaignId = await insertArchive(context, archive, 'replace');
  for (const tableRows of deviceRows) await insertRows(transaction, tableRows, 'IGNORE');
  await deleteOrphanRows(transaction);
  return campaignId;
}

function storeArchive(
  context: CommandContext,
  archive: CampaignArchive,
  mode: ImportMode,
): Promise<string> {
  switch (mode) {
    case 'add':
      return insertArchive(context, archive, mode);
    case 'keepBoth':
      return insertCopy(context, archive);
    case 'replace':
      return replaceCampaign(context, archive);
  }
}

/** It publishes no topic, because the caller reopens the `AppCore`. */
export const storeCampaignRows = defineCommand({
  topics: [],
  async execute(
    context,
    { archive, mode }: { archive: CampaignArchive; mode: ImportMode },
  ): Promise<Campaign> {
    // Checking at the commit allows the tables to be inserted in any order.
    await context.transaction.run(sql`PRAGMA defer_foreign_keys = ON`);
    const campaignId = await storeArchive(context, archive, mode);
    await updateSettings.execute(context, { activeCampaignId: campaignId });
    return getCampaign(context.transaction, campaignId);
  },
});
