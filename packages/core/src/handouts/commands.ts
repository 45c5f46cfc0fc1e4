import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import { clamp } from '../math/index.ts';
import type { Handout } from './handout.ts';
import { createPlayerHandout } from './playerHandout.ts';
import { findShownHandout } from './queries.ts';
import { shownHandoutTable } from './tables.ts';

export const showHandout = defineCommand({
  topics: ['handout'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, input: { campaignId: string; handout: Handout }): Promise<void> {
    const playerHandout = createPlayerHandout(input.handout);
    await transaction
      .insert(shownHandoutTable)
      .values({ campaignId: input.campaignId, ...playerHandout })
      .onConflictDoUpdate({ target: shownHandoutTable.campaignId, set: playerHandout });
  },
});

/** Stops at the first and the last page. */
export const turnHandoutPage = defineCommand({
  topics: ['handout'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, input: { campaignId: string; step: 1 | -1 }): Promise<void> {
    const handout = await findShownHandout(transaction, input.campaignId);
    if (handout === null) return;
    await transaction
      .update(shownHandoutTable)
      .set({ pageIndex: clamp(handout.pageIndex + input.step, 0, handout.pageCount - 1) })
      .where(eq(shownHandoutTable.campaignId, input.campaignId));
  },
});

export const closeHandout = defineCommand({
  topics: ['handout'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, campaignId: string): Promise<void> {
    await transaction.delete(shownHandoutTable).where(eq(shownHandoutTable.campaignId, campaignId));
  },
});
