import { dequal } from 'dequal';
import { eq } from 'drizzle-orm';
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
import type { CampaignArchive } from './readArchive.ts';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const COPY_SUFFIX = ' (copy)';

/** `add` is for a campaign that this device does not have. The others are the GM's choice. */
export type ImportMode = 'add' | 'keepBoth' | 'replace';

/** The id that each renamed record has on this device, by its id in the archive. */
type IdMap = Map<string, string>;

function replaceIds(row: Row, idMap: IdMap): Row {
  return Object.fromEntries(
    Object.entries(row).map(([columnName, value]) => [
      columnName,
      typeof value === 'string' ? value.replace(ID_PATTERN, (id) => idMap.get(id) ?? id) : value,
    ]),
  );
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

export const storeCampaignRows = defineCommand({
  topics: ['campaigns', 'monsters'],
  async execute(
    context,
    { archive, mode }: { archive: CampaignArchive; mode: ImportMode },
  ): Promise<Campaign> {
    const { transaction, random } = context;
    const { id: archivedId, name } = archive.campaign;
    if (mode === 'replace') {
      await transaction.delete(campaignTable).where(eq(campaignTable.id, archivedId));
    }

    const idMap: IdMap = new Map();
    const tables: TableRows[] = [];
    for (const { table, rows } of archive.tables) {
      if (isSharedTable(table) && mode !== 'replace') {
        tables.push({ table, rows: await selectNewSharedRows(context, { table, rows }, idMap) });
        continue;
      }
      tables.push({ table, rows });
      if (mode !== 'keepBoth') continue;
      for (const { id } of rows) if (typeof id === 'string') idMap.set(id, createId(random));
    }

    for (const { table, rows } of tables) {
      await insertRows(transaction, { table, rows: rows.map((row) => replaceIds(row, idMap)) });
    }

    const campaignId = idMap.get(archivedId) ?? archivedId;
    if (mode === 'keepBoth') {
      await transaction
        .update(campaignTable)
        .set({ name: name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX })
        .where(eq(campaignTable.id, campaignId));
    }
    // Deleting the replaced campaign has cleared the active one, so this is in the same transaction.
    await updateSettings.execute(context, { activeCampaignId: campaignId });
    return getCampaign(transaction, campaignId);
  },
});
