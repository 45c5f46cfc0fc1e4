import {
  dnd5eStatblockSchema,
  pirateBorgStatblockSchema,
  type Dnd5eStatblock,
  type PirateBorgStatblock,
} from '../../gameSystems/index.ts';
import { createDraft, type Draft, type Reading } from './draft.ts';

export type Dnd5eMonsterDraft = Draft<Dnd5eStatblock>;
export type PirateBorgMonsterDraft = Draft<PirateBorgStatblock>;
export type MonsterDraft = Dnd5eMonsterDraft | PirateBorgMonsterDraft;

const partialDnd5eSchema = dnd5eStatblockSchema.partial();
const partialPirateBorgSchema = pirateBorgStatblockSchema.partial();

const DND5E_FIELDS: readonly (keyof Dnd5eStatblock)[] = [
  'name',
  'size',
  'type',
  'alignment',
  'ac',
  'hp',
  'hitDice',
  'initMod',
  'speed',
  'abilities',
  'senses',
  'languages',
  'challenge',
  'xp',
  'actions',
];

const PIRATE_BORG_FIELDS: readonly (keyof PirateBorgStatblock)[] = [
  'name',
  'type',
  'challenge',
  'hp',
  'armorTier',
  'morale',
  'actions',
];

export function createDnd5eMonsterDraft(
  readings: readonly Reading<Dnd5eStatblock>[],
): Dnd5eMonsterDraft {
  return createDraft<Dnd5eStatblock>('dnd5e', partialDnd5eSchema, DND5E_FIELDS, readings);
}

export function createPirateBorgMonsterDraft(
  readings: readonly Reading<PirateBorgStatblock>[],
): PirateBorgMonsterDraft {
  return createDraft<PirateBorgStatblock>(
    'pirateborg',
    partialPirateBorgSchema,
    PIRATE_BORG_FIELDS,
    readings,
  );
}
