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
const MARKDOWN_RULE_PATTERN = /^(?:[-|:=_,;\s]*|```\w*)$/;
const RANGE_PATTERN =
  /^[([#]?(\d{1,4})(?: ?(?:[-–—−]|to) ?(\d{1,4})(?!\w))?(?!\w|\.\d|,\d{3}\b|-\w)/;
const DELIMITER_PATTERN = /^(?: *(?:[.):\]|,;\t]+|[-–—=] )|$)/;
const MULTILINE_CELL_PATTERN = /^([\d–-]+)[,;\t]("[^"\n]*\n[^"]*")$/gm;
const LAST_CELL_RANGE_PATTERN = /^(.*\D)([,;\t])(\d+(?:[-–]\d+)?)$/;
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

/** Gives a Markdown, CSV or spreadsheet row the form "number, delimiter, result". */
function normalizeRow(line: string): string {
  const row = line
    .trim()
    .replace(/^\|(.*)\|$/, '$1')
    .replace(/^"([\d–-]+)"(?=[,;\t])/, '$1')
    .trim();
  return /^[\d–-]+[,;]./.test(row) ? row.replace(/[,;]$/, '') : row;
}

/** Moves the numbers to the front if they are the last cell of every row below the first. */
function moveNumbersToFront(rows: string[]): string[] {
  const bodyRows = rows.filter((row) => !MARKDOWN_RULE_PATTERN.test(row)).slice(1);
  const isReversed =
    bodyRows.length > 1 &&
    bodyRows.every((row) => LAST_CELL_RANGE_PATTERN.test(row)) &&
    !bodyRows.every((row) => RANGE_PATTERN.test(row));
  return isReversed ? rows.map((row) => row.replace(LAST_CELL_RANGE_PATTERN, '$3$2$1')) : rows;
}

export function readTableLines(text: string): TableLine[] {
  const rawLines = text
    .replaceAll('\u00a0', ' ')
    .replace(
      MULTILINE_CELL_PATTERN,
      (_row, range: string, cell: string) => `${range},${cell.replace(/\s+/g, ' ')}`,
    )
    .split(/\r\n|[\r\n\u2028\u2029]/);
  const lines = moveNumbersToFront(rawLines.map(normalizeRow));
  // Beside "2 - An ogre", the line "1 - 3 goblins" holds an amount and not a range.
  const hasDashDelimiter = lines.some((line) => /^\d+ [-–—] \D/.test(line));

  return lines
    .map((line) => (hasDashDelimiter ? line.replace(/^(\d+) [-–—] (?!\d+ [-–—] )/, '$1: ') : line))
    .map((line, index) => parseLine(line, index + 1))
    .filter((line) => !MARKDOWN_RULE_PATTERN.test(line.text));
}
