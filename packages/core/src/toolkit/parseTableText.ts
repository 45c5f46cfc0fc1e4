import { getDiceRange, PROSE_DICE_PATTERN, tryParseDiceExpression } from '../dice/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { formatRowRange, type RollTable, type TableRow } from './rollTable.ts';
import { readTableLines, type TableLine } from './tableLines.ts';

const MAX_TEXT_LENGTH = 200_000;
const MAX_TOTAL = 1000;
const POOL_SIDE_COUNTS = [4, 6, 8, 10, 12, 20];
const D66_ROW_COUNT = 36;

type SourceRow = TableRow & { lineNumber: number };

export interface ParsedTable {
  table: RollTable;
  /** The lines above the first row. */
  heading: string;
}

/** Returns the dice that `heading` names if they roll `min` to `max`, and otherwise null. */
function findHeadingDice(heading: string, min: number, max: number): string | null {
  const dice = heading.match(PROSE_DICE_PATTERN)?.[0] ?? '';
  const expression = tryParseDiceExpression(dice);
  const range = expression && getDiceRange(expression);
  return range?.min === min && range.max === max ? dice.toLowerCase() : null;
}

function inferDice(heading: string, min: number, max: number): string | null {
  if (min === 1) return `d${max}`;
  const poolDice = POOL_SIDE_COUNTS.includes(max / min) ? `${min}d${max / min}` : null;
  return findHeadingDice(heading, min, max) ?? poolDice;
}

function isD66(ranges: readonly { min: number }[]): boolean {
  return ranges.length === D66_ROW_COUNT && ranges[0]?.min === 11 && ranges.at(-1)?.min === 66;
}

function hasDelimitedNumbers(lines: readonly TableLine[]): boolean {
  return lines.filter((line) => line.isDelimited).length > 1;
}

/** Numbers without a delimiter are row numbers only if they ascend through the totals of some dice. */
function isNumberedList(lines: readonly TableLine[]): boolean {
  const ranges = lines.flatMap(({ range }) => range ?? []);
  if (hasDelimitedNumbers(lines) || isD66(ranges)) return true;

  const dice = inferDice(lines[0]?.text ?? '', ranges[0]?.min ?? 0, ranges.at(-1)?.max ?? 0);
  if (ranges.length < 2 || dice === null) return false;
  const isMostlyNumbered = ranges.length >= lines.length - 1;
  return ranges.every(({ min }, index) => {
    const previousRange = ranges[index - 1];
    if (previousRange === undefined) return true;
    return isMostlyNumbered ? min > previousRange.min : min === previousRange.max + 1;
  });
}

/** A line that starts no row belongs to the heading, or continues the row above it. */
function groupLines(
  lines: readonly TableLine[],
  startsRow: (line: TableLine, previousRow: SourceRow | undefined) => boolean,
): { heading: string; rows: SourceRow[] } {
  const headingLines: string[] = [];
  const rows: SourceRow[] = [];
  for (const line of lines) {
    const previousRow = rows.at(-1);
    const { lineNumber, range, content, text } = line;
    if (startsRow(line, previousRow))
      rows.push({ min: 1, max: 1, ...range, text: content, lineNumber });
    else if (previousRow) previousRow.text += previousRow.text === '' ? text : ` ${text}`;
    else headingLines.push(text);
  }
  return { heading: headingLines.join(' '), rows };
}

function createUniformTable(rows: readonly { text: string }[]): RollTable {
  return {
    dice: `d${rows.length}`,
    rows: rows.map(({ text }, index) => ({ min: index + 1, max: index + 1, text })),
  };
}

function assertRowIsValid(row: SourceRow, previousRow: SourceRow | undefined): void {
  const { lineNumber, min, max, text } = row;
  const expectedMin = previousRow ? previousRow.max + 1 : min;
  if (text === '') throw new UserFacingError(`Line ${lineNumber} has a number but no result`);
  if (max < min)
    throw new UserFacingError(`Line ${lineNumber} runs backwards, from ${min} to ${max}`);
  if (min !== expectedMin) {
    throw new UserFacingError(
      `Line ${lineNumber} starts at ${min}, but ${expectedMin} comes next. If the numbers are amounts, start each line with a dash.`,
    );
  }
}

function parseNumberedList(lines: readonly TableLine[]): ParsedTable {
  const hasDelimiters = hasDelimitedNumbers(lines);
  const { heading, rows } = groupLines(
    lines,
    ({ range, isDelimited }, previousRow) =>
      range !== null &&
      (isDelimited || !hasDelimiters || range.min === (previousRow?.max ?? 0) + 1),
  );

  // Markdown allows "1." on every line, and a d66 has 36 equally likely rows.
  if (isD66(rows) || rows.every(({ max }) => max === 1))
    return { heading, table: createUniformTable(rows) };

  rows.forEach((row, index) => assertRowIsValid(row, rows[index - 1]));
  const min = rows[0]?.min ?? 0;
  const max = rows.at(-1)?.max ?? 0;
  const dice = inferDice(heading, min, max);
  if (dice === null)
    throw new UserFacingError(`No dice roll ${min} to ${max}. Number the lines from 1.`);
  return {
    heading,
    table: { dice, rows: rows.map((row) => ({ min: row.min, max: row.max, text: row.text })) },
  };
}

function parseUnnumberedList(lines: readonly TableLine[]): ParsedTable {
  if (lines.filter((line) => line.isBulleted).length > 1) {
    const { heading, rows } = groupLines(lines, (line) => line.isBulleted);
    return { heading, table: createUniformTable(rows) };
  }
  // "d6 Rumours" above six lines is a heading, whereas "1d6 goblins" is a result.
  const heading = lines[0]?.text ?? '';
  return /^d/i.test(heading) && findHeadingDice(heading, 1, lines.length - 1) !== null
    ? { heading, table: createUniformTable(lines.slice(1)) }
    : { heading: '', table: createUniformTable(lines) };
}

/** Reads a plain, bulleted, numbered or ranged list. Throws a `UserFacingError` that names a fault. */
export function parseTableText(text: string): ParsedTable {
  if (text.length > MAX_TEXT_LENGTH) throw new UserFacingError('Use 200,000 characters or fewer');
  const lines = readTableLines(text);
  const parsed = isNumberedList(lines) ? parseNumberedList(lines) : parseUnnumberedList(lines);

  const { rows } = parsed.table;
  if (rows.length < 2 || rows.some((row) => row.text === '')) {
    throw new UserFacingError('Enter at least two results, one on each line');
  }
  if (rows.some(({ max }) => max > MAX_TOTAL)) {
    throw new UserFacingError(`A table can be a d${MAX_TOTAL} at most`);
  }
  return parsed;
}

/** Returns text from which `parseTableText` reads `table` again. */
export function formatTableText({ dice, rows }: RollTable): string {
  const lines = rows.map((row) => `${formatRowRange(row)}. ${row.text}`);
  return (rows[0]?.min === 1 ? lines : [dice, ...lines]).join('\n');
}
