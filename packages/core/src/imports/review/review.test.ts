import { createDndBeyondCharacter, formatImportFile, createTextFile } from '@tableside/test';
import { describe, expect, test } from 'vitest';
import {
  EMPTY_DND5E_CHARACTER,
  EMPTY_DND5E_STATBLOCK,
  EMPTY_PIRATE_BORG_CHARACTER,
} from '../../gameSystems/index.ts';
import { findExistingCharacter } from './existingRecords.ts';
import {
  createNewCharacter,
  createUpdatedCharacter,
  createUpdatedStatblock,
} from './formValues.ts';
import { readImportItems } from './importItems.ts';

const CHARACTER = {
  id: 'ash',
  sheet: { ...EMPTY_DND5E_CHARACTER, name: 'Ash O’Dell', maxHp: 20, ac: 17 },
  hp: 20,
};
const RANGER_FILE = createTextFile(
  'ranger.json',
  formatImportFile('character', createDndBeyondCharacter()),
);

test('a name matches however it was typed', () => {
  expect(findExistingCharacter([CHARACTER], { name: "ash  o'dell" })?.id).toBe('ash');
});

test.each([
  ['Monk 13', 'Monk'],
  ['Cleric 12 / Warlock 1', 'Cleric 12 / Warlock 1'],
])('the class "%s" enters the form as "%s"', (className, expected) => {
  const { values } = createNewCharacter({ system: 'dnd5e', class: className, level: 13 });

  expect(values.sheet.class).toBe(expected);
});

describe('an update', () => {
  const draft = { system: 'dnd5e', maxHp: 28 };
  const statblock = { ...EMPTY_DND5E_STATBLOCK, ac: 17, skills: 'Stealth +4' };
  const monsterDraft = { system: 'dnd5e', hp: 30, unreadFields: ['ac'] };

  test('keeps the HP of a wounded character', () => {
    expect(createUpdatedCharacter({ ...CHARACTER, hp: 9 }, draft).values.hp).toBe(9);
  });

  test('keeps a character’s unread field', () => {
    expect(createUpdatedCharacter(CHARACTER, draft).values.sheet).toMatchObject({
      maxHp: 28,
      ac: 17,
    });
  });

  test('keeps a pirate’s gear without marking it as unread', () => {
    const pirate = { ...CHARACTER, sheet: { ...EMPTY_PIRATE_BORG_CHARACTER, gear: 'Rope' } };

    expect(createUpdatedCharacter(pirate, EMPTY_PIRATE_BORG_CHARACTER)).toMatchObject({
      values: { sheet: { gear: 'Rope' } },
      unreadPaths: [],
    });
  });

  test('keeps a monster’s unread field', () => {
    expect(createUpdatedStatblock(statblock, monsterDraft)).toMatchObject({ hp: 30, ac: 17 });
  });

  test('clears a line that the new statblock omits', () => {
    expect(createUpdatedStatblock(statblock, monsterDraft).skills).toBe('');
  });
});

describe('readImportItems', () => {
  test('refuses a character while no campaign is open', async () => {
    expect(await readImportItems([RANGER_FILE], null)).toMatchObject([
      { title: 'No campaign is open' },
    ]);
  });

  test('continues after a file that cannot be opened', async () => {
    const missingFile = { ...RANGER_FILE, readBytes: () => Promise.reject(new Error('ENOENT')) };

    const items = await readImportItems([missingFile, RANGER_FILE], { system: 'dnd5e' });

    expect(items.map(({ status }) => status)).toEqual(['refused', 'read']);
  });

  test('states its limit for too many files', async () => {
    await expect(readImportItems(Array(201).fill(RANGER_FILE), null)).rejects.toThrow(
      'Choose 200 files or fewer at a time.',
    );
  });
});
