import {
  formatRollDetail,
  getNaturalD20,
  type LoggedRoll,
  type RolledDie,
} from '@tableside/core/dice';
import { Figure } from '@tableside/ui/art';
import { DieShape } from '@tableside/ui/dice';
import { commonStyles, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook, useTheme } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { getNaturalRollColor } from './naturalRollColor.ts';
import { ShowPlayersButton } from './ShowPlayersButton.tsx';
import { formatRollTotals } from './useRollDice.ts';

const MAX_DRAWN_DIE_COUNT = 40;
const MAX_LARGE_DIE_COUNT = 5;

const TUMBLE_ANIMATION = {
  animationName: {
    from: { opacity: 0.2, transform: [{ translateX: -28 }, { rotate: '-260deg' }, { scale: 0.5 }] },
    to: { opacity: 1, transform: [{ translateX: 0 }, { rotate: '0deg' }, { scale: 1 }] },
  },
  animationDuration: 250,
  animationTimingFunction: 'ease-out' as const,
};

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  tray: { minHeight: 154, gap: 4, padding: 12, borderRadius, backgroundColor: colors.background },
  dice: { minHeight: 56, alignItems: 'center', gap: 4 },
  dropped: { opacity: 0.6 },
  strike: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 2,
    backgroundColor: colors.textMuted,
    transform: [{ rotate: '-35deg' }],
  },
  totalRow: { alignItems: 'baseline', rowGap: 0 },
  total: { fontSize: 40, lineHeight: 48 },
}));

function TumblingDie({ die, size }: { die: RolledDie; size: number }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { sideCount, face, isKept } = die;
  const color = isKept ? getNaturalRollColor(sideCount === 20 ? face : null) : 'textMuted';
  return (
    <Animated.View
      accessible
      aria-label={`d${sideCount}: ${face}${isKept ? '' : ', dropped'}`}
      style={isMotionReduced ? undefined : TUMBLE_ANIMATION}
    >
      <View style={!isKept && styles.dropped}>
        <DieShape sideCount={sideCount} label={String(face)} size={size} color={color} />
        {!isKept && <View style={styles.strike} />}
      </View>
    </Animated.View>
  );
}

/** Shows the dice and the totals of the latest roll. */
export function DiceTray({ result }: { result: LoggedRoll | undefined }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (result === undefined) {
    return (
      <View style={[styles.tray, commonStyles.center]}>
        <Figure name="rolling-dices" size={64} color={colors.accent} />
        <Text isCentered color="textMuted">
          Tap a die to roll it. Only you see the result.
        </Text>
      </View>
    );
  }

  const dice = result.parts.flatMap(({ roll }) => roll.dice);
  const dieSize = dice.length > MAX_LARGE_DIE_COUNT ? 36 : 56;
  return (
    <View style={styles.tray}>
      <ScrollView key={result.id} horizontal contentContainerStyle={styles.dice}>
        {dice.slice(0, MAX_DRAWN_DIE_COUNT).map((die, index) => (
          <TumblingDie key={index} die={die} size={dieSize} />
        ))}
        {dice.length > MAX_DRAWN_DIE_COUNT && (
          <Text color="textMuted">{`and ${dice.length - MAX_DRAWN_DIE_COUNT} more`}</Text>
        )}
      </ScrollView>
      <Row wraps>
        <View
          accessible
          role="status"
          aria-label={`${result.label}: ${formatRollTotals(result)}`}
          style={[commonStyles.grow, commonStyles.shrink]}
        >
          <Row wraps gap={6} style={styles.totalRow}>
            {result.parts.map(({ roll, caption }, index) => (
              <Text
                key={index}
                variant="numeral"
                color={getNaturalRollColor(getNaturalD20(roll))}
                style={styles.total}
              >
                {roll.total}
                {caption !== undefined && (
                  <Text variant="caption" color="textMuted">{` ${caption} `}</Text>
                )}
              </Text>
            ))}
          </Row>
        </View>
        <ShowPlayersButton hasLabel result={result} />
      </Row>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {result.parts.map(({ roll }) => formatRollDetail(roll)).join(' · ')}
      </Text>
    </View>
  );
}
