import { expect, test } from 'vitest';
import { createGlobalSearch, getExcerpt } from './index.ts';

const searchAll = createGlobalSearch({
  entries: [
    { id: 'a', kind: 'panel', name: 'Suffocating', keywords: 'drowning choking' },
    { id: 'b', kind: 'spell', name: 'Sacred Flame', keywords: '' },
  ],
  monsters: [
    { id: 'c', name: 'Adult Red Dragon', type: 'Dragon' },
    { id: 'd', name: 'Drow', type: 'Humanoid' },
  ],
  journal: [{ id: 'e', title: 'Session 3', plainText: 'They met Éowen (a dragon) in 京都の町.' }],
  npcs: [{ id: 'f', name: 'Hob', role: 'Ferryman', notes: 'Owes the guild' }],
  loot: [{ id: 'g', name: 'Silver key', value: '5 gp', notes: '' }],
});

test.each([
  ['a keyword ranks above a typo', 'drown', ['Suffocating', 'Drow']],
  ['a word start ranks above an inner match', 'red', ['Adult Red Dragon', 'Sacred Flame']],
  ['a name ranks above journal text', 'dragon', ['Adult Red Dragon', 'Session 3']],
  ['journal text matches without accents', 'eowen', ['Session 3']],
  ['text without spaces matches anywhere', '都', ['Session 3']],
  ['words match across a name and its notes', 'guild hob', ['Hob']],
  ['loot matches with a typo', 'sliver key', ['Silver key']],
  ['two letters match only a word start', 're', ['Adult Red Dragon']],
  ['punctuation alone matches nothing', '?!', []],
])('%s', (_description, query, expected) => {
  expect(
    searchAll(query)
      .listHits('All', 1)
      .map(({ name }) => name),
  ).toEqual(expected);
});

test('hits are counted by category', () => {
  expect(searchAll('dragon').hitCounts).toEqual({ Monsters: 1, Journal: 1 });
});

test('listHits omits the hits of other categories', () => {
  expect(searchAll('dragon').listHits('Journal', 1)).toMatchObject([{ name: 'Session 3' }]);
});

test.each([
  [1, 50],
  [2, 70],
])('listHits with pageCount %i returns %i of 70 hits', (pageCount, expected) => {
  const monsters = Array.from({ length: 70 }, (_, id) => ({ id, name: 'Rat', type: 'Beast' }));
  const searchMonsters = createGlobalSearch({
    entries: [],
    monsters,
    journal: [],
    npcs: [],
    loot: [],
  });

  expect(searchMonsters('rat').listHits('All', pageCount)).toHaveLength(expected);
});

test('getExcerpt starts at a word shortly before the match', () => {
  const text = 'First line\nAfter a very long and mostly uneventful walk they found the crown.';

  expect(getExcerpt(text, 'Crown')).toBe('…uneventful walk they found the crown.');
});

test('getExcerpt finds a match without its accents', () => {
  expect(getExcerpt('First line\nThey met Éowen.', 'eowen')).toBe('They met Éowen.');
});
