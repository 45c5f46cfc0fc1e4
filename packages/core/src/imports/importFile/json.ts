import { z } from 'zod';
import { ImportFileError } from './importFileError.ts';

const MAX_NESTING_DEPTH = 64;
const MAX_LIST_LENGTH = 2000;

/** Runs before `JSON.parse`, which overflows the stack on deep nesting in Hermes. */
function exceedsNestingDepth(text: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length && depth <= MAX_NESTING_DEPTH; index += 1) {
    const character = text[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '{' || character === '[') depth += 1;
    else if (character === '}' || character === ']') depth -= 1;
  }
  return depth > MAX_NESTING_DEPTH;
}

export function parseJson(text: string): unknown {
  // trim() also removes a byte-order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new ImportFileError('The file is empty.');
  if (exceedsNestingDepth(trimmedText)) {
    throw new ImportFileError(`Its data is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
  }
  try {
    return JSON.parse(trimmedText);
  } catch {
    throw new ImportFileError(
      /^\{\s*"/.test(trimmedText)
        ? 'The file is damaged or cut short. Export it again.'
        : 'It isn’t a JSON file in UTF-8.',
    );
  }
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Creates the schema of a list that the services write as null, or omit, when it is empty. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength = MAX_LIST_LENGTH,
): z.ZodType<Item[]> {
  // The length is checked first, so that the items of an overlong list are never validated.
  return z
    .array(z.unknown())
    .max(maxLength)
    .pipe(z.array(itemSchema))
    .nullish()
    .transform((items) => items ?? []);
}

/** Throws an `ImportFileError` that names `sourceName` and the first field that fails `schema`. */
export function validateData<Data>(
  schema: z.ZodType<Data>,
  data: unknown,
  sourceName: string,
): Data {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fault = issue?.code === 'too_big' ? 'is too long' : 'is missing or damaged';
  throw new ImportFileError(
    `It looks like a ${sourceName}, but “${issue?.path.join('.')}” ${fault}.`,
  );
}
