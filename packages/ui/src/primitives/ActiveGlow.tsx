import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, useTheme } from '../theme/index.ts';
import { Entrance } from './Entrance.tsx';

/** The background of the active row. Render it as the row's first child. */
export function ActiveGlow({ scale = 1 }: { scale?: number }): ReactNode {
  const { colors, borderRadius } = useTheme();
  return (
    <Entrance
      effect="fade"
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: colors.activeSurface,
          borderColor: colors.accent,
          borderWidth: 1.5 * scale,
          borderRadius: borderRadius * scale,
          boxShadow: `0 0 ${14 * scale}px ${applyOpacity(colors.accent, 0.35)}`,
        },
      ]}
    />
  );
}
