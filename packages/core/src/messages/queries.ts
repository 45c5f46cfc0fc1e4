import { and, desc, eq, getTableColumns, isNotNull, ne, sql } from 'drizzle-orm';
import type { ChatMessage } from '../chat/index.ts';
import type { Reader } from '../database/index.ts';
import { pairedDeviceTable, type PairedDevice } from '../tableSession/index.ts';
import { messageTable } from './tables.ts';

/** The messages of one thread that the host keeps in memory and sends to its player. */
export const RECENT_MESSAGE_COUNT = 100;

/** Messages, oldest first, by device id. */
export type Threads = ReadonlyMap<string, readonly ChatMessage[]>;

/** The columns that a thread's player may know. */
const CHAT_MESSAGE_COLUMNS = {
  id: messageTable.id,
  sender: messageTable.sender,
  text: messageTable.text,
  image: messageTable.image,
  handoutId: messageTable.handoutId,
  sentAt: messageTable.sentAt,
  status: messageTable.status,
};

/** Lists the latest `messageCount` messages of one thread, oldest first. */
export async function listThreadMessages(
  reader: Reader,
  deviceId: string,
  messageCount: number,
): Promise<ChatMessage[]> {
  const messages = await reader
    .select(CHAT_MESSAGE_COLUMNS)
    .from(messageTable)
    .where(eq(messageTable.deviceId, deviceId))
    .orderBy(desc(messageTable.position))
    .limit(messageCount);
  return messages.reverse();
}

/** Identifies the content of a thread, in which only a message's `status` ever changes. */
function createSignature(messages: readonly ChatMessage[]): string {
  return messages
    .map(({ id, status }) => id + status)
    .reverse()
    .join();
}

/**
 * Reads the latest `RECENT_MESSAGE_COUNT` messages of every paired device. A thread that is
 * unchanged since `previousThreads` is reused, which saves both its rows and its comparison.
 */
export async function getRecentThreads(reader: Reader, previousThreads: Threads): Promise<Threads> {
  const signatures = await reader.values<[deviceId: string, signature: string | null]>(sql`
    select device.id, (
      select group_concat(id || status) from (
        select id, status from ${messageTable} where device_id = device.id
        order by position desc limit ${RECENT_MESSAGE_COUNT}))
    from ${pairedDeviceTable} device where device.removed_at is null`);

  const threads = new Map<string, readonly ChatMessage[]>();
  for (const [deviceId, signature] of signatures) {
    const previousMessages = previousThreads.get(deviceId) ?? [];
    const isUnchanged = createSignature(previousMessages) === (signature ?? '');
    threads.set(
      deviceId,
      isUnchanged
        ? previousMessages
        : await listThreadMessages(reader, deviceId, RECENT_MESSAGE_COUNT),
    );
  }
  return threads;
}

/** Lists the devices that have left the table and have a thread, most recently removed first. */
export function listRemovedDevicesWithThread(
  reader: Reader,
): Promise<(PairedDevice & { unreadCount: number })[]> {
  const isUnread = and(eq(messageTable.sender, 'player'), ne(messageTable.status, 'read'));
  return reader
    .select({ ...getTableColumns(pairedDeviceTable), unreadCount: sql<number>`sum(${isUnread})` })
    .from(pairedDeviceTable)
    .innerJoin(messageTable, eq(messageTable.deviceId, pairedDeviceTable.id))
    .where(isNotNull(pairedDeviceTable.removedAt))
    .groupBy(pairedDeviceTable.id)
    .orderBy(desc(pairedDeviceTable.removedAt));
}

export async function hasMessage(reader: Reader, deviceId: string, id: string): Promise<boolean> {
  const isMatch = and(eq(messageTable.deviceId, deviceId), eq(messageTable.id, id));
  return (await reader.$count(messageTable, isMatch)) > 0;
}

export async function countUploadedImages(reader: Reader, deviceId: string): Promise<number> {
  return reader.$count(
    messageTable,
    and(
      eq(messageTable.deviceId, deviceId),
      eq(messageTable.sender, 'player'),
      isNotNull(messageTable.image),
    ),
  );
}
