import type { CharacterSheet } from '@tableside/core/gameSystems';
import { Row, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGameSystem } from '../../hooks/index.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  keyStat: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 7,
    borderRadius: borderRadius * 0.7,
    backgroundColor: colors.surfaceRaised,
  },
  keyStatLabel: { fontSize: 12 },
  modifier: { flexGrow: 1, alignItems: 'center' },
}));

/** The two rows of numbers on a `CharacterCard`. */
export function CharacterStats({ sheet }: { sheet: CharacterSheet }): ReactNode {
  const styles = useStyles();
  const { keyStats, modifierTitle, modifiers } = useGameSystem().party.getOverview(sheet);

  return (
    <>
      <Row wraps gap={4}>
        {keyStats.map(({ label, value }) => (
          <Row key={label} gap={5} style={styles.keyStat}>
            <Text variant="caption" color="textMuted" style={styles.keyStatLabel}>
              {label}
            </Text>
            <Text variant="label" color="accent">
              {value}
            </Text>
          </Row>
        ))}
      </Row>
      <Row gap={6}>
        <Text variant="caption" color="textMuted">
          {modifierTitle}
        </Text>
        {modifiers.map(({ label, value }) => (
          <View key={label} style={styles.modifier}>
            <Text variant="overline" color="textMuted">
              {label}
            </Text>
            <Text variant="control">{value}</Text>
          </View>
        ))}
      </Row>
    </>
  );
}
