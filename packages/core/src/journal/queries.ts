import { desc, eq, sql } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import { MAX_JOURNAL_BODY_LENGTH, type JournalEntry, type JournalSummary } from './journalEntry.ts';
import { journalEntryTable } from './tables.ts';

/** Lists the entries, most recently edited first, with `plainText` cut at `maxTextLength`. */
export function listJournalEntries(
  reader: Reader,
  campaignId: string,
  maxTextLength = MAX_JOURNAL_BODY_LENGTH,
): Promise<JournalSummary[]> {
  const { id, title, updatedAt } = journalEntryTable;
  const plainText = sql<string>`substr(${journalEntryTable.plainText}, 1, ${maxTextLength})`;
  return reader
    .select({ id, title, plainText, updatedAt })
    .from(journalEntryTable)
    .where(eq(journalEntryTable.campaignId, campaignId))
    .orderBy(desc(updatedAt));
}

export async function findJournalEntry(
  reader: Reader,
  entryId: string,
): Promise<JournalEntry | null> {
  const [entry] = await reader
    .select()
    .from(journalEntryTable)
    .where(eq(journalEntryTable.id, entryId));
  return entry ?? null;
}
