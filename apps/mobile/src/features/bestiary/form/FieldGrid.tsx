import { Text } from '@tableside/ui/primitives';
import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_CELL_WIDTH = 88;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexBasis: '30%', flexGrow: 1 },
  heading: { paddingTop: 8 },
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

export function FormHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="accent" style={styles.heading}>
      {title}
    </Text>
  );
}
