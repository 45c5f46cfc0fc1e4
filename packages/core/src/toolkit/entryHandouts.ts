import type { DocumentHandout } from '../handouts/index.ts';
import { convertTextToHtml, escapeHtml } from '../richText/index.ts';
import type { DocumentEntry, GeneratorEntry, TableEntry } from './entry.ts';
import { getPartText, type GeneratorResult, type RolledPart } from './generator.ts';
import { groupParts } from './partGroups.ts';
import type { TableRoll } from './rollTable.ts';

const STAT_LABEL_LENGTH = 3;

export function createEntryHandout({ name, content }: DocumentEntry): DocumentHandout {
  return { kind: 'document', title: name, html: content };
}

/** Holds the table's name and the rolled row, and no other row. */
export function createTableHandout({ name }: TableEntry, { row }: TableRoll): DocumentHandout {
  return { kind: 'document', title: name, html: convertTextToHtml(row.text) };
}

function formatField(label: string, text: string): string {
  return `<p><b>${escapeHtml(label)}:</b> ${escapeHtml(text)}</p>`;
}

function formatStats(result: GeneratorResult, parts: readonly RolledPart[]): string {
  if (parts.length === 0) return '';
  const labels = parts.map(
    ({ label }) => `<th>${escapeHtml(label.slice(0, STAT_LABEL_LENGTH))}</th>`,
  );
  const values = parts.map(({ label }) => `<td>${escapeHtml(getPartText(result, label))}</td>`);
  return `<table class="stats"><tr>${labels.join('')}</tr><tr>${values.join('')}</tr></table>`;
}

/** Returns "Weather" for the weather generator. */
export function getGeneratorSubject({ name }: GeneratorEntry): string {
  return name.replace(/ generator$/, '');
}

/** Omits the secret parts of `result`. */
export function createGeneratorHandout(
  entry: GeneratorEntry,
  result: GeneratorResult,
): DocumentHandout {
  const { variants } = entry.content;
  const { namePart, numericParts, textParts } = groupParts(result);
  const blocks = [
    variants?.isRolled
      ? formatField(variants.label, variants.names[result.variantIndex] ?? '')
      : '',
    formatStats(result, numericParts),
    ...textParts.map(({ label }) => formatField(label, getPartText(result, label))),
  ];
  const title = namePart?.text ?? getGeneratorSubject(entry);
  return { kind: 'document', title, html: blocks.join('') };
}
