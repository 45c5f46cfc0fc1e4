import { getCombatRules } from '@tableside/core/combat';
import type { PlayerCharacter } from '@tableside/core/party';
import { Portrait } from '@tableside/ui/art';
import { commonStyles, Row, Tag, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HitPointMeter } from '../../components/HitPointMeter.tsx';
import { useGameSystem } from '../../hooks/index.ts';
import { useFightingCharacters } from './useFightingCharacters.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: { flexGrow: 1, gap: 10, padding: 12, borderRadius, backgroundColor: colors.surface },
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

export function CharacterCard({
  character,
  onPress,
}: {
  character: PlayerCharacter;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const gameSystem = useGameSystem();
  const combatant = useFightingCharacters().get(character.id);
  const { sheet, art } = character;
  const { hp } = combatant ?? character;
  const conditions = combatant?.conditions.map(({ name }) => name) ?? character.conditions;
  const currentSheet = combatant
    ? getCombatRules(combatant).updateSheet(sheet, combatant.stats)
    : sheet;
  const { keyStats, modifierTitle, modifiers } = gameSystem.party.getOverview(currentSheet);

  return (
    <Touchable style={styles.card} onPress={onPress}>
      <Row gap={10}>
        <Portrait art={art} size={48} isDimmed={hp === 0} />
        <View style={commonStyles.fill}>
          <Text variant="label">{sheet.name}</Text>
          <Row wraps gap={6}>
            <Text variant="caption" color="textMuted">
              {gameSystem.describeCharacter(sheet)}
            </Text>
            {combatant && <Tag label="In combat" color="warning" />}
            {conditions.map((condition) => (
              <Tag key={condition} label={condition} />
            ))}
          </Row>
        </View>
        <HitPointMeter hp={hp} maxHp={(combatant ?? sheet).maxHp} />
      </Row>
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
      <Row wraps gap={6}>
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
    </Touchable>
  );
}
