import { DIFFICULTIES, type EncounterRating } from '@tableside/core/gameSystems';
import { clamp } from '@tableside/core/math';
import { capitalizeText } from '@tableside/core/text';
import { Column, commonStyles, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook, useTheme } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DIFFICULTY_COLORS } from './DifficultyBadge.tsx';

/** A band whose threshold has only just been reached still shows this much. */
const MIN_FILL_RATIO = 0.12;

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.border },
}));

/** Returns how far `score` reaches into the band at `bandIndex`, from 0 to 1. */
function getFillRatio({ score, thresholds }: EncounterRating, bandIndex: number): number {
  const start = thresholds[bandIndex - 1] ?? 0;
  const end = thresholds[bandIndex] ?? start * 2;
  if (score === 0 || score < start) return 0;
  return clamp((score - start) / (end - start), MIN_FILL_RATIO, 1);
}

export function DifficultyMeter({ rating }: { rating: EncounterRating }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[DIFFICULTY_COLORS[rating.difficulty]];

  return (
    <Row aria-hidden gap={3}>
      {DIFFICULTIES.map((difficulty, index) => (
        <Column key={difficulty} gap={4} style={commonStyles.fill}>
          <View style={styles.track}>
            <View
              style={[
                commonStyles.fill,
                { backgroundColor, width: `${getFillRatio(rating, index) * 100}%` },
              ]}
            />
          </View>
          <Text
            variant="caption"
            color={difficulty === rating.difficulty ? 'text' : 'textMuted'}
            isCentered
            maxFontSizeMultiplier={1.1}
          >
            {capitalizeText(difficulty)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
