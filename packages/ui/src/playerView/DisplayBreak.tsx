import type { PlayerBreak } from '@tableside/core/playerView';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { CountdownText, useRemainingMs } from '../countdown/index.ts';
import { commonStyles, createTitleStyle, Entrance, Icon, Text } from '../primitives/index.ts';
import { applyOpacity, useTheme } from '../theme/index.ts';
import { createDisplayStyleHook, useDisplayScale } from './displayScale.ts';

// In a 100 × 100 view box.
const RING = { cx: 50, cy: 50, r: 48, fill: 'none', strokeWidth: 1.6 };
const RING_LENGTH = 2 * Math.PI * RING.r;

const useStyles = createDisplayStyleHook((theme, scale) => ({
  backdrop: { backgroundColor: applyOpacity(theme.colors.displayBackground, 0.9) },
  dial: {
    width: 820 * scale,
    height: 820 * scale,
    borderRadius: 410 * scale,
    backgroundColor: theme.colors.background,
    boxShadow: `0 0 ${140 * scale}px ${applyOpacity(theme.colors.accent, 0.16)}`,
  },
  dialAboveAlert: { transform: [{ translateY: -166 * scale }, { scale: 0.78 }] },
  title: createTitleStyle(theme, 64 * scale),
  tally: { fontSize: 44 * scale, lineHeight: 56 * scale, marginBottom: 70 * scale },
}));

export function formatReadyTally(readyCount: number, participantCount: number): string {
  return `${readyCount} of ${participantCount} ready`;
}

interface DisplayBreakProps {
  tableBreak: PlayerBreak;
  isAboveAlert: boolean;
}

export function DisplayBreak({ tableBreak, isAboveAlert }: DisplayBreakProps): ReactNode {
  const { endsAt, durationMs, readyCount, participantCount } = tableBreak;
  const styles = useStyles();
  const scale = useDisplayScale();
  const { colors } = useTheme();
  const remainingMs = useRemainingMs(endsAt);

  return (
    <Entrance effect="fade" style={[StyleSheet.absoluteFill, commonStyles.center, styles.backdrop]}>
      <View style={[commonStyles.center, styles.dial, isAboveAlert && styles.dialAboveAlert]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeDasharray={`${(RING_LENGTH * remainingMs) / durationMs} ${RING_LENGTH}`}
            transform="rotate(-90 50 50)"
          />
        </Svg>
        <Icon icon={Coffee} size={88 * scale} color="accent" />
        <Text role="heading" color="accent" style={styles.title}>
          {remainingMs > 0 ? 'Break' : 'Time to play'}
        </Text>
        <CountdownText endsAt={endsAt} fontSize={190 * scale} />
        <Text variant="label" color="textMuted" style={styles.tally}>
          {participantCount > 0 ? formatReadyTally(readyCount, participantCount) : 'Back soon'}
        </Text>
      </View>
    </Entrance>
  );
}
