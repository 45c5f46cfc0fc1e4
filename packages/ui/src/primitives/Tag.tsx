import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity, createStyleHook, useTheme, type ThemeColor } from '../theme/index.ts';
import { Text } from './Text.tsx';

const useStyles = createStyleHook(({ borderRadius }) => ({
  tag: { paddingHorizontal: 6, borderRadius: borderRadius / 2, maxWidth: '100%' },
  label: { fontSize: 12 },
}));

/** A small label that cannot be pressed, such as a condition. */
export function Tag({
  label,
  color = 'condition',
}: {
  label: string;
  color?: ThemeColor;
}): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tag, { backgroundColor: applyOpacity(colors[color], 0.15) }]}>
      <Text variant="controlSmall" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
