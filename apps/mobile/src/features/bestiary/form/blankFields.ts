import type { Statblock } from '@tableside/core/gameSystems';

/** Returns what an empty input holds in place of `value`. */
function createBlankValue(value: unknown): unknown {
  if (typeof value === 'string') return '';
  if (Array.isArray(value)) return [];
  if (typeof value !== 'object' || value === null) return null;
  return Object.fromEntries(Object.keys(value).map((key) => [key, null]));
}

/** Returns form values in which the inputs of `fields` are empty, so that no default is saved. */
export function blankFields(statblock: Statblock, fields: readonly string[]): Statblock {
  const blankEntries = Object.entries<unknown>(statblock)
    .filter(([field]) => fields.includes(field))
    .map(([field, value]) => [field, createBlankValue(value)] as const);
  return { ...statblock, ...Object.fromEntries(blankEntries) };
}
