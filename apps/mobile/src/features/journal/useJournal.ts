import {
  listJournalEntries,
  listJournalExcerpts,
  type JournalSummary,
} from '@tableside/core/journal';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useActiveCampaign, useAppCore } from '../../hooks/index.ts';

const PAGE_ENTRY_COUNT = 50;

interface JournalExcerpts {
  excerpts: JournalSummary[] | undefined;
  loadNextPage: () => void;
}

/** Returns every entry with its whole text, for a search. It reads nothing unless `isEnabled`. */
export function useJournal(isEnabled = true): JournalSummary[] | undefined {
  const { reader } = useAppCore();
  const campaignId = useActiveCampaign().id;
  return useQuery({
    queryKey: ['journal', campaignId],
    queryFn: () => listJournalEntries(reader, campaignId),
    enabled: isEnabled,
  }).data;
}

export function useJournalExcerpts(): JournalExcerpts {
  const { reader } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const [maxCount, setMaxCount] = useState(PAGE_ENTRY_COUNT);
  const { data: excerpts } = useQuery({
    queryKey: ['journal', campaignId, 'excerpts', maxCount],
    queryFn: () => listJournalExcerpts(reader, campaignId, maxCount),
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (excerpts?.length === maxCount) setMaxCount(maxCount + PAGE_ENTRY_COUNT);
  }

  return { excerpts, loadNextPage };
}
