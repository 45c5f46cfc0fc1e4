import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, useTheme } from '../theme/index.ts';
import { BUTTON_COLORS, type ButtonVariant } from './Button.tsx';
import { Icon, type IconComponent } from './Icon.tsx';
import { commonStyles } from './Stack.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** The accessibility label. */
  label: string;
  icon: IconComponent;
  variant?: ButtonVariant;
  size?: number;
}

export function IconButton({
  label,
  icon,
  variant = 'quiet',
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors, borderRadius } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  const boxStyle = { width: size, height: size, borderRadius, backgroundColor: colors[background] };

  return (
    <Touchable aria-label={label} style={[commonStyles.center, boxStyle, style]} {...props}>
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}
