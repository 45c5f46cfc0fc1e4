import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { convertHtmlToText } from '../richText/index.ts';
import { MAX_JOURNAL_BODY_LENGTH, type JournalDraft, type JournalEntry } from './journalEntry.ts';
import { findJournalEntry } from './queries.ts';
import { journalEntryTable } from './tables.ts';

/** Creates the entry on its first save, so that an entry which is never typed in leaves no row. */
export const saveJournalEntry = defineCommand({
  topics: ['journal'],
  async execute({ transaction, now }, draft: JournalDraft): Promise<void> {
    const { id, campaignId, title, body } = draft;
    if (body.length > MAX_JOURNAL_BODY_LENGTH) {
      throw new UserFacingError('This entry is too long to save. Move some of it to a new entry.');
    }

    const fields = { title, body, plainText: convertHtmlToText(body), updatedAt: now };
    await transaction
      .insert(journalEntryTable)
      .values({ id, campaignId, ...fields })
      .onConflictDoUpdate({ target: journalEntryTable.id, set: fields });
  },
});

/** Returns the input with which `restoreJournalEntry` reverts the deletion. */
export const deleteJournalEntry = defineCommand({
  topics: ['journal'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, entryId: string): Promise<JournalEntry | null> {
    const entry = await findJournalEntry(transaction, entryId);
    await transaction.delete(journalEntryTable).where(eq(journalEntryTable.id, entryId));
    return entry;
  },
});

export const restoreJournalEntry = defineCommand({
  topics: ['journal'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, entry: JournalEntry | null): Promise<void> {
    if (entry !== null) await transaction.insert(journalEntryTable).values(entry);
  },
});
