import uFuzzy from '@leeoniya/ufuzzy';
import { foldText } from './foldText.ts';
import { createWordIndex, mergeIndexLists } from './wordIndex.ts';

const MAX_QUERY_LENGTH = 80;
/** One or two letters match only at the start of a word. */
const SHORT_QUERY_PATTERN = /^\w{1,2}$/;
const WORD_SEPARATOR_PATTERN = /[\s.,;:!?()[\]“”/·–—]+/g;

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

function filterBySubstring(texts: string[], substring: string, indexes: number[]): number[] {
  return indexes.filter((index) => texts[index]?.includes(substring));
}

interface Matches<Item> {
  unrankedItems: readonly Item[];
  /** Yields the items best first. A caller that stops early saves most of the sorting. */
  iterateRankedItems(): Iterable<Item>;
}

/**
 * Indexes `items` for a search that ignores case and accents, and allows one typo in each word of
 * `getName`. The words of `getDetails` match by their start, without typos. An empty query matches
 * every item.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  getDetails: (item: Item) => string = () => '',
): (query: string) => Matches<Item> {
  const names = items.map((item) => normalizeText(getName(item)));
  const fullTexts = items.map((item, index) =>
    ` ${names[index]} ${normalizeText(getDetails(item))}`.replace(WORD_SEPARATOR_PATTERN, ' '),
  );
  const nameIndex = createWordIndex(names);
  const fullTextIndex = createWordIndex(fullTexts);

  function findExactMatches(query: string): number[] {
    const candidates = nameIndex.findTexts(query.split(/ +/), filterBySubstring);
    return filterBySubstring(names, query, candidates);
  }

  function findWordMatches(query: string): number[] {
    // Scripts that are written without spaces have no word starts.
    const terms = query
      .split(WORD_SEPARATOR_PATTERN)
      .filter((term) => term !== '')
      .map((term) => (/^\w/.test(term) ? ` ${term}` : term));
    return fullTextIndex.findTexts(terms, filterBySubstring);
  }

  function findFuzzyMatches(query: string, matcher: uFuzzy): number[] {
    return nameIndex.findTexts(
      matcher.split(query),
      (texts, term, indexes) => matcher.filter(texts, term, indexes) ?? [],
    );
  }

  function addNameMatches(query: string, wordMatches: number[]): number[] {
    const lists = [wordMatches, findExactMatches(query), findFuzzyMatches(query, strictMatcher)];
    const matches = mergeIndexLists(lists, items.length);
    // lenientMatcher would add unrelated names to a query that has no typo.
    return matches.length > 0 ? matches : findFuzzyMatches(query, lenientMatcher);
  }

  /** Yields sorted subsets of `matches` in descending rank. The subsets overlap. */
  function* iterateTiers(
    query: string,
    matches: number[],
    wordMatches: number[],
  ): Generator<Uint32Array> {
    yield nameIndex.sortByLength(matches.filter((index) => names[index]?.startsWith(query)));
    yield nameIndex.sortByLength(filterBySubstring(names, ` ${query}`, matches));
    yield nameIndex.sortByLength(filterBySubstring(names, query, matches));
    yield fullTextIndex.sortByLength(wordMatches);
    yield nameIndex.sortByLength(matches);
  }

  return (rawQuery) => {
    const query = normalizeText(rawQuery.slice(0, MAX_QUERY_LENGTH));
    if (query === '') return { unrankedItems: items, iterateRankedItems: () => items };

    const wordMatches = findWordMatches(query);
    const matches = SHORT_QUERY_PATTERN.test(query)
      ? wordMatches
      : addNameMatches(query, wordMatches);
    return {
      unrankedItems: matches.map((index) => items[index] as Item),
      *iterateRankedItems() {
        const visitedIndexes = new Set<number>();
        for (const tier of iterateTiers(query, matches, wordMatches)) {
          for (const index of tier) {
            if (!visitedIndexes.has(index)) yield items[index] as Item;
            visitedIndexes.add(index);
          }
        }
      },
    };
  };
}
