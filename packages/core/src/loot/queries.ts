import { desc, eq } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import type { LootItem } from './lootItem.ts';
import { lootItemTable } from './tables.ts';

/** Lists the loot, newest first. */
export function listLoot(reader: Reader, campaignId: string): Promise<LootItem[]> {
  return reader
    .select()
    .from(lootItemTable)
    .where(eq(lootItemTable.campaignId, campaignId))
    .orderBy(desc(lootItemTable.createdAt), lootItemTable.name);
}
