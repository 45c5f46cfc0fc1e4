import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/index.ts';

// The edges of a d20 seen face on, in a 120 × 120 view box.
const DIE_OUTLINE = 'M60 28 88 44V76L60 92 32 76V44Z';
const DIE_EDGES =
  'M60 41 77 70H43ZM60 28V41L88 44 77 70 88 76M60 41 32 44 43 70 32 76M43 70 60 92 77 70';

/** Drawn here because a browser has received no figures before it joins. */
export function Emblem({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120">
      <Circle cx={60} cy={60} r={59} fill={colors.accent} opacity={0.05} />
      <Circle cx={60} cy={60} r={48} fill={colors.accent} opacity={0.1} />
      <Path d={DIE_OUTLINE} fill={colors.accent} />
      <Path
        d={DIE_EDGES}
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
