const FIRST_PRINTABLE_CODE = 32;

/**
 * The advance widths of printable ASCII, in hundredths of an em. Each is the larger of Crimson Pro's
 * upright and italic glyph or, for `title`, of the two themes' title fonts.
 */
const ASCII_WIDTHS = {
  regular: [
    19, 26, 41, 52, 47, 75, 70, 23, 36, 36, 43, 53, 23, 37, 23, 36, 57, 34, 48, 48, 52, 48, 51, 47,
    54, 51, 23, 23, 53, 53, 53, 35, 89, 57, 55, 59, 67, 55, 50, 64, 66, 31, 31, 58, 50, 84, 66, 67,
    51, 67, 56, 47, 55, 65, 58, 92, 57, 53, 53, 32, 36, 32, 53, 40, 59, 48, 52, 42, 53, 44, 30, 49,
    54, 28, 25, 48, 27, 81, 54, 50, 53, 52, 36, 40, 34, 54, 47, 74, 47, 47, 43, 37, 27, 37, 53,
  ],
  bold: [
    20, 29, 52, 53, 50, 79, 76, 28, 39, 39, 49, 53, 28, 39, 28, 41, 61, 38, 51, 49, 54, 50, 55, 49,
    59, 55, 28, 28, 53, 53, 53, 38, 96, 60, 59, 61, 70, 57, 53, 65, 69, 34, 34, 64, 54, 88, 69, 70,
    56, 70, 61, 50, 60, 69, 60, 96, 60, 58, 54, 34, 41, 34, 53, 47, 59, 53, 55, 45, 55, 47, 33, 51,
    58, 31, 29, 55, 30, 85, 58, 53, 56, 54, 41, 41, 37, 57, 49, 80, 51, 49, 46, 38, 27, 38, 53,
  ],
  title: [
    25, 29, 40, 74, 56, 90, 81, 20, 43, 43, 45, 54, 29, 49, 29, 43, 66, 40, 62, 57, 62, 56, 63, 55,
    61, 63, 29, 29, 50, 49, 49, 53, 99, 72, 68, 78, 83, 64, 60, 84, 87, 39, 39, 76, 62, 96, 87, 88,
    66, 89, 75, 58, 67, 83, 73, 98, 73, 71, 67, 42, 43, 42, 56, 50, 54, 65, 61, 69, 75, 57, 54, 73,
    76, 36, 35, 68, 55, 87, 78, 78, 59, 77, 66, 52, 60, 71, 64, 87, 65, 64, 61, 38, 26, 38, 50,
  ],
};

export type MeasuredFont = keyof typeof ASCII_WIDTHS;

/** Covers renderers that round each glyph to whole pixels. */
const ROUNDING_FACTOR = 1.02;
/** Upper bounds, in ems, for the glyphs of a system font. */
const ALPHABETIC_WIDTH = 1.05;
const IDEOGRAPHIC_WIDTH = 1.4;
const FIRST_SYMBOL_CODE = 0x2300;

const ASCII_EQUIVALENTS: Record<string, string> = {
  '‘': '"',
  '’': '"',
  '“': '*',
  '”': '*',
  '–': 'N',
  '−': 'N',
  '×': 'N',
  '·': '*',
  '\u00a0': ' ',
};

function findAsciiWidth(character: string, font: MeasuredFont): number | undefined {
  return ASCII_WIDTHS[font][character.charCodeAt(0) - FIRST_PRINTABLE_CODE];
}

/** Returns an upper bound for the width of `character`, in ems. */
export function getGlyphWidth(character: string, font: MeasuredFont): number {
  const width =
    findAsciiWidth(character, font) ??
    findAsciiWidth(ASCII_EQUIVALENTS[character] ?? character.normalize('NFD'), font);
  if (width !== undefined) return (width / 100) * ROUNDING_FACTOR;
  return character.charCodeAt(0) < FIRST_SYMBOL_CODE ? ALPHABETIC_WIDTH : IDEOGRAPHIC_WIDTH;
}
