import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const useStyles = createStyleHook(({ colors, chipRadius }) => ({
  track: { overflow: 'hidden', borderRadius: chipRadius, backgroundColor: colors.border },
  bar: { height: 8, backgroundColor: colors.accent },
}));

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}
