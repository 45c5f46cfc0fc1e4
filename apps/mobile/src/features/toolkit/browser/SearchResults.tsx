import { useIsFocused } from '@react-navigation/native';
import {
  createGlobalSearch,
  getExcerpt,
  SEARCH_CATEGORIES,
  type SearchCategory,
  type SearchHit,
  type SearchResults as Results,
} from '@tableside/core/search';
import type { EntrySummary } from '@tableside/core/toolkit';
import { Portrait } from '@tableside/ui/art';
import {
  Button,
  EmptyState,
  ListRow,
  LoadingState,
  SegmentBar,
  Tag,
} from '@tableside/ui/primitives';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ItemList } from '../../../components/ItemList.tsx';
import { useWorkspace } from '../../../hooks/index.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { MonsterRow } from '../../bestiary/MonsterRow.tsx';
import { useMonsters } from '../../bestiary/useMonster.ts';
import { useOpenCampaignRecord } from '../../campaigns/useOpenCampaignRecord.ts';
import { useJournal } from '../../journal/useJournal.ts';
import { useLoot } from '../../loot/useLoot.ts';
import { useNpcs } from '../../npcs/useNpcs.ts';
import { EntryBadge } from '../EntryBadge.tsx';
import { EntryRow, type EntryListProps } from './EntryCard.tsx';

/** Returns undefined while the sources load. */
function useSearchResults(entries: readonly EntrySummary[], query: string): Results | undefined {
  const monsters = useMonsters(useWorkspace().system);
  const journal = useJournal();
  const npcs = useNpcs();
  const loot = useLoot();
  const latestSources = useMemo(
    () => monsters && journal && npcs && loot && { entries, monsters, journal, npcs, loot },
    [entries, monsters, journal, npcs, loot],
  );
  // A journal entry that was opened from here saves as the GM types. Indexing waits for the return.
  const isFocused = useIsFocused();
  const [sources, setSources] = useState(latestSources);
  if (isFocused && sources !== latestSources) setSources(latestSources);

  const searchAll = useMemo(() => sources && createGlobalSearch(sources), [sources]);
  return useMemo(() => searchAll?.(query), [searchAll, query]);
}

function HitRow({
  hit,
  query,
  ...listProps
}: EntryListProps & { hit: SearchHit; query: string }): ReactNode {
  const navigation = useAppNavigation();
  const openCampaignRecord = useOpenCampaignRecord();
  if (hit.kind === 'entry') return <EntryRow entry={hit.entry} {...listProps} />;

  const openHit = (): void => {
    Keyboard.dismiss();
    if (hit.kind === 'monster') navigation.navigate('Monster', { monsterId: hit.id });
    else openCampaignRecord(hit.kind, hit.id);
  };
  if (hit.kind === 'monster') return <MonsterRow monster={hit.monster} onPress={openHit} />;

  const badge = <EntryBadge icon={hit.kind === 'loot' ? 'coins' : 'book'} />;
  return (
    <ListRow
      title={hit.name || 'Untitled'}
      subtitle={getExcerpt(hit.details, query) || undefined}
      leading={hit.art ? <Portrait art={hit.art} size={44} /> : badge}
      trailing={<Tag label={hit.category} color="accent" />}
      onPress={openHit}
    />
  );
}

interface HitListProps extends EntryListProps {
  results: Results;
  category: SearchCategory | 'All';
  query: string;
}

function HitList({ results, category, ...rowProps }: HitListProps): ReactNode {
  const [pageCount, setPageCount] = useState(1);
  const hits = useMemo(() => results.listHits(category, pageCount), [results, category, pageCount]);
  const hitCount = category === 'All' ? results.totalHitCount : results.hitCounts[category];

  return (
    <ItemList
      items={hits}
      renderItem={(hit) => <HitRow hit={hit} {...rowProps} />}
      onEndReached={hits.length === hitCount ? undefined : () => setPageCount(pageCount + 1)}
    />
  );
}

interface SearchResultsProps extends EntryListProps {
  entries: readonly EntrySummary[];
  query: string;
  onClear: () => void;
}

export function SearchResults({
  entries,
  query,
  onClear,
  ...listProps
}: SearchResultsProps): ReactNode {
  const results = useSearchResults(entries, query);
  const [chosenCategory, setChosenCategory] = useState<SearchCategory | 'All'>('All');
  if (results === undefined) return <LoadingState />;

  const { totalHitCount, hitCounts } = results;
  if (totalHitCount === 0) {
    return (
      <EmptyState
        figure="spyglass"
        title="Nothing by that name"
        message="Try fewer words, or another spelling."
      >
        <Button label="Back to the toolkit" onPress={onClear} />
      </EmptyState>
    );
  }

  const categories = SEARCH_CATEGORIES.filter((name) => name in hitCounts);
  const category = categories.find((name) => name === chosenCategory) ?? 'All';
  return (
    <>
      <SegmentBar
        segments={[
          { value: 'All', label: 'All', detail: String(totalHitCount) },
          ...categories.map((name) => ({
            value: name,
            label: name,
            detail: String(hitCounts[name]),
          })),
        ]}
        value={category}
        onChange={setChosenCategory}
      />
      <HitList
        key={`${category} ${query}`}
        results={results}
        category={category}
        query={query}
        {...listProps}
      />
    </>
  );
}
