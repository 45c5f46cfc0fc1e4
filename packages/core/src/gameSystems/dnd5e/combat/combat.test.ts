import { openTestCore } from '@tableside/test';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { listPrompts } from '../../../combat/index.ts';
import { applyCondition } from '../../../combat/rules/conditions.ts';
import { dealDamage, healCombatants } from '../../../combat/rules/damage.ts';
import {
  createCombat,
  createCombatant,
  createFixedRoller,
} from '../../../combat/testing/fixtures.ts';
import { findPackMonster } from '../../../content/index.ts';
import { DND5E_DAMAGE_TYPES } from '../quickRolls.ts';
import { parseDefenses } from './defenses.ts';
import { rollAreaSave } from './rolls.ts';
import { DND5E_COMBAT_RULES as rules } from './rules.ts';
import { createMonsterStats } from './stats.ts';

const NO_DEFENSES = { immunities: '', resistances: '', vulnerabilities: '' };
const CONCENTRATING = [{ name: 'Concentrating', expiry: null }];

function createCharacter(fields = {}) {
  return createCombatant('Mara', { refType: 'pc', hp: 0, maxHp: 21, ...fields });
}

function performAction(combatant, action, ...faces) {
  return { ...combatant, ...rules.performAction(combatant, action, createFixedRoller(...faces)) };
}

function damageTarget(target, amount, hit = {}) {
  const damage = {
    combatantIds: [target.id],
    amount,
    hits: { [target.id]: { ...rules.defaultHit, ...hit } },
  };
  return dealDamage(createCombat([target]), damage, createFixedRoller()).combatants[0];
}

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

const MIXED_RESISTANCES = {
  resistances: 'cold, bludgeoning, piercing, and slashing from nonmagical attacks',
};

test.each([
  [{ resistances: 'Cold, Fire' }, { type: 'fire' }, 13],
  [{ resistances: 'fire' }, { type: 'fire', save: 'saved' }, 6],
  [{ resistances: 'fire' }, { type: 'fire', defenseOverride: 'normal' }, 27],
  [{ immunities: 'poison; psychic' }, { type: 'psychic' }, 0],
  [{ vulnerabilities: 'bludgeoning' }, { type: 'bludgeoning' }, 54],
  [{ vulnerabilities: 'piercing from weapons of good creatures' }, { type: 'piercing' }, 27],
  [MIXED_RESISTANCES, { type: 'slashing' }, 13],
  [MIXED_RESISTANCES, { type: 'slashing', isMagical: true }, 27],
  [MIXED_RESISTANCES, { type: 'cold', isMagical: true }, 13],
])('%j turns 27 damage with %j into %i', (lines, hit, expected) => {
  const defenses = parseDefenses({ ...NO_DEFENSES, ...lines });
  const target = createCombatant('Fiend', { hp: 100, stats: { defenses } });

  expect(100 - damageTarget(target, 27, hit).hp).toBe(expected);
});

test('parseDefenses reads every type of a plain list, whatever its separator', () => {
  const separators = fc.constantFrom(', ', '; ', ' and ', ',');
  fc.assert(
    fc.property(fc.subarray([...DND5E_DAMAGE_TYPES]), separators, (types, separator) => {
      const defenses = parseDefenses({ ...NO_DEFENSES, resistances: types.join(separator) });
      const appliedDefenses = defenses.filter(({ scope }) => scope === 'always');

      expect(appliedDefenses.flatMap((defense) => defense.types)).toEqual(types);
    }),
  );
});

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

test.each([
  [12, 'failed'],
  [13, 'saved'],
])('a goblin that rolls %i against DEX 15 has %s', async (face, expected) => {
  const { combatant } = await loadMonster('dnd5e:goblin');
  const areaSave = { ability: 'dex', dc: 15, success: 'saved' };

  expect(rollAreaSave(combatant, areaSave, createFixedRoller(face)).save).toBe(expected);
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

test('a Legendary Resistance halves the damage for one use', async () => {
  const { combatant } = await loadMonster('dnd5e:adult-red-dragon');

  const dragon = damageTarget(combatant, 40, { save: 'saved', usesLegendaryResistance: true });

  expect([dragon.hp, listCounts(dragon)['Legendary Resistance']]).toEqual([236, 2]);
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
