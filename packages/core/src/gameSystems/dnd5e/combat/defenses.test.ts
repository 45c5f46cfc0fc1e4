import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCombatant } from '../../../combat/testing/fixtures.ts';
import { DND5E_DAMAGE_TYPES } from '../quickRolls.ts';
import { adjustDamage, DEFAULT_DND5E_HIT } from './damage.ts';
import { parseDefenses } from './defenses.ts';

const NO_DEFENSES = { immunities: '', resistances: '', vulnerabilities: '' };

function hitTarget(defenseLines, amount, hit) {
  const defenses = parseDefenses({ ...NO_DEFENSES, ...defenseLines });
  const target = createCombatant('Fiend', { stats: { defenses } });
  return adjustDamage(target, amount, { ...DEFAULT_DND5E_HIT, ...hit });
}

const MIXED_RESISTANCES = {
  resistances: 'cold, bludgeoning, piercing, and slashing from nonmagical attacks',
};

test.each([
  [{ resistances: 'Cold, Fire' }, { type: 'fire' }, 13],
  [{ resistances: 'fire' }, { type: 'fire', save: 'saved' }, 6],
  [{ resistances: 'fire' }, { type: 'fire', defenseOverrides: { fire: 'normal' } }, 27],
  [{ immunities: 'poison; psychic' }, { type: 'psychic' }, 0],
  [{ vulnerabilities: 'bludgeoning' }, { type: 'bludgeoning' }, 54],
  [{ vulnerabilities: 'piercing from weapons of good creatures' }, { type: 'piercing' }, 27],
  [MIXED_RESISTANCES, { type: 'slashing' }, 13],
  [MIXED_RESISTANCES, { type: 'slashing', isMagical: true }, 27],
  [MIXED_RESISTANCES, { type: 'cold', isMagical: true }, 13],
])('%j turns 27 damage with %j into %i', (lines, hit, expected) => {
  expect(hitTarget(lines, 27, hit).amount).toBe(expected);
});

const SLASHING_PLUS_FIRE = { earlierParts: [{ amount: 13, type: 'slashing' }], type: 'fire' };

test.each([
  [{}, {}, 20],
  [{}, { save: 'saved' }, 10],
  [{ immunities: 'fire' }, {}, 13],
  [{ resistances: 'slashing' }, {}, 13],
  [{ resistances: 'slashing', vulnerabilities: 'fire' }, { save: 'saved' }, 9],
  [{ resistances: 'slashing', immunities: 'fire' }, { defenseOverrides: { fire: 'normal' } }, 13],
])('%j turns 13 slashing + 7 fire with %j into %i', (lines, hit, expected) => {
  expect(hitTarget(lines, 20, { ...SLASHING_PLUS_FIRE, ...hit }).amount).toBe(expected);
});

test('the log names the part that a defence applied to', () => {
  expect(hitTarget({ immunities: 'fire' }, 20, SLASHING_PLUS_FIRE).rolls).toMatchObject([
    { title: '13 slashing + 7 fire', outcome: 'immune to fire, takes 13' },
  ]);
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
