import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { EntranceProps } from '../primitives/index.ts';
import { MOTION_DURATION_MS } from '../theme/index.ts';

const KEYFRAMES = {
  fade: { from: { opacity: 0.3 } },
  slideUp: { from: { opacity: 0, transform: [{ translateY: 24 }] } },
};

export function ReanimatedEntrance({ effect, style, ...props }: EntranceProps): ReactNode {
  const animationName = KEYFRAMES[useReducedMotion() ? 'fade' : effect];
  return (
    <Animated.View
      style={[style, { animationName, animationDuration: MOTION_DURATION_MS }]}
      {...props}
    />
  );
}
