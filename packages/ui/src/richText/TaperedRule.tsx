import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/index.ts';

/** A horizontal line that fades out towards its end. */
export function TaperedRule({ height }: { height: number }): ReactNode {
  const { documentAccent } = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0.15} stopColor={documentAccent} />
          <Stop offset={1} stopColor={documentAccent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
