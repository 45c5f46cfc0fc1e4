import { ImportFileError } from '../importFileError.ts';
import type { ImportRecord } from '../importRecord.ts';
import { read2014Character } from './read2014Character.ts';
import { read2014Npc } from './read2014Npc.ts';
import { read2024Character } from './read2024Character.ts';
import { read2024Npc } from './read2024Npc.ts';
import { readPirateBorgSheet } from './readPirateBorgSheet.ts';
import { getText, hasAnyAttribute, parseSheet, type Sheet } from './sheet.ts';
import { parseStore } from './store.ts';

const TEMPLATE_NAME_2014 = 'ogl5e';
/** The community's 5e sheet shares attribute names with the 2014 sheet, with other meanings. */
const COMMUNITY_TEMPLATE_NAME = 'dnd5e';
/** Names such as "ac" and "level" do not identify the sheet, since other games use them too. */
const CHARACTER_ATTRIBUTES_2014 = [
  'base_level',
  'initiative_bonus',
  'passive_wisdom',
  'strength_save_bonus',
];

/** Identifies the sheet by its attributes, since most files do not name it. */
function readSupportedSheet(sheet: Sheet): ImportRecord | null {
  if (sheet.templateName === COMMUNITY_TEMPLATE_NAME) return null;
  if (sheet.attributes.has('store') && sheet.templateName !== TEMPLATE_NAME_2014) {
    const store = parseStore(sheet);
    return getText(sheet, 'appstate') === 'npc'
      ? { kind: 'monster', monster: read2024Npc(sheet, store) }
      : { kind: 'character', character: read2024Character(sheet, store) };
  }
  if (getText(sheet, 'npc') === '1') return { kind: 'monster', monster: read2014Npc(sheet) };
  if (hasAnyAttribute(sheet, CHARACTER_ATTRIBUTES_2014))
    return { kind: 'character', character: read2014Character(sheet) };
  return readPirateBorgSheet(sheet);
}

export function readRoll20Sheet(data: unknown): ImportRecord {
  const sheet = parseSheet(data);
  if (sheet.attributes.size === 0) throw new ImportFileError('This Roll20 sheet is empty.');
  const record = readSupportedSheet(sheet);
  if (record === null)
    throw new ImportFileError('This isn’t Roll20’s D&D 2014, D&D 2024 or Pirate Borg sheet.');
  return record;
}
