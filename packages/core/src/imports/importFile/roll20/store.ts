import { z } from 'zod';
import { getAbilityModifier } from '../../../gameSystems/index.ts';
import { sumValues } from '../../../math/index.ts';
import {
  ABILITY_NAMES,
  DEFAULT_ABILITY_SCORE,
  findAbility,
  getMaximum,
  mapAbilities,
  type AbilityValues,
} from '../dnd5eRules.ts';
import { parseJson, validateData } from '../json.ts';
import { convertToNumber, convertToText, findNumber, type Sheet } from './sheet.ts';

const MAX_INTEGRANT_COUNT = 10_000;
const PROFICIENCY_MULTIPLIERS = new Map([
  ['Half Proficient', 0.5],
  ['Proficient', 1],
  ['Expertise', 2],
]);

// Integrants of different types use one key for different data, so a mismatch reads as absent.
const textSchema = z.unknown().optional().transform(convertToText);
const numberSchema = z.unknown().optional().transform(convertToNumber);

function createGroupSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.infer<z.ZodObject<Shape>> | undefined> {
  return z.object(shape).optional().catch(undefined);
}

const integrantSchema = z.object({
  type: textSchema,
  name: textSchema,
  description: textSchema,
  _enabled: z.boolean().nullish(),
  parentDisabled: z.boolean().nullish(),
  parentID: textSchema,
  arrayPosition: numberSchema,
  calculation: textSchema,
  valueFormula: createGroupSchema({ flatValue: numberSchema }),
  ability: textSchema,
  hitpointType: textSchema,
  proficiency: textSchema,
  proficiencyLevel: textSchema,
  defense: textSchema,
  damage: textSchema,
  condition: textSchema,
  actionType: textSchema,
  attack: createGroupSchema({
    type: textSchema,
    abilityBonus: textSchema,
    proficiencyLevel: textSchema,
    bonus: numberSchema,
  }),
  range: textSchema,
  damageType: textSchema,
  diceCount: numberSchema,
  _diceCount: numberSchema,
  diceSize: textSchema,
  _bonus: numberSchema,
});

/** One record of the 2024 sheet: a score, a proficiency, an attack, a class level and so on. */
export type Integrant = z.infer<typeof integrantSchema> & { id: string };

const storeSchema = z.object({
  integrants: z.object({
    integrants: z
      .record(z.string(), z.unknown())
      .refine((integrants) => Object.keys(integrants).length <= MAX_INTEGRANT_COUNT)
      .pipe(z.record(z.string(), integrantSchema)),
  }),
  about: createGroupSchema({
    characteristics: createGroupSchema({
      size: textSchema,
      creatureType: textSchema,
      alignment: textSchema,
    }),
  }),
  npc: createGroupSchema({
    challengeRating: textSchema,
    acNotes: textSchema,
    rollHP: textSchema,
    initiativeModOverride: numberSchema,
    legendaryActionCount: numberSchema,
  }),
});
const storeAttributeSchema = z.object({ store: storeSchema });

/** The attribute in which the 2024 sheet keeps a whole character. */
export interface Store extends Omit<z.infer<typeof storeSchema>, 'integrants'> {
  /** The enabled integrants, in the sheet's order. */
  integrants: Integrant[];
  scores: AbilityValues;
}

function listValues(integrants: readonly Integrant[], calculation: string): number[] {
  return integrants
    .filter((integrant) => integrant.calculation === calculation)
    .flatMap(({ valueFormula }) => valueFormula?.flatValue ?? []);
}

/** Returns the value that was typed in to replace the sheet's calculation. */
export function findFixedValue(integrants: readonly Integrant[]): number | undefined {
  return listValues(integrants, 'Set Value').at(-1);
}

export function findTotal(integrants: readonly Integrant[]): number | undefined {
  const bases = listValues(integrants, 'Set Base');
  const total = getMaximum(bases, 0) + sumValues(listValues(integrants, 'Modify'));
  return findFixedValue(integrants) ?? (bases.length > 0 ? total : undefined);
}

export function parseStore(sheet: Sheet): Store {
  const value = sheet.attributes.get('store')?.current;
  const { store } = validateData(
    storeAttributeSchema,
    { store: typeof value === 'string' ? parseJson(value) : value },
    'Roll20 character',
  );

  const integrants = Object.entries(store.integrants.integrants)
    .map(([id, integrant]) => ({ ...integrant, id }))
    .filter((integrant) => integrant._enabled !== false && !integrant.parentDisabled)
    .sort((first, second) => (first.arrayPosition ?? 0) - (second.arrayPosition ?? 0));
  const scores = mapAbilities((ability) => {
    const parts = integrants.filter(
      (part) => part.type === 'Ability Score' && findAbility(part.ability) === ability,
    );
    return findTotal(parts) ?? findNumber(sheet, ABILITY_NAMES[ability]) ?? DEFAULT_ABILITY_SCORE;
  });
  return { ...store, integrants, scores };
}

export function listIntegrants(store: Store, ...types: string[]): Integrant[] {
  return store.integrants.filter(({ type }) => types.includes(type));
}

export function listMaxHpIntegrants(store: Store): Integrant[] {
  return listIntegrants(store, 'Hit Points').filter(
    ({ hitpointType }) => hitpointType !== 'Temporary',
  );
}

/** Returns the ability modifier behind the ability or skill called `name`, or 0 if it is neither. */
export function getModifier(store: Store, name: string): number {
  const ability = findAbility(name);
  return ability ? getAbilityModifier(store.scores[ability]) : 0;
}

export function getProficiencyAmount(proficiencyLevel: string, proficiencyBonus: number): number {
  return Math.floor(proficiencyBonus * (PROFICIENCY_MULTIPLIERS.get(proficiencyLevel) ?? 0));
}

/** Returns the bonus of the save or skill called `name`, or undefined without proficiency in it. */
export function findProficientBonus(
  store: Store,
  name: string,
  proficiencyBonus: number,
): number | undefined {
  const amounts = listIntegrants(store, 'Proficiency')
    .filter(({ proficiency }) => proficiency.toLowerCase() === name.toLowerCase())
    .map(({ proficiencyLevel }) => getProficiencyAmount(proficiencyLevel, proficiencyBonus));
  const amount = getMaximum(amounts, 0);
  return amount === 0 ? undefined : getModifier(store, name) + amount;
}
