import { formatCount } from '../text/index.ts';
import type { CampaignArchive } from './readArchive.ts';

const RECORD_NOUNS: [tableName: string, singular: string, plural?: string][] = [
  ['characters', 'character'],
  ['journal_entries', 'journal entry', 'journal entries'],
  ['npcs', 'NPC'],
  ['loot_items', 'loot item'],
  ['scenes', 'scene'],
  ['encounters', 'encounter'],
  ['custom_monsters', 'custom monster'],
  ['custom_roll_tables', 'roll table'],
];

/** Returns labels such as "3 characters" for what `archive` holds. */
export function listArchiveContents({ tables, imagePaths }: CampaignArchive): string[] {
  const labels = RECORD_NOUNS.flatMap(([tableName, singular, plural]) => {
    const rowCount = tables.find(({ table }) => table.name === tableName)?.rows.length ?? 0;
    return rowCount > 0 ? formatCount(rowCount, singular, plural) : [];
  });
  return imagePaths.length > 0 ? [...labels, formatCount(imagePaths.length, 'picture')] : labels;
}
