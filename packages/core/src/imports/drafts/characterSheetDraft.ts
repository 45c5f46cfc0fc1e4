import {
  dnd5eCharacterSchema,
  pirateBorgCharacterSchema,
  type Dnd5eCharacter,
  type PirateBorgCharacter,
} from '../../gameSystems/index.ts';
import { createDraft, readField, type Draft } from './draft.ts';

export type CharacterSheetDraft = Draft<Dnd5eCharacter> | Draft<PirateBorgCharacter>;

/** The unvalidated value of every field. It is undefined where the file does not give one. */
type SheetValues<Sheet> = Record<Exclude<keyof Sheet, 'system'>, unknown>;

const DND5E_FIELDS = [
  { field: 'name', label: 'Name' },
  { field: 'class', label: 'Class' },
  { field: 'level', label: 'Level' },
  { field: 'maxHp', label: 'Max HP' },
  { field: 'ac', label: 'AC' },
  { field: 'initMod', label: 'Initiative' },
  { field: 'passivePerception', label: 'Passive Perception' },
  { field: 'saves', label: 'Saving throws' },
] as const;

const PIRATE_BORG_FIELDS = [
  { field: 'name', label: 'Name' },
  { field: 'class', label: 'Class' },
  { field: 'maxHp', label: 'Max HP' },
  { field: 'luck', label: 'Devil’s Luck' },
  { field: 'luckDie', label: 'Luck die' },
  { field: 'armorTier', label: 'Armor' },
  { field: 'abilities', label: 'Abilities' },
] as const;

const partialDnd5eSchema = dnd5eCharacterSchema.partial();
const partialPirateBorgSchema = pirateBorgCharacterSchema.partial();

export function createDnd5eSheetDraft(values: SheetValues<Dnd5eCharacter>): CharacterSheetDraft {
  return createDraft<Dnd5eCharacter>(
    'dnd5e',
    partialDnd5eSchema,
    DND5E_FIELDS.map(({ field }) => field),
    DND5E_FIELDS.map(({ field, label }) => readField(label, field, values[field])),
  );
}

export function createPirateBorgSheetDraft(
  values: SheetValues<PirateBorgCharacter>,
): CharacterSheetDraft {
  return createDraft<PirateBorgCharacter>(
    'pirateborg',
    partialPirateBorgSchema,
    PIRATE_BORG_FIELDS.map(({ field }) => field),
    PIRATE_BORG_FIELDS.map(({ field, label }) => readField(label, field, values[field])),
  );
}
