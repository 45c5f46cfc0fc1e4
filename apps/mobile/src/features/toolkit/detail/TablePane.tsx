import { createDieRoller } from '@tableside/core/random';
import {
  createTableHandout,
  findTableRoll,
  formatRowRange,
  getEntrySystemId,
  rollOnTable,
  type TableEntry,
  type TableRoll,
} from '@tableside/core/toolkit';
import { Pane, useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, Entrance, Text, Touchable } from '@tableside/ui/primitives';
import { Parchment, RichText } from '@tableside/ui/richText';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import { useMemo, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { ItemList } from '../../../components/ItemList.tsx';
import { useServices } from '../../../hooks/index.ts';
import { useRollDice } from '../../dice/useRollDice.ts';
import { CustomTableButtons } from '../customTables/CustomTableButtons.tsx';
import { useToolkitStore } from '../toolkitContext.tsx';
import { EntryFooter } from './EntryFooter.tsx';

const PROMPT_HTML = '<p><i>Roll, or tap a row to choose it.</i></p>';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  topCard: { maxHeight: '45%', marginHorizontal: SCREEN_PADDING, marginBottom: 10, borderRadius },
  sideCard: { width: '42%', marginLeft: SCREEN_PADDING, borderRadius },
  resultContent: { flexGrow: 1, justifyContent: 'center' },
  result: { minHeight: 116, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  total: { minWidth: 52, fontSize: 36 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.activeSurface },
  range: { minWidth: 32, fontVariant: ['tabular-nums'] },
}));

function ResultCard({ entry, roll }: { entry: TableEntry; roll: TableRoll | null }): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const rollDice = useRollDice();
  const html = roll ? createTableHandout(entry, roll).html : PROMPT_HTML;

  return (
    <Parchment style={isShort ? styles.sideCard : styles.topCard}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.resultContent}>
        <Entrance key={roll?.total} effect="fade" style={styles.result}>
          <Text
            isCentered
            variant="numeral"
            color="documentAccent"
            maxFontSizeMultiplier={1.2}
            style={styles.total}
          >
            {roll?.total ?? '?'}
          </Text>
          <View style={commonStyles.fill}>
            <RichText html={html} rollLabel={entry.name} onRoll={rollDice} />
          </View>
        </Entrance>
      </ScrollView>
    </Parchment>
  );
}

export function TablePane({
  entry,
  onBack,
}: {
  entry: TableEntry;
  onBack?: () => void;
}): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const { random } = useServices();
  const { tableTotals, setTableTotal } = useStore(useToolkitStore());
  const { id: entryId, content: table } = entry;
  const total = tableTotals[entryId];
  const roll = total === undefined ? null : findTableRoll(table, total);
  const rows = useMemo(() => table.rows.map((row) => ({ ...row, id: String(row.min) })), [table]);
  const isCustom = getEntrySystemId(entryId) === null;

  function rollTable(): void {
    const nextRoll = rollOnTable(table, createDieRoller(random));
    setTableTotal(entryId, nextRoll.total);
    AccessibilityInfo.announceForAccessibility(`${nextRoll.total}: ${nextRoll.row.text}`);
  }

  return (
    <Pane
      title={entry.name}
      subtitle={entry.summary}
      footer={
        <EntryFooter
          entry={entry}
          handout={roll && createTableHandout(entry, roll)}
          rollAction={{ label: `Roll ${table.dice}`, onPress: rollTable }}
        />
      }
      onBack={onBack}
    >
      <View style={isShort ? styles.columns : commonStyles.fill}>
        <ResultCard entry={entry} roll={roll} />
        <ItemList
          items={rows}
          header={isCustom ? <CustomTableButtons entry={entry} onDeleted={onBack} /> : undefined}
          renderItem={(row) => (
            <Touchable
              aria-label={`${formatRowRange(row)}: ${row.text}`}
              aria-selected={row.min === roll?.row.min}
              style={[styles.row, row.min === roll?.row.min && styles.selectedRow]}
              onPress={() => setTableTotal(entryId, row.min)}
            >
              <Text isCentered variant="control" color="accent" style={styles.range}>
                {formatRowRange(row)}
              </Text>
              <Text style={commonStyles.fill}>{row.text}</Text>
            </Touchable>
          )}
        />
      </View>
    </Pane>
  );
}
