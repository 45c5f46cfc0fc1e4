import {
  createRoll20Sheet,
  ROLL20_2014_CHARACTER_VALUES,
  ROLL20_2014_NPC_VALUES,
  ROLL20_2024_CHARACTER_STORE,
  ROLL20_2024_NPC_STORE,
} from '@tableside/test';
import { describe, expect, test } from 'vitest';
import { deriveQuickRolls } from '../../../gameSystems/index.ts';
import { readRoll20Sheet } from './readRoll20Sheet.ts';

function readValues(values: Record<string, unknown>) {
  return readRoll20Sheet(createRoll20Sheet('Odo', values));
}

test('a sheet of another game with AC and levels is not read as D&D', () => {
  expect(() => readValues({ class: 'Thief', level: 3, ac: 7, hp: [9, 12] })).toThrow(
    'Not a recognised import file',
  );
});

describe('a 2014 character', () => {
  test('every total is read', () => {
    expect(readValues(ROLL20_2014_CHARACTER_VALUES).character).toEqual({
      system: 'dnd5e',
      name: 'Odo',
      class: 'Cleric 4',
      level: 4,
      maxHp: 31,
      ac: 18,
      initMod: -1,
      passivePerception: 15,
      saves: { str: 2, dex: -1, con: 2, int: 0, wis: 5, cha: 3 },
      unreadFields: [],
      unreadText: [],
    });
  });

  test('only flagged multiclass entries count', () => {
    const multiclass = {
      multiclass1: 'bard',
      multiclass1_lvl: 6,
      multiclass2: 'monk',
      multiclass2_flag: '1',
    };

    const { character } = readValues({ ...ROLL20_2014_CHARACTER_VALUES, ...multiclass });

    expect(character).toMatchObject({ class: 'Cleric 4 / Monk 1', level: 5 });
  });

  test('current HP is not taken for a missing maximum', () => {
    expect(readValues({ ...ROLL20_2014_CHARACTER_VALUES, hp: 12 }).character.unreadFields).toEqual([
      'maxHp',
    ]);
  });

  test('a formula in a number field is reported as unread text', () => {
    expect(
      readValues({ ...ROLL20_2014_CHARACTER_VALUES, ac: '13+@{dex}' }).character.unreadText,
    ).toEqual(['AC: 13+@{dex}']);
  });

  test('an empty duplicate of an attribute is ignored', () => {
    const sheet = createRoll20Sheet('Odo', ROLL20_2014_CHARACTER_VALUES);
    sheet.attribs.unshift({ name: 'ac', current: '', max: '' });

    expect(readRoll20Sheet(sheet).character.ac).toBe(18);
  });
});

describe('a 2014 NPC', () => {
  const { monster } = readValues(ROLL20_2014_NPC_VALUES);

  test('every statistic is read', () => {
    expect(monster).toMatchObject({
      size: 'Medium',
      type: 'Construct',
      ac: 16,
      acNote: 'brass plates',
      hp: 39,
      hitDice: '6d8+12',
      initMod: -1,
      abilities: { str: 16, dex: 8, con: 15, int: 10, wis: 10, cha: 10 },
      skills: 'Sleight of Hand +1',
      immunities: 'poison',
      challenge: '2',
      xp: 450,
      traits: [{ name: 'Wound Tight', text: 'It stops at dawn.' }],
      unreadFields: [],
      unreadText: [],
    });
  });

  test('only flagged saves are listed', () => {
    expect(monster.saves).toEqual({ con: 4 });
  });

  test('actions follow the order on the sheet', () => {
    expect(monster.actions.map(({ name }) => name)).toEqual(['Multiattack', 'Mallet']);
  });

  test('attack fields yield quick rolls', () => {
    expect(deriveQuickRolls(monster.actions[1])).toMatchObject({
      attackBonus: 5,
      damage: [
        { dice: '1d10 + 3', type: 'bludgeoning', role: 'base' },
        { dice: '1d4', type: 'thunder', role: 'additional' },
      ],
    });
  });

  test('inline rolls lose their brackets', () => {
    expect(monster.legendaryActions).toEqual([
      { name: 'Toll', text: 'Each listener takes 1d6 thunder damage.' },
    ]);
  });

  test('an action without a name does not discard the other actions', () => {
    const values = { ...ROLL20_2014_NPC_VALUES, 'repeating_npcaction_-Ab_name': '' };

    expect(readValues(values).monster).toMatchObject({
      actions: [{ name: 'Mallet' }],
      unreadText: ['It strikes twice.'],
    });
  });
});

describe('a 2024 character', () => {
  const values = { appState: 'sheet', store: ROLL20_2024_CHARACTER_STORE };

  test('totals that the sheet computed are used', () => {
    const { character } = readValues({ ...values, hp_max: 17, ac: 14, initiative_bonus: 5 });

    expect(character).toMatchObject({ maxHp: 17, ac: 14, initMod: 5, unreadFields: [] });
  });

  test('roll totals derive from the enabled records of the store', () => {
    expect(readValues(values).character).toMatchObject({
      class: 'Rogue 2',
      level: 2,
      initMod: 3,
      passivePerception: 14,
      saves: { str: 0, dex: 5 },
    });
  });

  test('totals that only the sheet can compute stay unread', () => {
    expect(readValues(values).character.unreadFields).toEqual(['maxHp', 'ac']);
  });

  test('a store in a JSON string gives the same result', () => {
    expect(readValues({ ...values, store: JSON.stringify(values.store) })).toEqual(
      readValues(values),
    );
  });
});

describe('a 2024 NPC', () => {
  const { monster } = readValues({ appState: 'npc', store: ROLL20_2024_NPC_STORE });

  test('every statistic is read', () => {
    expect(monster).toMatchObject({
      size: 'Small',
      type: 'Fey',
      alignment: 'chaotic neutral',
      ac: 13,
      hp: 18,
      initMod: 3,
      speed: '20 ft., fly 40 ft.',
      skills: 'Stealth +5',
      resistances: 'Poison',
      senses: 'Darkvision 60 ft., Passive Perception 10',
      languages: 'Sylvan',
      challenge: '1/2',
      xp: 100,
      traits: [{ name: 'Burr' }],
      reactions: [{ name: 'Curl' }],
      unreadFields: [],
      unreadText: [],
    });
  });

  test('an attack is worded from its records', () => {
    expect(monster.actions).toEqual([
      {
        name: 'Thorn',
        text: 'Ranged Attack: +5 to hit, range 30 ft. Hit: 6 (1d6 + 3) piercing damage.',
      },
    ]);
  });
});
