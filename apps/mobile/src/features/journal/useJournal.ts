import { listJournalEntries, type JournalSummary } from '@tableside/core/journal';
import { useActiveCampaign, useTopicQuery } from '../../hooks/index.ts';

/** Returns the journal's entries, with their whole text unless `maxTextLength` is given. */
export function useJournal(maxTextLength?: number): JournalSummary[] | undefined {
  const campaignId = useActiveCampaign().id;
  return useTopicQuery(['journal', campaignId, maxTextLength], ({ reader }) =>
    listJournalEntries(reader, campaignId, maxTextLength),
  );
}
