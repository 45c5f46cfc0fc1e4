import { useIsFocused } from '@react-navigation/native';
import { SearchField } from '@tableside/ui/forms';
import { Pane, SafeArea, useBackHandler, useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, EmptyState, LoadingState } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useActiveCampaign } from '../../hooks/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { AssistantButton } from '../assistant/AssistantButton.tsx';
import { EntryBrowser } from './browser/EntryBrowser.tsx';
import { SearchResults } from './browser/SearchResults.tsx';
import { EntryPane } from './detail/EntryPane.tsx';
import { useEntries, usePinnedIds, useSendEntry } from './entryHooks.ts';

const LIST_PANE_RATIO = 0.42;

const useStyles = createStyleHook(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  headerSearch: { width: '58%' },
  results: { backgroundColor: colors.background },
}));

function BackActionHandler({ onBack }: { onBack: () => void }): null {
  useBackHandler(onBack);
  return null;
}

export function ToolkitScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const campaign = useActiveCampaign();
  const { isWide, isShort } = useWindowLayout();
  const { width } = useWindowDimensions();
  const listWidth = isWide ? width * LIST_PANE_RATIO : width;
  const [query, setQuery] = useState('');
  const [openedId, setOpenedId] = useState<string>();
  const isSearching = query.trim() !== '';
  const isFocused = useIsFocused();
  const clearQuery = (): void => setQuery('');

  const entries = useEntries();
  const pinnedIds = usePinnedIds();
  const pinnedEntries = useMemo(
    () =>
      entries && pinnedIds?.flatMap((pinnedId) => entries.find(({ id }) => id === pinnedId) ?? []),
    [entries, pinnedIds],
  );
  // The first pin is opened once, so that unpinning it does not replace the detail pane.
  if (openedId === undefined && pinnedEntries?.[0]) setOpenedId(pinnedEntries[0].id);
  const selectedId = isWide ? entries?.find(({ id }) => id === openedId)?.id : undefined;
  const hasSpells = entries?.some(({ kind }) => kind === 'spell') ?? true;

  function openEntry(entryId: string): void {
    Keyboard.dismiss();
    setOpenedId(entryId);
    if (!isWide) navigation.navigate('ToolkitEntry', { entryId });
  }
  const listProps = { selectedId, onOpen: openEntry, onSend: useSendEntry(openEntry) };

  const searchField = (
    <View style={isShort ? styles.headerSearch : styles.search}>
      <SearchField
        label={`Search rules, monsters, ${hasSpells ? 'spells' : 'gear'}, notes`}
        query={query}
        onChangeQuery={setQuery}
      />
    </View>
  );

  // The browser stays mounted under the results, which keeps its segment, filters and position.
  const lists = entries && pinnedEntries && (
    <View style={commonStyles.fill}>
      <View aria-hidden={isSearching} style={commonStyles.fill}>
        <EntryBrowser
          entries={entries}
          pinnedEntries={pinnedEntries}
          width={listWidth}
          {...listProps}
        />
      </View>
      {isSearching && (
        <View style={[StyleSheet.absoluteFill, styles.results]}>
          {isFocused && <BackActionHandler onBack={clearQuery} />}
          <SearchResults entries={entries} query={query} onClear={clearQuery} {...listProps} />
        </View>
      )}
    </View>
  );

  return (
    <SafeArea>
      <View style={styles.panes}>
        <View style={isWide ? { width: listWidth } : commonStyles.fill}>
          <Pane
            title="Toolkit"
            subtitle={isShort ? undefined : campaign.name}
            actions={
              <>
                {isShort && searchField}
                <AssistantButton />
              </>
            }
          >
            {!isShort && searchField}
            {lists ?? <LoadingState />}
          </Pane>
        </View>
        {isWide && (
          <View style={commonStyles.fill}>
            {selectedId === undefined ? (
              lists && <EmptyState figure="spell-book" title="Choose something to look up" />
            ) : (
              <EntryPane key={selectedId} entryId={selectedId} />
            )}
          </View>
        )}
      </View>
    </SafeArea>
  );
}
