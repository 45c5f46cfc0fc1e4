import { z } from 'zod';
import { DND5E_ABILITIES, type Dnd5eAbility } from '../../../gameSystems/index.ts';
import { createListSchema } from '../json.ts';

const numberSchema = z.number().nullish();
const flagSchema = z.boolean().nullish();
const statListSchema = createListSchema(z.object({ id: z.number(), value: numberSchema }));

const modifierSchema = z.object({
  type: z.string().nullish(),
  subType: z.string().nullish(),
  value: numberSchema,
  statId: numberSchema,
  bonusTypes: createListSchema(z.number()),
  restriction: z.string().nullish(),
  dice: z.unknown().optional(),
  componentId: numberSchema,
  componentTypeId: numberSchema,
  availableToMulticlass: flagSchema,
  requiresAttunement: flagSchema,
});
export type Modifier = z.infer<typeof modifierSchema>;
const modifierListSchema = createListSchema(modifierSchema);

const classSchema = z.object({
  level: z.int().positive(),
  isStartingClass: flagSchema,
  definition: z.object({ name: z.string() }),
  classFeatures: createListSchema(
    z.object({ definition: z.object({ id: z.number(), requiredLevel: numberSchema }) }),
  ),
});
export type CharacterClass = z.infer<typeof classSchema>;

const itemSchema = z.object({
  id: numberSchema,
  equipped: flagSchema,
  isAttuned: flagSchema,
  definition: z.object({
    armorClass: numberSchema,
    armorTypeId: numberSchema,
    canEquip: flagSchema,
    canAttune: flagSchema,
    isConsumable: flagSchema,
    grantedModifiers: modifierListSchema,
  }),
});
export type Item = z.infer<typeof itemSchema>;

/** The parts of D&D Beyond's character object from which the totals on its sheet derive. */
export const characterSchema = z.object({
  name: z.string(),
  stats: statListSchema.refine((stats) => stats.length === DND5E_ABILITIES.length),
  bonusStats: statListSchema,
  overrideStats: statListSchema,
  baseHitPoints: z.number(),
  bonusHitPoints: numberSchema,
  overrideHitPoints: numberSchema,
  classes: createListSchema(classSchema).refine((classes) => classes.length > 0),
  optionalClassFeatures: createListSchema(z.object({ affectedClassFeatureId: numberSchema })),
  background: z
    .object({
      definition: z
        .object({ grantedFeats: createListSchema(z.object({ name: z.string() })) })
        .nullish(),
    })
    .nullish(),
  modifiers: z.object({
    race: modifierListSchema,
    class: modifierListSchema,
    background: modifierListSchema,
    feat: modifierListSchema,
  }),
  inventory: createListSchema(itemSchema),
  characterValues: createListSchema(
    z.object({
      typeId: z.number(),
      value: z.unknown().optional(),
      valueId: z.union([z.string(), z.number()]).nullish(),
    }),
  ),
});
export type Character = z.infer<typeof characterSchema>;

export function getStatId(ability: Dnd5eAbility): number {
  return DND5E_ABILITIES.indexOf(ability) + 1;
}
