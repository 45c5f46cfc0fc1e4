import type { Art } from '@tableside/core/art';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { drawBackdrop, type Paint } from './backdrops/index.ts';
import { FigurePath } from './FigurePath.tsx';
import { FIGURE_SIZE, getFigureCenterY } from './figureLayout.ts';
import { PALETTES, type Palette } from './palettes.ts';
import { MOON_RADIUS, type Bounds } from './viewBounds.ts';

const HALO_RADII = [113, 129, 150];

/** Every prop is a primitive, so that `memo` redraws the backdrop only when a value changes. */
type LandscapeProps = Omit<Art, 'imagePath'> & Bounds;

export const Landscape = memo(function Landscape({
  figure,
  palette: paletteId,
  backdrop,
  seed,
  ...bounds
}: LandscapeProps): ReactNode {
  const idPrefix = useId();
  const palette = PALETTES[paletteId];
  const { left, top } = bounds;
  const width = bounds.right - left;
  const height = bounds.bottom - top;
  const fills: Record<Paint, string> = {
    ...palette,
    mist: `url(#${idPrefix}mist)`,
    beam: `url(#${idPrefix}beam)`,
  };

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${left} ${top} ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Gradients idPrefix={idPrefix} palette={palette} skyRadius={Math.hypot(left, top) + 50} />
      <Rect x={left} y={top} width={width} height={height} fill={`url(#${idPrefix}sky)`} />
      {HALO_RADII.map((radius) => (
        <Circle key={radius} r={radius} fill={palette.accent} fillOpacity={(170 - radius) / 420} />
      ))}
      <Circle r={MOON_RADIUS} fill={`url(#${idPrefix}moon)`} />
      {drawBackdrop(backdrop, bounds, seed).map(({ paint, path, opacity }, index) => (
        <Path key={index} d={path} fill={fills[paint]} fillOpacity={opacity} />
      ))}
      <G transform={`translate(0 ${getFigureCenterY(figure)})`}>
        <FigurePath name={figure} size={FIGURE_SIZE} color={palette.ink} />
      </G>
    </Svg>
  );
});

interface GradientsProps {
  idPrefix: string;
  palette: Palette;
  skyRadius: number;
}

function Gradients({ idPrefix, palette, skyRadius }: GradientsProps): ReactNode {
  return (
    <Defs>
      <RadialGradient
        id={`${idPrefix}sky`}
        cx={0}
        cy={50}
        r={skyRadius}
        gradientUnits="userSpaceOnUse"
      >
        <Stop offset={0.25} stopColor={palette.glow} />
        <Stop offset={0.62} stopColor={palette.sky} />
        <Stop offset={1} stopColor={palette.near} />
      </RadialGradient>
      <LinearGradient id={`${idPrefix}moon`} x2="0%" y2="100%">
        <Stop offset={0.05} stopColor={palette.light} />
        <Stop offset={0.95} stopColor={palette.accent} />
      </LinearGradient>
      <LinearGradient id={`${idPrefix}mist`} x2="0%" y2="100%">
        <Stop offset={0} stopColor={palette.glow} stopOpacity={0} />
        <Stop offset={0.65} stopColor={palette.glow} />
        <Stop offset={1} stopColor={palette.glow} stopOpacity={0} />
      </LinearGradient>
      <LinearGradient id={`${idPrefix}beam`} x2="0%" y2="100%">
        <Stop offset={0} stopColor={palette.accent} />
        <Stop offset={1} stopColor={palette.accent} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
}
