import { z } from 'zod';
import { tryParseDiceExpression } from '../../dice/index.ts';
import {
  createIntegerSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  maxHpSchema,
  nameSchema,
} from '../../validation/index.ts';
import { DND5E_ABILITIES, getAbilityModifier, type Dnd5eAbility } from './abilities.ts';
import { DND5E_CHALLENGES } from './challenge.ts';

const MAX_FEATURE_NAME_LENGTH = 100;
const MAX_FEATURE_TEXT_LENGTH = 5000;
export const MAX_FEATURE_COUNT = 50;
const MAX_LINE_LENGTH = 500;

export const DND5E_SIZES = ['Tiny', 'Small', 'Medium', 'Large', 'Huge', 'Gargantuan'] as const;
export type Dnd5eSize = (typeof DND5E_SIZES)[number];

/** The statblock fields that hold features, in the order in which a statblock prints them. */
export const DND5E_FEATURE_SECTIONS = [
  { field: 'traits', title: 'Traits' },
  { field: 'spellcasting', title: 'Spellcasting' },
  { field: 'actions', title: 'Actions' },
  { field: 'bonusActions', title: 'Bonus Actions' },
  { field: 'reactions', title: 'Reactions' },
  { field: 'legendaryActions', title: 'Legendary Actions' },
] as const;
export type Dnd5eFeatureField = (typeof DND5E_FEATURE_SECTIONS)[number]['field'];

/** A trait or action as printed. Usage limits are part of `name`: "Fire Breath (Recharge 5–6)". */
export const dnd5eFeatureSchema = z.object({
  name: createTextSchema(MAX_FEATURE_NAME_LENGTH).min(1, 'Enter a name'),
  text: createTextSchema(MAX_FEATURE_TEXT_LENGTH),
});
export type Dnd5eFeature = z.infer<typeof dnd5eFeatureSchema>;

const featureListSchema = z
  .array(dnd5eFeatureSchema)
  .max(MAX_FEATURE_COUNT, `Use ${MAX_FEATURE_COUNT} entries or fewer`);
const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
const lineSchema = createTextSchema(MAX_LINE_LENGTH);
const modifierSchema = createIntegerSchema(-10, 30);

export const dnd5eStatblockSchema = z.object({
  system: z.literal('dnd5e'),
  name: nameSchema,
  size: z.enum(DND5E_SIZES),
  /** The creature type alone, capitalised: "Humanoid". */
  type: shortTextSchema,
  /** The tags that follow the type in parentheses: "goblinoid". */
  subtype: shortTextSchema,
  alignment: shortTextSchema,
  challenge: z.enum(DND5E_CHALLENGES, 'Enter 0, 1/8, 1/4, 1/2 or a whole number up to 30'),
  xp: createIntegerSchema(0, 999_999),
  hp: maxHpSchema,
  /** A dice expression, or empty if `hp` is never rolled. */
  hitDice: shortTextSchema.refine(
    (text) => text === '' || tryParseDiceExpression(text) !== null,
    'Enter dice such as 2d8 + 2',
  ),
  ac: createIntegerSchema(1, 40),
  acNote: lineSchema,
  initMod: modifierSchema,
  speed: lineSchema,
  abilities: z.record(z.enum(DND5E_ABILITIES), createIntegerSchema(1, 30)),
  /** Only the listed saving throws. `getSaveModifier` supplies the others. */
  saves: z.partialRecord(z.enum(DND5E_ABILITIES), modifierSchema),
  skills: lineSchema,
  vulnerabilities: lineSchema,
  resistances: lineSchema,
  immunities: lineSchema,
  conditionImmunities: lineSchema,
  senses: lineSchema,
  languages: lineSchema,
  traits: featureListSchema,
  spellcasting: featureListSchema,
  actions: featureListSchema,
  bonusActions: featureListSchema,
  reactions: featureListSchema,
  legendaryActions: featureListSchema,
  legendaryActionCount: createIntegerSchema(0, 10),
});
export type Dnd5eStatblock = z.infer<typeof dnd5eStatblockSchema>;

export const EMPTY_DND5E_STATBLOCK: Dnd5eStatblock = {
  system: 'dnd5e',
  name: '',
  size: 'Medium',
  type: '',
  subtype: '',
  alignment: '',
  challenge: '0',
  xp: 10,
  hp: 10,
  hitDice: '',
  ac: 10,
  acNote: '',
  initMod: 0,
  speed: '',
  abilities: { str: 10, dex: 10, con: 10, int: 10, wis: 10, cha: 10 },
  saves: {},
  skills: '',
  vulnerabilities: '',
  resistances: '',
  immunities: '',
  conditionImmunities: '',
  senses: '',
  languages: '',
  traits: [],
  spellcasting: [],
  actions: [],
  bonusActions: [],
  reactions: [],
  legendaryActions: [],
  legendaryActionCount: 0,
};

export function getSaveModifier(
  { abilities, saves }: Pick<Dnd5eStatblock, 'abilities' | 'saves'>,
  ability: Dnd5eAbility,
): number {
  return saves[ability] ?? getAbilityModifier(abilities[ability]);
}

/** Tells whether a trait belongs in a statblock's `spellcasting` field instead of `traits`. */
export function isSpellcastingTrait({ name }: Dnd5eFeature): boolean {
  return /spellcasting/i.test(name);
}
