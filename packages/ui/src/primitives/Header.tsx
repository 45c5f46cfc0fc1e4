import { clamp } from '@tableside/core/math';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../theme/index.ts';
import { commonStyles, Row } from './Stack.tsx';
import { createTitleStyle, Text } from './Text.tsx';

/** A header or footer does not scroll, so larger text would take the content's height. */
export const MAX_HEADER_FONT_SCALE = 1.3;

const TITLE_FONT_SIZE = { min: 16, compactMax: 21, max: 25 };
/** The average width of a title glyph, relative to the font size. */
const GLYPH_WIDTH_RATIO = 0.7;
/** The padding and two buttons. */
const RESERVED_WIDTH = 136;
const LEADING_WIDTH = 52;

const styles = StyleSheet.create({
  header: { minHeight: 72, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8 },
  compact: { minHeight: 56, paddingTop: 6, paddingBottom: 4 },
});

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isCompact?: boolean;
  /** Buttons after the title. */
  children?: ReactNode;
}

/** The top of a screen. A long title is set smaller, then wraps. */
export function Header({ title, subtitle, leading, isCompact, children }: HeaderProps): ReactNode {
  const theme = useTheme();
  const titleWidth = useWindowDimensions().width - RESERVED_WIDTH - (leading ? LEADING_WIDTH : 0);
  const fontSize = clamp(
    titleWidth / (title.length * GLYPH_WIDTH_RATIO),
    TITLE_FONT_SIZE.min,
    isCompact ? TITLE_FONT_SIZE.compactMax : TITLE_FONT_SIZE.max,
  );

  return (
    <Row style={[styles.header, isCompact && styles.compact]}>
      {leading}
      <View style={commonStyles.fill}>
        <Text
          role="heading"
          numberOfLines={3}
          // Between a pushed screen's buttons, a larger title would break inside a word.
          maxFontSizeMultiplier={leading ? 1 : MAX_HEADER_FONT_SCALE}
          style={createTitleStyle(theme, fontSize)}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}
