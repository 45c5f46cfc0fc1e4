import type { Art } from '../art/index.ts';
import type { BestiaryEntry } from '../bestiary/index.ts';
import type { JournalSummary } from '../journal/index.ts';
import type { LootItem } from '../loot/index.ts';
import type { Npc } from '../npcs/index.ts';
import { ENTRY_CATEGORIES, type EntrySummary } from '../toolkit/index.ts';
import { createSearchIndex } from './searchIndex.ts';

const HITS_PER_PAGE = 50;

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
  totalHitCount: number;
  hitCounts: Partial<Record<SearchCategory, number>>;
  /** Returns the first `pageCount` pages of the hits in `category`, best first. */
  listHits(category: SearchCategory | 'All', pageCount: number): SearchHit[];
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
    const matches = searchHits(query);
    const hitCounts: SearchResults['hitCounts'] = {};
    matches.unrankedItems.forEach(({ category }) => {
      hitCounts[category] = (hitCounts[category] ?? 0) + 1;
    });

    return {
      totalHitCount: matches.unrankedItems.length,
      hitCounts,
      listHits(category, pageCount) {
        const hits: SearchHit[] = [];
        for (const hit of matches.iterateRankedItems()) {
          if (category === 'All' || hit.category === category) hits.push(hit);
          if (hits.length === pageCount * HITS_PER_PAGE) break;
        }
        return hits;
      },
    };
  };
}
