import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearchIndex } from './index.ts';

const NAMES = ['Hobgoblin', 'Goblin', 'Adult Red Dragon', 'Will-o’-Wisp', 'Éowen', 'Борис', 'Ogre'];
const searchNames = createSearchIndex(NAMES, (name) => name);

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

test('any query returns a subset of the items', () => {
  fc.assert(
    fc.property(fc.string(), (query) => {
      expect(NAMES).toEqual(expect.arrayContaining(searchNames(query)));
    }),
  );
});
