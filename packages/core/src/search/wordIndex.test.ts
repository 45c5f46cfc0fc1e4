import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWordIndex } from './wordIndex.ts';

const filterBySubstring = (texts, term, indexes) =>
  indexes.filter((index) => texts[index].includes(term));

test('findTexts returns the same texts as a linear scan', () => {
  const textsArbitrary = fc.array(fc.stringMatching(/^[abc ]{0,12}$/));
  const termsArbitrary = fc.array(fc.stringMatching(/^ ?[abc]{1,2}$/), {
    minLength: 1,
    maxLength: 3,
  });

  fc.assert(
    fc.property(textsArbitrary, termsArbitrary, (unpaddedTexts, terms) => {
      const texts = unpaddedTexts.map((text) => ` ${text}`);
      const expected = [...texts.keys()].filter((index) =>
        terms.every((term) => texts[index].includes(term)),
      );

      const indexes = createWordIndex(texts).findTexts(terms, filterBySubstring);

      expect(indexes.toSorted((left, right) => left - right)).toEqual(expected);
    }),
  );
});

test('findTexts scans only the texts of the rarest term', () => {
  const texts = ['red wyrm', 'red ooze', 'red imp'];
  const scannedIndexes = [];

  createWordIndex(texts).findTexts(['red', 'ooze'], (haystack, term, indexes) => {
    if (haystack === texts) scannedIndexes.push(...indexes);
    return filterBySubstring(haystack, term, indexes);
  });

  expect(scannedIndexes).toEqual([1]);
});
