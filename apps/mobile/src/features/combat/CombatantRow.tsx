import { formatCombatantName, isDefeated, type Combatant } from '@tableside/core/combat';
import { getGameSystem, type StatSummary } from '@tableside/core/gameSystems';
import { Portrait } from '@tableside/ui/art';
import { ActiveGlow, commonStyles, Icon, Row, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Shield from 'lucide-react-native/icons/shield';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { HitPointMeter } from '../../components/HitPointMeter.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  row: { flexDirection: 'row', borderRadius, backgroundColor: colors.surface },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: 10,
  },
  initiative: { minWidth: 26, fontVariant: ['tabular-nums'] },
  stats: { rowGap: 0 },
  hitPoints: { justifyContent: 'center', paddingLeft: 8, paddingRight: 12 },
}));

const HIDDEN_SUMMARY: StatSummary = { icon: null, text: 'Hidden', accessibilityLabel: 'hidden' };

export interface CombatantRowHandlers {
  onOpenCombatant: (combatantId: string) => void;
  onOpenDamage: (combatantId: string) => void;
}

interface CombatantRowProps extends CombatantRowHandlers {
  combatant: Combatant;
  isActive: boolean;
}

export const CombatantRow = memo(function CombatantRow({
  combatant,
  isActive,
  onOpenCombatant,
  onOpenDamage,
}: CombatantRowProps): ReactNode {
  const styles = useStyles();
  const { id, art, number, stats, initiative, revealed, hp, maxHp, tempHp } = combatant;
  const name = formatCombatantName(combatant);
  const summaries = getGameSystem(stats.system).summarizeStats(stats);
  if (!revealed) summaries.push(HIDDEN_SUMMARY);
  const labels = [
    name,
    `initiative ${initiative}`,
    ...summaries.map((summary) => summary.accessibilityLabel),
  ];

  return (
    <View style={styles.row}>
      {isActive && <ActiveGlow />}
      <Touchable
        aria-label={labels.join(', ')}
        aria-selected={isActive}
        style={styles.identity}
        onPress={() => onOpenCombatant(id)}
      >
        <Text
          variant="label"
          color={isActive ? 'accent' : 'textMuted'}
          isCentered
          style={styles.initiative}
        >
          {initiative}
        </Text>
        <Portrait
          art={art}
          number={number}
          size={44}
          isDimmed={!revealed || isDefeated(combatant)}
        />
        <View style={commonStyles.fill}>
          <Row gap={6}>
            <Text
              variant="label"
              color={isDefeated(combatant) ? 'textMuted' : 'text'}
              style={commonStyles.shrink}
            >
              {name}
            </Text>
            {!revealed && <Icon icon={EyeOff} size={15} color="textMuted" />}
          </Row>
          <Row wraps gap={4} style={styles.stats}>
            {summaries.map(({ icon, text }, index) => (
              <Row key={text} gap={4}>
                {icon === 'shield' && <Icon icon={Shield} size={13} color="textMuted" />}
                <Text variant="caption" color="textMuted">
                  {index < summaries.length - 1 ? `${text} ·` : text}
                </Text>
              </Row>
            ))}
          </Row>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Damage or heal ${name}, ${hp} of ${maxHp} HP`}
        style={styles.hitPoints}
        onPress={() => onOpenDamage(id)}
      >
        <HitPointMeter hp={hp} maxHp={maxHp} tempHp={tempHp} />
      </Touchable>
    </View>
  );
});
