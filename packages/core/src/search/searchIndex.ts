import uFuzzy from '@leeoniya/ufuzzy';

const MAX_QUERY_LENGTH = 80;
const MAX_REORDERED_TERM_COUNT = 3;

// intraMode 1 allows one inserted, substituted, transposed or deleted character in each term.
const matcher = new uFuzzy({ intraMode: 1 });

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’"]/g, '')
    .replaceAll('-', ' ')
    .toLowerCase()
    .trim();
}

/** Returns the matching items, best first. An empty query matches every item. */
export type SearchItems<Item> = (query: string) => readonly Item[];

/** Indexes `items` for a search that ignores case and accents, and allows one typo in each word. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchItems<Item> {
  const texts = items.map((item) => normalizeText(getText(item)));

  /** Ranks by match position, then by length, so that "goblin" precedes "hobgoblin". */
  function findExactIndexes(query: string): number[] {
    return texts
      .map((text, index) => ({ index, offset: text.indexOf(query), length: text.length }))
      .filter(({ offset }) => offset !== -1)
      .sort((left, right) => left.offset - right.offset || left.length - right.length)
      .map(({ index }) => index);
  }

  function findFuzzyIndexes(query: string): number[] {
    const [indexes] = matcher.search(texts, query, MAX_REORDERED_TERM_COUNT, 0);
    const getLength = (index: number): number => texts[index]?.length ?? 0;
    return (indexes ?? []).sort((left, right) => getLength(left) - getLength(right));
  }

  return (rawQuery) => {
    const query = normalizeText(rawQuery.slice(0, MAX_QUERY_LENGTH));
    if (query === '') return items;

    const indexes = new Set([...findExactIndexes(query), ...findFuzzyIndexes(query)]);
    return [...indexes].map((index) => items[index] as Item);
  };
}
