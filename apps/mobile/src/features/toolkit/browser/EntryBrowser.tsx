import {
  collectFacets,
  ENTRY_CATEGORIES,
  filterByFacets,
  type EntrySummary,
  type Facets,
} from '@tableside/core/toolkit';
import { useWindowLayout } from '@tableside/ui/layout';
import {
  Button,
  Column,
  commonStyles,
  EmptyState,
  Section,
  SegmentBar,
} from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ItemList } from '../../../components/ItemList.tsx';
import { FilterChip } from '../../bestiary/FilterChip.tsx';
import { NewTableChip } from '../customTables/CustomTableButtons.tsx';
import { EntryCard, EntryRow, type EntryListProps } from './EntryCard.tsx';
import { arrangeGridRows, getColumnCount, type CellKind, type GridRow } from './gridRows.ts';
import { Shortcuts } from './Shortcuts.tsx';

const SEGMENTS = [
  { label: 'Pinned', noun: 'pin', hasCards: true },
  { label: 'Rules', noun: 'panel', hasCards: true },
  { label: 'Tables', noun: 'table', hasCards: true },
  { label: 'Generators', noun: 'generator', hasCards: true },
  { label: 'Spells', noun: 'spell', hasCards: false },
  { label: 'Items', noun: 'item', hasCards: false },
] as const;
type Segment = (typeof SEGMENTS)[number];

const styles = StyleSheet.create({
  // The bar scrolls to the edges of the screen and brings its own bottom padding.
  segmentBar: { marginHorizontal: -SCREEN_PADDING, marginBottom: -12 },
  filterBar: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  filters: { gap: 6, paddingHorizontal: SCREEN_PADDING },
  cells: { flexDirection: 'row', gap: 6 },
});

interface EntryBrowserProps extends EntryListProps {
  entries: readonly EntrySummary[];
  pinnedEntries: readonly EntrySummary[];
  width: number;
}

interface CellRowProps extends EntryListProps {
  row: GridRow;
  cellKind: CellKind;
  columnCount: number;
}

function CellRow({ row, cellKind, columnCount, ...listProps }: CellRowProps): ReactNode {
  const Cell = cellKind === 'card' ? EntryCard : EntryRow;
  const cells = (
    <View style={styles.cells}>
      {Array.from({ length: columnCount }, (_, index) => row.entries[index]).map((entry, index) => (
        <View key={entry?.id ?? index} style={commonStyles.fill}>
          {entry && <Cell entry={entry} {...listProps} />}
        </View>
      ))}
    </View>
  );
  return row.heading === undefined ? cells : <Section title={row.heading}>{cells}</Section>;
}

/** The shortcuts, segments and filters scroll away with the entries. */
export function EntryBrowser({
  entries,
  pinnedEntries,
  width,
  ...listProps
}: EntryBrowserProps): ReactNode {
  const [segment, setSegment] = useState<Segment>(SEGMENTS[0]);
  const [selection, setSelection] = useState<Facets>({});
  const { isShort } = useWindowLayout();
  const isPinned = segment.label === 'Pinned';
  const cellKind = segment.hasCards && !isShort ? 'card' : 'row';
  const columnCount = getColumnCount(cellKind, width, useWindowDimensions().fontScale);

  const segmentOptions = useMemo(() => {
    const labels = new Set(['Pinned', ...entries.map(({ kind }) => ENTRY_CATEGORIES[kind])]);
    return SEGMENTS.filter(({ label }) => labels.has(label)).map(({ label }) => ({
      label,
      value: label,
    }));
  }, [entries]);

  const { facets, matchCount, rows } = useMemo(() => {
    const candidates = isPinned
      ? pinnedEntries
      : entries.filter(({ kind }) => ENTRY_CATEGORIES[kind] === segment.label);
    const matches = filterByFacets(candidates, selection);
    return {
      facets: isPinned ? {} : collectFacets(candidates),
      matchCount: matches.length,
      rows: arrangeGridRows(matches, columnCount, (entry) =>
        isPinned ? undefined : entry.facets.Topic?.[0],
      ),
    };
  }, [entries, pinnedEntries, isPinned, segment, selection, columnCount]);

  function selectSegment(label: Segment['label']): void {
    setSegment(SEGMENTS.find((candidate) => candidate.label === label) ?? segment);
    setSelection({});
  }

  const emptyState = isPinned ? (
    <EmptyState
      figure="scroll-unfurled"
      title="Nothing is pinned"
      message="Open anything and tap the pin to keep it here."
    >
      <Button label="Browse rules" variant="primary" onPress={() => selectSegment('Rules')} />
    </EmptyState>
  ) : (
    <EmptyState figure="spyglass" title={`No ${segment.noun} fits these filters`}>
      <Button label="Clear filters" onPress={() => setSelection({})} />
    </EmptyState>
  );

  const header = (
    <Column gap={6}>
      <Shortcuts />
      <View style={styles.segmentBar}>
        <SegmentBar segments={segmentOptions} value={segment.label} onChange={selectSegment} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        {segment.label === 'Tables' && <NewTableChip onSaved={listProps.onOpen} />}
        {Object.entries(facets).map(([name, options]) => (
          <FilterChip
            key={name}
            label={name}
            options={options}
            values={selection[name] ?? []}
            matchCount={matchCount}
            matchNoun={segment.noun}
            onChange={(values) => setSelection({ ...selection, [name]: values })}
          />
        ))}
      </ScrollView>
      {matchCount === 0 && emptyState}
    </Column>
  );

  return (
    <ItemList
      items={rows}
      header={header}
      renderItem={(row) => (
        <CellRow row={row} cellKind={cellKind} columnCount={columnCount} {...listProps} />
      )}
    />
  );
}
