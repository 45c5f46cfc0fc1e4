import { SHARED_ROLL_DURATION_MS, type PlayerRoll } from '@tableside/core/dice';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  createDisplayStyleHook,
  DISPLAY_MARGIN,
  DisplayScaleContext,
  useDisplayScale,
} from '../playerView/displayScale.ts';
import { createTitleStyle, Entrance, Text } from '../primitives/index.ts';
import { applyOpacity } from '../theme/index.ts';
import { DieShape } from './DieShape.tsx';

const DIE_SIZE = 210;
const PERSONAL_SCALE = 0.46;

const useStyles = createDisplayStyleHook((theme, scale) => ({
  layer: {
    position: 'absolute',
    left: '5%',
    right: '5%',
    bottom: DISPLAY_MARGIN.vertical * scale,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '100%',
    gap: 16 * scale,
    paddingHorizontal: 56 * scale,
    paddingVertical: 32 * scale,
    borderRadius: theme.borderRadius * 2 * scale,
    borderWidth: 3 * scale,
    borderColor: theme.colors.accent,
    backgroundColor: theme.colors.background,
    boxShadow: `0 0 ${80 * scale}px ${applyOpacity(theme.colors.scrim, 0.7)}`,
  },
  label: createTitleStyle(theme, 44 * scale),
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 48 * scale },
  part: { maxWidth: '100%', alignItems: 'center', gap: 4 * scale },
  caption: { fontSize: 34 * scale, lineHeight: 44 * scale },
  detail: { fontSize: 28 * scale, lineHeight: 38 * scale },
}));

/** A roll that the GM shows, over the bottom of the table display. */
export function DisplayRoll({ roll }: { roll: PlayerRoll }): ReactNode {
  const styles = useStyles();
  const scale = useDisplayScale();
  // The host removes the roll. This timer covers a device that has lost the host.
  const [expiredRoll, setExpiredRoll] = useState<PlayerRoll | null>(null);
  useEffect(() => {
    const timerId = setTimeout(() => setExpiredRoll(roll), SHARED_ROLL_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [roll]);
  if (roll === expiredRoll) return null;

  return (
    <View style={styles.layer}>
      <Entrance role="status" aria-label="The GM’s roll" effect="slideUp" style={styles.card}>
        <Text isCentered style={styles.label}>
          {roll.label}
        </Text>
        <View style={styles.parts}>
          {roll.parts.map(({ total, caption, detail, sideCount }, index) => (
            <View key={index} style={styles.part}>
              <DieShape sideCount={sideCount} label={String(total)} size={DIE_SIZE * scale} />
              {caption !== '' && (
                <Text isCentered variant="label" color="accent" style={styles.caption}>
                  {caption}
                </Text>
              )}
              <Text isCentered color="textMuted" style={styles.detail}>
                {detail}
              </Text>
            </View>
          ))}
        </View>
      </Entrance>
    </View>
  );
}

/** The same card over the bottom of its parent, at the size of a phone. */
export function PersonalRoll({ roll }: { roll: PlayerRoll }): ReactNode {
  return (
    <DisplayScaleContext value={PERSONAL_SCALE}>
      <DisplayRoll roll={roll} />
    </DisplayScaleContext>
  );
}
