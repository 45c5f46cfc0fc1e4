import { z } from 'zod';
import { artSchema } from '../art/index.ts';
import { encounterDraftSchema } from '../encounters/index.ts';
import { characterSheetSchema, GAME_SYSTEM_IDS, statblockSchema } from '../gameSystems/index.ts';
import { imagePathSchema } from '../images/index.ts';
import { lootDraftSchema } from '../loot/index.ts';
import { characterDraftSchema, hpSchema } from '../party/index.ts';
import { nameSchema } from '../validation/index.ts';
import { canvasElementSchema } from './canvasElementSchema.ts';
import { combatSchema, logSchema, partyChangesSchema } from './combatSchemas.ts';

/** Returns a schema for the text of a JSON column whose value satisfies `valueSchema`. */
function createJsonSchema(valueSchema: z.ZodType): z.ZodType {
  return z.string().refine((text) => {
    try {
      return valueSchema.safeParse(JSON.parse(text)).success;
    } catch {
      return false;
    }
  });
}

const artColumn = createJsonSchema(artSchema);
const systemColumn = z.enum(GAME_SYSTEM_IDS);
const stringListColumn = createJsonSchema(z.array(z.string()));

const rollTableSchema = z.object({
  dice: z.string(),
  rows: z.array(z.object({ min: z.int(), max: z.int(), text: z.string() })),
});

/** What an imported value must satisfy beyond its SQL type, by table and column name. */
export const COLUMN_SCHEMAS: Record<string, Record<string, z.ZodType>> = {
  campaigns: { name: nameSchema, system: systemColumn, cover: artColumn },
  canvas_elements: { element: createJsonSchema(canvasElementSchema) },
  characters: {
    sheet: createJsonSchema(characterSheetSchema),
    art: artColumn,
    hp: hpSchema,
    conditions: stringListColumn,
    source: characterDraftSchema.shape.source,
  },
  combat_revisions: {
    log: createJsonSchema(logSchema),
    party_changes: createJsonSchema(partyChangesSchema),
    combat: createJsonSchema(combatSchema).nullable(),
  },
  custom_monsters: {
    system: systemColumn,
    art: artColumn,
    statblock: createJsonSchema(statblockSchema),
  },
  custom_roll_tables: { content: createJsonSchema(rollTableSchema) },
  encounters: {
    entries: createJsonSchema(encounterDraftSchema.shape.entries),
    absent_character_ids: stringListColumn,
  },
  loot_items: { qty: lootDraftSchema.shape.qty, source: lootDraftSchema.shape.source },
  monster_pictures: { image_path: imagePathSchema },
  npcs: { art: artColumn },
};

/** Names the first value of `rows` that does not satisfy `shape`, or returns null. */
export function describeInvalidRow(
  tableName: string,
  rows: readonly unknown[],
  shape: z.ZodRawShape,
): string | null {
  const rowSchema = z.object(shape);
  for (const [index, row] of rows.entries()) {
    const issue = rowSchema.safeParse(row).error?.issues[0];
    if (issue === undefined) continue;
    return `record ${index + 1} of ${tableName} has an invalid ${String(issue.path[0] ?? 'value')}`;
  }
  return null;
}
