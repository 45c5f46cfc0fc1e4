import { HANDOUT_PAGE, layOutPages, type PlayerHandout } from '@tableside/core/handouts';
import { createTypography } from '@tableside/core/richText';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration, Portrait } from '../art/index.ts';
import { createDisplayStyleHook, useDisplayScale } from '../playerView/displayScale.ts';
import { createTitleStyle, Text } from '../primitives/index.ts';
import { Parchment, RichTextBlocks } from '../richText/index.ts';
import { useTheme } from '../theme/index.ts';

const MIN_ILLUSTRATION_HEIGHT = 260;

const useStyles = createDisplayStyleHook(({ borderRadius }, scale) => ({
  page: {
    paddingHorizontal: HANDOUT_PAGE.paddingHorizontal * scale,
    paddingTop: HANDOUT_PAGE.paddingTop * scale,
    paddingBottom: HANDOUT_PAGE.paddingBottom * scale,
    gap: HANDOUT_PAGE.headerGap * scale,
    borderRadius: borderRadius * 1.5 * scale,
  },
  fullHeight: { height: HANDOUT_PAGE.height * scale },
  header: { flexDirection: 'row', alignItems: 'center', gap: HANDOUT_PAGE.portraitGap * scale },
  title: { flex: 1, minWidth: 0 },
  columns: { flexGrow: 1, flexDirection: 'row', gap: HANDOUT_PAGE.columnGap * scale },
  column: { flex: 1, gap: 24 * scale },
  illustration: { flex: 1, borderRadius: borderRadius * scale },
  pageNumber: {
    position: 'absolute',
    right: HANDOUT_PAGE.paddingHorizontal * scale,
    bottom: 12 * scale,
    fontSize: HANDOUT_PAGE.minFontSize * scale,
    lineHeight: 36 * scale,
  },
}));

/** The current page of a document on the table display. */
export function DocumentPage({ handout }: { handout: PlayerHandout }): ReactNode {
  const { title, html, art, pageIndex } = handout;
  const theme = useTheme();
  const styles = useStyles();
  const scale = useDisplayScale();
  const layout = useMemo(() => layOutPages({ title, html, art }), [title, html, art]);

  const { pages, columnCount, columnHeight } = layout;
  const typography = createTypography(layout.fontSize * scale, HANDOUT_PAGE.minFontSize * scale);
  const columns = Array.from({ length: columnCount }, (_, index) => pages[pageIndex]?.[index]);
  const hasIllustration = columnHeight - (columns.at(-1)?.height ?? 0) >= MIN_ILLUSTRATION_HEIGHT;
  const isFullHeight = pages.length > 1 || art !== null;
  const width = (layout.contentWidth + 2 * HANDOUT_PAGE.paddingHorizontal) * scale;

  return (
    <Parchment
      role="article"
      aria-label={title}
      style={[styles.page, { width }, isFullHeight && styles.fullHeight]}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          color="documentAccent"
          style={[styles.title, createTitleStyle(theme, layout.titleFontSize * scale)]}
        >
          {title}
        </Text>
        {art && !hasIllustration && <Portrait art={art} size={HANDOUT_PAGE.portraitSize * scale} />}
      </View>
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <View key={index} style={styles.column}>
            {column && <RichTextBlocks isPaged blocks={column.blocks} typography={typography} />}
            {art && hasIllustration && index === columnCount - 1 && (
              <Illustration art={art} style={styles.illustration} />
            )}
          </View>
        ))}
      </View>
      {pages.length > 1 && (
        <Text variant="control" color="documentAccent" style={styles.pageNumber}>
          {`Page ${pageIndex + 1} of ${pages.length}`}
        </Text>
      )}
    </Parchment>
  );
}
