import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  maxHpSchema,
  nameSchema,
} from '../../validation/index.ts';
import { armorTierSchema } from './armor.ts';

export const MAX_ENTRY_COUNT = 20;
const MAX_TEXT_LENGTH = 2000;

/** The app's own ratings, from the weakest to the strongest. The game has no challenge rating. */
export const PIRATE_BORG_THREAT_BANDS = [
  'Fodder',
  'Trouble',
  'Dangerous',
  'Deadly',
  'Legendary',
] as const;
export type PirateBorgThreatBand = (typeof PIRATE_BORG_THREAT_BANDS)[number];

const damageSchema = z
  .string()
  .trim()
  .regex(/^([1-9]\d?)?d([2-9]|[1-9]\d|100)( *[+-] *\d{1,2})?$/i, 'Enter dice such as d6 or 2d4+1');

const actionSchema = z.object({
  name: nameSchema,
  damage: damageSchema,
  note: createTextSchema(MAX_TEXT_LENGTH).optional(),
});
export type PirateBorgAction = z.infer<typeof actionSchema>;

/** One action makes `count` attacks, each of which deals `damage`. */
const batterySchema = z.object({ count: createIntegerSchema(1, 9), damage: damageSchema });

const shipSchema = z.object({
  agility: createIntegerSchema(-3, 6),
  /** In hexes per round. */
  speed: createIntegerSchema(0, 12),
  crewSkill: createIntegerSchema(-3, 6),
  broadsides: batterySchema.nullable(),
  smallArms: batterySchema.nullable(),
  ram: damageSchema,
  minCrew: createIntegerSchema(0, 999),
  maxCrew: createIntegerSchema(0, 999),
  cargo: createIntegerSchema(0, 99),
});
export type PirateBorgShip = z.infer<typeof shipSchema>;

export const pirateBorgStatblockSchema = z.object({
  system: z.literal('pirateborg'),
  name: nameSchema,
  type: createTextSchema(MAX_NAME_LENGTH),
  challenge: z.enum(PIRATE_BORG_THREAT_BANDS),
  hp: maxHpSchema,
  /** The hull tier when `ship` is set. */
  armorTier: armorTierSchema,
  /** What the armor consists of, such as "Tarred coat". It may be empty. */
  armorLabel: createTextSchema(MAX_NAME_LENGTH),
  morale: createIntegerSchema(2, 12).nullable(),
  /** The DR of defence tests against its attacks, when that is not the default of 12. */
  defenceDr: createIntegerSchema(2, 30).optional(),
  actions: z.array(actionSchema).max(MAX_ENTRY_COUNT),
  specialRules: z
    .array(z.object({ name: nameSchema, text: createTextSchema(MAX_TEXT_LENGTH) }))
    .max(MAX_ENTRY_COUNT),
  description: createTextSchema(MAX_TEXT_LENGTH),
  ship: shipSchema.nullable(),
});
export type PirateBorgStatblock = z.infer<typeof pirateBorgStatblockSchema>;
