import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** The least opacity in the lowest third. It is sufficient for text over a white image. */
export const SCRIM_OPACITY = 0.66;

export function Scrim({ color }: { color: string }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x2="0%" y2="100%">
          <Stop offset={0.46} stopColor={color} stopOpacity={0} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.18} />
          <Stop offset={2 / 3} stopColor={color} stopOpacity={SCRIM_OPACITY} />
          <Stop offset={1} stopColor={color} stopOpacity={0.75} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
