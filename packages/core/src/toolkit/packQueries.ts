import { eq, inArray, isNotNull } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import type { TextLink } from '../richText/index.ts';
import type { Entry, EntryKind, EntrySummary } from './entry.ts';
import { packConditionTable, packEntryTable } from './packTables.ts';

export type ConditionRules = typeof packConditionTable.$inferSelect;

export function listPackConditions(pack: Reader): Promise<ConditionRules[]> {
  return pack.select().from(packConditionTable).orderBy(packConditionTable.name);
}

/** Lists the entries of `entryKind`, or of every kind if it is omitted. */
export function listPackEntries(pack: Reader, entryKind?: EntryKind): Promise<EntrySummary[]> {
  const { id, kind, name, summary, icon, facets, keywords, sortIndex } = packEntryTable;
  return pack
    .select({ id, kind, name, summary, icon, facets, keywords })
    .from(packEntryTable)
    .where(entryKind && eq(kind, entryKind))
    .orderBy(sortIndex);
}

/** Lists the entries whose names become links in a document. */
export async function listTextLinks(pack: Reader): Promise<TextLink[]> {
  const { id, kind, name } = packEntryTable;
  const entries = await pack
    .select({ id, kind, name })
    .from(packEntryTable)
    .where(inArray(kind, ['spell', 'condition']));
  return entries as TextLink[];
}

export async function findPackEntry(pack: Reader, entryId: string): Promise<Entry | null> {
  const [entry] = await pack.select().from(packEntryTable).where(eq(packEntryTable.id, entryId));
  // The pack build validates that `content` matches `kind`.
  return (entry as Entry | undefined) ?? null;
}

export async function listDefaultPinIds(pack: Reader): Promise<string[]> {
  const { id, defaultPinIndex } = packEntryTable;
  const rows = await pack
    .select({ id })
    .from(packEntryTable)
    .where(isNotNull(defaultPinIndex))
    .orderBy(defaultPinIndex);
  return rows.map((row) => row.id);
}
