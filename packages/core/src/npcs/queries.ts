import { eq, sql } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import type { Npc } from './npc.ts';
import { npcTable } from './tables.ts';

/** A negative LIMIT selects every row. */
const NO_LIMIT = -1;

/** Lists the first `maxCount` NPCs by name. */
export function listNpcs(reader: Reader, campaignId: string, maxCount = NO_LIMIT): Promise<Npc[]> {
  return reader
    .select()
    .from(npcTable)
    .where(eq(npcTable.campaignId, campaignId))
    .orderBy(sql`${npcTable.name} COLLATE NOCASE`)
    .limit(maxCount);
}

export async function findNpc(reader: Reader, npcId: string): Promise<Npc | null> {
  const [npc] = await reader.select().from(npcTable).where(eq(npcTable.id, npcId));
  return npc ?? null;
}
