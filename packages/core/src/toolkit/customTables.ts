import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { createId } from '../random/index.ts';
import { nameSchema } from '../validation/index.ts';
import type { TableEntry } from './entry.ts';
import { parseTableText } from './parseTableText.ts';
import type { RollTable } from './rollTable.ts';
import { customRollTable } from './tables.ts';

export type CustomTable = typeof customRollTable.$inferSelect;

export const tableTextSchema = z.string().transform((text, context) => {
  try {
    return parseTableText(text);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    context.addIssue({ code: 'custom', message: error.message });
    return z.NEVER;
  }
});

export const tableFormSchema = z.object({ name: nameSchema, results: tableTextSchema });

function createTableEntry({ id, name, content }: CustomTable): TableEntry {
  return {
    id,
    kind: 'table',
    name,
    summary: `${content.dice} table`,
    icon: 'list',
    facets: { Topic: ['My tables'] },
    keywords: ['table', ...content.rows.map(({ text }) => text)].join(' '),
    content,
  };
}

export async function listCustomTables(reader: Reader, campaignId: string): Promise<TableEntry[]> {
  const tables = await reader
    .select()
    .from(customRollTable)
    .where(eq(customRollTable.campaignId, campaignId))
    .orderBy(customRollTable.createdAt);
  return tables.map(createTableEntry);
}

interface SaveTableInput {
  campaignId: string;
  /** The table to replace. Without it, a table is added. */
  tableId?: string;
  name: string;
  content: RollTable;
}

/** Returns the table's id. */
export const saveCustomTable = defineCommand({
  topics: ['toolkit'],
  async execute({ transaction, now, random }, input: SaveTableInput): Promise<string> {
    const { campaignId, tableId: id = createId(random), content } = input;
    const name = nameSchema.parse(input.name);
    await transaction
      .insert(customRollTable)
      .values({ id, campaignId, name, content, createdAt: now })
      .onConflictDoUpdate({ target: customRollTable.id, set: { name, content } });
    return id;
  },
});

/** Returns the input with which `restoreCustomTable` reverts the deletion. */
export const deleteCustomTable = defineCommand({
  topics: ['toolkit'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, tableId: string): Promise<CustomTable> {
    const condition = eq(customRollTable.id, tableId);
    const [table] = await transaction.select().from(customRollTable).where(condition);
    if (table === undefined) throw new RangeError(`tableId ${tableId} does not exist`);
    await transaction.delete(customRollTable).where(condition);
    return table;
  },
});

export const restoreCustomTable = defineCommand({
  topics: ['toolkit'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, table: CustomTable): Promise<void> {
    await transaction.insert(customRollTable).values(table);
  },
});
