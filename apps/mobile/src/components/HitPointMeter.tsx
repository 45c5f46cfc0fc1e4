import { getHealthBand } from '@tableside/core/combat';
import { HEALTH_BANDS } from '@tableside/ui/playerView';
import { Text } from '@tableside/ui/primitives';
import { createStyleHook, useTheme } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const TRACK_WIDTH = 58;

const useStyles = createStyleHook(({ colors }) => ({
  meter: { alignItems: 'flex-end', gap: 4 },
  track: { width: TRACK_WIDTH, borderRadius: 2, backgroundColor: colors.border },
  bar: { height: 4, borderRadius: 2 },
}));

interface HitPointMeterProps {
  hp: number;
  maxHp: number;
  tempHp?: number;
}

export function HitPointMeter({ hp, maxHp, tempHp = 0 }: HitPointMeterProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[HEALTH_BANDS[getHealthBand({ hp, maxHp })].color];

  return (
    <View style={styles.meter}>
      <Text variant="numeral" color={hp === 0 ? 'danger' : 'text'}>
        {hp}
        {tempHp > 0 && <Text variant="controlSmall" color="info">{` +${tempHp}`}</Text>}
        <Text variant="caption" color="textMuted">{` / ${maxHp}`}</Text>
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: (TRACK_WIDTH * hp) / maxHp, backgroundColor }]} />
      </View>
    </View>
  );
}
