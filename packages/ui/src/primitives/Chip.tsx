import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { commonStyles } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

const useStyles = createStyleHook(({ colors, chipRadius }) => ({
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: chipRadius,
    backgroundColor: colors.surfaceRaised,
  },
  detail: { flexShrink: 0 },
  selected: { backgroundColor: colors.accent },
  // The touch target is taller than the visible chip.
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 4 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: 6, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
}));

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A highlighted value after the label, such as a bonus or a count. */
  detail?: string;
  icon?: IconComponent;
  isSelected?: boolean;
}

export function Chip({ label, detail, icon, isSelected, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      aria-label={detail ? `${label} ${detail}` : label}
      aria-selected={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected, style]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="controlSmall" color={color} numberOfLines={1} style={commonStyles.shrink}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text
            variant="controlSmall"
            color={isSelected ? 'onAccent' : 'accent'}
            style={styles.detail}
          >
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export interface ChipOption<Value> extends Pick<ChipProps, 'label' | 'detail' | 'icon'> {
  value: Value;
}

interface SegmentBarProps<Value> {
  segments: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling row of chips that selects one segment of a screen. It spans the screen's width. */
export function SegmentBar<Value extends string>({
  segments,
  value: selectedValue,
  onChange,
}: SegmentBarProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {segments.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="tab"
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
          {...chipProps}
        />
      ))}
    </ScrollView>
  );
}
