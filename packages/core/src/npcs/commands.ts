import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import { createId } from '../random/index.ts';
import { npcDraftSchema, type Npc, type NpcDraft } from './npc.ts';
import { findNpc } from './queries.ts';
import { npcTable } from './tables.ts';

export const addNpc = defineCommand({
  topics: ['npcs'],
  async execute(
    { transaction, random },
    { campaignId, draft }: { campaignId: string; draft: NpcDraft },
  ): Promise<Npc> {
    const npc = { ...npcDraftSchema.parse(draft), id: createId(random), campaignId };
    await transaction.insert(npcTable).values(npc);
    return npc;
  },
});

export const updateNpc = defineCommand({
  topics: ['npcs'],
  async execute(
    { transaction },
    { npcId, draft }: { npcId: string; draft: NpcDraft },
  ): Promise<void> {
    await transaction
      .update(npcTable)
      .set(npcDraftSchema.parse(draft))
      .where(eq(npcTable.id, npcId));
  },
});

/** Returns the input with which `restoreNpc` reverts the deletion. */
export const deleteNpc = defineCommand({
  topics: ['npcs'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, npcId: string): Promise<Npc> {
    const npc = await findNpc(transaction, npcId);
    if (npc === null) throw new RangeError(`npcId ${npcId} does not exist`);
    await transaction.delete(npcTable).where(eq(npcTable.id, npcId));
    return npc;
  },
});

export const restoreNpc = defineCommand({
  topics: ['npcs'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, npc: Npc): Promise<void> {
    await transaction.insert(npcTable).values(npc);
  },
});
