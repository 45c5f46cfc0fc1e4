import { describe, expect, test } from 'vitest';
import { PIRATE_BORG_TEXT } from '../../fixtures.ts';
import { parseStatblockText } from '../../parseStatblockText.ts';

describe('the Pirate Borg layout', () => {
  test('every field of a creature is read', () => {
    expect(parseStatblockText(PIRATE_BORG_TEXT)).toEqual({
      system: 'pirateborg',
      name: 'Bilge Deacon',
      description: 'Preaches to the rats.',
      hp: 9,
      morale: 7,
      armorTier: 1,
      armorLabel: 'Tarred cassock',
      actions: [
        { name: 'Censer', damage: 'd6' },
        { name: 'Flintlock', damage: '2d4', note: 'reload 2' },
      ],
      specialRules: [
        { name: 'Last Rites', text: 'Whoever hears him tests Spirit DR12 or takes d4 damage.' },
        { name: 'Special', text: 'Summons d6 rats.' },
      ],
      unreadFields: ['type', 'challenge'],
      unreadText: [],
    });
  });

  test('a creature on one line is read', () => {
    expect(parseStatblockText('Gull: HP 2, Morale –, No armor, Beak d2')).toMatchObject({
      name: 'Gull',
      hp: 2,
      morale: null,
      armorTier: 0,
      actions: [{ name: 'Beak', damage: 'd2' }],
    });
  });

  test('labelled lines are read', () => {
    const draft = parseStatblockText(
      'Crab\nHP: 12\nMorale: 9\nArmor: Shell (−d4)\nAttack: Claw (d8)',
    );

    expect(draft).toMatchObject({
      hp: 12,
      morale: 9,
      armorTier: 2,
      armorLabel: 'Shell',
      actions: [{ name: 'Claw', damage: 'd8' }],
    });
  });

  test.each(['Explodes for d6 damage.', 'Summons d4 crabs.', 'Regains d4 HP at dusk.'])(
    '"%s" is not an attack',
    (sentence) => {
      expect(parseStatblockText(`Keg\nHP 2 Morale 9\n${sentence}`)).not.toHaveProperty('actions');
    },
  );

  test('an unreadable morale does not hide the statistics after it', () => {
    const draft = parseStatblockText('Eel\nHP 5 Morale special Slime -d2 Bite d4');

    expect(draft).toMatchObject({ armorTier: 1, unreadText: ['Morale special'] });
  });

  test('values below their labels are read', () => {
    const draft = parseStatblockText('Cook\nHP\n4\nMorale\n6\nArmor\nNone\nLadle\nd4');

    expect(draft).toMatchObject({
      hp: 4,
      armorTier: 0,
      actions: [{ name: 'Ladle', damage: 'd4' }],
    });
  });

  test('armor may be given as a tier', () => {
    expect(parseStatblockText('Guard\nHP 6 Armor: Tier 2 (-d4)')).toHaveProperty('armorTier', 2);
  });

  test('a vessel without guns is a ship', () => {
    const draft = parseStatblockText('Skiff\nHP 10 Hull none Speed 2" Agility +1 Ram d4 Crew 1/8');

    expect(draft).toMatchObject({ type: 'Ship', ship: { speed: 2, broadsides: null } });
  });

  test('a ship is read', () => {
    const text =
      'Mudlark\nHP 30 Hull -d4 Agility +2 Speed 5 Skill -1\nBroadsides 2@d8 Small Arms d4 Ram d6\nCrew 3/10 Cargo 2';

    expect(parseStatblockText(text)).toHaveProperty('ship', {
      agility: 2,
      speed: 5,
      crewSkill: -1,
      broadsides: { count: 2, damage: 'd8' },
      smallArms: { count: 1, damage: 'd4' },
      ram: 'd6',
      minCrew: 3,
      maxCrew: 10,
      cargo: 2,
    });
  });
});
