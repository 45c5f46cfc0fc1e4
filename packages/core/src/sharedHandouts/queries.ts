import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import { messageTable } from '../messages/index.ts';
import { sharedHandoutTable } from './tables.ts';

/** Players can reopen this many of the table's handouts, and as many private ones. */
export const RECENT_HANDOUT_COUNT = 40;

type SharedHandoutRow = typeof sharedHandoutTable.$inferSelect;

export interface SharedHandout extends SharedHandoutRow {
  /** Empty unless `isPrivate`. */
  recipientIds: readonly string[];
}

/** Newest first. */
export function listRecentRows(
  reader: Reader,
  { campaignId, isPrivate }: Pick<SharedHandoutRow, 'campaignId' | 'isPrivate'>,
): Promise<SharedHandoutRow[]> {
  return reader
    .select()
    .from(sharedHandoutTable)
    .where(
      and(
        eq(sharedHandoutTable.campaignId, campaignId),
        eq(sharedHandoutTable.isPrivate, isPrivate),
      ),
    )
    .orderBy(desc(sql`rowid`))
    .limit(RECENT_HANDOUT_COUNT);
}

/** Oldest first. */
export async function listSharedHandouts(
  reader: Reader,
  campaignId: string,
): Promise<SharedHandout[]> {
  const publicRows = await listRecentRows(reader, { campaignId, isPrivate: false });
  const privateRows = await listRecentRows(reader, { campaignId, isPrivate: true });
  const privateIds = privateRows.map(({ id }) => id);
  const recipients = await reader
    .select({ handoutId: messageTable.handoutId, deviceId: messageTable.deviceId })
    .from(messageTable)
    .where(inArray(messageTable.handoutId, privateIds));

  return [...privateRows, ...publicRows]
    .reverse()
    .sort((left, right) => left.sharedAt - right.sharedAt)
    .map((row) => ({
      ...row,
      recipientIds: recipients
        .filter(({ handoutId }) => handoutId === row.id)
        .map(({ deviceId }) => deviceId),
    }));
}
