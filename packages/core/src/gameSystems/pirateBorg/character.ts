import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  maxHpSchema,
  nameSchema,
} from '../../validation/index.ts';
import type { FormSection } from '../gameSystem.ts';
import { ARMOR_TIERS, armorTierSchema, formatArmorTier } from './armor.ts';

export const MAX_LUCK = 20;

const MAX_GEAR_LENGTH = 300;

const abilitySchema = createIntegerSchema(-3, 6);

export const pirateBorgCharacterSchema = z.object({
  system: z.literal('pirateborg'),
  name: nameSchema,
  class: createTextSchema(MAX_NAME_LENGTH),
  maxHp: maxHpSchema,
  armorTier: z.number('Choose the armor').pipe(armorTierSchema),
  luck: createIntegerSchema(0, MAX_LUCK),
  luckDie: z.literal([2, 4], 'Choose a die'),
  abilities: z.object({
    strength: abilitySchema,
    agility: abilitySchema,
    presence: abilitySchema,
    toughness: abilitySchema,
    spirit: abilitySchema,
  }),
  gear: createTextSchema(MAX_GEAR_LENGTH).optional(),
});
export type PirateBorgCharacter = z.infer<typeof pirateBorgCharacterSchema>;

export const EMPTY_PIRATE_BORG_CHARACTER: PirateBorgCharacter = {
  system: 'pirateborg',
  name: '',
  class: '',
  maxHp: 5,
  armorTier: 0,
  luck: 1,
  luckDie: 2,
  abilities: { strength: 0, agility: 0, presence: 0, toughness: 0, spirit: 0 },
};

export const PIRATE_BORG_CHARACTER_FORM: readonly FormSection[] = [
  {
    title: null,
    fields: [
      { kind: 'text', path: 'name', label: 'Name' },
      { kind: 'text', path: 'class', label: 'Class' },
      { kind: 'integer', path: 'maxHp', label: 'Max HP' },
      { kind: 'integer', path: 'luck', label: 'Devil’s Luck' },
      {
        kind: 'choice',
        path: 'luckDie',
        label: 'Luck die',
        options: [
          { value: 2, label: 'd2' },
          { value: 4, label: 'd4' },
        ],
      },
      {
        kind: 'choice',
        path: 'armorTier',
        label: 'Armor',
        options: ARMOR_TIERS.map((tier) => ({ value: tier, label: formatArmorTier(tier) })),
      },
    ],
  },
  {
    title: 'Abilities',
    fields: [
      { kind: 'modifier', path: 'abilities.strength', label: 'Strength' },
      { kind: 'modifier', path: 'abilities.agility', label: 'Agility' },
      { kind: 'modifier', path: 'abilities.presence', label: 'Presence' },
      { kind: 'modifier', path: 'abilities.toughness', label: 'Toughness' },
      { kind: 'modifier', path: 'abilities.spirit', label: 'Spirit' },
    ],
  },
  {
    title: 'Belongings',
    fields: [{ kind: 'multilineText', path: 'gear', label: 'Gear and background' }],
  },
];
