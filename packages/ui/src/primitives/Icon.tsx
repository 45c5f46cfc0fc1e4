import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity, useTheme, type ThemeColor } from '../theme/index.ts';
import { commonStyles } from './Stack.tsx';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ThemeColor;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
}

/** An icon on a tinted disc, for the position that a portrait has in other rows. */
export function IconBadge({ icon, size = 44, color = 'text' }: IconProps): ReactNode {
  const backgroundColor = applyOpacity(useTheme().colors[color], color === 'text' ? 0.07 : 0.14);
  return (
    <View
      style={[
        commonStyles.center,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}
