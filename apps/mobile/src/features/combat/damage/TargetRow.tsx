import { formatCombatantName, type Combatant } from '@tableside/core/combat';
import { Portrait } from '@tableside/ui/art';
import { commonStyles, Icon, Row, Text, Touchable } from '@tableside/ui/primitives';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  // The result moves to a second line before the name gets less than flexBasis.
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 132,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  result: { marginLeft: 'auto' },
  hitPoints: { minWidth: 64, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

/** What a game system adds to the row of a selected target. */
export interface TargetDetails {
  caption?: string;
  /** A chip between the name and the HP. */
  control?: ReactNode;
  /** A second line. */
  extraControls?: ReactNode;
}

interface TargetRowProps extends TargetDetails {
  combatant: Combatant;
  /** The lowest and highest HP after the damage, or null if it is not a target. */
  hpRange: [number, number] | null;
  /** Makes the row a checkbox. */
  onToggle?: () => void;
}

function formatHitPoints(hp: number, hpRange: [number, number] | null): string {
  if (hpRange === null) return `${hp} HP`;
  const [min, max] = hpRange;
  return `${hp} → ${min === max ? min : `${min}–${max}`}`;
}

export function TargetRow({
  combatant,
  hpRange,
  caption,
  control,
  extraControls,
  onToggle,
}: TargetRowProps): ReactNode {
  const { art, number, hp, tempHp } = combatant;
  const name = formatCombatantName(combatant);
  const isTarget = hpRange !== null;
  const color = isTarget ? 'text' : 'textMuted';
  const captions = [tempHp > 0 && `${tempHp} temp`, caption].filter(Boolean);

  const identity = (
    <>
      <Portrait art={art} number={number} size={38} />
      <View style={commonStyles.fill}>
        <Text variant="control" color={color} numberOfLines={2}>
          {name}
        </Text>
        {captions.length > 0 && (
          <Text variant="caption" color="textMuted">
            {captions.join(' · ')}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View>
      <Row wraps gap={6} style={styles.row}>
        {onToggle ? (
          <Touchable
            role="checkbox"
            aria-label={name}
            aria-checked={isTarget}
            style={styles.identity}
            onPress={onToggle}
          >
            <Icon
              icon={isTarget ? CircleCheck : Circle}
              color={isTarget ? 'accent' : 'textMuted'}
            />
            {identity}
          </Touchable>
        ) : (
          <View style={styles.identity}>{identity}</View>
        )}
        <Row gap={6} style={styles.result}>
          {control}
          <Text variant="control" color={color} style={styles.hitPoints}>
            {formatHitPoints(hp, hpRange)}
          </Text>
        </Row>
      </Row>
      {extraControls}
    </View>
  );
}
