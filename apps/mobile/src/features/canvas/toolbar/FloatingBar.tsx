import {
  Icon,
  Row,
  Text,
  Touchable,
  type IconComponent,
  type TouchableProps,
} from '@tableside/ui/primitives';
import {
  applyOpacity,
  createStyleHook,
  MIN_TOUCH_SIZE,
  type ThemeColor,
} from '@tableside/ui/theme';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  bar: {
    maxWidth: '100%',
    padding: 5,
    borderRadius: borderRadius + 5,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${applyOpacity(colors.scrim, 0.4)}`,
  },
  option: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE + 4,
    minHeight: MIN_TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 7,
    borderRadius,
  },
  checkedOption: {
    backgroundColor: colors.activeSurface,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  optionLabel: { fontSize: 11, lineHeight: 15 },
  divider: { width: 1, height: 28, marginHorizontal: 4, backgroundColor: colors.border },
  hint: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4 },
}));

/** A row of controls that floats over the scene. */
export function FloatingBar({ style, ...props }: ComponentProps<typeof Row>): ReactNode {
  return <Row gap={0} style={[useStyles().bar, style]} {...props} />;
}

export function BarDivider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function BarHint({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" style={useStyles().hint}>
      {children}
    </Text>
  );
}

interface BarOptionProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconComponent;
  isChecked?: boolean;
  color?: ThemeColor;
}

/** An icon above its label. With `isChecked`, set `role` to "radio" or "switch". */
export function BarOption({
  label,
  icon,
  isChecked,
  color = 'text',
  ...props
}: BarOptionProps): ReactNode {
  const styles = useStyles();
  const foreground = isChecked ? 'accent' : color;
  return (
    <Touchable
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.option, isChecked && styles.checkedOption]}
      {...props}
    >
      <Icon icon={icon} color={foreground} />
      <Text
        adjustsFontSizeToFit
        variant="controlSmall"
        color={foreground}
        numberOfLines={1}
        style={styles.optionLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}
