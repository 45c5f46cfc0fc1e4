import type { Stat } from '@tableside/core/richText';
import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, Text, Touchable } from '../primitives/index.ts';
import { FONT_FAMILIES } from '../theme/index.ts';
import { RichTextContext } from './richTextContext.ts';

/** Above this system font scale, a phone has room for half of a row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  stat: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  label: { fontFamily: FONT_FAMILIES.bold, textTransform: 'uppercase' },
  inlineValues: { flexDirection: 'row', alignItems: 'baseline' },
  stackedValues: { alignItems: 'center' },
  note: { opacity: 0.75 },
});

function createSizeStyle(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: fontSize * 1.25 };
}

function StatCell({ stat, widthPercent }: { stat: Stat; widthPercent: number }): ReactNode {
  const { typography, isPaged, onRoll } = use(RichTextContext);
  const { statLabelFontSize, statValueFontSize, statRowHeight } = typography;
  const { label, value, note, roll } = stat;
  const labelSize = createSizeStyle(statLabelFontSize);
  const style = [styles.stat, { flexBasis: `${widthPercent}%`, minHeight: statRowHeight } as const];
  const description = `${label} ${value}${note ? ` (${note})` : ''}`;

  const content = (
    <>
      <Text
        color="documentAccent"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        numberOfLines={1}
        style={[styles.label, labelSize, { letterSpacing: statLabelFontSize * 0.06 }]}
      >
        {label}
      </Text>
      <View
        style={[
          isPaged ? styles.inlineValues : styles.stackedValues,
          { columnGap: statLabelFontSize * 0.25 },
        ]}
      >
        <Text
          variant="numeral"
          color="documentText"
          numberOfLines={1}
          style={createSizeStyle(statValueFontSize)}
        >
          {value}
        </Text>
        {note !== undefined && (
          <Text color="documentText" style={[styles.note, labelSize]}>
            {note}
          </Text>
        )}
      </View>
    </>
  );

  return roll && onRoll ? (
    <Touchable aria-label={`Roll ${description}`} style={style} onPress={() => onRoll(roll)}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={description} style={style}>
      {content}
    </View>
  );
}

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  const { isPaged } = use(RichTextContext);
  const { fontScale } = useWindowDimensions();
  const isWrapped = !isPaged && fontScale > MAX_SINGLE_ROW_FONT_SCALE && stats.length > 3;
  const columnCount = isWrapped ? Math.ceil(stats.length / 2) : stats.length;
  return (
    <View style={styles.row}>
      {stats.map((stat, index) => (
        <StatCell key={index} stat={stat} widthPercent={Math.floor(100 / columnCount)} />
      ))}
    </View>
  );
}
