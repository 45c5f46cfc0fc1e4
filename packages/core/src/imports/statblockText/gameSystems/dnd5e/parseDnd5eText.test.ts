import { describe, expect, test } from 'vitest';
import { SCORE_TABLE, TEXT_2014, TEXT_2024 } from '../../fixtures.ts';
import { parseStatblockText } from '../../parseStatblockText.ts';

describe('the 2014 layout', () => {
  test('every field is read', () => {
    expect(parseStatblockText(TEXT_2014)).toEqual({
      system: 'dnd5e',
      name: 'Bog Warden',
      size: 'Large',
      type: 'Plant',
      subtype: 'fungus',
      alignment: 'neutral evil',
      ac: 15,
      acNote: 'natural armor',
      hp: 85,
      hitDice: '10d10 + 30',
      initMod: -1,
      speed: '20 ft., swim 30 ft.',
      abilities: { str: 18, dex: 8, con: 16, int: 7, wis: 12, cha: 10 },
      saves: { str: 7, con: 6 },
      skills: 'Stealth +2',
      resistances: 'cold; piercing from nonmagical attacks',
      conditionImmunities: 'blinded',
      senses: 'blindsight 60 ft., passive Perception 11',
      languages: 'any two languages',
      challenge: '5',
      xp: 1800,
      traits: [{ name: 'Mire Walker', text: 'Difficult terrain never slows the warden.' }],
      spellcasting: [
        {
          name: 'Innate Spellcasting',
          text: 'The warden casts with Wisdom (spell save DC 12):\nAt will: druidcraft\n1/day each: entangle, fog cloud',
        },
      ],
      actions: [
        {
          name: 'Slam',
          text: 'Melee Weapon Attack: +7 to hit, reach 10 ft., one target. Hit: 15 (2d10 + 4) bludgeoning damage.',
        },
        { name: 'Spores (Recharge 5-6)', text: 'A 15-foot cone deals 10 (3d6) poison damage.' },
      ],
      bonusActions: [{ name: 'Sink', text: 'The warden hides in the mud.' }],
      reactions: [{ name: 'Lash', text: 'The warden slams a creature that flees.' }],
      legendaryActions: [
        { name: 'Root (Costs 2 Actions)', text: 'The warden regains 5 hit points.' },
      ],
      legendaryActionCount: 2,
      unreadFields: [],
      unreadText: [],
    });
  });

  test.each([
    ['a byte-order mark', `\ufeff${TEXT_2014}`],
    ['CRLF line ends', TEXT_2014.replaceAll('\n', '\r\n')],
    ['blank lines', TEXT_2014.replaceAll('\n', ' \n\n')],
    ['non-breaking spaces', TEXT_2014.replaceAll(' ', '\u00a0')],
    ['ligatures', TEXT_2014.replace('ffi', 'ﬃ').replace('fl', 'ﬂ')],
    ['typographic dashes', TEXT_2014.replaceAll('(-', '(−').replace('5-6', '5–6')],
    ['a hyphenated word', TEXT_2014.replace('bludgeoning', 'blud-\ngeoning')],
    ['a wrap at a real hyphen', TEXT_2014.replace('15-foot', '15-\nfoot')],
    ['a wrap inside a feature name', TEXT_2014.replace('(Recharge 5', '(Recharge\n5')],
    ['capitals', TEXT_2014.replace('Bog Warden', 'BOG WARDEN').replace('\nActions', '\nACTIONS')],
    ['colons after labels', TEXT_2014.replace(/^(Armor Class|Hit Points|Speed|Senses)/gm, '$1:')],
    [
      'values below their labels',
      TEXT_2014.replace(/^(Armor Class|Hit Points|Challenge) /gm, '$1\n'),
    ],
    ['OCR lookalikes', TEXT_2014.replace('Class 15', 'Class l5').replace('10d10', 'lOd1O')],
    ['run-on paragraphs', TEXT_2014.replace(/\n(?!At will|1\/day)/g, ' ')],
    [
      'scores in a column',
      TEXT_2014.replace(
        SCORE_TABLE,
        'STR\n18 (+4)\nDEX\n8 (-1)\nCON\n16 (+3)\nINT\n7 (-2)\nWIS\n12 (+1)\nCHA\n10 (+0)',
      ),
    ],
    [
      'scores without modifiers',
      TEXT_2014.replace(SCORE_TABLE, 'Str: 18\nDex: 8\nCon: 16\nInt: 7\nWis: 12\nCha: 10'),
    ],
    [
      'Markdown',
      `___\n## ${TEXT_2014}`
        .replace(
          SCORE_TABLE,
          '|STR|DEX|CON|INT|WIS|CHA|\n|:-:|:-:|:-:|:-:|:-:|:-:|\n|18 (+4)|8 (-1)|16 (+3)|7 (-2)|12 (+1)|10 (+0)|',
        )
        .replace(/^(Armor Class|Hit Points)/gm, '- **$1**')
        .replace('Slam. Melee Weapon Attack:', '***Slam.*** _Melee Weapon Attack:_')
        .replace('entangle', '[entangle](/spells/entangle)')
        .replace(/^/gm, '> '),
    ],
  ])('text with %s gives the same draft as clean text', (_, text) => {
    expect(parseStatblockText(text)).toEqual(parseStatblockText(TEXT_2014));
  });

  test('a value that cannot be read stays absent', () => {
    const text = TEXT_2014.replace('85 (10d10 + 30)', '5 + five times your level');

    expect(parseStatblockText(text)).not.toHaveProperty('hp');
  });

  test('a value outside its range is listed with its source text', () => {
    const draft = parseStatblockText(TEXT_2014.replace('Class 15', 'Class 95'));

    expect(draft).toMatchObject({
      unreadFields: ['ac'],
      unreadText: ['Armor Class 95 (natural armor)'],
    });
  });

  test('a score table with a missing score is not read', () => {
    const draft = parseStatblockText(TEXT_2014.replace('8 (-1) ', ''));

    expect(draft.unreadFields).toEqual(['initMod', 'abilities']);
  });

  test.each([
    ['Lair Actions', 'On initiative count 20:\nFog. Mist rises.'],
    ['Regional Effects', 'Wells turn sour.'],
    ['Mythic Actions', 'Once it has regrown, it has these options.'],
  ])('the text under %s becomes a trait', (name, text) => {
    const draft = parseStatblockText(`${TEXT_2014}\n${name.toUpperCase()}\n${text}`);

    expect(draft.traits[1]).toEqual({ name, text });
  });

  test('a mythic action becomes a legendary action', () => {
    const draft = parseStatblockText(`${TEXT_2014}\nMythic Actions\nSurge. It slams twice.`);

    expect(draft.legendaryActions[1]).toEqual({ name: 'Mythic: Surge', text: 'It slams twice.' });
  });

  test('a description is listed as unread text', () => {
    const draft = parseStatblockText(`${TEXT_2014}\nDescription\nIt guards the fen.`);

    expect(draft.unreadText).toEqual(['Description: It guards the fen.']);
  });

  test('a second challenge rating for the lair does not hide the first', () => {
    const text = TEXT_2014.replace('XP)', 'XP) or 6 (2,300 XP) in lair');

    expect(parseStatblockText(text)).toMatchObject({ challenge: '5', xp: 1800 });
  });

  test.each([
    ['Large fungus', 'Fungus'],
    ['Large swarm of Tiny beasts', 'Beast'],
    ['Large swarm of Tiny monstrosities', 'Monstrosity'],
  ])('"%s" has the type %s', (typeText, expectedType) => {
    const text = TEXT_2014.replace('Large plant (fungus)', typeText);

    expect(parseStatblockText(text).type).toBe(expectedType);
  });

  test('a first trait may start with the label of a statistic', () => {
    const draft = parseStatblockText(TEXT_2014.replace('Mire Walker', 'Speed of the Mire'));

    expect(draft).toMatchObject({ traits: [{ name: 'Speed of the Mire' }] });
  });

  test('an attack starts a new action after a missing full stop', () => {
    const draft = parseStatblockText(
      TEXT_2014.replace('Slam.', 'Multiattack. It slams twice\nSlam.'),
    );

    expect(draft.actions?.[1]?.name).toBe('Slam');
  });

  test('a page footer does not hide the feature after it', () => {
    const draft = parseStatblockText(TEXT_2014.replace('Spores', 'Marsh Bestiary 12\nSpores'));

    expect(draft.actions?.[1]?.name).toBe('Spores (Recharge 5-6)');
  });

  test('a minus at the start of a wrapped line is not a bullet', () => {
    const draft = parseStatblockText(TEXT_2014.replace('10d10 + 30', '10d10\n- 30'));

    expect(draft).toMatchObject({ hitDice: '10d10 − 30' });
  });

  test('a name that starts with a size is not a type line', () => {
    expect(parseStatblockText('Tiny Butler\nAC 12, HP 4').name).toBe('Tiny Butler');
  });
});

describe('the 2024 layout', () => {
  const draft = parseStatblockText(TEXT_2024);

  test('abbreviated labels are read', () => {
    expect(draft).toMatchObject({
      name: 'Ash Courier',
      type: 'Elemental',
      ac: 14,
      hp: 27,
      challenge: '2',
      xp: 450,
      speed: '30 ft., Fly 40 ft. (hover)',
    });
  });

  test('the printed initiative overrides the Dexterity modifier', () => {
    expect(draft).toMatchObject({ initMod: 5 });
  });

  test('saves come from the score table', () => {
    expect(draft).toHaveProperty('saves', { dex: 5, wis: 3 });
  });

  test('condition immunities are separated from damage immunities', () => {
    expect(draft).toMatchObject({
      immunities: 'Fire, Poison',
      conditionImmunities: 'Exhaustion, Poisoned',
    });
  });

  test('legendary action uses are read as the count', () => {
    expect(draft).toMatchObject({ legendaryActionCount: 3, legendaryActions: [{ name: 'Drift' }] });
  });

  test('outcome labels do not start new actions', () => {
    expect(draft.actions?.map(({ name }) => name)).toEqual(['Cinder', 'Choke']);
  });
});
