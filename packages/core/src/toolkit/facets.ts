import { RARITIES, type EntrySummary, type Facets } from './entry.ts';

/** These values come first, in this order. The others are sorted alphabetically. */
const ORDERED_VALUES: readonly string[] = ['Cantrip', ...RARITIES];

function sortValues(values: ReadonlySet<string>): string[] {
  const otherValues = [...values].filter((value) => !ORDERED_VALUES.includes(value)).sort();
  return [...ORDERED_VALUES.filter((value) => values.has(value)), ...otherValues];
}

/** Returns every value that `entries` have for each facet. */
export function collectFacets(entries: readonly EntrySummary[]): Facets {
  const facetNames = new Set(entries.flatMap(({ facets }) => Object.keys(facets)));
  return Object.fromEntries(
    [...facetNames].map((name) => [
      name,
      sortValues(new Set(entries.flatMap(({ facets }) => facets[name] ?? []))),
    ]),
  );
}

/** Keeps the entries that have one of the selected values of each facet with a selection. */
export function filterByFacets(
  entries: readonly EntrySummary[],
  selection: Facets,
): EntrySummary[] {
  const activeFilters = Object.entries(selection).filter(([, values]) => values.length > 0);
  return entries.filter(({ facets }) =>
    activeFilters.every(([name, values]) => values.some((value) => facets[name]?.includes(value))),
  );
}
