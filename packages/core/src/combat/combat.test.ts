import { expect, test } from 'vitest';
import {
  createPlayerCombat,
  EMPTY_COMBAT,
  excludeCombatant,
  getHealthBand,
  getNextNumber,
  insertCombatant,
  startNextTurn,
  subtractHitPoints,
  updatePlayerTurn,
} from './index.ts';

function createCombatant(id, initiative, { initMod = 0, ...fields } = {}) {
  const stats = { system: 'dnd5e', ac: 10, initMod };
  return {
    id,
    name: id,
    number: null,
    refType: 'monster',
    initiative,
    stats,
    hp: 10,
    maxHp: 10,
    tempHp: 0,
    revealed: true,
    ...fields,
  };
}

function createCombat(combatants, activeCombatantId = null) {
  const combat = combatants.reduce(insertCombatant, EMPTY_COMBAT);
  return updatePlayerTurn({ ...combat, round: activeCombatantId ? 1 : 0, activeCombatantId });
}

function listIds(combat) {
  return combat.combatants.map(({ id }) => id);
}

const [A, B, C] = [createCombatant('A', 20), createCombatant('B', 12), createCombatant('C', 5)];

test('equal initiatives sort by modifier, then by insertion order', () => {
  const combat = createCombat([
    createCombatant('A', 15, { initMod: 1 }),
    createCombatant('B', 15, { initMod: 3 }),
    createCombatant('C', 15, { initMod: 1 }),
  ]);

  expect(listIds(combat)).toEqual(['B', 'A', 'C']);
});

test('a combatant that joins a running fight is inserted by initiative', () => {
  const combat = insertCombatant(createCombat([A, B, C], 'B'), createCombatant('D', 15));

  expect(listIds(combat)).toEqual(['A', 'D', 'B', 'C']);
});

test('the turn after the last row starts the next round', () => {
  expect(startNextTurn(createCombat([A, B, C], 'C'))).toMatchObject({
    round: 2,
    activeCombatantId: 'A',
  });
});

test('startNextTurn skips a defeated monster', () => {
  expect(startNextTurn(createCombat([A, { ...B, hp: 0 }, C], 'A')).activeCombatantId).toBe('C');
});

test('removing the active last row starts the next round', () => {
  expect(excludeCombatant(createCombat([A, B, C], 'C'), 'C')).toMatchObject({
    round: 2,
    activeCombatantId: 'A',
  });
});

test('a hidden turn in a new round leaves the player combat unchanged', () => {
  const combat = createCombat([{ ...A, revealed: false }, B], 'B');

  const nextCombat = updatePlayerTurn(startNextTurn(combat));

  expect(createPlayerCombat(nextCombat)).toMatchObject({ round: 1, activeRowId: 'B' });
});

test('the second combatant with a name gets number 2', () => {
  expect(getNextNumber(createCombat([A]), 'A', false)).toBe(2);
});

test('subtractHitPoints reduces tempHp before hp', () => {
  expect(subtractHitPoints({ hp: 6, maxHp: 10, tempHp: 3 }, 5)).toEqual({
    hp: 4,
    maxHp: 10,
    tempHp: 0,
  });
});

test.each([
  [6, 'healthy'],
  [5, 'bloodied'],
  [0, 'down'],
])('%i of 10 HP is %s', (hp, expected) => {
  expect(getHealthBand({ hp, maxHp: 10 })).toBe(expected);
});
