import { desc, eq, sql } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import type { JournalEntry, JournalSummary } from './journalEntry.ts';
import { journalEntryTable } from './tables.ts';

/** Overflows two lines of the widest row, so that a cut excerpt ends in an ellipsis. */
const JOURNAL_EXCERPT_LENGTH = 300;

const { id, title, plainText, updatedAt } = journalEntryTable;

/** Lists the entries with their whole text, most recently edited first. */
export function listJournalEntries(reader: Reader, campaignId: string): Promise<JournalSummary[]> {
  return reader
    .select({ id, title, plainText, updatedAt })
    .from(journalEntryTable)
    .where(eq(journalEntryTable.campaignId, campaignId))
    .orderBy(desc(updatedAt));
}

/** Lists the `maxCount` most recently edited entries with the start of their text. */
export function listJournalExcerpts(
  reader: Reader,
  campaignId: string,
  maxCount: number,
): Promise<JournalSummary[]> {
  const excerpt = sql<string>`substr(${plainText}, 1, ${JOURNAL_EXCERPT_LENGTH})`;
  return reader
    .select({ id, title, plainText: excerpt, updatedAt })
    .from(journalEntryTable)
    .where(eq(journalEntryTable.campaignId, campaignId))
    .orderBy(desc(updatedAt))
    .limit(maxCount);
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
