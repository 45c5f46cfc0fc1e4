import type { Art } from '@tableside/core/art';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { createStyleHook, FONT_FAMILIES } from '../theme/index.ts';
import { CoverImage } from './CoverImage.tsx';
import { FigurePath } from './FigurePath.tsx';
import { PALETTES } from './palettes.ts';

const MIN_RING_WIDTH = 1.5;

interface PortraitProps {
  art: Art;
  size: number;
  /** Distinguishes combatants that share a name. */
  number?: number | null;
  isDimmed?: boolean;
}

export const Portrait = memo(function Portrait({
  art,
  size,
  number = null,
  isDimmed = false,
}: PortraitProps): ReactNode {
  const styles = useStyles();
  const ringStyle = {
    borderRadius: size / 2,
    borderWidth: Math.max(MIN_RING_WIDTH, size / 48),
    borderColor: PALETTES[art.palette].portraitRing,
  };

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}>
        {art.imagePath === null ? (
          <FigureDisc art={art} size={size} />
        ) : (
          <CoverImage imagePath={art.imagePath} borderRadius={size / 2} />
        )}
        <View style={[StyleSheet.absoluteFill, ringStyle]} />
      </View>
      {number !== null && <NumberBadge number={number} size={size * 0.4} />}
    </View>
  );
});

function FigureDisc({ art, size }: { art: Art; size: number }): ReactNode {
  const gradientId = useId();
  const palette = PALETTES[art.palette];
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={-28} r={78} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={palette.portraitHighlight} />
          <Stop offset={1} stopColor={palette.portraitFill} />
        </RadialGradient>
      </Defs>
      <Circle r={49} fill={`url(#${gradientId})`} />
      <FigurePath name={art.figure} size={68} color={palette.portraitFigure} />
    </Svg>
  );
}

function NumberBadge({ number, size }: { number: number; size: number }): ReactNode {
  const styles = useStyles();
  const badgeStyle = {
    right: -size / 6,
    bottom: -size / 6,
    minWidth: size,
    height: size,
    paddingHorizontal: size / 6,
    borderRadius: size / 2,
  };
  return (
    <View style={[styles.badge, badgeStyle]}>
      <Text allowFontScaling={false} style={[styles.badgeText, { fontSize: size * 0.64 }]}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dimmed: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  badgeText: {
    color: colors.background,
    fontFamily: FONT_FAMILIES.bold,
    includeFontPadding: false,
  },
}));
