import type { CharacterSheet } from '../gameSystems/index.ts';

type PartialFields<Value> = Value extends object
  ? { [Key in keyof Value]?: PartialFields<Value[Key]> | null }
  : Value;

/** What a scan or an import could read. A field that is null or missing was not read. */
export type PartialCharacterSheet = PartialFields<CharacterSheet>;

export interface CompletedSheet {
  sheet: CharacterSheet;
  /** The dotted paths of the fields that hold a default value. */
  unreadPaths: string[];
}

type Fields = Record<string, unknown>;

/** Takes the fields that `partialSheet` lacks, and always `system`, from `defaultSheet`. */
export function completeSheet(
  defaultSheet: CharacterSheet,
  partialSheet: PartialCharacterSheet,
): CompletedSheet {
  const unreadPaths: string[] = [];

  function mergeFields(defaultFields: Fields, readFields: Fields, pathPrefix: string): Fields {
    const fields: Fields = {};
    for (const [key, defaultValue] of Object.entries(defaultFields)) {
      const readValue = readFields[key] ?? null;
      if (typeof defaultValue === 'object') {
        const nestedFields = (readValue ?? {}) as Fields;
        fields[key] = mergeFields(defaultValue as Fields, nestedFields, `${pathPrefix}${key}.`);
      } else {
        if (readValue === null) unreadPaths.push(pathPrefix + key);
        fields[key] = readValue ?? defaultValue;
      }
    }
    return fields;
  }

  const sheet = mergeFields(defaultSheet, { ...partialSheet, system: defaultSheet.system }, '');
  return { sheet: sheet as CharacterSheet, unreadPaths };
}
