import type { ReactNode } from 'react';
import { Text } from '../primitives/index.ts';
import { formatCountdown, useRemainingMs } from './countdown.ts';

export function CountdownText({
  endsAt,
  fontSize,
}: {
  endsAt: number;
  fontSize: number;
}): ReactNode {
  return (
    <Text
      role="timer"
      variant="numeral"
      maxFontSizeMultiplier={1}
      style={{ fontSize, lineHeight: fontSize * 1.2 }}
    >
      {formatCountdown(useRemainingMs(endsAt))}
    </Text>
  );
}
