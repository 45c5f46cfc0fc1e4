import type { PaletteId } from '@tableside/core/art';

/** Every colour has the form "#rrggbb". */
export interface Palette {
  portraitFill: string;
  portraitHighlight: string;
  portraitRing: string;
  portraitFigure: string;
  /** The top of the moon, and the stars. */
  light: string;
  /** The bottom of the moon, and whatever it lights. */
  accent: string;
  /** The sky next to the moon. */
  glow: string;
  sky: string;
  /** Terrain, from the most distant (`haze`) to the closest (`ink`, also the figure's colour). */
  haze: string;
  far: string;
  middle: string;
  near: string;
  ink: string;
}

/** Returns the colour at `ratio` of the way from `from` to `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromValue = parseInt(from.slice(offset, offset + 2), 16);
    const toValue = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(fromValue + (toValue - fromValue) * ratio);
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function createPalette(
  ink: string,
  sky: string,
  glow: string,
  accent: string,
  light: string,
  ring: string,
): Palette {
  return {
    portraitFill: mixColors(ink, ring, 0.22),
    portraitHighlight: mixColors(ink, ring, 0.62),
    portraitRing: ring,
    portraitFigure: mixColors(ring, '#ffffff', 0.8),
    light,
    accent,
    glow,
    sky,
    haze: mixColors(sky, glow, 0.3),
    far: mixColors(ink, sky, 0.82),
    middle: mixColors(ink, sky, 0.52),
    near: mixColors(ink, sky, 0.24),
    ink,
  };
}

export const PALETTES: Record<PaletteId, Palette> = {
  azure: createPalette('#060d20', '#1b3f7c', '#3f86c4', '#8fd0f2', '#f0faff', '#4a90d9'),
  bone: createPalette('#14100e', '#54473d', '#9c8a6e', '#dcc8a0', '#fdf8ea', '#b3a283'),
  copper: createPalette('#0c1413', '#2b4f49', '#a9703f', '#f0a066', '#ffe9cc', '#c27a45'),
  crimson: createPalette('#17060b', '#621729', '#b5363c', '#f58462', '#ffe3cc', '#d4464a'),
  ember: createPalette('#190807', '#6b2416', '#d15f1e', '#ffab3d', '#fff2bd', '#e8742c'),
  forest: createPalette('#05130e', '#17492f', '#3d8c4a', '#d3e468', '#f3fad0', '#55a846'),
  frost: createPalette('#0d1a2b', '#42688c', '#8fbbd6', '#c6e9f5', '#ffffff', '#7fb9d9'),
  gold: createPalette('#1a0f06', '#6b4517', '#c48f2c', '#fbd05c', '#fffadb', '#d1a033'),
  moss: createPalette('#0e1207', '#3b471c', '#7d8a33', '#d9d46c', '#faf7d2', '#93a038'),
  rose: createPalette('#1a0919', '#61235a', '#c4527f', '#ffa3a0', '#ffeee6', '#d95f9b'),
  shadow: createPalette('#07060c', '#28233d', '#564c78', '#aaa0cf', '#eeeaf9', '#7a6fa3'),
  slate: createPalette('#0b0f14', '#323f4e', '#68798a', '#c3c7c2', '#f7f6ee', '#7f91a5'),
  teal: createPalette('#051417', '#16474f', '#318583', '#ecbb72', '#fbf3d2', '#35ad9c'),
  violet: createPalette('#0e0820', '#38226e', '#7d45a3', '#f2a968', '#fdf0d0', '#9260db'),
};
