import { PALETTE_IDS } from '@tableside/core/art';
import { THEMES } from '../theme/index.ts';
import { mixColors, PALETTES } from './palettes.ts';
import { SCRIM_OPACITY } from './Scrim.tsx';

function getRelativeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(lightColor: string, darkColor: string) {
  return (getRelativeLuminance(lightColor) + 0.05) / (getRelativeLuminance(darkColor) + 0.05);
}

describe.each(PALETTE_IDS)('the %s palette', (paletteId) => {
  const palette = PALETTES[paletteId];

  test('gives the figure a contrast of 7:1 against the moon', () => {
    expect(getContrastRatio(palette.accent, palette.ink)).toBeGreaterThan(7);
  });

  test('gives the portrait figure a contrast of 3:1 against the highlight', () => {
    expect(getContrastRatio(palette.portraitFigure, palette.portraitHighlight)).toBeGreaterThan(3);
  });

  test('gives text a contrast of 4.5:1 on the scrim over a white image', () => {
    const backgroundColor = mixColors('#ffffff', palette.ink, SCRIM_OPACITY);

    for (const { colors } of Object.values(THEMES)) {
      expect(getContrastRatio(colors.text, backgroundColor)).toBeGreaterThan(4.5);
    }
  });
});
