import {
  formatCombatantName,
  isCreature,
  isDefeated,
  type Combatant,
} from '@tableside/core/combat';
import { Portrait } from '@tableside/ui/art';
import {
  commonStyles,
  Icon,
  MaxFontScaleContext,
  Row,
  Text,
  Touchable,
} from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { HitPointMeter } from '../../../components/HitPointMeter.tsx';
import { CombatantDetails, getRowDetails, listDetailLabels, TagLine } from './CombatantDetails.tsx';
import { RowChips } from './RowChips.tsx';
import { TurnGlow } from './TurnGlow.tsx';

// Larger numerals would leave no width for the name, and larger tags would be cut off.
const MAX_DETAIL_FONT_SCALE = 1.3;
// A larger name would break inside a word.
const MAX_NAME_FONT_SCALE = 1.5;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  row: { borderRadius, backgroundColor: colors.surface },
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  // The HP move to a second line before this gets less than flexBasis.
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 234,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: 8,
    paddingVertical: 10,
  },
  initiative: { minWidth: 26, fontVariant: ['tabular-nums'] },
  name: { flexShrink: 1, minWidth: 0 },
  defeatedName: { textDecorationLine: 'line-through' },
  hitPoints: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: 12,
  },
}));

export interface CombatantRowHandlers {
  onOpenCombatant: (combatantId: string) => void;
  onOpenDamage: (targetIds: string[]) => void;
}

export interface CombatantRowProps extends CombatantRowHandlers {
  combatant: Combatant;
  isActive: boolean;
  showsInitiative: boolean;
}

export const CombatantRow = memo(function CombatantRow({
  combatant,
  isActive,
  showsInitiative,
  onOpenCombatant,
  onOpenDamage,
}: CombatantRowProps): ReactNode {
  const styles = useStyles();
  const { id, refType, art, number, initiative, revealed, hp, maxHp } = combatant;
  const name = formatCombatantName(combatant);
  const isRowDefeated = isDefeated(combatant);
  const details = getRowDetails(combatant);
  const labels = [
    name,
    showsInitiative && `initiative ${initiative}`,
    isActive && 'its turn',
    isRowDefeated && 'defeated',
    ...listDetailLabels(details),
  ];

  return (
    <View style={styles.row}>
      {isActive && <TurnGlow />}
      <View style={styles.summary}>
        <Touchable
          aria-label={labels.filter(Boolean).join(', ')}
          aria-selected={isActive}
          style={styles.identity}
          onPress={() => onOpenCombatant(id)}
        >
          {showsInitiative && (
            <Text
              variant="label"
              color={isActive ? 'accent' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
              style={styles.initiative}
            >
              {initiative}
            </Text>
          )}
          <Portrait art={art} number={number} size={44} isDimmed={!revealed || isRowDefeated} />
          <View style={commonStyles.fill}>
            <Row gap={6}>
              <Text
                variant="label"
                color={isRowDefeated ? 'textMuted' : 'text'}
                maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
                style={[styles.name, isRowDefeated && styles.defeatedName]}
              >
                {name}
              </Text>
              {!revealed && <Icon icon={EyeOff} size={15} color="textMuted" />}
            </Row>
            <MaxFontScaleContext value={MAX_DETAIL_FONT_SCALE}>
              <CombatantDetails {...details} />
            </MaxFontScaleContext>
          </View>
        </Touchable>
        {isCreature(combatant) && (
          <Touchable
            aria-label={`Damage or heal ${name}, ${hp} of ${maxHp} HP`}
            style={styles.hitPoints}
            onPress={() => onOpenDamage([id])}
          >
            <MaxFontScaleContext value={MAX_DETAIL_FONT_SCALE}>
              <HitPointMeter hp={hp} maxHp={maxHp} />
            </MaxFontScaleContext>
          </Touchable>
        )}
      </View>
      {details.hasTagLine && (
        <MaxFontScaleContext value={MAX_DETAIL_FONT_SCALE}>
          <TagLine tags={details.tags} />
        </MaxFontScaleContext>
      )}
      {refType === 'monster' && !isRowDefeated && (
        <MaxFontScaleContext value={MAX_NAME_FONT_SCALE}>
          <RowChips combatant={combatant} isActive={isActive} />
        </MaxFontScaleContext>
      )}
    </View>
  );
});
