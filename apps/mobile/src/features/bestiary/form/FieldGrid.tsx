import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_CELL_WIDTH = 88;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexBasis: '30%', flexGrow: 1 },
});

/** Puts up to three fields side by side. */
export function FieldGrid({ children }: { children: ReactNode }): ReactNode {
  const minWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { minWidth }]}>{field}</View>
      ))}
    </View>
  );
}
