import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, useTheme, type ThemeColor } from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { commonStyles } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

export const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  quiet: { background: 'surface', foreground: 'text' },
  success: { background: 'success', foreground: 'onStatus' },
  danger: { background: 'danger', foreground: 'onStatus' },
  secondarySuccess: { background: 'surfaceRaised', foreground: 'success' },
  secondaryDanger: { background: 'surfaceRaised', foreground: 'danger' },
} as const satisfies Record<string, { background: ThemeColor; foreground: ThemeColor }>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

const useStyles = createStyleHook(({ borderRadius }) => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
}));

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  trailingIcon,
  isCompact,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = BUTTON_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        variant="control"
        color={foreground}
        isCentered
        numberOfLines={2}
        style={commonStyles.shrink}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}
