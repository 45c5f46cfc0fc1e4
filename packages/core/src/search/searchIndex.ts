import uFuzzy from '@leeoniya/ufuzzy';
import { foldText } from './foldText.ts';

const MAX_QUERY_LENGTH = 80;
/** One or two letters match only at the start of a word. */
const SHORT_QUERY_PATTERN = /^\w{1,2}$/;
const WORD_SEPARATOR_PATTERN = /[\s.,;:!?()[\]“”/·–—]+/g;

/** Exceeds any item count or text length, so that two such numbers fit in one sort key. */
const KEY_BASE = 2 ** 24;

const MIN_MISTYPED_TERM_LENGTH = 3;

/**
 * intraMode 1 allows one inserted, substituted, transposed or deleted character in each term. It
 * requires the first character, and allows only some of those typos in a term of under five.
 */
const strictMatcher = new uFuzzy({ intraMode: 1 });

/** Allows any one typo. interLft 2 anchors each term at the start of a word. */
const lenientMatcher = new uFuzzy({
  intraMode: 1,
  interLft: 2,
  intraRules(term) {
    const typoCount = term.length >= MIN_MISTYPED_TERM_LENGTH ? 1 : 0;
    return {
      intraSlice: [0, Infinity],
      intraIns: typoCount,
      intraSub: typoCount,
      intraTrn: typoCount,
      intraDel: typoCount,
    };
  },
});

function normalizeText(text: string): string {
  return foldText(text).replace(/['’"]/g, '').replaceAll('-', ' ').trim();
}

/** Sorts numeric keys natively, because a comparator is too slow without a JIT compiler. */
function sortByRank(indexes: readonly number[], getRank: (index: number) => number): number[] {
  const keys = new Float64Array(indexes.map((index) => getRank(index) * KEY_BASE + index));
  return Array.from(keys.sort()).map((key) => key % KEY_BASE);
}

/** A match at the start of `text` ranks first, then one at the start of a later word. */
function rankMatchPosition(text: string, query: string): number {
  if (text.startsWith(query)) return 0;
  return text.includes(` ${query}`) ? 1 : 2;
}

/** Returns the matching items, best first. An empty query matches every item. */
export type SearchItems<Item> = (query: string) => readonly Item[];

/**
 * Indexes `items` for a search that ignores case and accents, and allows one typo in each word of
 * `getText`. The words of `getDetails` match by their start, without typos.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  getDetails: (item: Item) => string = () => '',
): SearchItems<Item> {
  const allIndexes = [...items.keys()];
  const texts = items.map((item) => normalizeText(getText(item)));
  const fullTexts = items.map((item, index) =>
    ` ${texts[index]} ${normalizeText(getDetails(item))}`.replace(WORD_SEPARATOR_PATTERN, ' '),
  );

  function findExactIndexes(query: string, candidates: readonly number[]): number[] {
    const indexes = candidates.filter((index) => texts[index]?.includes(query));
    return sortByRank(indexes, (index) => {
      const text = texts[index] ?? '';
      return rankMatchPosition(text, query) * KEY_BASE + text.length;
    });
  }

  function findWordIndexes(query: string): number[] {
    // Scripts that are written without spaces have no word starts.
    const terms = query
      .split(WORD_SEPARATOR_PATTERN)
      .filter((term) => term !== '')
      .map((term) => (/^\w/.test(term) ? ` ${term}` : term));
    const indexes = terms.reduce(
      (candidates, term) => candidates.filter((index) => fullTexts[index]?.includes(term)),
      terms.length === 0 ? [] : allIndexes,
    );
    return sortByRank(indexes, (index) => fullTexts[index]?.length ?? 0);
  }

  function findFuzzyIndexes(query: string, matcher: uFuzzy): number[] {
    const terms = matcher.split(query);
    if (terms.length === 0) return [];
    const indexes = terms.reduce(
      (candidates, term) => matcher.filter(texts, term, candidates) ?? [],
      allIndexes,
    );
    return sortByRank(indexes, (index) => texts[index]?.length ?? 0);
  }

  function findIndexes(query: string): number[] {
    const wordIndexes = findWordIndexes(query);
    if (SHORT_QUERY_PATTERN.test(query)) {
      return findExactIndexes(query, wordIndexes).concat(wordIndexes);
    }
    const fuzzyIndexes = findFuzzyIndexes(query, strictMatcher);
    const indexes = findExactIndexes(query, allIndexes).concat(wordIndexes, fuzzyIndexes);
    // lenientMatcher is slower, and would add unrelated names to a query that has no typo.
    return indexes.length > 0 ? indexes : findFuzzyIndexes(query, lenientMatcher);
  }

  return (rawQuery) => {
    const query = normalizeText(rawQuery.slice(0, MAX_QUERY_LENGTH));
    if (query === '') return items;
    return [...new Set(findIndexes(query))].map((index) => items[index] as Item);
  };
}
