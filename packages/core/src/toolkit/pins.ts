import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import type { GameSystemId } from '../gameSystems/index.ts';
import { listDefaultPinIds } from './packQueries.ts';
import { pinTable } from './tables.ts';

/** Lists the default pins that the GM has kept, then the GM's own, oldest first. */
export async function listPinnedIds(
  reader: Reader,
  pack: Reader,
  systemId: GameSystemId,
): Promise<string[]> {
  const pinnedIds = new Set(await listDefaultPinIds(pack));
  const overrides = await reader
    .select()
    .from(pinTable)
    .where(eq(pinTable.system, systemId))
    .orderBy(pinTable.updatedAt);
  for (const { entryId, isPinned } of overrides) {
    if (isPinned) pinnedIds.add(entryId);
    else pinnedIds.delete(entryId);
  }
  return [...pinnedIds];
}

export const setPin = defineCommand({
  topics: ['toolkit'],
  isAllowedWhenLocked: true,
  async execute(
    { transaction, now },
    pin: { system: GameSystemId; entryId: string; isPinned: boolean },
  ): Promise<void> {
    const row = { ...pin, updatedAt: now };
    await transaction
      .insert(pinTable)
      .values(row)
      .onConflictDoUpdate({ target: [pinTable.system, pinTable.entryId], set: row });
  },
});
