import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, Touchable, type ListRowProps } from '../primitives/index.ts';
import { createStyleHook } from '../theme/index.ts';

const useStyles = createStyleHook(({ colors, chipRadius }) => ({
  track: { width: 50, padding: 3, borderRadius: chipRadius, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: chipRadius, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.onAccent },
}));

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
    </Touchable>
  );
}
