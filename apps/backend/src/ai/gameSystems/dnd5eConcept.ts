import { DND5E_CHALLENGES, DND5E_DAMAGE_TYPES, DND5E_SIZES } from '@tableside/core/gameSystems';
import { z } from 'zod';
import { sentencesSchema, shortNameSchema } from '../modes/common.ts';

// prettier-ignore
const CREATURE_TYPES = [
  'Aberration', 'Beast', 'Celestial', 'Construct', 'Dragon', 'Elemental', 'Fey', 'Fiend', 'Giant',
  'Humanoid', 'Monstrosity', 'Ooze', 'Plant', 'Undead',
] as const;
// prettier-ignore
const ALIGNMENTS = [
  'unaligned', 'lawful good', 'neutral good', 'chaotic good', 'lawful neutral', 'neutral',
  'chaotic neutral', 'lawful evil', 'neutral evil', 'chaotic evil',
] as const;

const scoreSchema = z.int().min(1).max(30);

/** The choices that the model makes. It supplies no number that follows from another. */
export const dnd5eConceptSchema = z.object({
  name: shortNameSchema,
  size: z.enum(DND5E_SIZES),
  type: z.enum(CREATURE_TYPES),
  alignment: z.enum(ALIGNMENTS),
  challenge: z.enum(DND5E_CHALLENGES),
  abilities: z.object({
    str: scoreSchema,
    dex: scoreSchema,
    con: scoreSchema.min(8),
    int: scoreSchema,
    wis: scoreSchema,
    cha: scoreSchema,
  }),
  naturalArmorBonus: z.int().min(0).max(8),
  extraMovement: z.enum(['none', 'burrow', 'climb', 'fly', 'swim']),
  hasDarkvision: z.boolean(),
  languages: z.string().max(60),
  traits: z.array(z.object({ name: shortNameSchema, text: sentencesSchema })).max(3),
  attacks: z
    .array(
      z.object({
        name: shortNameSchema,
        range: z.enum(['Melee', 'Ranged']),
        damageType: z.enum(DND5E_DAMAGE_TYPES),
      }),
    )
    .min(1)
    .max(3),
  areaAttack: z
    .object({
      name: shortNameSchema,
      savingThrow: z.enum(['Strength', 'Dexterity', 'Constitution', 'Wisdom']),
      damageType: z.enum(DND5E_DAMAGE_TYPES),
    })
    .nullable()
    .describe('A breath weapon or a similar blast'),
});
export type Dnd5eConcept = z.infer<typeof dnd5eConceptSchema>;
