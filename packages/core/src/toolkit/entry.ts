import { isGameSystemId, type GameSystemId } from '../gameSystems/index.ts';
import type { Generator } from './generator.ts';
import type { RollTable } from './rollTable.ts';

// prettier-ignore
export const ENTRY_ICONS = [
  'activity', 'anchor', 'backpack', 'beer', 'bomb', 'book', 'brain', 'castle', 'clock', 'clover',
  'coins', 'compass', 'dice', 'door', 'eye', 'flag', 'flame', 'flask', 'footprints', 'gem', 'ghost',
  'hammer', 'hand', 'hazard', 'heart', 'island', 'list', 'map', 'masks', 'moon', 'mountain', 'paw',
  'ruler', 'scale', 'scroll', 'shield', 'ship', 'skull', 'sparkles', 'speech', 'store', 'swords',
  'target', 'tent', 'trees', 'users', 'wand', 'waves', 'weather', 'zap',
] as const;
export type EntryIcon = (typeof ENTRY_ICONS)[number];

export const DOCUMENT_KINDS = ['panel', 'condition', 'spell', 'item'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type EntryKind = DocumentKind | 'table' | 'generator';

export const ENTRY_CATEGORIES = {
  panel: 'Rules',
  condition: 'Rules',
  spell: 'Spells',
  item: 'Items',
  table: 'Tables',
  generator: 'Generators',
} as const satisfies Record<EntryKind, string>;

export const RARITIES = [
  'Mundane',
  'Common',
  'Uncommon',
  'Rare',
  'Very rare',
  'Legendary',
  'Artifact',
] as const;

/** Maps a filter's name, such as "School", to the values under which an entry is listed. */
export type Facets = Readonly<Record<string, readonly string[]>>;

/** The fields that a card, a filter or a search needs. */
export interface EntrySummary {
  id: string;
  kind: EntryKind;
  name: string;
  summary: string;
  icon: EntryIcon;
  facets: Facets;
  /** Further words by which a search finds the entry. */
  keywords: string;
}

export interface DocumentEntry extends EntrySummary {
  kind: DocumentKind;
  /** HTML for `RichText`. */
  content: string;
}

export interface TableEntry extends EntrySummary {
  kind: 'table';
  content: RollTable;
}

export interface GeneratorEntry extends EntrySummary {
  kind: 'generator';
  content: Generator;
}

export type Entry = DocumentEntry | TableEntry | GeneratorEntry;

export function isDocumentEntry(entry: Entry): entry is DocumentEntry {
  return typeof entry.content === 'string';
}

/** Returns the system whose pack holds `entryId`, or null for one of the GM's own tables. */
export function getEntrySystemId(entryId: string): GameSystemId | null {
  const [prefix] = entryId.split(':');
  return isGameSystemId(prefix) ? prefix : null;
}
