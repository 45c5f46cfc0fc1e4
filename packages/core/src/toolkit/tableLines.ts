/** One non-empty line of a pasted list. */
export interface TableLine {
  lineNumber: number;
  text: string;
  /** The line without its bullet or number. */
  content: string;
  isBulleted: boolean;
  range: { min: number; max: number } | null;
  /** Punctuation or a tab follows `range`. Without it, "2 goblins" may be an amount. */
  isDelimited: boolean;
}

const BULLET_PATTERN = /^(?:[-*+–—]\s+|[•◦▪‣●○·]\s*)/;
const MARKDOWN_RULE_PATTERN = /^[-|:=_,;\s]*$/;
const RANGE_PATTERN =
  /^[([#]?(\d{1,4})(?: ?(?:[-–—−]|to) ?(\d{1,4})(?!\w))?(?!\w|\.\d|,\d{3}\b|-\w)/;
const DELIMITER_PATTERN = /^(?: *(?:[.):\]|,;\t]+|[-–—=] )|$)/;
const QUOTED_CELL_PATTERN = /^[,;]"(.*)"$/;

/** Percentile dice show 100 as "00". */
function parseFace(digits: string): number {
  return digits === '00' ? 100 : Number(digits);
}

function parseLine(text: string, lineNumber: number): TableLine {
  const [marker, minDigits, maxDigits] = text.match(RANGE_PATTERN) ?? [];
  const line = { lineNumber, text, isBulleted: BULLET_PATTERN.test(text) };
  if (marker === undefined || minDigits === undefined) {
    return { ...line, content: text.replace(BULLET_PATTERN, ''), range: null, isDelimited: false };
  }

  const remainder = text.slice(marker.length);
  const quotedCell = remainder.match(QUOTED_CELL_PATTERN)?.[1]?.replaceAll('""', '"');
  return {
    ...line,
    content: quotedCell ?? remainder.replace(DELIMITER_PATTERN, '').trim(),
    range: { min: parseFace(minDigits), max: parseFace(maxDigits ?? minDigits) },
    isDelimited: DELIMITER_PATTERN.test(remainder),
  };
}

export function readTableLines(text: string): TableLine[] {
  const lines = text
    .replaceAll('\u00a0', ' ')
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) =>
      line
        .trim()
        .replace(/^\|(.*)\|$/, '$1')
        .trim(),
    );
  // Beside "2 - An ogre", the line "1 - 3 goblins" holds an amount and not a range.
  const hasDashDelimiter = lines.some((line) => /^\d+ [-–—] \D/.test(line));

  return lines
    .map((line) => (hasDashDelimiter ? line.replace(/^(\d+) [-–—] (?!\d+ [-–—] )/, '$1: ') : line))
    .map((line, index) => parseLine(line, index + 1))
    .filter((line) => !MARKDOWN_RULE_PATTERN.test(line.text));
}
