import { formatRollDetail, getNaturalD20, type RollResult } from '@tableside/core/dice';
import { useWindowLayout } from '@tableside/ui/layout';
import { Entrance, MaxFontScaleContext, Row, Text } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/index.ts';
import { useDiceOverlayStore } from './diceContext.tsx';
import { getNaturalRollColor } from './naturalRollColor.ts';
import { ShowPlayersButton } from './ShowPlayersButton.tsx';
import { formatRollTotals } from './useRollDice.ts';

export const ROLL_BANNER_DURATION_MS = 7_000;
// Clears Blank and the close button of the tallest sheet.
const TOP_OFFSET = 126;
// Clears the display bar and a pane's footer.
const WIDE_BOTTOM_OFFSET = 136;
const MAX_FONT_SCALE = 1.4;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  layer: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  frame: { width: '100%', maxWidth: 400, justifyContent: 'center', pointerEvents: 'box-none' },
  // It fits inside the statblock column of the Combat tab.
  wideFrame: { maxWidth: 336 },
  // Taps and scrolling pass through the card to the screen below.
  passThrough: { pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    paddingLeft: 14,
    paddingRight: 62,
    paddingVertical: 10,
    borderRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: `0 6px 20px ${applyOpacity(colors.scrim, 0.5)}`,
  },
  part: { maxWidth: '100%' },
  totalRow: { alignItems: 'baseline' },
  total: { fontSize: 30, lineHeight: 36 },
  button: { position: 'absolute', right: 10 },
}));

function RollCard({ result }: { result: RollResult }): ReactNode {
  const styles = useStyles();
  return (
    <Entrance
      accessible
      role="status"
      aria-label={`${result.label}: ${formatRollTotals(result)}`}
      effect="slideUp"
      style={styles.card}
    >
      {result.parts.map(({ roll, caption }, index) => (
        <View key={index} style={styles.part}>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {index === 0 ? `${result.label} · ${formatRollDetail(roll)}` : formatRollDetail(roll)}
          </Text>
          <Row wraps gap={6} style={styles.totalRow}>
            <Text
              variant="numeral"
              color={getNaturalRollColor(getNaturalD20(roll)) ?? (index === 0 ? 'text' : 'accent')}
              style={styles.total}
            >
              {roll.total}
            </Text>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          </Row>
        </View>
      ))}
    </Entrance>
  );
}

/** Shows the latest roll above every screen and sheet, and removes it after a few seconds. */
export function RollBanner(): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const store = useDiceOverlayStore();
  const roll = useStore(store, (state) => state.announcedRoll);

  useEffect(() => {
    if (roll === null) return;
    return clock.setTimer(() => store.setState({ announcedRoll: null }), ROLL_BANNER_DURATION_MS);
  }, [clock, store, roll]);
  if (roll === null) return null;

  const position = {
    left: insets.left + SCREEN_PADDING,
    right: insets.right + SCREEN_PADDING * (isWide ? 2 : 1),
    ...(isWide ? { bottom: insets.bottom + WIDE_BOTTOM_OFFSET } : { top: insets.top + TOP_OFFSET }),
  };
  return (
    <View style={[styles.layer, position]}>
      <View style={[styles.frame, isWide && styles.wideFrame]}>
        <View style={styles.passThrough}>
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <RollCard key={roll.id} result={roll} />
          </MaxFontScaleContext>
        </View>
        <View style={styles.button}>
          <ShowPlayersButton result={roll} />
        </View>
      </View>
    </View>
  );
}
