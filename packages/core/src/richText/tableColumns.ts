import { joinRuns, type TableBlock, type TableColumn, type TableRow } from './blocks.ts';
import { measureText } from './lineBreaks.ts';
import { CELL_PADDING } from './typography.ts';

const MAX_COLUMN_COUNT = 12;
/** A cell up to this width, in ems, asks for a single line. A longer word may be broken. */
const MAX_UNWRAPPED_WIDTH = 5;
const MAX_WORD_WIDTH = 10;

function measureColumn(rows: readonly TableRow[], columnIndex: number): TableColumn {
  let minWidth = 1;
  let maxWidth = 1;
  for (const { isHeader, cells } of rows) {
    const runs = cells[columnIndex] ?? [];
    const font = isHeader || runs.some((run) => run.isBold) ? 'bold' : 'regular';
    const text = joinRuns(runs);
    const width = measureText(text, font);
    maxWidth = Math.max(maxWidth, width);
    for (const word of width <= MAX_UNWRAPPED_WIDTH && !isHeader ? [text] : text.split(/\s/)) {
      minWidth = Math.max(minWidth, Math.min(MAX_WORD_WIDTH, measureText(word, font)));
    }
  }
  return { basis: minWidth + 2 * CELL_PADDING, grow: maxWidth - minWidth + 1 };
}

/** Pads `row` to `columnCount` cells, or joins its surplus cells into the last one. */
function resizeRow({ isHeader, cells }: TableRow, columnCount: number): TableRow {
  const leadingCells = Array.from({ length: columnCount - 1 }, (_, index) => cells[index] ?? []);
  const lastCell = cells
    .slice(columnCount - 1)
    .filter((runs) => runs.length > 0)
    .flatMap((runs, index) => (index === 0 ? runs : [{ text: ' ' }, ...runs]));
  return { isHeader, cells: [...leadingCells, lastCell] };
}

/** Gives every row the same number of cells, and sizes the columns by their content. */
export function createTableBlock(unevenRows: readonly TableRow[]): TableBlock {
  const maxCellCount = unevenRows.reduce((count, row) => Math.max(count, row.cells.length), 1);
  const columnCount = Math.min(MAX_COLUMN_COUNT, maxCellCount);
  const rows = unevenRows.map((row) => resizeRow(row, columnCount));
  const columns = Array.from({ length: columnCount }, (_, index) => measureColumn(rows, index));
  return { kind: 'table', columns, rows };
}

/** Returns the widths that flexbox gives `columns` in `tableWidth`. All lengths are in ems. */
export function getColumnWidths(columns: readonly TableColumn[], tableWidth: number): number[] {
  const totalBasis = columns.reduce((sum, column) => sum + column.basis, 0);
  const totalGrow = columns.reduce((sum, column) => sum + column.grow, 0);
  const freeWidth = tableWidth - totalBasis;
  return columns.map(
    ({ basis, grow }) =>
      basis + freeWidth * (freeWidth < 0 ? basis / totalBasis : grow / totalGrow),
  );
}
