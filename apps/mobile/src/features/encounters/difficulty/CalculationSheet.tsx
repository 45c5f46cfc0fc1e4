import type { EncounterRating } from '@tableside/core/gameSystems';
import { Sheet } from '@tableside/ui/layout';
import { Card, commonStyles, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';

const useStyles = createStyleHook(({ colors }) => ({
  reading: { gap: 6, backgroundColor: colors.surfaceRaised },
  value: { fontVariant: ['tabular-nums'] },
}));

export function CalculationSheet({
  rating,
  onClose,
}: {
  rating: EncounterRating;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Sheet title="Difficulty" onClose={onClose}>
      {rating.readings.map(({ title, result, steps, note }) => (
        <Card key={title} style={styles.reading}>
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
          {note !== undefined && (
            <Text variant="caption" color="textMuted">
              {note}
            </Text>
          )}
        </Card>
      ))}
    </Sheet>
  );
}
