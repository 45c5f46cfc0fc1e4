import {
  createDndBeyondCharacter,
  createDndBeyondItem as createItem,
  createDndBeyondModifier as createModifier,
  createDndBeyondStats as createStats,
} from '@tableside/test';
import { describe, expect, test } from 'vitest';
import { readCharacter } from './readCharacter.ts';

const LEATHER = createItem({ armorTypeId: 1, armorClass: 11 });
const BREASTPLATE = createItem({ armorTypeId: 2, armorClass: 14 });
const PLATE = createItem({ armorTypeId: 3, armorClass: 18 });
const SHIELD = createItem({ armorTypeId: 4, armorClass: 2 });
const AC_BONUS = createModifier('bonus', 'armor-class', { value: 1 });
const RING = { canAttune: true, grantedModifiers: [AC_BONUS] };
const DEFENSE_STYLE = createModifier('bonus', 'armored-armor-class', { value: 1 });
const MONK_DEFENSE = createModifier('set', 'unarmored-armor-class', { statId: 5 });
const DUAL_WIELDER = createModifier('bonus', 'dual-wield-armor-class', { value: 1 });

const MULTICLASS = [
  { level: 3, isStartingClass: true, definition: { name: 'Ranger' } },
  {
    level: 2,
    isStartingClass: false,
    definition: { name: 'Sorcerer' },
    classFeatures: [
      { definition: { id: 1, requiredLevel: 1 } },
      { definition: { id: 6, requiredLevel: 6 } },
    ],
  },
];

function readRanger({ feat = [], ...fields }) {
  return readCharacter(createDndBeyondCharacter({ modifiers: { feat }, ...fields }));
}

function createSecondClassFields(componentId: number, modifier: object) {
  return {
    classes: MULTICLASS,
    modifiers: { class: [{ ...modifier, componentId, componentTypeId: 12168134 }] },
  };
}

test('a character without modifiers gets its totals from its scores', () => {
  expect(readRanger({})).toEqual({
    system: 'dnd5e',
    name: 'Ysolde Thorn',
    class: 'Ranger 5',
    level: 5,
    maxHp: 44,
    ac: 13,
    initMod: 3,
    passivePerception: 12,
    saves: { str: 0, dex: 3, con: 2, int: -1, wis: 2, cha: 1 },
    unreadFields: [],
    unreadText: [],
  });
});

test('the level is the sum of the class levels', () => {
  expect(readRanger({ classes: MULTICLASS })).toMatchObject({
    class: 'Ranger 3 / Sorcerer 2',
    level: 5,
  });
});

test('a total outside the range of the form is reported as unread', () => {
  expect(readRanger({ characterValues: [{ typeId: 1, value: 99 }] })).toMatchObject({
    unreadFields: ['ac'],
    unreadText: ['AC: 99'],
  });
});

describe('the Dexterity modifier', () => {
  const increase = createModifier('bonus', 'dexterity-score', { value: 6 });
  const raisedMaximum = createModifier('bonus', 'ability-score-maximum', { value: 2, statId: 2 });
  const fixedScore = createModifier('set', 'dexterity-score', {
    value: 19,
    restriction: 'if not already higher',
  });
  const background = { definition: { grantedFeats: [{ name: 'Ability Scores' }] } };

  test.each([
    ['stops at a score of 20', { feat: [increase] }, 5],
    ['follows a raised maximum', { feat: [increase, raisedMaximum] }, 6],
    [
      'exceeds the maximum by a manual bonus',
      { feat: [increase], bonusStats: createStats([null, 4]) },
      7,
    ],
    ['follows a score that an item sets', { feat: [fixedScore] }, 4],
    ['follows an override', { feat: [increase], overrideStats: createStats([null, 6]) }, -2],
    [
      'omits a species increase beside a 2024 background',
      { background, modifiers: { race: [increase] } },
      3,
    ],
  ])('%s', (_, fields, expected) => {
    expect(readRanger(fields)).toHaveProperty('saves.dex', expected);
  });
});

describe('maxHp', () => {
  const perLevelBonus = createModifier('bonus', 'hit-points-per-level', { value: 2 });
  const healing = createModifier('bonus', 'hit-points', { value: 2, dice: { diceString: '2d4' } });

  test.each([
    ['adds a feat’s bonus for every level', { feat: [perLevelBonus] }, 54],
    ['adds a class’s bonus for that class’s levels', createSecondClassFields(1, perLevelBonus), 48],
    ['adds the manual bonus', { bonusHitPoints: 5 }, 49],
    ['omits healing', { feat: [healing] }, 44],
    ['follows an override', { overrideHitPoints: 60, bonusHitPoints: 5 }, 60],
  ])('%s', (_, fields, expected) => {
    expect(readRanger(fields)).toHaveProperty('maxHp', expected);
  });
});

describe('ac', () => {
  const mediumArmorMaster = createModifier('set', 'ac-max-dex-armored-modifier', { value: 3 });
  const shell = [
    createModifier('set', 'minimum-base-armor', { value: 17 }),
    createModifier('ignore', 'unarmored-dex-ac-bonus'),
  ];
  const secondWeapon = {
    inventory: [createItem({}, { id: 7 })],
    characterValues: [{ typeId: 18, value: true, valueId: '7' }],
  };

  test.each([
    ['adds Dexterity to light armor', { inventory: [LEATHER] }, 14],
    ['adds at most 2 to medium armor', { inventory: [BREASTPLATE] }, 16],
    [
      'follows a raised limit for medium armor',
      { inventory: [BREASTPLATE], feat: [mediumArmorMaster] },
      17,
    ],
    ['uses the best of two armors', { inventory: [LEATHER, PLATE] }, 18],
    ['omits unequipped armor', { inventory: [{ ...PLATE, equipped: false }] }, 13],
    ['counts one of two shields', { inventory: [SHIELD, SHIELD] }, 15],
    ['adds the Defense style in armor', { inventory: [PLATE], feat: [DEFENSE_STYLE] }, 19],
    ['omits the Defense style without armor', { feat: [DEFENSE_STYLE] }, 13],
    [
      'counts one of two Unarmored Defenses',
      { feat: [MONK_DEFENSE, { ...MONK_DEFENSE, statId: 3 }] },
      15,
    ],
    [
      'omits a monk’s Unarmored Defense with a shield',
      { feat: [MONK_DEFENSE], inventory: [SHIELD] },
      15,
    ],
    ['uses natural armor that excludes Dexterity', { feat: shell }, 17],
    ['adds an attuned item', { inventory: [createItem(RING, { isAttuned: true })] }, 14],
    ['omits an item that is not attuned', { inventory: [createItem(RING)] }, 13],
    ['omits a conditional bonus', { feat: [{ ...AC_BONUS, restriction: 'While singing' }] }, 13],
    ['omits a feature above the class level', createSecondClassFields(6, AC_BONUS), 13],
    [
      'omits a replaced feature',
      {
        ...createSecondClassFields(1, AC_BONUS),
        optionalClassFeatures: [{ affectedClassFeatureId: 1 }],
      },
      13,
    ],
    ['adds Dual Wielder with a second weapon', { feat: [DUAL_WIELDER], ...secondWeapon }, 14],
    ['omits Dual Wielder with one weapon', { feat: [DUAL_WIELDER] }, 13],
    ['adds a manual bonus', { characterValues: [{ typeId: 3, value: 2 }] }, 15],
    ['ignores a cleared override', { characterValues: [{ typeId: 1, value: null }] }, 13],
  ])('%s', (_, fields, expected) => {
    expect(readRanger(fields)).toHaveProperty('ac', expected);
  });
});

test.each([
  ['a fixed bonus', createModifier('bonus', 'initiative', { value: 5 }), 8],
  ['the proficiency bonus', createModifier('bonus', 'initiative', { bonusTypes: [1] }), 6],
  ['half proficiency, rounded down', createModifier('half-proficiency', 'initiative'), 4],
])('initMod adds %s', (_, modifier, expected) => {
  expect(readRanger({ feat: [modifier] })).toHaveProperty('initMod', expected);
});

test.each([
  ['proficiency', createModifier('proficiency', 'perception'), 15],
  ['expertise', createModifier('expertise', 'perception'), 18],
  ['half proficiency in all checks', createModifier('half-proficiency', 'ability-checks'), 13],
  ['a passive bonus', createModifier('bonus', 'passive-perception', { value: 5 }), 17],
])('passivePerception adds %s', (_, modifier, expected) => {
  expect(readRanger({ feat: [modifier] })).toHaveProperty('passivePerception', expected);
});

describe('a save', () => {
  const proficiency = createModifier('proficiency', 'constitution-saving-throws');

  test.each([
    ['adds proficiency once', { feat: [proficiency, proficiency] }, 5],
    ['omits the proficiency of a second class', createSecondClassFields(1, proficiency), 2],
    [
      'adds an aura’s Charisma modifier',
      { feat: [createModifier('bonus', 'saving-throws', { statId: 6 })] },
      3,
    ],
    ['follows its override', { characterValues: [{ typeId: 38, value: 9, valueId: '3' }] }, 9],
    [
      'ignores the override of another save',
      { characterValues: [{ typeId: 38, value: 9, valueId: '1' }] },
      2,
    ],
    [
      'follows a manual proficiency level',
      { feat: [proficiency], characterValues: [{ typeId: 41, value: 1, valueId: '3' }] },
      2,
    ],
  ])('%s', (_, fields, expected) => {
    expect(readRanger(fields)).toHaveProperty('saves.con', expected);
  });
});
