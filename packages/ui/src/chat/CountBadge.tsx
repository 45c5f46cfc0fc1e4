import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { commonStyles, Text } from '../primitives/index.ts';
import { createStyleHook } from '../theme/index.ts';

const MAX_SHOWN_COUNT = 99;

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    pointerEvents: 'none',
    backgroundColor: colors.accent,
  },
  count: { fontSize: 12 },
}));

/** The number of unread messages. It renders nothing for 0. */
export function CountBadge({
  count,
  style,
}: { count: number } & Pick<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View
      accessible
      aria-label={`${count} unread`}
      style={[commonStyles.center, styles.badge, style]}
    >
      <Text variant="controlSmall" color="onAccent" maxFontSizeMultiplier={1} style={styles.count}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
