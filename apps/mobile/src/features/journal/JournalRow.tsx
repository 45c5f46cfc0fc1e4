import {
  formatJournalTitle,
  JOURNAL_EXCERPT_LENGTH,
  type JournalSummary,
} from '@tableside/core/journal';
import { capitalizeText, formatTimeAgo } from '@tableside/core/text';
import { commonStyles, Row, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';

export const ESTIMATED_ROW_HEIGHT = 108;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  row: { gap: 4, padding: 14, borderRadius, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.activeSurface },
}));

interface JournalRowProps {
  entry: JournalSummary;
  now: number;
  isSelected: boolean;
  onPress: () => void;
}

export function JournalRow({ entry, now, isSelected, onPress }: JournalRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Row>
        <Text variant="label" numberOfLines={2} style={commonStyles.fill}>
          {formatJournalTitle(entry.title)}
        </Text>
        <Text variant="caption" color="textMuted">
          {capitalizeText(formatTimeAgo(entry.updatedAt, now))}
        </Text>
      </Row>
      <Text variant="document" color="textMuted" numberOfLines={2}>
        {entry.plainText.slice(0, JOURNAL_EXCERPT_LENGTH) || 'No text yet'}
      </Text>
    </Touchable>
  );
}
