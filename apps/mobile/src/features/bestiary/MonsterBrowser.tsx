import {
  EMPTY_MONSTER_FILTER,
  filterMonsters,
  listMonsterChallenges,
  listMonsterTypes,
  type BestiaryEntry,
} from '@tableside/core/bestiary';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { createSearchIndex } from '@tableside/core/search';
import { SearchField } from '@tableside/ui/forms';
import { useWindowLayout } from '@tableside/ui/layout';
import { Button, Chip, commonStyles, EmptyState, LoadingState } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ItemList } from '../../components/ItemList.tsx';
import { useWorkspace } from '../../hooks/index.ts';
import { FilterChip } from './FilterChip.tsx';
import { CHALLENGE_LABELS } from './gameSystems/challengeLabels.ts';
import { MonsterRow } from './MonsterRow.tsx';
import { useMonsters } from './useMonster.ts';

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING },
  singleRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: 4 },
  inlineSearch: { flex: 1, minWidth: 220, paddingLeft: SCREEN_PADDING },
  filterBar: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: 6, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});

interface MonsterBrowserProps {
  /** By default, the active campaign's system. */
  systemId?: GameSystemId;
  /** The first chip of the filter bar. */
  systemChip?: ReactNode;
  selectedId?: string;
  columnCount?: number;
  onSelect: (monster: BestiaryEntry) => void;
}

/** Searches and filters the bundled and custom monsters of one system. */
export function MonsterBrowser({
  systemId,
  systemChip,
  selectedId,
  columnCount,
  onSelect,
}: MonsterBrowserProps): ReactNode {
  const { system: activeSystemId } = useWorkspace();
  const { isShort } = useWindowLayout();
  const monsters = useMonsters(systemId ?? activeSystemId);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_MONSTER_FILTER);
  const searchMonsters = useMemo(
    () => createSearchIndex(monsters ?? [], ({ name }) => name),
    [monsters],
  );
  const matches = useMemo(
    () => filterMonsters([...searchMonsters(query).iterateRankedItems()], filter),
    [searchMonsters, query, filter],
  );
  if (monsters === undefined) return <LoadingState />;

  const hasNoCustomMonsters = filter.isCustomOnly && !monsters.some(({ isCustom }) => isCustom);

  function showAllMonsters(): void {
    setQuery('');
    setFilter(EMPTY_MONSTER_FILTER);
  }

  return (
    <>
      <View style={isShort && styles.singleRow}>
        <View style={isShort ? styles.inlineSearch : styles.search}>
          <SearchField label="Search monsters" query={query} onChangeQuery={setQuery} />
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.filterBar, isShort && commonStyles.shrink]}
          contentContainerStyle={styles.filters}
        >
          {systemChip}
          <FilterChip
            label="Type"
            options={listMonsterTypes(monsters)}
            values={filter.types}
            matchCount={matches.length}
            onChange={(types) => setFilter({ ...filter, types })}
          />
          <FilterChip
            label={CHALLENGE_LABELS[systemId ?? activeSystemId]}
            options={listMonsterChallenges(monsters)}
            values={filter.challenges}
            matchCount={matches.length}
            onChange={(challenges) => setFilter({ ...filter, challenges })}
          />
          <Chip
            role="checkbox"
            label="Mine"
            aria-checked={filter.isCustomOnly}
            isSelected={filter.isCustomOnly}
            onPress={() => setFilter({ ...filter, isCustomOnly: !filter.isCustomOnly })}
          />
        </ScrollView>
      </View>
      {matches.length === 0 ? (
        <EmptyState
          figure={hasNoCustomMonsters ? 'quill-ink' : 'spyglass'}
          title={hasNoCustomMonsters ? 'No monsters of your own yet' : 'No monster matches'}
          message={
            hasNoCustomMonsters
              ? 'Make one in the Bestiary, or copy and edit any other.'
              : 'Try another spelling or fewer filters.'
          }
        >
          <Button label="Show all" onPress={showAllMonsters} />
        </EmptyState>
      ) : (
        <ItemList
          // A new key scrolls to the best match.
          key={JSON.stringify([query, filter])}
          items={matches}
          columnCount={columnCount}
          renderItem={(monster) => (
            <MonsterRow
              monster={monster}
              isSelected={monster.id === selectedId}
              onPress={() => onSelect(monster)}
            />
          )}
        />
      )}
    </>
  );
}
