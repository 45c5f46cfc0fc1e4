import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearchIndex } from './index.ts';

const NAMES = ['Hobgoblin', 'Goblin', 'Adult Red Dragon', 'Will-o’-Wisp', 'Éowen', 'Борис', 'Ogre'];

function searchNames(query, names = NAMES) {
  const findMatches = createSearchIndex(names, (name) => name);
  return [...findMatches(query).iterateRankedItems()];
}

test.each([
  ['GOBLIN', 'Goblin'],
  ['gobiln', 'Goblin'],
  ['koblin', 'Goblin'],
  ['ogte', 'Ogre'],
  ['oge', 'Ogre'],
  ['dragon red', 'Adult Red Dragon'],
  ["will o' wisp", 'Will-o’-Wisp'],
  ['eowen', 'Éowen'],
  ['борис', 'Борис'],
])('the first result for "%s" is %s', (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test.each([
  ['the first word above a later word', ['Old Rat', 'Rat Catcher'], ['Rat Catcher', 'Old Rat']],
  ['a later word above an inner match', ['Pirate', 'Giant Rat'], ['Giant Rat', 'Pirate']],
  ['an inner match above a typo', ['Mortar', 'Pirate King'], ['Pirate King', 'Mortar']],
  ['a short name above a long one', ['Rat Catcher', 'Rat'], ['Rat', 'Rat Catcher']],
  ['equal matches in their given order', ['Rat B', 'Rat A'], ['Rat B', 'Rat A']],
])('a search ranks %s', (_description, names, expected) => {
  expect(searchNames('rat', names)).toEqual(expected);
});

test('any query returns a subset of the items', () => {
  fc.assert(
    fc.property(fc.string(), (query) => {
      expect(NAMES).toEqual(expect.arrayContaining(searchNames(query)));
    }),
  );
});
