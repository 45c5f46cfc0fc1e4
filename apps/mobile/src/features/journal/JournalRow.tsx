import { formatJournalTitle, type JournalSummary } from '@tableside/core/journal';
import { getExcerpt } from '@tableside/core/search';
import { capitalizeText, formatTimeAgo } from '@tableside/core/text';
import { commonStyles, Row, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

export const ESTIMATED_ROW_HEIGHT = 108;
/** Above this, the date may wrap below the title, which would otherwise be too narrow. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  row: { gap: 4, padding: 14, borderRadius, backgroundColor: colors.surface },
  titleRow: { alignItems: 'baseline' },
  selected: { backgroundColor: colors.activeSurface },
}));

interface JournalRowProps {
  entry: JournalSummary;
  /** The search text, around which the excerpt is taken. */
  query: string;
  now: number;
  isSelected: boolean;
  onPress: () => void;
}

export function JournalRow({ entry, query, now, isSelected, onPress }: JournalRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const excerpt = query === '' ? entry.plainText : getExcerpt(entry.plainText, query);

  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Row wraps={fontScale > MAX_SINGLE_ROW_FONT_SCALE} style={styles.titleRow}>
        <Text variant="label" numberOfLines={2} style={[commonStyles.grow, commonStyles.shrink]}>
          {formatJournalTitle(entry.title)}
        </Text>
        <Text variant="caption" color="textMuted">
          {capitalizeText(formatTimeAgo(entry.updatedAt, now))}
        </Text>
      </Row>
      <Text variant="document" color="textMuted" numberOfLines={2}>
        {excerpt.replaceAll('\n', ' ') || 'No text yet'}
      </Text>
    </Touchable>
  );
}
