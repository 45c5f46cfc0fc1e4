import { z } from 'zod';
import { createListSchema, validateData } from '../json.ts';

const MAX_ATTRIBUTE_COUNT = 50_000;

const attributeSchema = z.object({
  name: z.union([z.string(), z.number()]).transform(String),
  current: z.unknown().optional(),
  max: z.unknown().optional(),
});
type Attribute = z.infer<typeof attributeSchema>;

const identitySchema = z.object({
  name: z.string().nullish(),
  charactersheetname: z.string().nullish(),
});

const characterSchema = identitySchema.extend({
  /** Better20 nests the name here. */
  attributes: identitySchema.optional(),
  attribs: createListSchema(attributeSchema, MAX_ATTRIBUTE_COUNT),
});

/** A Roll20 character. An attribute that was left at the sheet's default is absent. */
export interface Sheet {
  name: string;
  /** Roll20's short name of the sheet template, or empty if the file omits it. */
  templateName: string;
  /** Keyed by lower-case name, since Roll20 ignores the case of attribute names. */
  attributes: ReadonlyMap<string, Attribute>;
}

/** The text of each field in one row of a repeating section. */
export type Row = ReadonlyMap<string, string>;

export function convertToText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

export function convertToNumber(value: unknown): number | undefined {
  const text = convertToText(value).replace('−', '-');
  return /^[+-]?\d{1,9}(?:\.\d+)?$/.test(text) ? Number(text) : undefined;
}

export function parseSheet(data: unknown): Sheet {
  const character = validateData(characterSchema, data, 'Roll20 character');
  const attributes = new Map<string, Attribute>();
  for (const attribute of character.attribs) {
    // Names can repeat. The first record that holds a value applies.
    const key = attribute.name.toLowerCase();
    const hasValue = (attribute.current ?? '') !== '' || (attribute.max ?? '') !== '';
    if (hasValue && !attributes.has(key)) attributes.set(key, attribute);
  }
  const { name, charactersheetname } = character.attributes ?? character;
  return { name: convertToText(name), templateName: convertToText(charactersheetname), attributes };
}

export function getText(sheet: Sheet, name: string): string {
  return convertToText(sheet.attributes.get(name)?.current);
}

export function findNumber(sheet: Sheet, name: string): number | undefined {
  return convertToNumber(sheet.attributes.get(name)?.current);
}

/** Returns a value that is not a number as text, so that validation reports it to the user. */
export function getNumberOrText(
  sheet: Sheet,
  name: string,
  defaultValue: number | '' = '',
): number | string {
  return findNumber(sheet, name) ?? (getText(sheet, name) || defaultValue);
}

/** Roll20 stores the input "hp_max" as the `max` of "hp". Some tools write it as its own record. */
export function findMaximum(sheet: Sheet, name: string): number | undefined {
  return convertToNumber(sheet.attributes.get(name)?.max) ?? findNumber(sheet, `${name}_max`);
}

export function hasAnyAttribute(sheet: Sheet, names: readonly string[]): boolean {
  return names.some((name) => sheet.attributes.has(name));
}

/** Lists the rows of a repeating section in the order in which the sheet shows them. */
export function listRows(sheet: Sheet, section: string): Row[] {
  const namePattern = new RegExp(`^repeating_${section}_([^_]+)_(.+)$`);
  const orderedIds = getText(sheet, `_reporder_repeating_${section}`)
    .toLowerCase()
    .split(',', MAX_ATTRIBUTE_COUNT);
  const rowsById = new Map(orderedIds.map((rowId) => [rowId, new Map<string, string>()]));

  for (const [name, { current }] of sheet.attributes) {
    const [, rowId, field] = namePattern.exec(name) ?? [];
    if (rowId === undefined || field === undefined) continue;
    const row = rowsById.get(rowId) ?? new Map<string, string>();
    rowsById.set(rowId, row.set(field, convertToText(current)));
  }
  return [...rowsById.values()].filter((row) => row.size > 0);
}
