import { openTestCore } from '@tableside/test';
import { expect, test } from 'vitest';
import { createCombatant, createFixedRoller } from '../../../combat/testing/fixtures.ts';
import { findPackMonster } from '../../../content/index.ts';
import { listDamageParts } from '../../typedDamage.ts';
import { rollAreaSave } from './rolls.ts';
import { DND5E_COMBAT_RULES as rules } from './rules.ts';
import { createMonsterStats } from './stats.ts';
import { damageTarget, performAction } from './testing/fixtures.ts';

async function loadMonster(monsterId) {
  const { statblock } = await findPackMonster((await openTestCore()).contentPacks.dnd5e, monsterId);
  const combatant = createCombatant('Monster', {
    hp: statblock.hp,
    stats: createMonsterStats(statblock),
  });
  const chips = [
    ...rules.listChips(combatant, statblock),
    ...rules.listOffTurnChips(combatant, statblock),
  ];
  return {
    combatant,
    statblock,
    chips,
    getAction: (label) => chips.find((chip) => chip.label === label).action,
  };
}

function listCounts({ stats }) {
  return Object.fromEntries(
    stats.resources.map(({ name, remainingCount }) => [name, remainingCount]),
  );
}

test('a goblin has a chip for each attack, then its saves', async () => {
  expect((await loadMonster('dnd5e:goblin')).chips).toMatchObject([
    { label: 'Scimitar', detail: '+4' },
    { label: 'Shortbow', detail: '+4' },
    { label: 'Saves' },
  ]);
});

test.each([
  ['normal', [14, 3], ['d20 (14) + 4 = 18', '1d6 (3) + 2 = 5']],
  ['advantage', [7, 14, 3], ['d20 (7, 14) + 4 = 18', '1d6 (3) + 2 = 5']],
  ['disadvantage', [7, 20, 3], ['d20 (7, 20) + 4 = 11', '1d6 (3) + 2 = 5']],
  ['normal', [20, 3, 6], ['d20 (20) + 4 = 24', '2d6 (3, 6) + 2 = 11']],
  ['critical', [3, 6], ['2d6 (3, 6) + 2 = 11']],
])('a %s attack with the faces %j rolls %j', async (mode, faces, expected) => {
  const { combatant, getAction } = await loadMonster('dnd5e:goblin');

  const { rolls } = performAction(combatant, { ...getAction('Scimitar'), mode }, ...faces);

  expect(rolls[0].parts.map(({ formula, total }) => `${formula} = ${total}`)).toEqual(expected);
});

test('an attack with two damage types keeps the type of each part', async () => {
  const { combatant, getAction } = await loadMonster('dnd5e:adult-red-dragon');

  const { rolls } = performAction(combatant, getAction('Bite'), 10, 4, 5, 3, 4);

  expect(listDamageParts(rolls[0].damage)).toEqual([
    { amount: 17, type: 'piercing' },
    { amount: 7, type: 'fire' },
  ]);
});

test.each([
  [12, 'failed'],
  [13, 'saved'],
])('a goblin that rolls %i against DEX 15 has %s', async (face, expected) => {
  const { combatant } = await loadMonster('dnd5e:goblin');
  const areaSave = { ability: 'dex', dc: 15, success: 'saved' };

  expect(rollAreaSave(combatant.stats, areaSave, createFixedRoller(face)).hit.save).toBe(expected);
});

test('a legendary action spends its cost', async () => {
  const { combatant, getAction } = await loadMonster('dnd5e:adult-red-dragon');

  expect(listCounts(performAction(combatant, getAction('Wing Attack (2)'), 1, 1))).toEqual({
    'Legendary actions': 1,
    'Legendary Resistance': 3,
    'Fire Breath': 1,
  });
});

test('a stunned monster has no legendary actions', async () => {
  const { combatant, statblock } = await loadMonster('dnd5e:adult-red-dragon');
  const dragon = { ...combatant, conditions: [{ name: 'Stunned', expiry: null }] };

  expect(rules.listOffTurnChips(dragon, statblock)).toEqual([]);
});

test('a save by Legendary Resistance spends one use', async () => {
  const { combatant } = await loadMonster('dnd5e:adult-red-dragon');

  const dragon = damageTarget(combatant, 40, { save: 'saved', usesLegendaryResistance: true });

  expect(listCounts(dragon)['Legendary Resistance']).toBe(2);
});

test('a save by Legendary Resistance halves the damage', async () => {
  const { combatant } = await loadMonster('dnd5e:adult-red-dragon');

  const dragon = damageTarget(combatant, 40, { save: 'saved', usesLegendaryResistance: true });

  expect(dragon.hp).toBe(236);
});

test.each([
  [4, 0],
  [5, 1],
])('a spent dragon that rolls %i starts its turn with %i breath', async (face, expected) => {
  const { combatant } = await loadMonster('dnd5e:adult-red-dragon');
  const resources = combatant.stats.resources.map((resource) => ({
    ...resource,
    remainingCount: 0,
  }));
  const dragon = { ...combatant, stats: { ...combatant.stats, resources } };

  expect(listCounts(rules.startTurn(dragon, createFixedRoller(face)))).toEqual({
    'Legendary actions': 3,
    'Legendary Resistance': 0,
    'Fire Breath': expected,
  });
});
