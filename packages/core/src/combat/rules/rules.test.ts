import { expect, test } from 'vitest';
import { createSeededRandom } from '../../random/index.ts';
import {
  createPlayerCombat,
  formatCombatantName,
  getHealthBand,
  summarizeCombat,
} from '../index.ts';
import { updatePlayerTurn } from '../playerCombat.ts';
import {
  createCombat,
  createCombatant,
  createFixedRoller,
  createTemplate,
} from '../testing/fixtures.ts';
import { addTemplates } from './adding.ts';
import { applyCondition } from './conditions.ts';
import { dealDamage } from './damage.ts';
import { insertCombatant, moveToIndex } from './order.ts';
import { createLairTemplate } from './templates.ts';
import { excludeCombatants, startNextTurn } from './turns.ts';

const A = createCombatant('A', { initiative: 20 });
const B = createCombatant('B', { initiative: 12 });
const C = createCombatant('C', { initiative: 5 });
const rollDie = createFixedRoller();

function listNames(combat) {
  return combat.combatants.map(formatCombatantName);
}

function createFromTemplates(templates, options = {}) {
  return addTemplates(createCombat([]), { templates, ...options }, createSeededRandom(1));
}

/** Blinds the last row, and returns the turns, as "round:active", on which it is still blinded. */
function listBlindedTurns(initialCombat, duration, changeCombat = (combat) => combat) {
  const combatantIds = [initialCombat.combatants.at(-1).id];
  let combat = changeCombat(
    applyCondition(initialCombat, { combatantIds, name: 'Blinded', duration }),
  );
  const turns = [];
  while (combat.combatants.at(-1).conditions.length > 0 && combat.round < 9) {
    turns.push(`${combat.round}:${combat.activeCombatantId}`);
    combat = startNextTurn(combat, rollDie);
  }
  return turns;
}

test('a combatant that joins a running fight is inserted without changing the turn', () => {
  const combat = insertCombatant(
    createCombat([A, B, C], 'B'),
    createCombatant('D', { initiative: 15 }),
  );

  expect([listNames(combat), combat.activeCombatantId, combat.round]).toEqual([
    ['A', 'D', 'B', 'C'],
    'B',
    1,
  ]);
});

test('a low initiative that was dragged to the top does not pull a new row up', () => {
  const draggedCombat = moveToIndex(createCombat([A, B, C]), 'C', 0);

  const combat = insertCombatant(draggedCombat, createCombatant('D', { initiative: 10 }));

  expect(listNames(combat)).toEqual(['C', 'A', 'B', 'D']);
});

test('a lair row sorts after a character with the same initiative', () => {
  const character = createTemplate('Borin', {
    refType: 'pc',
    initiative: 20,
    stats: { initMod: -1 },
  });

  const combat = createFromTemplates([createLairTemplate('dnd5e'), character]);

  expect(combat.combatants).toMatchObject([{ name: 'Borin' }, { name: 'Lair action', maxHp: 0 }]);
});

test('a lair row takes its turn although it has no HP', () => {
  const lair = createCombatant('Lair', { refType: 'lair', hp: 0 });

  expect(startNextTurn(createCombat([A, lair, C], 'A'), rollDie).activeCombatantId).toBe('Lair');
});

test('a group shares one initiative', () => {
  const combat = createFromTemplates(Array(6).fill(createTemplate('Goblin')), {
    isGroupInitiative: true,
  });

  expect(new Set(combat.combatants.map(({ initiative }) => initiative)).size).toBe(1);
});

test('each member of a group has its own label with its own HP', () => {
  const group = createFromTemplates(Array(6).fill(createTemplate('Goblin')), {
    isGroupInitiative: true,
  });

  const combat = dealDamage(group, { combatantIds: [group.combatants[1].id], amount: 4 }, rollDie);

  expect(combat.combatants.map(({ number, hp }) => `${number}:${hp}`).join(' ')).toBe(
    '1:10 2:6 3:10 4:10 5:10 6:10',
  );
});

test('rolled HP come from the hit dice', () => {
  const template = { ...createTemplate('Goblin'), hitDice: '2d6 + 100' };

  const [goblin] = createFromTemplates([template], { isHpRolled: true }).combatants;

  expect(goblin.maxHp).toBeGreaterThan(101);
});

test('a second combatant with a name leaves the first one unnumbered', () => {
  const templates = [createTemplate('A', { initiative: 1 })];

  expect(listNames(addTemplates(createCombat([A]), { templates }, createSeededRandom(1)))).toEqual([
    'A',
    'A 2',
  ]);
});

test('a fight refuses its 201st combatant', () => {
  expect(() => createFromTemplates(Array(201).fill(createTemplate('Rat')))).toThrow(
    'A fight holds up to 200 combatants.',
  );
});

test('the turn after the last row starts the next round', () => {
  expect(startNextTurn(createCombat([A, B, C], 'C'), rollDie)).toMatchObject({
    round: 2,
    activeCombatantId: 'A',
  });
});

test('startNextTurn skips a defeated monster', () => {
  expect(startNextTurn(createCombat([A, { ...B, hp: 0 }, C], 'A'), rollDie).activeCombatantId).toBe(
    'C',
  );
});

test('removing the active last row starts the next round', () => {
  expect(excludeCombatants(createCombat([A, B, C], 'C'), ['C'], rollDie)).toMatchObject({
    round: 2,
    activeCombatantId: 'A',
  });
});

test.each([
  ['the start of B’s next turn', { boundary: 'start', combatantId: 'B' }, '1:B 1:C 2:A'],
  ['the end of B’s next turn', { boundary: 'end', combatantId: 'B' }, '1:B 1:C 2:A 2:B'],
  ['the end of its own next turn', { boundary: 'end', combatantId: null }, '1:B 1:C'],
  ['two rounds have passed', { roundCount: 2 }, '1:B 1:C 2:A 2:B 2:C 3:A'],
])('a condition lasts until %s', (_title, duration, expected) => {
  expect(listBlindedTurns(createCombat([A, B, C], 'B'), duration).join(' ')).toBe(expected);
});

test('being stunned ends concentration', () => {
  const combat = applyCondition(createCombat([A]), { combatantIds: ['A'], name: 'Concentrating' });

  const { combatants } = applyCondition(combat, { combatantIds: ['A'], name: 'Stunned' });

  expect(combatants[0].conditions).toEqual([{ name: 'Stunned', expiry: null }]);
});

test('a condition ends on the skipped turn of its defeated source', () => {
  const combat = createCombat([A, { ...B, hp: 0 }, C], 'B');

  expect(listBlindedTurns(combat, { roundCount: 1 })).toEqual(['1:B', '1:C', '2:A']);
});

test('a condition ends where the turn of its removed source would have been', () => {
  const turns = listBlindedTurns(createCombat([A, B, C], 'B'), { roundCount: 1 }, (combat) =>
    excludeCombatants(combat, ['B'], rollDie),
  );

  expect(turns).toEqual(['1:C', '2:A']);
});

test.each([
  [[4], { hp: 6, tempHp: 3 }],
  [[4, 5], { hp: 4, tempHp: 0 }],
])('damage of %j reduces 7 temporary HP before 6 HP', (amounts, expected) => {
  const combat = amounts.reduce(
    (previous, amount) => dealDamage(previous, { combatantIds: ['A'], amount }, rollDie),
    createCombat([{ ...A, hp: 6, tempHp: 7 }]),
  );

  expect(combat.combatants[0]).toMatchObject(expected);
});

test.each([
  [6, 'healthy'],
  [5, 'bloodied'],
  [0, 'down'],
])('%i of 10 HP is %s', (hp, expected) => {
  expect(getHealthBand({ hp, maxHp: 10 })).toBe(expected);
});

test('a hidden turn in a new round leaves the player combat unchanged', () => {
  const combat = createCombat([{ ...A, revealed: false }, B], 'B');

  const nextCombat = updatePlayerTurn(startNextTurn(combat, rollDie));

  expect(createPlayerCombat(nextCombat)).toMatchObject({ round: 1, activeRowId: 'B' });
});

test('the summary divides the XP of defeated enemies among the characters', () => {
  const characters = ['Mara', 'Borin'].map((name) =>
    createCombatant(name, { refType: 'pc', side: 'party' }),
  );
  const enemies = [0, 5].map((hp) => createCombatant(`Ogre ${hp}`, { hp, stats: { xp: 450 } }));

  expect(summarizeCombat(createCombat([...characters, ...enemies], 'Mara')).figures).toEqual([
    { label: 'Round', value: '1' },
    { label: 'Defeated', value: '1/2' },
    { label: 'XP', value: '450' },
    { label: 'XP each', value: '225' },
  ]);
});

test.each([
  [1100, 0],
  [1800, 1],
  [18_000, 3],
])('an enemy worth %i XP suits the treasure table at index %i', (xp, expected) => {
  const combat = createCombat([A, createCombatant('Boss', { stats: { xp } })]);

  expect(summarizeCombat(combat).treasureTierIndex).toBe(expected);
});
