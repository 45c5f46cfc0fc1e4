import type { z } from 'zod';

/** The fields of a statblock or character sheet that were read. Every other field is absent. */
export type Draft<Fields extends { system: string }> = Partial<Fields> & {
  system: Fields['system'];
  /** The absent fields that every record of this system has. */
  unreadFields: (keyof Fields)[];
  /** The passages of the source text that no field holds. */
  unreadText: string[];
};

/** What one passage of the source text says. */
export interface Reading<Fields> {
  sourceText: string;
  /** Unvalidated values by field, or null if the passage was not understood. */
  values: Partial<Record<keyof Fields, unknown>> | null;
}

function formatValue(value: unknown): string {
  if (typeof value !== 'object' || value === null) return String(value);
  return Object.entries(value)
    .map(([key, item]) =>
      Array.isArray(value) ? formatValue(item) : `${key} ${formatValue(item)}`,
    )
    .join(', ');
}

/** Creates the reading of one field of a file. An undefined or empty `value` leaves it unread. */
export function readField<Fields>(
  label: string,
  field: keyof Fields,
  value: unknown,
): Reading<Fields> {
  if (value === undefined || value === '') return { sourceText: '', values: null };
  const values: Reading<Fields>['values'] = {};
  const isName = field === 'name' && typeof value === 'string';
  values[field] = isName ? value.replace(/[\s\0]+/g, ' ') : value;
  return { sourceText: `${label}: ${formatValue(value)}`, values };
}

/** Returns `values`, with each of its lists appended to the same list in `fields`. */
function appendLists(fields: Record<string, unknown>, values: object): object {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => {
      const earlierValue = fields[field];
      return [field, Array.isArray(earlierValue) ? earlierValue.concat(value) : value];
    }),
  );
}

/** Merges the `readings` that satisfy `partialSchema`. Later ones extend lists and replace the rest. */
export function createDraft<Fields extends { system: string }>(
  system: Fields['system'],
  partialSchema: z.ZodType<Partial<Fields>>,
  expectedFields: readonly (keyof Fields)[],
  readings: readonly Reading<Fields>[],
): Draft<Fields> {
  const fields: Partial<Fields> = {};
  const unreadText: string[] = [];
  for (const { sourceText, values } of readings) {
    const validValues = values && partialSchema.safeParse(appendLists(fields, values)).data;
    if (validValues) Object.assign(fields, validValues);
    else if (sourceText !== '') unreadText.push(sourceText);
  }
  const unreadFields = expectedFields.filter((field) => !(field in fields));
  return { ...fields, system, unreadFields, unreadText };
}
