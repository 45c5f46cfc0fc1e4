import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text.tsx';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  sectionTitle: { paddingHorizontal: 4, paddingTop: 4, paddingBottom: 2 },
});

interface ColumnProps extends ViewProps {
  gap?: number;
}

export function Column({ gap = 8, style, ...props }: ColumnProps): ReactNode {
  return <View style={[{ gap }, style]} {...props} />;
}

interface RowProps extends ColumnProps {
  wraps?: boolean;
}

export function Row({ gap = 8, wraps, style, ...props }: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, wraps && styles.wrap, { rowGap: gap, columnGap: gap }, style]}
      {...props}
    />
  );
}

/** A group of rows under a small heading. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
