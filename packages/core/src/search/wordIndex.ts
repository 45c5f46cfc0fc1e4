// The loops over matches use forEach, because for-of allocates on each step without a JIT compiler.

/** Exceeds any text count, so that a length and an index fit in one sort key. */
const KEY_BASE = 2 ** 24;

/** Returns the `indexes` of `texts` that match `term`. A match must lie within one word. */
type FilterByTerm = (texts: string[], term: string, indexes: number[]) => number[];

interface WordIndex {
  /** Returns the indexes of the texts that match all `terms`. No terms match no text. */
  findTexts(terms: readonly string[], filterByTerm: FilterByTerm): number[];
  /** Orders `indexes` by the length of their texts, then by index. */
  sortByLength(indexes: readonly number[]): Uint32Array;
}

/** Returns the union of `lists` in ascending order. Each index is below `indexCount`. */
export function mergeIndexLists(lists: readonly number[][], indexCount: number): number[] {
  const flags = new Uint8Array(indexCount);
  for (const list of lists) list.forEach((index) => (flags[index] = 1));

  const indexes: number[] = [];
  for (let index = flags.indexOf(1); index !== -1; index = flags.indexOf(1, index + 1)) {
    indexes.push(index);
  }
  return indexes;
}

function groupIndexesByWord(texts: readonly string[]): Map<string, number[]> {
  const indexesByWord = new Map<string, number[]>();
  texts.forEach((text, index) => {
    text.split(' ').forEach((word) => {
      const indexes = indexesByWord.get(word);
      if (indexes === undefined) indexesByWord.set(word, [index]);
      else if (indexes.at(-1) !== index) indexes.push(index);
    });
  });
  return indexesByWord;
}

/** Sorts typed arrays natively, because a comparator is too slow without a JIT compiler. */
function createLengthSorter(texts: readonly string[]): WordIndex['sortByLength'] {
  const keys = new Float64Array(texts.map((text, index) => text.length * KEY_BASE + index));
  const indexByRank = new Uint32Array(keys.sort().map((key) => key % KEY_BASE));
  const rankByIndex = new Uint32Array(texts.length);
  indexByRank.forEach((index, rank) => (rankByIndex[index] = rank));

  return (indexes) =>
    new Uint32Array(indexes)
      .map((index) => rankByIndex[index] ?? 0)
      .sort()
      .map((rank) => indexByRank[rank] ?? 0);
}

/**
 * Builds an inverted index of the space-separated words of `texts`. A query tests each distinct
 * word, and then only the texts that match its rarest term.
 */
export function createWordIndex(texts: string[]): WordIndex {
  const indexesByWord = groupIndexesByWord(texts);
  // The space lets a term match the start of a word in the same way as it does in a text.
  const words = [...indexesByWord.keys()].map((word) => ` ${word}`);
  const wordIndexes = [...words.keys()];
  const postingLists = [...indexesByWord.values()];

  function findTexts(terms: readonly string[], filterByTerm: FilterByTerm): number[] {
    const [rarestLookup, ...otherLookups] = terms
      .map((term) => {
        const lists = filterByTerm(words, term, wordIndexes).map(
          (index) => postingLists[index] ?? [],
        );
        return { term, lists, postingCount: lists.reduce((sum, list) => sum + list.length, 0) };
      })
      .sort((left, right) => left.postingCount - right.postingCount);

    return otherLookups.reduce(
      (indexes, { term }) => filterByTerm(texts, term, indexes),
      mergeIndexLists(rarestLookup?.lists ?? [], texts.length),
    );
  }

  return { findTexts, sortByLength: createLengthSorter(texts) };
}
