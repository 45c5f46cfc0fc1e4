import { eq, inArray } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import { splitIntoBatches, type Transaction } from '../database/index.ts';
import { createId } from '../random/index.ts';
import { lootDraftSchema, type LootDraft, type LootItem } from './lootItem.ts';
import { lootItemTable } from './tables.ts';

export interface LootChange {
  removedItems: readonly LootItem[];
  addedItems: readonly LootItem[];
}

export async function storeLootChange(transaction: Transaction, change: LootChange): Promise<void> {
  for (const itemIds of splitIntoBatches(change.removedItems.map(({ id }) => id))) {
    await transaction.delete(lootItemTable).where(inArray(lootItemTable.id, itemIds));
  }
  for (const items of splitIntoBatches(change.addedItems)) {
    await transaction.insert(lootItemTable).values(items);
  }
}

export const addLoot = defineCommand({
  topics: ['loot'],
  async execute(
    { transaction, now, random },
    { campaignId, drafts }: { campaignId: string; drafts: readonly LootDraft[] },
  ): Promise<LootItem[]> {
    const addedItems = drafts.map((draft) => ({
      ...lootDraftSchema.parse(draft),
      id: createId(random),
      campaignId,
      createdAt: now,
    }));
    await storeLootChange(transaction, { removedItems: [], addedItems });
    return addedItems;
  },
});

export const updateLootItem = defineCommand({
  topics: ['loot'],
  async execute(
    { transaction },
    { itemId, draft }: { itemId: string; draft: LootDraft },
  ): Promise<void> {
    await transaction
      .update(lootItemTable)
      .set(lootDraftSchema.parse(draft))
      .where(eq(lootItemTable.id, itemId));
  },
});

/** Returns the input with which `revertLootChange` reverts the deletion. */
export const deleteLootItem = defineCommand({
  topics: ['loot'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, itemId: string): Promise<LootChange> {
    const condition = eq(lootItemTable.id, itemId);
    const removedItems = await transaction.select().from(lootItemTable).where(condition);
    await transaction.delete(lootItemTable).where(condition);
    return { removedItems, addedItems: [] };
  },
});

export const revertLootChange = defineCommand({
  topics: ['loot'],
  isAllowedWhenLocked: true,
  execute({ transaction }, { removedItems, addedItems }: LootChange): Promise<void> {
    return storeLootChange(transaction, { removedItems: addedItems, addedItems: removedItems });
  },
});
