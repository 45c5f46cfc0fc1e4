import type { RichTextBlock, TableBlock, TableRow, TextBlock } from './blocks.ts';
import { splitLines } from './lineBreaks.ts';
import { getColumnWidths } from './tableColumns.ts';
import { CELL_PADDING, TITLE_LINE_HEIGHT, type Typography } from './typography.ts';

/** The fewest lines of a paragraph that stay at the bottom of a column. */
const MIN_LEADING_LINE_COUNT = 2;
const MAX_UNSPLIT_LINE_COUNT = 3;
const MAX_REPEATED_HEADER_LINE_COUNT = 3;

export interface ColumnBox {
  width: number;
  height: number;
  typography: Typography;
}

/** The unused part of a column. If `isWholeColumn`, at least a part of any block is placed in it. */
interface FreeSpace extends ColumnBox {
  isWholeColumn: boolean;
}

interface Placement<Block> {
  head: Block;
  tail: Block | null;
  height: number;
}

function getIndentLevel(block: TextBlock): number {
  if (block.kind === 'listItem') return block.depth + 1;
  return block.kind === 'quote' ? 1 : 0;
}

function layOutText(block: TextBlock, space: FreeSpace): Placement<TextBlock> | null {
  const { typography } = space;
  const isHeading = block.kind === 'heading';
  const fontSize = isHeading ? typography.headingFontSizes[block.level] : typography.fontSize;
  const lineHeight = isHeading ? fontSize * TITLE_LINE_HEIGHT : typography.lineHeight;
  const ruleHeight = isHeading ? typography.ruleHeight : 0;
  const width = (space.width - getIndentLevel(block) * typography.indent) / fontSize;
  const font = isHeading ? 'title' : 'regular';

  const maxLineCount = Math.floor((space.height - ruleHeight) / lineHeight);
  const { head, tail, lineCount } = splitLines(block.runs, width, font, maxLineCount);
  const height = lineCount * lineHeight + ruleHeight;
  if (tail.length === 0 && maxLineCount > 0) return { head: block, tail: null, height };

  const isShort = splitLines(block.runs, width, font, MAX_UNSPLIT_LINE_COUNT).tail.length === 0;
  const canSplit = !isShort && maxLineCount >= MIN_LEADING_LINE_COUNT;
  if (!canSplit && !space.isWholeColumn) return null;

  const continuation = block.kind === 'listItem' ? { ...block, isContinuation: true } : block;
  return { head: { ...block, runs: head }, tail: { ...continuation, runs: tail }, height };
}

function layOutRow(
  { isHeader, cells }: TableRow,
  columnWidths: readonly number[],
  maxLineCount: number,
  { lineHeight, rowPadding }: Typography,
): Placement<TableRow> {
  const font = isHeader ? 'bold' : 'regular';
  const splits = columnWidths.map((width, index) =>
    splitLines(cells[index] ?? [], width - 2 * CELL_PADDING, font, maxLineCount),
  );
  const isSplit = splits.some(({ tail }) => tail.length > 0);
  return {
    head: { isHeader, cells: splits.map(({ head }) => head) },
    tail: isSplit ? { isHeader, cells: splits.map(({ tail }) => tail) } : null,
    height: Math.max(...splits.map(({ lineCount }) => lineCount)) * lineHeight + 2 * rowPadding,
  };
}

/** Splits between rows and repeats the header. It splits a row only if no column can hold it. */
function layOutTable(table: TableBlock, space: FreeSpace): Placement<TableBlock> | null {
  const { typography } = space;
  const columnWidths = getColumnWidths(table.columns, space.width / typography.fontSize);
  const repeatedRows = table.rows
    .slice(0, 1)
    .filter((row) => row.isHeader)
    .filter(
      (row) => !layOutRow(row, columnWidths, MAX_REPEATED_HEADER_LINE_COUNT, typography).tail,
    );

  let height = 0;
  for (const [index, row] of table.rows.entries()) {
    const textHeight = space.height - height - 2 * typography.rowPadding;
    const maxLineCount = Math.floor(textHeight / typography.lineHeight);
    const placement = layOutRow(row, columnWidths, maxLineCount, typography);
    if (placement.tail === null && maxLineCount > 0) {
      height += placement.height;
      continue;
    }

    const headRows = table.rows.slice(0, index);
    const tailRows = table.rows.slice(index);
    if (index <= repeatedRows.length) {
      if (!space.isWholeColumn || placement.tail === null) return null;
      headRows.push(placement.head);
      tailRows[0] = placement.tail;
      height += placement.height;
    }
    const tail = { ...table, rows: [...repeatedRows, ...tailRows] };
    return { head: { ...table, rows: headRows }, tail, height };
  }
  return { head: table, tail: null, height };
}

function layOutBlock(block: RichTextBlock, space: FreeSpace): Placement<RichTextBlock> | null {
  if (block.kind === 'table') return layOutTable(block, space);
  if (block.kind !== 'stats') return layOutText(block, space);

  const { statRowHeight, ruleHeight, blockGap } = space.typography;
  const height = statRowHeight + 2 * (ruleHeight + blockGap);
  return height <= space.height ? { head: block, tail: null, height } : null;
}

export interface TextColumn {
  blocks: RichTextBlock[];
  /** An upper bound for the rendered height of `blocks`. */
  height: number;
}

/** Fills one column from the end of `pendingBlocks`, and leaves there what does not fit. */
function fillColumn(pendingBlocks: RichTextBlock[], box: ColumnBox): TextColumn {
  const column: TextColumn = { blocks: [], height: 0 };
  for (let block = pendingBlocks.at(-1); block; block = pendingBlocks.at(-1)) {
    const isWholeColumn = column.blocks.length === 0;
    const top = isWholeColumn ? 0 : column.height + box.typography.blockGap;
    const placement = layOutBlock(block, { ...box, height: box.height - top, isWholeColumn });
    if (placement === null) break;

    pendingBlocks.pop();
    column.blocks.push(placement.head);
    column.height = top + placement.height;
    if (placement.tail) {
      pendingBlocks.push(placement.tail);
      return column;
    }
  }

  // A heading moves to the next column with the text that it introduces.
  const endsWithHeading = column.blocks.length > 1 && column.blocks.at(-1)?.kind === 'heading';
  if (endsWithHeading && pendingBlocks.length > 0) pendingBlocks.push(...column.blocks.splice(-1));
  return column;
}

/**
 * Distributes `blocks` over columns of the size of `box`. It uses font metrics and no renderer, so
 * every device computes the same columns.
 */
export function flowColumns(blocks: readonly RichTextBlock[], box: ColumnBox): TextColumn[] {
  const pendingBlocks = [...blocks].reverse();
  const columns: TextColumn[] = [];
  while (pendingBlocks.length > 0) {
    const column = fillColumn(pendingBlocks, box);
    if (column.blocks.length === 0) throw new RangeError(`box.height ${box.height} holds no block`);
    columns.push(column);
  }
  return columns;
}
