import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '@tableside/core/drawing';
import { useTheme } from '../theme/index.ts';
import { commonStyles, Row } from './Stack.tsx';
import { createTitleStyle, Text } from './Text.tsx';

const TITLE_FONT_SIZE = { min: 16, max: 25 };
/** The average width of a title glyph, relative to the font size. */
const GLYPH_WIDTH_RATIO = 0.7;
/** The padding and two buttons. */
const RESERVED_WIDTH = 136;

const styles = StyleSheet.create({
  header: { minHeight: 72, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8 },
});

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Buttons after the title. */
  children?: ReactNode;
}

/** The top of a screen. A long title is set smaller, then wraps. */
export function Header({ title, subtitle, leading, children }: HeaderProps): ReactNode {
  const theme = useTheme();
  const titleWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const fontSize = clamp(
    titleWidth / (title.length * GLYPH_WIDTH_RATIO),
    TITLE_FONT_SIZE.min,
    TITLE_FONT_SIZE.max,
  );

  return (
    <Row style={styles.header}>
      {leading}
      <View style={commonStyles.fill}>
        <Text role="heading" maxFontSizeMultiplier={1.3} style={createTitleStyle(theme, fontSize)}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}
