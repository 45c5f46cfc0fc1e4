import { z } from 'zod';

/** Returns a schema for the text of a JSON column whose value satisfies `valueSchema`. */
export function createJsonSchema(valueSchema: z.ZodType): z.ZodType {
  return z.string().refine((text) => {
    try {
      return valueSchema.safeParse(JSON.parse(text)).success;
    } catch {
      return false;
    }
  });
}
