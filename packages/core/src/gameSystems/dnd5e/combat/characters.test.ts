import { expect, test } from 'vitest';
import { listPrompts } from '../../../combat/index.ts';
import { applyCondition } from '../../../combat/rules/conditions.ts';
import { healCombatants } from '../../../combat/rules/damage.ts';
import { createCombat, createCombatant } from '../../../combat/testing/fixtures.ts';
import { damageTarget, performAction } from './testing/fixtures.ts';

const CONCENTRATING = [{ name: 'Concentrating', expiry: null }];

function createCharacter(fields = {}) {
  return createCombatant('Mara', { refType: 'pc', hp: 0, maxHp: 21, ...fields });
}

test('three successes leave a character stable at 0 HP', () => {
  const character = createCharacter({ stats: { deathSuccesses: 2 } });

  expect(performAction(character, { type: 'rollDeathSave' }, 10)).toMatchObject({
    hp: 0,
    status: 'stable',
  });
});

test('a natural 20 restores 1 HP with cleared counters', () => {
  const character = createCharacter({ stats: { deathSuccesses: 1, deathFailures: 2 } });

  expect(performAction(character, { type: 'rollDeathSave' }, 20)).toMatchObject({
    hp: 1,
    stats: { deathSuccesses: 0, deathFailures: 0 },
  });
});

test('a natural 1 counts as two failures', () => {
  expect(performAction(createCharacter(), { type: 'rollDeathSave' }, 1).stats.deathFailures).toBe(
    2,
  );
});

test.each([
  [false, 1],
  [true, 2],
])('damage at 0 HP with isCritical %s adds %i failures', (isCritical, expected) => {
  expect(damageTarget(createCharacter(), 3, { isCritical }).stats.deathFailures).toBe(expected);
});

test('damage makes a stable character start dying again', () => {
  const character = createCharacter({
    status: 'stable',
    stats: { deathSuccesses: 3, deathFailures: 2 },
  });

  expect(damageTarget(character, 3)).toMatchObject({
    status: null,
    stats: { deathSuccesses: 0, deathFailures: 1 },
  });
});

test.each([
  [26, null],
  [27, 'dead'],
])('%i damage at 6 of 21 HP gives the status %s', (amount, expected) => {
  expect(damageTarget(createCharacter({ hp: 6 }), amount).status).toBe(expected);
});

test('healing above 0 HP clears both counters', () => {
  const combat = createCombat([
    createCharacter({ stats: { deathSuccesses: 1, deathFailures: 2 } }),
  ]);

  expect(healCombatants(combat, { combatantIds: ['Mara'], amount: 2 }).combatants[0]).toMatchObject(
    {
      hp: 2,
      stats: { deathSuccesses: 0, deathFailures: 0 },
    },
  );
});

test('each hit on a concentrating character prompts its own save', () => {
  const caster = createCharacter({ hp: 50, maxHp: 50, conditions: CONCENTRATING });

  const damagedCaster = damageTarget(damageTarget(caster, 9), 27);
  const savedCaster = performAction(damagedCaster, {
    type: 'resolveConcentration',
    result: 'kept',
  });

  expect(listPrompts(createCombat([damagedCaster, savedCaster])).map(({ title }) => title)).toEqual(
    ['Concentration save, DC 10', 'Concentration save, DC 13'],
  );
});

test('a failed concentration save ends the condition', () => {
  const caster = damageTarget(createCharacter({ hp: 21, conditions: CONCENTRATING }), 4);

  expect(
    performAction(caster, { type: 'resolveConcentration', result: 'roll' }, 9).conditions,
  ).toEqual([]);
});

test('a new spell discards the queued save of the previous one', () => {
  const caster = damageTarget(createCharacter({ hp: 21, conditions: CONCENTRATING }), 4);

  const combat = applyCondition(createCombat([caster]), {
    combatantIds: ['Mara'],
    name: 'Concentrating',
  });

  expect(listPrompts(combat)).toEqual([]);
});

test('dropping to 0 HP ends concentration', () => {
  expect(damageTarget(createCharacter({ hp: 4, conditions: CONCENTRATING }), 4).conditions).toEqual(
    [],
  );
});
