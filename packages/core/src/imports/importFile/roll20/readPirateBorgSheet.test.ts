import { createRoll20Sheet, ROLL20_PIRATE_NPC_VALUES, ROLL20_PIRATE_VALUES } from '@tableside/test';
import { expect, test } from 'vitest';
import { readRoll20Sheet } from './readRoll20Sheet.ts';

const readValues = (values) => readRoll20Sheet(createRoll20Sheet('Odo', values));

test('a character gets the sheet’s defaults for absent attributes', () => {
  expect(readValues(ROLL20_PIRATE_VALUES).character).toEqual({
    system: 'pirateborg',
    name: 'Odo',
    class: 'Rapscallion',
    maxHp: 7,
    luck: 2,
    luckDie: 4,
    armorTier: 1,
    abilities: { strength: 0, agility: 2, presence: -1, toughness: 0, spirit: 0 },
    unreadFields: [],
    unreadText: [],
  });
});

test('an NPC is read', () => {
  expect(readValues(ROLL20_PIRATE_NPC_VALUES).monster).toMatchObject({
    system: 'pirateborg',
    name: 'Tide Warden',
    hp: 11,
    morale: 8,
    armorTier: 2,
    armorLabel: 'Barnacles',
    actions: [
      { name: 'Boat hook', damage: 'd4' },
      { name: 'Pistol', damage: '2d4' },
    ],
    specialRules: [
      { name: 'Special', text: 'Cannot leave the shore.' },
      { name: 'Undertow', text: 'Test Strength DR12 or fall.' },
    ],
  });
});

test('a dash for morale means none', () => {
  expect(readValues({ ...ROLL20_PIRATE_NPC_VALUES, npc_morale: '-' }).monster.morale).toBeNull();
});

test('a ship is read', () => {
  const { monster } = readValues({
    sheetTab: 'ship',
    vessel_name: 'Mudlark',
    ship_hp: [12, 30],
    ship_hull: 'd4',
    ship_agility: '2',
    crew_skill: '-1',
    ship_broadsides: 'd8"',
    ship_broadsides_count: '2',
    ship_ram: 'd6',
  });

  expect(monster).toMatchObject({
    name: 'Mudlark',
    hp: 30,
    armorTier: 2,
    ship: {
      agility: 2,
      crewSkill: -1,
      broadsides: { count: 2, damage: 'd8' },
      smallArms: null,
      ram: 'd6',
    },
  });
});
