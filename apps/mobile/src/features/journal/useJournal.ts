import { listJournalEntries, type JournalSummary } from '@tableside/core/journal';
import { useAllRecords } from '../campaigns/records/useRecords.ts';

/** Returns every entry with its whole text. */
export function useJournal(isEnabled = true): JournalSummary[] | undefined {
  return useAllRecords('journal', listJournalEntries, isEnabled);
}
