import { getDiceRange, parseDiceExpression } from '@tableside/core/dice';
import type {
  EntryIcon,
  Generator,
  GeneratorPart,
  GeneratorRow,
  PartAttributes,
  RollTable,
} from '@tableside/core/toolkit';
import type { EntrySource } from './sources.ts';

/** `span` is the number of consecutive totals that select the row. It defaults to 1. */
export type RowSource = Omit<GeneratorRow, 'min' | 'max'> & { span?: number };

/** A string holds one row on each line. */
export type RowsSource = string | readonly RowSource[];

export function splitLines(text: string): string[] {
  return text.trim().split(/\s*\n\s*/);
}

/** Splits each line of `text` at " | ". */
export function splitCells(text: string): string[][] {
  return splitLines(text).map((line) => line.split(' | '));
}

/** Numbers the rows from the lowest total of `dice`, which defaults to one die that fits them. */
export function createTable(source: RowsSource, dice?: string): RollTable<GeneratorRow> {
  const sourceRows: readonly RowSource[] =
    typeof source === 'string' ? splitLines(source).map((text) => ({ text })) : source;
  let max = dice === undefined ? 0 : getDiceRange(parseDiceExpression(dice)).min - 1;
  const rows = sourceRows.map(({ span = 1, ...row }) => {
    max += span;
    return { ...row, min: max - span + 1, max };
  });
  return { dice: dice ?? `d${max}`, rows };
}

/** Returns the rows of a table whose only result is `template`. The smallest die has two sides. */
export function createTemplateRows(template: string): RowSource[] {
  return [{ text: template, span: 2 }];
}

/** Returns a template that picks one of `options`, which commas or line breaks separate. */
export function createChoice(options: string): string {
  return `{${options.trim().replace(/\s*[,\n]\s*/g, '|')}}`;
}

interface TableSource {
  name: string;
  icon: EntryIcon;
  dice: string;
  rows: RowsSource;
}

export function defineTables(topic: string, tables: readonly TableSource[]): EntrySource[] {
  return tables.map(({ name, icon, dice, rows }) => ({
    kind: 'table',
    name,
    summary: `${dice} table`,
    icon,
    facets: { Topic: [topic] },
    keywords: `table ${topic}`,
    content: createTable(rows, dice),
  }));
}

type PartOptions = Omit<PartAttributes, 'label'>;

export function definePart(label: string, rows: RowsSource, options?: PartOptions): GeneratorPart {
  return defineVariantPart(label, [rows], options);
}

/** `variantRows` has the order of the generator's variant names. */
export function defineVariantPart(
  label: string,
  variantRows: readonly RowsSource[],
  options?: PartOptions,
): GeneratorPart {
  return { label, ...options, tables: variantRows.map((rows) => createTable(rows)) };
}

interface GeneratorSource extends Partial<Generator> {
  key: string;
  name: string;
  summary: string;
  icon: EntryIcon;
  parts: Generator['parts'];
}

export function defineGenerator(source: GeneratorSource): EntrySource {
  const { variants = null, parts, ...fields } = source;
  return {
    ...fields,
    kind: 'generator',
    facets: {},
    keywords: ['random generator', source.summary, ...(variants?.names ?? [])].join(' '),
    content: { variants, parts },
  };
}
