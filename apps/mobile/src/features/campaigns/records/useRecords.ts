import type { ChangeTopic } from '@tableside/core/commands';
import type { Reader } from '@tableside/core/database';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useActiveCampaign, useAppCore } from '../../../hooks/index.ts';

const PAGE_RECORD_COUNT = 50;

export interface RecordPages<Item> {
  /** The records of the pages that are loaded, or undefined before the first. */
  records: Item[] | undefined;
  loadNextPage: () => void;
}

/** Reads the active campaign's records by page, so that a long list opens as fast as a short one. */
export function useRecordPages<Item>(
  topic: ChangeTopic,
  listRecords: (reader: Reader, campaignId: string, maxCount: number) => Promise<Item[]>,
): RecordPages<Item> {
  const { reader } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const [maxCount, setMaxCount] = useState(PAGE_RECORD_COUNT);
  const { data: records } = useQuery({
    queryKey: [topic, campaignId, 'pages', maxCount],
    queryFn: () => listRecords(reader, campaignId, maxCount),
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (records?.length === maxCount) setMaxCount(maxCount + PAGE_RECORD_COUNT);
  }

  return { records, loadNextPage };
}

/** Reads all of the active campaign's records, for a search. It reads nothing unless `isEnabled`. */
export function useAllRecords<Item>(
  topic: ChangeTopic,
  listRecords: (reader: Reader, campaignId: string) => Promise<Item[]>,
  isEnabled: boolean,
): Item[] | undefined {
  const { reader } = useAppCore();
  const campaignId = useActiveCampaign().id;
  return useQuery({
    queryKey: [topic, campaignId],
    queryFn: () => listRecords(reader, campaignId),
    enabled: isEnabled,
  }).data;
}
