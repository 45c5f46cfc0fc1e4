import {
  commonStyles,
  Entrance,
  IconBadge,
  Row,
  Text,
  type IconComponent,
} from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook, useTheme, type ThemeColor } from '@tableside/ui/theme';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  banner: {
    width: '100%',
    maxWidth: 480,
    gap: 10,
    padding: 12,
    borderRadius,
    borderWidth: 1,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 28px ${applyOpacity(colors.scrim, 0.7)}`,
  },
  // A long list of names scrolls, so that the buttons stay on screen.
  message: { maxHeight: 140, flexGrow: 0 },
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
  const styles = useStyles();
  const borderColor = applyOpacity(useTheme().colors[color], 0.55);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Entrance effect="fade" style={[styles.banner, { borderColor }]}>
      <ScrollView alwaysBounceVertical={false} style={styles.message}>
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
      </ScrollView>
      <Row wraps>{children}</Row>
    </Entrance>
  );
}
