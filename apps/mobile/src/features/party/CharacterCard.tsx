import { getCombatRules } from '@tableside/core/combat';
import type { PlayerCharacter } from '@tableside/core/party';
import { Illustration, Portrait } from '@tableside/ui/art';
import { useWindowLayout } from '@tableside/ui/layout';
import {
  Column,
  commonStyles,
  MaxFontScaleContext,
  Row,
  Tag,
  Text,
  Touchable,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HitPointMeter } from '../../components/HitPointMeter.tsx';
import { useGameSystem } from '../../hooks/index.ts';
import { CharacterStats } from './CharacterStats.tsx';
import { useFightingCharacters } from './useFightingCharacters.ts';

/** Larger numbers would take the name's width, and six modifiers would not fit one row. */
const MAX_STAT_FONT_SCALE = 1.25;

/** Above this, a name beside the hit points would break inside a word. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.4;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: { flexGrow: 1, overflow: 'hidden', borderRadius, backgroundColor: colors.surface },
  illustration: { height: 120 },
  dimmed: { opacity: 0.45 },
  content: { flexGrow: 1, padding: 12 },
}));

interface CharacterCardProps {
  character: PlayerCharacter;
  onPress: () => void;
}

export function CharacterCard({ character, onPress }: CharacterCardProps): ReactNode {
  const styles = useStyles();
  const gameSystem = useGameSystem();
  const { isWide } = useWindowLayout();
  const isStacked = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const combatant = useFightingCharacters().get(character.id);
  const { sheet, art } = character;
  const { hp } = combatant ?? character;
  const conditions = combatant?.conditions.map(({ name }) => name) ?? character.conditions;
  const currentSheet = combatant
    ? getCombatRules(combatant).updateSheet(sheet, combatant.stats)
    : sheet;
  const hitPointMeter = (
    <MaxFontScaleContext value={MAX_STAT_FONT_SCALE}>
      <HitPointMeter hp={hp} maxHp={(combatant ?? sheet).maxHp} />
    </MaxFontScaleContext>
  );

  return (
    <Touchable style={styles.card} onPress={onPress}>
      {isWide && (
        <Illustration art={art} style={[styles.illustration, hp === 0 && styles.dimmed]} />
      )}
      <Column gap={10} style={styles.content}>
        <Row gap={10} style={commonStyles.grow}>
          <Portrait art={art} size={48} isDimmed={hp === 0} />
          <View style={commonStyles.fill}>
            <Text variant="label" numberOfLines={4}>
              {sheet.name}
            </Text>
            <Row wraps gap={6}>
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {gameSystem.describeCharacter(sheet)}
              </Text>
              {isStacked && hitPointMeter}
              <MaxFontScaleContext value={MAX_STAT_FONT_SCALE}>
                {combatant && <Tag label="In combat" color="warning" />}
                {conditions.map((condition) => (
                  <Tag key={condition} label={condition} />
                ))}
              </MaxFontScaleContext>
            </Row>
          </View>
          {!isStacked && hitPointMeter}
        </Row>
        <MaxFontScaleContext value={MAX_STAT_FONT_SCALE}>
          <CharacterStats sheet={currentSheet} />
        </MaxFontScaleContext>
      </Column>
    </Touchable>
  );
}
