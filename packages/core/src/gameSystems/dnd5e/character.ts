import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  maxHpSchema,
  nameSchema,
} from '../../validation/index.ts';
import type { FormSection } from '../gameSystem.ts';
import { DND5E_ABILITIES } from './abilities.ts';

const modifierSchema = createIntegerSchema(-10, 30);

export const dnd5eCharacterSchema = z.object({
  system: z.literal('dnd5e'),
  name: nameSchema,
  class: createTextSchema(MAX_NAME_LENGTH),
  level: createIntegerSchema(1, 20),
  maxHp: maxHpSchema,
  ac: createIntegerSchema(1, 40),
  initMod: modifierSchema,
  passivePerception: createIntegerSchema(1, 50),
  saves: z.record(z.enum(DND5E_ABILITIES), modifierSchema),
});
export type Dnd5eCharacter = z.infer<typeof dnd5eCharacterSchema>;

export const EMPTY_DND5E_CHARACTER: Dnd5eCharacter = {
  system: 'dnd5e',
  name: '',
  class: '',
  level: 1,
  maxHp: 10,
  ac: 10,
  initMod: 0,
  passivePerception: 10,
  saves: { str: 0, dex: 0, con: 0, int: 0, wis: 0, cha: 0 },
};

export const DND5E_CHARACTER_FORM: readonly FormSection[] = [
  {
    title: null,
    fields: [
      { kind: 'text', path: 'name', label: 'Name' },
      { kind: 'text', path: 'class', label: 'Class' },
      { kind: 'integer', path: 'level', label: 'Level' },
      { kind: 'integer', path: 'maxHp', label: 'Max HP' },
      { kind: 'integer', path: 'ac', label: 'AC' },
      { kind: 'modifier', path: 'initMod', label: 'Initiative' },
      { kind: 'integer', path: 'passivePerception', label: 'Passive Perception' },
    ],
  },
  {
    title: 'Saving throws',
    fields: DND5E_ABILITIES.map((ability) => ({
      kind: 'modifier',
      path: `saves.${ability}`,
      label: ability.toUpperCase(),
    })),
  },
];
