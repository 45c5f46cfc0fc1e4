import { eq, sql } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import type { Npc } from './npc.ts';
import { npcTable } from './tables.ts';

/** Lists the NPCs by name. */
export function listNpcs(reader: Reader, campaignId: string): Promise<Npc[]> {
  return reader
    .select()
    .from(npcTable)
    .where(eq(npcTable.campaignId, campaignId))
    .orderBy(sql`${npcTable.name} COLLATE NOCASE`);
}

export async function getNpc(reader: Reader, npcId: string): Promise<Npc> {
  const [npc] = await reader.select().from(npcTable).where(eq(npcTable.id, npcId));
  if (npc === undefined) throw new RangeError(`npcId ${npcId} does not exist`);
  return npc;
}
