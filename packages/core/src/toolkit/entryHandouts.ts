import type { DocumentHandout } from '../handouts/index.ts';
import { convertTextToHtml, escapeHtml } from '../richText/index.ts';
import type { DocumentEntry, GeneratorEntry, TableEntry } from './entry.ts';
import { getPartText, type GeneratorResult, type RolledPart } from './generator.ts';
import type { TableRoll } from './rollTable.ts';

const STAT_LABEL_LENGTH = 3;

export function createEntryHandout({ name, content }: DocumentEntry): DocumentHandout {
  return { kind: 'document', title: name, html: content };
}

/** Holds the rolled row alone. */
export function createTableHandout({ name }: TableEntry, { row }: TableRoll): DocumentHandout {
  return { kind: 'document', title: name, html: convertTextToHtml(row.text) };
}

/** The parts of a result, by where they are shown. Each part is in one group. */
export interface PartGroups {
  namePart: RolledPart | undefined;
  numericParts: RolledPart[];
  textParts: RolledPart[];
  secretParts: RolledPart[];
}

export function groupParts({ parts }: GeneratorResult): PartGroups {
  const publicParts = parts.filter(({ isSecret }) => !isSecret);
  const namePart = publicParts.find(({ label }) => label === 'Name');
  return {
    namePart,
    numericParts: publicParts.filter(({ isNumeric }) => isNumeric),
    textParts: publicParts.filter((part) => part !== namePart && !part.isNumeric),
    secretParts: parts.filter(({ isSecret }) => isSecret),
  };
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
