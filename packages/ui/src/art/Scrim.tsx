import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** The least opacity in the lowest third. It is sufficient for text over a white image. */
export const SCRIM_OPACITY = 0.66;
const TEXT_AREA_OFFSET = 2 / 3;

interface ScrimProps {
  color: string;
  /** The share of the height above the lowest third over which the scrim fades in. */
  fadeLength: number;
}

export function Scrim({ color, fadeLength }: ScrimProps): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x2="0%" y2="100%">
          <Stop offset={TEXT_AREA_OFFSET - fadeLength} stopColor={color} stopOpacity={0} />
          <Stop offset={TEXT_AREA_OFFSET - fadeLength / 2} stopColor={color} stopOpacity={0.18} />
          <Stop offset={TEXT_AREA_OFFSET} stopColor={color} stopOpacity={SCRIM_OPACITY} />
          <Stop offset={1} stopColor={color} stopOpacity={0.75} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
