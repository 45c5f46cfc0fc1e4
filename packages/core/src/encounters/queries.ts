import { desc, eq } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import type { Encounter } from './encounter.ts';
import { encounterTable } from './tables.ts';

/** Lists the newest first. */
export function listEncounters(reader: Reader, campaignId: string): Promise<Encounter[]> {
  return reader
    .select()
    .from(encounterTable)
    .where(eq(encounterTable.campaignId, campaignId))
    .orderBy(desc(encounterTable.createdAt), encounterTable.name);
}
