import type { z } from 'zod';

/** The fields of a statblock that were read. Every other field is absent. */
export type Draft<Statblock extends { system: string }> = Partial<Statblock> & {
  system: Statblock['system'];
  /** The absent fields that every statblock of this system has. */
  unreadFields: (keyof Statblock)[];
  /** The passages of the source text that no field holds. */
  unreadText: string[];
};

/** What one passage of the source text says. */
export interface Reading<Statblock> {
  sourceText: string;
  /** Unvalidated values by field, or null if the passage was not understood. */
  values: Partial<Record<keyof Statblock, unknown>> | null;
}

/** Merges the `readings` that satisfy `partialSchema`, later ones over earlier ones. */
export function createDraft<Statblock extends { system: string }>(
  system: Statblock['system'],
  partialSchema: z.ZodType<Partial<Statblock>>,
  expectedFields: readonly (keyof Statblock)[],
  readings: readonly Reading<Statblock>[],
): Draft<Statblock> {
  const fields: Partial<Statblock> = {};
  const unreadText: string[] = [];
  for (const { sourceText, values } of readings) {
    const validValues = values && partialSchema.safeParse(values).data;
    if (validValues) Object.assign(fields, validValues);
    else if (sourceText !== '') unreadText.push(sourceText);
  }
  const unreadFields = expectedFields.filter((field) => !(field in fields));
  return { ...fields, system, unreadFields, unreadText };
}
