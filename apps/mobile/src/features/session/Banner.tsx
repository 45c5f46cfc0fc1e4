import {
  commonStyles,
  Entrance,
  IconBadge,
  Row,
  Text,
  type IconComponent,
} from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook, type ThemeColor } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  banner: {
    width: '100%',
    maxWidth: 480,
    gap: 10,
    padding: 12,
    borderRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 28px ${applyOpacity(colors.scrim, 0.7)}`,
  },
}));

interface BannerProps {
  icon: IconComponent;
  color: ThemeColor;
  title: string;
  lines: readonly string[];
  /** Buttons. */
  children: ReactNode;
}

export function Banner({ icon, color, title, lines, children }: BannerProps): ReactNode {
  return (
    <Entrance effect="fade" style={useStyles().banner}>
      <Row accessible role="status" gap={10}>
        <IconBadge icon={icon} size={40} color={color} />
        <View style={commonStyles.fill}>
          <Text variant="label">{title}</Text>
          {lines.map((line) => (
            <Text key={line} variant="caption" color="textMuted">
              {line}
            </Text>
          ))}
        </View>
      </Row>
      <Row wraps>{children}</Row>
    </Entrance>
  );
}
