import type { TextRun } from './blocks.ts';
import { getGlyphWidth, type MeasuredFont } from './glyphWidths.ts';

/** Returns an upper bound for the width of `text` on one line, in ems. */
export function measureText(text: string, font: MeasuredFont): number {
  let width = 0;
  for (const character of text) width += getGlyphWidth(character, font);
  return width;
}

/** Yields the text offset of each line after the first. A word wider than `maxWidth` is broken. */
function* findLineOffsets(
  runs: readonly TextRun[],
  maxWidth: number,
  font: MeasuredFont,
): Generator<number> {
  let offset = 0;
  let wordOffset = 0;
  let wordWidth = 0;
  let widthBeforeWord = 0;

  for (const run of runs) {
    const runFont = font === 'regular' && run.isBold ? 'bold' : font;
    for (const character of run.text) {
      const glyphWidth = getGlyphWidth(character, runFont);
      if (character === ' ' || character === '\n') {
        widthBeforeWord = character === ' ' ? widthBeforeWord + wordWidth + glyphWidth : 0;
        wordWidth = 0;
        wordOffset = offset + 1;
        if (character === '\n') yield wordOffset;
      } else {
        if (widthBeforeWord > 0 && widthBeforeWord + wordWidth + glyphWidth > maxWidth) {
          widthBeforeWord = 0;
          yield wordOffset;
        }
        if (wordWidth > 0 && wordWidth + glyphWidth > maxWidth) {
          wordWidth = 0;
          yield offset;
        }
        wordWidth += glyphWidth;
      }
      offset += character.length;
    }
  }
}

export interface LineSplit {
  head: TextRun[];
  /** Empty if all of the text is in `head`. */
  tail: TextRun[];
  /** An upper bound for the number of lines that `head` occupies. */
  lineCount: number;
}

function splitRunsAt(runs: readonly TextRun[], offset: number): Omit<LineSplit, 'lineCount'> {
  const head: TextRun[] = [];
  let remainingLength = offset;
  for (const [index, run] of runs.entries()) {
    if (run.text.length > remainingLength) {
      if (remainingLength > 0) head.push({ ...run, text: run.text.slice(0, remainingLength) });
      const splitRun = { ...run, text: run.text.slice(remainingLength) };
      return { head, tail: [splitRun, ...runs.slice(index + 1)] };
    }
    head.push(run);
    remainingLength -= run.text.length;
  }
  return { head, tail: [] };
}

/** Splits `runs` after `maxLineCount` lines, or after one if that is less. `maxWidth` is in ems. */
export function splitLines(
  runs: TextRun[],
  maxWidth: number,
  font: MeasuredFont,
  maxLineCount = Infinity,
): LineSplit {
  let lineCount = 1;
  for (const offset of findLineOffsets(runs, maxWidth, font)) {
    if (lineCount >= maxLineCount) return { ...splitRunsAt(runs, offset), lineCount };
    lineCount += 1;
  }
  return { head: runs, tail: [], lineCount };
}
