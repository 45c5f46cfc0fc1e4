import {
  getDiceRange,
  parseDiceExpression,
  PROSE_DICE_PATTERN,
  tryParseDiceExpression,
} from '@tableside/core/dice';
import { characterSheetSchema, GAME_SYSTEM_IDS } from '@tableside/core/gameSystems';
import { createLootDrafts, lootDraftSchema } from '@tableside/core/loot';
import { npcDraftSchema } from '@tableside/core/npcs';
import { createDieRoller, createSeededRandom } from '@tableside/core/random';
import {
  expandTemplate,
  generateNpc,
  generatePirate,
  generateTreasure,
} from '@tableside/core/toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { compileEntry } from '../build/compilePack.ts';
import { createRecordId } from '../build/recordId.ts';
import { PACK_SOURCES } from '../packSources.ts';
import { defineTables } from './rollTables.ts';

// The second alternative also matches a misprint such as "1dlO".
const DICE_LIKE_PATTERN = new RegExp(`${PROSE_DICE_PATTERN.source}|\\b\\d+d\\w+`, 'gi');

const dieRollers = fc.nat().map((seed) => createDieRoller(createSeededRandom(seed)));

function listEntries(systemId, kind) {
  return PACK_SOURCES[systemId].toolkit.entries.filter((entry) => entry.kind === kind);
}

function getGenerator(systemId, key) {
  return listEntries(systemId, 'generator').find((entry) => entry.key === key).content;
}

function listIntegers({ min, max }) {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

test.each([
  ['dnd5e', 61, 'panel'],
  ['dnd5e', 15, 'condition'],
  ['dnd5e', 319, 'spell'],
  ['dnd5e', 20, 'table'],
  ['dnd5e', 8, 'generator'],
  ['pirateborg', 25, 'panel'],
  ['pirateborg', 20, 'table'],
  ['pirateborg', 10, 'generator'],
])('%s has at least %i entries of kind %s', (systemId, minCount, kind) => {
  expect(listEntries(systemId, kind).length).toBeGreaterThanOrEqual(minCount);
});

describe.each(GAME_SYSTEM_IDS)('%s', (systemId) => {
  const { monsters, toolkit } = PACK_SOURCES[systemId];
  const tables = listEntries(systemId, 'table').map(({ content }) => content);
  const generatorTables = listEntries(systemId, 'generator')
    .flatMap(({ content }) => content.parts)
    .flatMap((part) => part.tables);
  const generatorRows = generatorTables.flatMap(({ rows }) => rows);

  test('every bundled dice expression parses', () => {
    const expressions = JSON.stringify(PACK_SOURCES[systemId]).match(DICE_LIKE_PATTERN);

    expect(expressions.filter((text) => tryParseDiceExpression(text) === null)).toEqual([]);
  });

  test('every table covers its die exactly', () => {
    for (const { dice, rows } of [...tables, ...generatorTables]) {
      expect(rows.flatMap(listIntegers)).toEqual(
        listIntegers(getDiceRange(parseDiceExpression(dice))),
      );
    }
  });

  test('every roll table has at least 12 distinct rows', () => {
    const rowCounts = tables.map(({ rows }) => new Set(rows.map(({ text }) => text)).size);

    expect(Math.min(...rowCounts)).toBe(12);
  });

  test('every generator template expands completely', () => {
    const texts = generatorRows.map(({ text, quantity = '' }) =>
      expandTemplate(text + quantity, () => 1),
    );

    expect(texts.filter((text) => /[{|}]/.test(text))).toEqual([]);
  });

  test('every monster or item that a generator names exists', () => {
    const ids = new Set([
      ...monsters.map(({ statblock }) => createRecordId(systemId, statblock.name)),
      ...toolkit.entries.map((entry) => compileEntry(systemId, entry).id),
    ]);
    const namedIds = generatorRows.flatMap(({ monsterId, entryId }) => monsterId ?? entryId ?? []);

    expect(namedIds.filter((id) => !ids.has(id))).toEqual([]);
  });

  test('no document contains unconverted markup', () => {
    const documents = toolkit.entries.filter(({ content }) => typeof content === 'string');

    expect(documents.filter(({ content }) => /[*_|#]|undefined|&amp;amp/.test(content))).toEqual(
      [],
    );
  });

  test('the default pins name six entries', () => {
    expect(
      toolkit.entries.filter(({ name }) => toolkit.defaultPinNames.includes(name)),
    ).toHaveLength(6);
  });

  test('a generated NPC is a valid draft', () => {
    fc.assert(
      fc.property(dieRollers, (rollDie) => {
        const npc = generateNpc(getGenerator(systemId, 'npc'), rollDie);

        expect(npcDraftSchema.omit({ art: true }).safeParse(npc).error).toBeUndefined();
      }),
    );
  });

  test('generated treasure of any tier is valid loot', () => {
    fc.assert(
      fc.property(dieRollers, fc.nat(3), (rollDie, tierIndex) => {
        const treasure = generateTreasure(getGenerator(systemId, 'treasure'), tierIndex, rollDie);
        const items = treasure.map((item) => ({ ...item, qty: item.quantity }));

        expect(
          lootDraftSchema.array().safeParse(createLootDrafts({ source: 'table', items })).error,
        ).toBeUndefined();
      }),
    );
  });
});

test('a table with fewer rows than its die fails the build', () => {
  const [source] = defineTables('Town', [
    { name: 'Short', icon: 'dice', dice: 'd4', rows: 'a\nb\nc' },
  ]);

  expect(() => compileEntry('dnd5e', source)).toThrow('rows must cover each total');
});

test('a generated pirate is a valid character', () => {
  fc.assert(
    fc.property(dieRollers, (rollDie) => {
      const sheet = generatePirate(getGenerator('pirateborg', 'character'), rollDie);

      expect(characterSheetSchema.safeParse(sheet).error).toBeUndefined();
    }),
  );
});

test('a pirate rolled with only ones has the minimum statistics', () => {
  expect(generatePirate(getGenerator('pirateborg', 'character'), () => 1)).toMatchObject({
    class: 'Brute',
    gear: 'Knife (d4). Rope, a bottle of rum and 2 days of hardtack. 20 silver.\nWent out for bread and met a press gang.',
    maxHp: 1,
    armorTier: 0,
    abilities: { strength: -2, agility: -3, presence: -3, toughness: -2, spirit: -3 },
  });
});

test('a pirate rolled with only top faces has the maximum statistics', () => {
  const sheet = generatePirate(getGenerator('pirateborg', 'character'), (sideCount) => sideCount);

  expect(sheet).toMatchObject({
    class: 'Landlubber',
    maxHp: 13,
    armorTier: 3,
    luck: 2,
    luckDie: 2,
  });
});

test.each([
  ['spell', 'Confusion', 'cannot take reactions'],
  ['spell', 'Weird', 'At the end of each of the frightened'],
  ['spell', 'Symbol', '10d10 necrotic'],
  ['spell', 'Burning Hands', 'Self (15-foot cone)'],
  ['spell', 'Revivify', '3rd-level necromancy'],
  ['spell', 'Reincarnate', '<tr><td>77–96</td><td>Human</td></tr>'],
  ['spell', 'Command', '<b>Drop.</b> The target drops'],
  ['panel', 'Encounter difficulty', '<td>3</td><td>75</td><td>150</td><td>225</td><td>400</td>'],
  ['panel', 'Encounter difficulty', 'With fewer than three characters'],
  ['item', 'Spear', '1d6 piercing'],
  ['item', 'Holy Avenger', 'Weapon, legendary. Requires attunement by a paladin.'],
  ['condition', 'Exhaustion', 'Level 6: the creature dies.'],
])('the %s %s contains "%s"', (kind, name, expected) => {
  expect(listEntries('dnd5e', kind).find((entry) => entry.name === name).content).toContain(
    expected,
  );
});
