import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

// A chip's touch target already separates the rows.
const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}
