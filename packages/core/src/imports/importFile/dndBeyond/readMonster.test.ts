import { DND_BEYOND_MONSTER_HTML_2014, DND_BEYOND_MONSTER_HTML_2024 } from '@tableside/test';
import { describe, expect, test } from 'vitest';
import { deriveQuickRolls } from '../../../gameSystems/index.ts';
import { readMonsterObject } from './readMonsterObject.ts';
import { readMonsterPage } from './readMonsterPage.ts';

describe('a page in the 2014 layout', () => {
  const monster = readMonsterPage({ html: DND_BEYOND_MONSTER_HTML_2014 });

  test('every statistic is read', () => {
    expect(monster).toMatchObject({
      name: 'Reed Stalker',
      size: 'Large',
      type: 'Monstrosity',
      ac: 14,
      acNote: 'natural armor',
      hp: 52,
      hitDice: '7d10 + 14',
      initMod: 2,
      abilities: { str: 17, dex: 14, con: 15, int: 6, wis: 12, cha: 7 },
      saves: { dex: 4 },
      skills: 'Stealth +6',
      languages: '',
      challenge: '3',
      xp: 700,
      unreadFields: [],
      unreadText: [],
    });
  });

  test('an attack yields quick rolls', () => {
    expect(deriveQuickRolls(monster.actions[0])).toMatchObject({
      attackBonus: 5,
      damage: [{ dice: '2d8 + 3', type: 'piercing' }],
    });
  });

  test('a paragraph without a bold name continues the feature', () => {
    expect(monster.traits).toEqual([
      {
        name: 'Still as Reeds',
        text: 'The stalker looks like a bed of reeds.\nWind doesn’t move it.',
      },
    ]);
  });

  test('the options of an action do not become actions', () => {
    expect(monster.actions.map(({ name }) => name)).toEqual([
      'Beak (True Form Only)',
      'Marsh Calls',
    ]);
  });

  test('traits without a heading are read', () => {
    const html = DND_BEYOND_MONSTER_HTML_2014.replace('Traits', '');

    expect(readMonsterPage({ html })).toEqual(monster);
  });

  test('a script in the page leaves no text', () => {
    const html = DND_BEYOND_MONSTER_HTML_2014.replace('Wind', '<script>alert(1)</script>Wind');

    expect(readMonsterPage({ html })).toEqual(monster);
  });
});

describe('a page in the 2024 layout', () => {
  const monster = readMonsterPage({ html: DND_BEYOND_MONSTER_HTML_2024 });

  test('every statistic is read', () => {
    expect(monster).toMatchObject({
      name: 'Lantern Widow',
      ac: 15,
      initMod: 6,
      hp: 78,
      abilities: { str: 8, dex: 16, con: 14, int: 12, wis: 15, cha: 18 },
      saves: { wis: 5, cha: 7 },
      immunities: 'Necrotic, Poison',
      conditionImmunities: 'Charmed',
      challenge: '6',
      xp: 2300,
      legendaryActionCount: 2,
      unreadFields: [],
      unreadText: [],
    });
  });

  test('a spell list stays in its action', () => {
    expect(monster.actions[1].text).toBe('The widow casts one of these spells:\nAt Will: Light');
  });
});

describe('a monster object', () => {
  const data = {
    name: 'Peat Hound',
    sizeId: 4,
    typeId: 2,
    challengeRatingId: 3,
    armorClass: 12,
    averageHitPoints: 11,
    stats: [14, 15, 12, 3, 12, 6].map((value, index) => ({ statId: index + 1, value })),
    savingThrows: [{ statId: 3, bonusModifier: null }],
    movements: [
      { movementId: 1, speed: 40 },
      { movementId: 2, speed: 10 },
    ],
    actionsDescription: '<p><em><strong>Howl.</strong></em> The pack wakes.</p>',
  };

  test('its ids are read as statistics', () => {
    expect(readMonsterObject(data)).toMatchObject({
      size: 'Medium',
      type: 'Beast',
      challenge: '1/4',
      ac: 12,
      hp: 11,
      saves: { con: 3 },
      speed: '40 ft., burrow 10 ft.',
      actions: [{ name: 'Howl', text: 'The pack wakes.' }],
    });
  });

  test.each([
    [5, '1'],
    [27, '23'],
    [28, undefined],
    [29, '24'],
    [35, '30'],
  ])('challengeRatingId %i is challenge %s', (challengeRatingId, expected) => {
    expect(readMonsterObject({ ...data, challengeRatingId }).challenge).toBe(expected);
  });

  test('damage adjustments are marked as unread', () => {
    expect(readMonsterObject({ ...data, damageAdjustments: [9] }).unreadFields).toContain(
      'resistances',
    );
  });
});
