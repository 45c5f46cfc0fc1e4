import type { RollRequest } from '../dice/index.ts';

/** A reference entry that a name in the text opens. */
export interface TextLink {
  kind: 'spell' | 'condition';
  id: string;
  name: string;
}

/** Text in one style. "\n" is a line break. `roll` and `link` are never serialised. */
export interface TextRun {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  roll?: RollRequest;
  link?: TextLink;
}

export type HeadingLevel = 1 | 2 | 3;

export type TextBlock = { runs: TextRun[] } & (
  | { kind: 'heading'; level: HeadingLevel }
  /** A tap anywhere on the paragraph makes its `roll`. */
  | { kind: 'paragraph'; roll?: RollRequest }
  | { kind: 'quote' }
  /** `number` is null in a bulleted list. A continuation has no marker. */
  | { kind: 'listItem'; depth: number; number: number | null; isContinuation?: boolean }
);
export type ListItemBlock = Extract<TextBlock, { kind: 'listItem' }>;

export interface TableRow {
  isHeader: boolean;
  cells: TextRun[][];
}

/** The flex values of a table column. `basis` is in ems. */
export interface TableColumn {
  basis: number;
  grow: number;
}

export interface TableBlock {
  kind: 'table';
  columns: TableColumn[];
  rows: TableRow[];
}

export interface Stat {
  label: string;
  value: string;
  /** Smaller text after the value, such as the score beside an ability modifier. */
  note?: string;
  roll?: RollRequest;
}

/** One row of large numerals under labels. Its HTML form is `<table class="stats">`. */
export interface StatsBlock {
  kind: 'stats';
  stats: Stat[];
}

export type RichTextBlock = TextBlock | TableBlock | StatsBlock;

export function joinRuns(runs: readonly TextRun[]): string {
  return runs.map((run) => run.text).join('');
}

export function listBlockRuns(block: RichTextBlock): TextRun[] {
  if (block.kind === 'stats') return [];
  return block.kind === 'table' ? block.rows.flatMap(({ cells }) => cells.flat()) : block.runs;
}

/** Replaces each run in `blocks`, except those of headings, with the result of `splitRun`. */
export function splitBlockRuns(
  blocks: readonly RichTextBlock[],
  splitRun: (run: TextRun) => TextRun[],
): RichTextBlock[] {
  return blocks.map((block) => {
    if (block.kind === 'stats' || block.kind === 'heading') return block;
    if (block.kind !== 'table') return { ...block, runs: block.runs.flatMap(splitRun) };
    const rows = block.rows.map((row) => ({
      ...row,
      cells: row.cells.map((runs) => runs.flatMap(splitRun)),
    }));
    return { ...block, rows };
  });
}
