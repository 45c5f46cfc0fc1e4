import { ActiveGlow } from '@tableside/ui/primitives';
import { MOTION_DURATION_MS } from '@tableside/ui/theme';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** The height of a row without chips, and its gap. */
const ROW_DISTANCE = 70;

const styles = StyleSheet.create({ glow: { pointerEvents: 'none' } });

/** Slides the active row's glow in from the row above it. */
export function TurnGlow(): ReactNode {
  const offsetY = useSharedValue(-ROW_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offsetY]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.glow, offsetStyle]}>
      <ActiveGlow />
    </Animated.View>
  );
}
