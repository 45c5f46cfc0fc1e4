import { createSearchIndex } from '@tableside/core/search';
import { useMemo } from 'react';

export interface SearchFields<Item> {
  /** A match in the name ranks first, and may have a typo. */
  getName: (item: Item) => string;
  getDetails: (item: Item) => string;
}

/** Returns the `items` that match `query`. No index is built while `query` is empty. */
export function useRecordSearch<Item>(
  items: readonly Item[] | undefined,
  query: string,
  { getName, getDetails }: SearchFields<Item>,
): readonly Item[] | undefined {
  const isSearching = query !== '';
  const searchItems = useMemo(
    () => (isSearching && items ? createSearchIndex(items, getName, getDetails) : null),
    [isSearching, items, getName, getDetails],
  );
  return useMemo(
    () => (searchItems ? [...searchItems(query).iterateRankedItems()] : items),
    [searchItems, query, items],
  );
}
