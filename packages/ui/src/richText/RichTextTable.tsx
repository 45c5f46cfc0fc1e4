import { CELL_PADDING, type TableBlock } from '@tableside/core/richText';
import { use, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MaxFontScaleContext } from '../primitives/index.ts';
import { applyOpacity, createStyleHook } from '../theme/index.ts';
import { RichTextContext } from './richTextContext.ts';
import { RunText } from './RunText.tsx';

/** Above this, two columns of text do not fit the width of a phone. */
const MAX_TABLE_FONT_SCALE = 1.5;

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  shadedRow: { backgroundColor: applyOpacity(colors.documentAccent, 0.08) },
  scrollView: { flexGrow: 0 },
  scrollContent: { flexGrow: 1, flexDirection: 'column' },
}));

export function RichTextTable({ table: { columns, rows } }: { table: TableBlock }): ReactNode {
  const styles = useStyles();
  const { typography, isPaged } = use(RichTextContext);
  const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_TABLE_FONT_SCALE);
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const emSize = typography.fontSize * fontScale;
  const cellPadding = {
    paddingHorizontal: CELL_PADDING * emSize,
    paddingVertical: typography.rowPadding,
  };
  const columnStyles = columns.map(({ basis, grow }) => ({
    flexBasis: basis * emSize,
    flexGrow: grow,
    flexShrink: 1,
  }));

  const content = rows.map(({ isHeader, cells }, rowIndex) => (
    <View key={rowIndex} role="row" style={[styles.row, rowIndex % 2 === 1 && styles.shadedRow]}>
      {cells.map((runs, index) => (
        <View key={index} role={isHeader ? 'columnheader' : 'cell'} style={columnStyles[index]}>
          <RunText
            runs={isHeader ? runs.map((run) => ({ ...run, isBold: true })) : runs}
            color={isHeader ? 'documentAccent' : 'documentText'}
            maxFontSizeMultiplier={maxFontScale}
            style={cellPadding}
          />
        </View>
      ))}
    </View>
  ));
  if (isPaged) return <View role="table">{content}</View>;

  const minTableWidth = columnStyles.reduce((sum, { flexBasis }) => sum + flexBasis, 0);
  return (
    <ScrollView
      horizontal
      role="table"
      alwaysBounceHorizontal={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.scrollContent, { width: minTableWidth }]}
    >
      {content}
    </ScrollView>
  );
}
