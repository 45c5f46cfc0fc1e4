import { THEMES } from './themes.ts';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised', 'activeSurface'];

const TEXT_ON_BACKGROUND = [
  ...['text', 'textMuted', 'accent', 'success', 'warning'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...['success', 'warning', 'danger', 'info'].map((status) => ['onStatus', status]),
  ['danger', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['documentText', 'documentBackground'],
  ['documentAccent', 'documentBackground'],
];

/** The relative luminance that WCAG 2 defines. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEMES))('the %s theme', (_systemId, { colors }) => {
  test.each(TEXT_ON_BACKGROUND)('%s on %s has a contrast of at least 4.5:1', (text, background) => {
    const luminances = [colors[text], colors[background]].map(
      (color) => getLuminance(color) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
