import { dequal } from 'dequal/lite';
import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import {
  closeHandout,
  createPlayerHandout,
  findShownHandout,
  type Handout,
  type PlayerHandout,
} from '../handouts/index.ts';
import { messageTable } from '../messages/index.ts';
import { getHandoutName } from '../playerView/index.ts';
import { createId } from '../random/index.ts';
import { listRecentRows } from './queries.ts';
import { sharedHandoutTable } from './tables.ts';

export function isSameHandout(left: PlayerHandout, right: PlayerHandout): boolean {
  return dequal({ ...left, pageIndex: 0 }, { ...right, pageIndex: 0 });
}

/** Lets every player reopen `handout`. Does nothing if they already can. */
export const addTableHandout = defineCommand({
  topics: ['sharedHandouts'],
  isAllowedWhenLocked: true,
  async execute(
    { transaction, now, random },
    input: { campaignId: string; handout: PlayerHandout },
  ): Promise<void> {
    const { campaignId, handout } = input;
    const rows = await listRecentRows(transaction, { campaignId, isPrivate: false });
    if (rows.some((row) => isSameHandout(row.handout, handout))) return;
    await transaction
      .insert(sharedHandoutTable)
      .values({ id: createId(random), campaignId, handout, isPrivate: false, sharedAt: now });
  },
});

export interface PrivateHandoutInput {
  campaignId: string;
  handout: Handout;
  deviceIds: readonly string[];
}

/** Sends `handout` as a message in the thread of each of `deviceIds`. The display is unchanged. */
export const sendPrivateHandout = defineCommand({
  topics: ['sharedHandouts', 'messages'],
  async execute({ transaction, now, random }, input: PrivateHandoutInput): Promise<void> {
    const handoutId = createId(random);
    const handout = createPlayerHandout(input.handout);
    await transaction.insert(sharedHandoutTable).values({
      id: handoutId,
      campaignId: input.campaignId,
      handout,
      isPrivate: true,
      sharedAt: now,
    });

    for (const deviceId of input.deviceIds) {
      await transaction.insert(messageTable).values({
        id: createId(random),
        deviceId,
        sender: 'gm',
        text: getHandoutName(handout),
        handoutId,
        sentAt: now,
        status: 'sending',
      });
    }
  },
});

export interface RevokedHandout {
  row: typeof sharedHandoutTable.$inferSelect;
  messages: (typeof messageTable.$inferSelect)[];
}

/**
 * Removes a handout from the players' lists, from their threads and from the display. Returns null
 * if it has already been removed.
 */
export const revokeSharedHandout = defineCommand({
  topics: ['sharedHandouts', 'messages', 'handout'],
  isAllowedWhenLocked: true,
  async execute(context, handoutId: string): Promise<RevokedHandout | null> {
    const { transaction } = context;
    const messages = await transaction
      .delete(messageTable)
      .where(eq(messageTable.handoutId, handoutId))
      .returning();
    const [row] = await transaction
      .delete(sharedHandoutTable)
      .where(eq(sharedHandoutTable.id, handoutId))
      .returning();
    if (!row) return null;

    const shownHandout = await findShownHandout(transaction, row.campaignId);
    if (!row.isPrivate && shownHandout && isSameHandout(shownHandout, row.handout)) {
      await closeHandout.execute(context, row.campaignId);
    }
    return { row, messages };
  },
});

/** Lets the same players reopen a revoked handout. It does not return to the display. */
export const restoreSharedHandout = defineCommand({
  topics: ['sharedHandouts', 'messages'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, { row, messages }: RevokedHandout): Promise<void> {
    await transaction.insert(sharedHandoutTable).values(row);
    for (const message of messages) {
      // A newer message may have taken the previous `position`.
      await transaction.insert(messageTable).values({ ...message, position: undefined });
    }
  },
});
