import type { InterfaceFigure } from '@tableside/core/art';
import { SearchField } from '@tableside/ui/forms';
import { useWindowLayout } from '@tableside/ui/layout';
import { Button, commonStyles, EmptyState, LoadingState, Row } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemList, type ItemListProps } from '../../../components/ItemList.tsx';
import { ButtonRow } from './ButtonRow.tsx';

const LIST_PANE_WIDTH = 420;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH },
  detailPane: {
    flex: 1,
    marginRight: SCREEN_PADDING,
    marginBottom: 10,
    overflow: 'hidden',
    borderRadius,
    backgroundColor: colors.surface,
  },
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 10 },
}));

/** The props of each segment of the Campaign tab. */
export interface SegmentProps {
  selectedId: string | undefined;
  onSelect: (recordId: string | undefined) => void;
}

interface RecordBrowserProps<Item> extends Omit<ItemListProps<Item>, 'items'> {
  /** The number of records before the search is applied, or undefined while they load. */
  recordCount: number | undefined;
  matches: readonly Item[] | undefined;
  search: { label: string; query: string; onChangeQuery: (query: string) => void };
  figure: InterfaceFigure;
  emptyTitle: string;
  /** Fills the detail pane while no record is selected. */
  selectionPrompt: string;
  createButtons: ReactNode;
  /** The selected record: the second pane of a wide window, and otherwise a sheet. */
  detail: ReactNode;
}

function MatchList<Item extends { id: string }>(props: RecordBrowserProps<Item>): ReactNode {
  const { matches, search } = props;
  if (matches === undefined) return <LoadingState />;

  if (matches.length === 0 && search.query !== '') {
    return (
      <EmptyState
        figure="magnifying-glass"
        title="No matches"
        message={`Nothing here matches “${search.query}”.`}
      >
        <Button label="Show all" onPress={() => search.onChangeQuery('')} />
      </EmptyState>
    );
  }

  // A new key resets the scroll offset.
  return <ItemList key={search.query} {...props} items={matches} />;
}

/** A searchable list of campaign records, with its empty and no-match states and its detail. */
export function RecordBrowser<Item extends { id: string }>(
  props: RecordBrowserProps<Item>,
): ReactNode {
  const { recordCount, search, figure, createButtons, detail } = props;
  const styles = useStyles();
  const { isWide, isShort } = useWindowLayout();
  if (recordCount === undefined) return <LoadingState />;

  if (recordCount === 0 && !detail) {
    return (
      <EmptyState figure={figure} title={props.emptyTitle}>
        {createButtons}
      </EmptyState>
    );
  }

  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : commonStyles.fill}>
        <Row style={styles.search}>
          <View style={commonStyles.fill}>
            <SearchField {...search} />
          </View>
          {isShort && <ButtonRow>{createButtons}</ButtonRow>}
        </Row>
        <MatchList {...props} />
        {!isShort && <ButtonRow style={styles.footer}>{createButtons}</ButtonRow>}
      </View>
      {isWide ? (
        <View style={styles.detailPane}>
          {detail || <EmptyState figure={figure} title={props.selectionPrompt} />}
        </View>
      ) : (
        detail
      )}
    </View>
  );
}
