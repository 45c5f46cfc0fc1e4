import { z } from 'zod';
import {
  DIFFICULTIES,
  DND5E_ABILITIES,
  dnd5eCharacterSchema,
  dnd5eStatblockSchema,
  pirateBorgCharacterSchema,
  pirateBorgStatblockSchema,
  statblockSchema,
} from '../gameSystems/index.ts';
import { lootDraftSchema } from '../loot/index.ts';
import { nameSchema } from '../validation/index.ts';

type ScannedShape<Shape extends Record<string, z.ZodType>> = {
  [Field in keyof Shape]: z.ZodOptional<z.ZodType<z.output<Shape[Field]> | undefined>>;
};

/** Makes every field of `shape` optional, and treats an invalid value as unread. */
function createScannedSchema<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
): z.ZodObject<ScannedShape<Shape>> {
  const fields = Object.entries(shape).map(([field, schema]) => [
    field,
    schema.optional().catch(undefined).optional(),
  ]);
  return z.object(Object.fromEntries(fields) as ScannedShape<Shape>);
}

const saveSchemas = DND5E_ABILITIES.map(
  (ability) => [ability, dnd5eCharacterSchema.shape.saves.valueType] as const,
);

export const scannedCharacterSchema = z.discriminatedUnion('system', [
  createScannedSchema(dnd5eCharacterSchema.shape).extend({
    kind: z.literal('character'),
    system: dnd5eCharacterSchema.shape.system,
    saves: createScannedSchema(Object.fromEntries(saveSchemas)).optional(),
  }),
  createScannedSchema(pirateBorgCharacterSchema.shape).extend({
    kind: z.literal('character'),
    system: pirateBorgCharacterSchema.shape.system,
    abilities: createScannedSchema(pirateBorgCharacterSchema.shape.abilities.shape).optional(),
  }),
]);

const monsterDraftSchema = z.discriminatedUnion('system', [
  dnd5eStatblockSchema.partial().extend({
    system: dnd5eStatblockSchema.shape.system,
    unreadFields: z.array(dnd5eStatblockSchema.keyof()),
    unreadText: z.array(z.string()),
  }),
  pirateBorgStatblockSchema.partial().extend({
    system: pirateBorgStatblockSchema.shape.system,
    unreadFields: z.array(pirateBorgStatblockSchema.keyof()),
    unreadText: z.array(z.string()),
  }),
]);

export const aiResultSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('rules'),
    answer: z.string(),
    citations: z.array(z.object({ entryId: z.string(), name: z.string() })),
  }),
  z.object({
    kind: z.literal('encounter'),
    name: nameSchema,
    description: z.string(),
    entries: z.array(z.object({ monsterId: z.string(), count: z.int().min(1) })).min(1),
    difficulty: z.enum(DIFFICULTIES),
  }),
  z.object({ kind: z.literal('monster'), statblock: statblockSchema }),
  z.object({
    kind: z.literal('loot'),
    items: z.array(lootDraftSchema.pick({ name: true, qty: true, value: true, notes: true })),
  }),
  z.object({ kind: z.literal('monsterDraft'), draft: monsterDraftSchema }),
  scannedCharacterSchema,
]);
export type AiResult = z.output<typeof aiResultSchema>;
export type ResultOfKind<Kind extends AiResult['kind']> = Extract<AiResult, { kind: Kind }>;

export const aiResponseSchema = aiResultSchema.and(z.object({ tokenBalance: z.int() }));
export type AiResponse = z.output<typeof aiResponseSchema>;
