import type { Art } from '../art/index.ts';
import type { BestiaryEntry } from '../bestiary/index.ts';
import type { JournalSummary } from '../journal/index.ts';
import type { LootItem } from '../loot/index.ts';
import type { Npc } from '../npcs/index.ts';
import { ENTRY_CATEGORIES, type EntrySummary } from '../toolkit/index.ts';
import { createSearchIndex } from './searchIndex.ts';

// prettier-ignore
export const SEARCH_CATEGORIES = [
  'Rules', 'Monsters', 'Spells', 'Items', 'Tables', 'Generators', 'Journal', 'NPCs', 'Loot',
] as const;
export type SearchCategory = (typeof SEARCH_CATEGORIES)[number];

export interface SearchSources {
  entries: readonly EntrySummary[];
  monsters: readonly BestiaryEntry[];
  journal: readonly JournalSummary[];
  npcs: readonly Npc[];
  loot: readonly LootItem[];
}

export type SearchHit = { id: string; category: SearchCategory; name: string; details: string } & (
  | { kind: 'entry'; entry: EntrySummary }
  | { kind: 'monster'; monster: BestiaryEntry }
  | { kind: 'journal' | 'npcs' | 'loot'; art?: Art }
);

export interface SearchResults {
  /** Best first. */
  hits: readonly SearchHit[];
  hitCounts: Partial<Record<SearchCategory, number>>;
}

function listCandidates({ entries, monsters, journal, npcs, loot }: SearchSources): SearchHit[] {
  return [
    ...entries.map((entry): SearchHit => {
      const { id, kind, name, keywords: details } = entry;
      return { id, name, details, category: ENTRY_CATEGORIES[kind], kind: 'entry', entry };
    }),
    ...monsters.map((monster): SearchHit => {
      const { id, name, type: details } = monster;
      return { id, name, details, category: 'Monsters', kind: 'monster', monster };
    }),
    ...journal.map(({ id, title, plainText }): SearchHit => {
      return { id, name: title, details: plainText, category: 'Journal', kind: 'journal' };
    }),
    ...npcs.map(({ id, name, role, notes, art }): SearchHit => {
      return { id, name, details: `${role}\n${notes}`, category: 'NPCs', kind: 'npcs', art };
    }),
    ...loot.map(({ id, name, value, notes }): SearchHit => {
      return { id, name, details: `${value}\n${notes}`, category: 'Loot', kind: 'loot' };
    }),
  ];
}

/** Indexes the game content and the campaign's records for one ranked search. */
export function createGlobalSearch(sources: SearchSources): (query: string) => SearchResults {
  const searchHits = createSearchIndex(
    listCandidates(sources),
    ({ name }) => name,
    ({ details }) => details,
  );

  return (query) => {
    const hits = searchHits(query);
    const hitCounts: SearchResults['hitCounts'] = {};
    for (const { category } of hits) hitCounts[category] = (hitCounts[category] ?? 0) + 1;
    return { hits, hitCounts };
  };
}
