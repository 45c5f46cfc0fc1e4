import { icons } from '@iconify-json/game-icons';
import { pirateBorgStatblockSchema } from '@tableside/core/gameSystems';
import { expect, test } from 'vitest';
import { PIRATE_BORG_MONSTERS } from './index.ts';
import type { PirateBorgMonster } from './monsters/createMonsters.ts';

function listNames(predicate: (monster: PirateBorgMonster) => boolean) {
  return PIRATE_BORG_MONSTERS.filter(predicate).map(({ statblock }) => statblock.name);
}

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test.each([
  ['Pirate', 15],
  ['Navy', 15],
  ['Undead', 15],
  ['Sea horror', 15],
  ['Beast', 15],
  ['Cultist', 15],
  ['Ship', 12],
])('type %s has %i statblocks', (type, expectedCount) => {
  expect(listNames(({ statblock }) => statblock.type === type)).toHaveLength(expectedCount);
});

test('every statblock matches the schema', () => {
  expect(
    listNames(({ statblock }) => !pirateBorgStatblockSchema.safeParse(statblock).success),
  ).toEqual([]);
});

test('every statblock has a special rule', () => {
  expect(listNames(({ statblock }) => statblock.specialRules.length === 0)).toEqual([]);
});

test('every creature has an attack', () => {
  expect(
    listNames(({ statblock }) => statblock.ship === null && statblock.actions.length === 0),
  ).toEqual([]);
});

test('no ship has a minCrew above its maxCrew', () => {
  expect(
    listNames(({ statblock: { ship } }) => ship !== null && ship.minCrew > ship.maxCrew),
  ).toEqual([]);
});

test('names are unique', () => {
  expect(listDuplicates(PIRATE_BORG_MONSTERS.map(({ statblock }) => statblock.name))).toEqual([]);
});

test('figures are unique', () => {
  expect(listDuplicates(PIRATE_BORG_MONSTERS.map(({ art }) => art.figure))).toEqual([]);
});

test('every figure exists in game-icons', () => {
  expect(listNames(({ art }) => !(art.figure in icons.icons))).toEqual([]);
});
