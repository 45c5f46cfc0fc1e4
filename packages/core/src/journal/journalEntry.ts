export const MAX_JOURNAL_TITLE_LENGTH = 120;
export const MAX_JOURNAL_BODY_LENGTH = 200_000;

export interface JournalContent {
  title: string;
  /** HTML. */
  body: string;
}

export interface JournalDraft extends JournalContent {
  id: string;
  campaignId: string;
}

export interface JournalEntry extends JournalDraft {
  plainText: string;
  updatedAt: number;
}

export type JournalSummary = Pick<JournalEntry, 'id' | 'title' | 'plainText' | 'updatedAt'>;

export function formatJournalTitle(title: string): string {
  return title.trim() === '' ? 'Untitled entry' : title.trim();
}
