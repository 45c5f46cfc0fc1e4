import { listPackMonsters, type MonsterSummary } from '@tableside/core/content';
import { createSearchIndex } from '@tableside/core/search';
import { capitalizeText } from '@tableside/core/text';
import { Portrait } from '@tableside/ui/art';
import { SearchField } from '@tableside/ui/forms';
import { Button, EmptyState, ListRow, LoadingState, Text } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemList } from '../../components/ItemList.tsx';
import { useGameSystem, useTopicQuery } from '../../hooks/index.ts';

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});

interface MonsterBrowserProps {
  columnCount?: number;
  onSelect: (monster: MonsterSummary) => void;
}

/** Searches the monsters of the active campaign's system. */
export function MonsterBrowser({ columnCount, onSelect }: MonsterBrowserProps): ReactNode {
  const gameSystem = useGameSystem();
  const monsters = useTopicQuery(['contentPack', gameSystem.id, 'monsters'], ({ contentPacks }) =>
    listPackMonsters(contentPacks[gameSystem.id]),
  );
  const searchMonsters = useMemo(
    () => createSearchIndex(monsters ?? [], ({ name }) => name),
    [monsters],
  );
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchMonsters(query), [searchMonsters, query]);
  if (monsters === undefined) return <LoadingState />;

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search monsters" query={query} onChangeQuery={setQuery} />
      </View>
      {matches.length === 0 ? (
        <EmptyState figure="spyglass" title="No monster by that name">
          <Button label="Show all" onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <ItemList
          key={query}
          items={matches}
          columnCount={columnCount}
          renderItem={(monster) => (
            <ListRow
              title={monster.name}
              subtitle={capitalizeText(monster.type)}
              leading={<Portrait art={monster.art} size={44} />}
              trailing={
                <Text variant="controlSmall" color="accent">
                  {gameSystem.formatChallenge(monster.challenge)}
                </Text>
              }
              onPress={() => onSelect(monster)}
            />
          )}
        />
      )}
    </>
  );
}
