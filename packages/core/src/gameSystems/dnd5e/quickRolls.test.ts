import { expect, test } from 'vitest';
import { deriveQuickRolls } from './quickRolls.ts';

test.each([
  ['Melee Weapon Attack: +4 to hit, reach 5 ft.', 4],
  ['Melee Attack Roll: +12, reach 5 ft.', 12],
  ['Melee Weapon Attack: −1 to hit.', -1],
  ['The crab hides.', null],
])('the attack bonus of "%s" is %s', (text, expected) => {
  expect(deriveQuickRolls({ name: 'Claw', text }).attackBonus).toBe(expected);
});

test.each([
  ['Hit: 5 (1d6+2) Slashing damage.', [{ dice: '1d6 + 2', type: 'slashing', role: 'base' }]],
  ['Hit: 2d6 + 1 fire damage.', [{ dice: '2d6 + 1', type: 'fire', role: 'base' }]],
  ['Hit: 1 piercing damage.', [{ dice: '1', type: 'piercing', role: 'base' }]],
  ['It deals an extra 7 (2d6) damage.', [{ dice: '2d6', type: null, role: 'base' }]],
  ['It lets go if it takes 10 damage or more.', []],
])('the damage of "%s" is %j', (text, expected) => {
  expect(deriveQuickRolls({ name: 'Claw', text }).damage).toEqual(expected);
});

test.each([
  [' plus 3 (1d6) fire damage.', ['base', 'additional']],
  [
    ', or 5 (1d10) cold damage if prone, plus 3 (1d6) fire damage.',
    ['base', 'alternative', 'additional'],
  ],
  [', plus 2 (1d4) cold damage if the attack had Advantage.', ['base', 'conditional']],
  [', and the target must save or take 7 (2d6) poison damage.', ['base', 'conditional']],
  [
    '. Each turn it takes 3 (1d6) acid damage plus 3 (1d6) fire damage.',
    ['base', 'conditional', 'conditional'],
  ],
])('a hit followed by "%s" has the damage roles %j', (ending, expected) => {
  const { damage } = deriveQuickRolls({ name: 'Claw', text: `Hit: 4 (1d8) cold damage${ending}` });

  expect(damage.map(({ role }) => role)).toEqual(expected);
});

test('damage that a hit deals only after a save is conditional', () => {
  const text =
    'Hit: The target makes a DC 15 Constitution saving throw, taking 9 (2d8) poison damage.';

  expect(deriveQuickRolls({ name: 'Spit', text }).damage[0]?.role).toBe('conditional');
});

test.each([
  ['a DC 13 Dexterity saving throw', [{ ability: 'dex', dc: 13 }]],
  ['Wisdom Saving Throw: DC 17', [{ ability: 'wis', dc: 17 }]],
  [
    'a DC 16 Str or Dex save',
    [
      { ability: 'str', dc: 16 },
      { ability: 'dex', dc: 16 },
    ],
  ],
  ['a DC 11 Strength check', []],
])('the saving throws of "%s" are %j', (text, expected) => {
  expect(deriveQuickRolls({ name: 'Gust', text }).savingThrows).toEqual(expected);
});

test.each(['or half as much damage on a success.', 'Success: Half damage.'])(
  '"%s" halves the damage on a save',
  (text) => {
    expect(deriveQuickRolls({ name: 'Gust', text }).isHalfDamageOnSave).toBe(true);
  },
);

test.each([
  ['Breath (Recharge 5–6)', { recharge: 5 }],
  ['Rally (Recharges after a Short or Long Rest)', { recharge: 'rest' }],
  ['Legendary Resistance (3/Day, or 4/Day in Lair)', { usesPerDay: 3 }],
  ['Wing Attack (Costs 2 Actions)', { legendaryCost: 2 }],
  ['Bite', { recharge: null, usesPerDay: null, legendaryCost: 1 }],
])('"%s" has the usage limit %j', (name, expected) => {
  expect(deriveQuickRolls({ name, text: '' })).toMatchObject(expected);
});
