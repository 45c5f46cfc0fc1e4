import { createSearchIndex } from '@tableside/core/search';
import { useDeferredValue, useMemo } from 'react';

/** Returns the `items` that match `query`. No index is built while `query` is empty. */
export function useRecordSearch<Item>(
  items: readonly Item[] | undefined,
  query: string,
  getText: (item: Item) => string,
): readonly Item[] | undefined {
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery !== '';
  const searchItems = useMemo(
    () => (isSearching && items ? createSearchIndex(items, getText) : null),
    [isSearching, items, getText],
  );
  return useMemo(() => searchItems?.(deferredQuery) ?? items, [searchItems, deferredQuery, items]);
}
