import type { DifficultyReading, EncounterRating } from '@tableside/core/gameSystems';
import { Sheet } from '@tableside/ui/layout';
import { Card, commonStyles, MaxFontScaleContext, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

// Larger text would leave a label one word a line beside its value.
const MAX_FONT_SCALE = 1.5;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  reading: { gap: 6, backgroundColor: colors.surfaceRaised },
  value: { fontVariant: ['tabular-nums'] },
  total: { paddingTop: 6, borderTopWidth: 1, borderColor: colors.border },
  limits: { paddingTop: 4, alignItems: 'stretch' },
  limit: {
    flexGrow: 1,
    padding: 4,
    borderRadius: borderRadius / 2,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  reachedLimit: { borderColor: colors.accent, backgroundColor: colors.activeSurface },
}));

function ReadingCard({ reading }: { reading: DifficultyReading }): ReactNode {
  const styles = useStyles();
  const { title, result, steps, total, limits, note } = reading;

  return (
    <Card style={styles.reading}>
      <Row>
        <Text role="heading" variant="label" style={commonStyles.fill}>
          {title}
        </Text>
        <Text variant="label" color="accent">
          {result}
        </Text>
      </Row>
      {steps.map(({ label, value }, index) => (
        <Row key={index} accessible aria-label={`${label}: ${value}`}>
          <Text color="textMuted" style={commonStyles.fill}>
            {label}
          </Text>
          <Text style={styles.value}>{value}</Text>
        </Row>
      ))}
      <Row accessible aria-label={`${total.label}: ${total.value}`} style={styles.total}>
        <Text style={commonStyles.fill}>{total.label}</Text>
        <Text variant="control" style={styles.value}>
          {total.value}
        </Text>
      </Row>
      {limits && (
        <Row wraps gap={4} style={styles.limits}>
          {limits.map(({ label, value }) => (
            <View
              key={label}
              accessible
              style={[styles.limit, label === result && styles.reachedLimit]}
            >
              <Text variant="controlSmall" isCentered>
                {label}
              </Text>
              <Text variant="caption" color="textMuted" isCentered>
                {value}
              </Text>
            </View>
          ))}
        </Row>
      )}
      {note !== undefined && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </Card>
  );
}

export function CalculationSheet({
  rating,
  onClose,
}: {
  rating: EncounterRating;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title="Difficulty" onClose={onClose}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        {rating.readings.map((reading) => (
          <ReadingCard key={reading.title} reading={reading} />
        ))}
      </MaxFontScaleContext>
    </Sheet>
  );
}
