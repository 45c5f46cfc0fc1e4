import { expect, test } from 'vitest';
import { createPlayerCombat, listCombatantIds, listPrompts } from '../../../combat/index.ts';
import { dealDamage } from '../../../combat/rules/damage.ts';
import { assignSideInitiative, moveToIndex } from '../../../combat/rules/order.ts';
import { startNextTurn } from '../../../combat/rules/turns.ts';
import {
  createCombat,
  createCombatant,
  createFixedRoller,
} from '../../../combat/testing/fixtures.ts';
import { PIRATE_BORG_COMBAT_RULES as rules } from './rules.ts';

function createRow(name, stats = {}, fields = {}) {
  return createCombatant(name, { system: 'pirateborg', stats, ...fields });
}

const ANNIE = createRow('Annie', { luck: 2 }, { refType: 'pc', side: 'party' });
const BROKEN_ANNIE = { ...ANNIE, hp: 0 };
const SLOOP = createRow('Sloop', { isShip: true, armorTier: 2 }, { hp: 30, initiative: 1 });

function performAction(combatant, action, ...faces) {
  return { ...combatant, ...rules.performAction(combatant, action, createFixedRoller(...faces)) };
}

/** Damages the first of `combatants`. */
function damageFirst(combatants, amount, hit = {}, ...faces) {
  const { id } = combatants[0];
  const damage = { combatantIds: [id], amount, hits: { [id]: { ...rules.defaultHit, ...hit } } };
  return dealDamage(createCombat(combatants), damage, createFixedRoller(...faces));
}

function createSideCombat(roll) {
  const sideInitiative = { roll, firstSide: rules.sideInitiative.getFirstSide(roll) };
  return assignSideInitiative(
    createCombat([createRow('A'), ANNIE, createRow('B')]),
    sideInitiative,
  );
}

test.each([
  [3, ['A', 'B', 'Annie']],
  [4, ['Annie', 'A', 'B']],
])('a side roll of %i gives the order %j', (roll, expected) => {
  expect(listCombatantIds(createSideCombat(roll).combatants)).toEqual(expected);
});

test('a moved row stays within its side', () => {
  expect(listCombatantIds(moveToIndex(createSideCombat(4), 'B', 0).combatants)).toEqual([
    'Annie',
    'B',
    'A',
  ]);
});

test('a hull die reduces the damage', () => {
  expect(damageFirst([SLOOP], 6, {}, 3).combatants[0].hp).toBe(27);
});

test('the result of a hit lists the hull roll', () => {
  expect(damageFirst([SLOOP], 6, {}, 3).rolls).toMatchObject([
    {
      parts: [
        { total: 6, label: 'damage' },
        { formula: '1d4 (3)', label: 'hull' },
        { total: 3, label: 'taken' },
      ],
    },
  ]);
});

test('armor that exceeds the damage does not heal', () => {
  expect(damageFirst([{ ...SLOOP, hp: 20 }], 1, {}, 4).combatants[0].hp).toBe(20);
});

test('a critical hit deals double damage before it costs a tier', () => {
  expect(damageFirst([SLOOP], 6, { isCritical: true }, 4).combatants[0]).toMatchObject({
    hp: 22,
    stats: { armorTier: 1 },
  });
});

test.each([
  ['Sloop', SLOOP, 11, 28],
  ['Annie', ANNIE, 1, 5],
])('damage on the other scale is converted for %s', (_name, target, amount, expected) => {
  expect(
    damageFirst([target], amount, { isCrossScale: true, ignoresArmor: true }).combatants[0].hp,
  ).toBe(expected);
});

test('one Devil’s Luck takes a d6 off the damage', () => {
  expect(damageFirst([ANNIE], 7, { spendsLuck: true }, 5).combatants[0]).toMatchObject({
    hp: 8,
    stats: { luck: 1 },
  });
});

test.each([
  ['Morale: half of them are down', 2, {}, 10],
  ['Morale: their leader is down', 5, { isLeader: true }, 10],
  ['Morale: down to a third of its HP', 1, {}, 7],
])('the enemies share the prompt "%s"', (title, enemyCount, firstStats, amount) => {
  const enemies = Array.from({ length: enemyCount }, (_, index) =>
    createRow(`Guard ${index}`, { morale: 7, ...(index === 0 && firstStats) }),
  );

  expect(listPrompts(damageFirst(enemies, amount))).toMatchObject([{ title }]);
});

test('a creature without a morale score is never prompted', () => {
  expect(listPrompts(damageFirst([createRow('Skeleton')], 9))).toEqual([]);
});

test.each([
  [[3, 4], null],
  [[4, 4, 3], 'fled'],
  [[4, 4, 4], 'surrendered'],
])('morale 7 with the faces %j gives the status %s', (faces, expected) => {
  expect(
    performAction(createRow('Guard', { morale: 7 }), { type: 'rollMorale' }, ...faces).status,
  ).toBe(expected);
});

test('a pirate at 0 HP is prompted for the Broken roll', () => {
  expect(listPrompts(damageFirst([ANNIE], 10))).toMatchObject([{ title: 'Broken: roll a d6' }]);
});

test('a Broken roll of 1 kills', () => {
  expect(performAction(BROKEN_ANNIE, { type: 'rollBroken' }, 1).status).toBe('dead');
});

test('a pirate who is knocked out for two rounds returns on the third', () => {
  let pirate = performAction(BROKEN_ANNIE, { type: 'rollBroken', face: 5 }, 2);

  const states = [1, 2, 3].map(() => {
    pirate = { ...pirate, ...rules.startTurn(pirate, createFixedRoller()) };
    return `${pirate.hp} HP, ${pirate.stats.luck} Luck`;
  });

  expect(states).toEqual(['0 HP, 2 Luck', '0 HP, 2 Luck', '1 HP, 0 Luck']);
});

test('medium armor raises the defence DR to 14', () => {
  const pirate = createRow('Tobias', { armorTier: 2, agility: 1 });

  expect(performAction(pirate, { type: 'rollDefence' }, 12).rolls).toMatchObject([
    { title: 'Defence DR14', parts: [{ total: 13, label: 'is hit' }] },
  ]);
});

test('each broadside rolls its own crew test', () => {
  const action = { type: 'fireBattery', name: 'Broadsides', dice: 'd8', count: 2, crewSkill: 1 };

  expect(performAction(SLOOP, action, 14, 6, 1).rolls).toMatchObject([
    { parts: [{ total: 15 }, { total: 6 }] },
    { outcome: 'Fumble: these guns are out until repaired' },
  ]);
});

test('a repair stops at half of the maximum HP', () => {
  expect(performAction({ ...SLOOP, hp: 12 }, { type: 'repairShip', crewSkill: 0 }, 12, 6).hp).toBe(
    15,
  );
});

test('a ship rolls initiative again in each round', () => {
  const combat = createCombat([{ ...ANNIE, initiative: 3 }, SLOOP], 'Sloop');

  expect(startNextTurn(combat, createFixedRoller(6))).toMatchObject({
    round: 2,
    activeCombatantId: 'Sloop',
  });
});

test('players keep the old order while a rerolled round opens with a hidden turn', () => {
  const kraken = createRow('Kraken', {}, { initiative: 9, revealed: false });
  const combat = createCombat([kraken, { ...ANNIE, initiative: 3 }, SLOOP], 'Sloop');

  const { rows } = createPlayerCombat(startNextTurn(combat, createFixedRoller(6)));

  expect(rows.map(({ name }) => name)).toEqual(['Annie', 'Sloop']);
});
