import { and, desc, eq, gt, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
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

/** Reads the latest `RECENT_MESSAGE_COUNT` messages of every paired device in one statement. */
export async function getRecentThreads(reader: Reader): Promise<Threads> {
  const lastOmittedPosition = sql`coalesce((
    select older.position from ${messageTable} older where older.device_id = ${pairedDeviceTable.id}
    order by older.position desc limit 1 offset ${RECENT_MESSAGE_COUNT}), 0)`;
  const rows = await reader
    .select({ deviceId: messageTable.deviceId, message: CHAT_MESSAGE_COLUMNS })
    .from(pairedDeviceTable)
    // CROSS JOIN keeps the devices in the outer loop, so SQLite never visits an omitted message.
    .crossJoin(messageTable)
    .where(
      and(
        isNull(pairedDeviceTable.removedAt),
        eq(messageTable.deviceId, pairedDeviceTable.id),
        gt(messageTable.position, lastOmittedPosition),
      ),
    )
    .orderBy(messageTable.position);

  const threads = new Map<string, ChatMessage[]>();
  for (const { deviceId, message } of rows) {
    const messages = threads.get(deviceId) ?? [];
    messages.push(message);
    threads.set(deviceId, messages);
  }
  return threads;
}

/** Lists the devices that have left the table and have a thread, most recently removed first. */
export function listRemovedDevicesWithThread(reader: Reader): Promise<PairedDevice[]> {
  const threadDeviceIds = reader.select({ id: messageTable.deviceId }).from(messageTable);
  return reader
    .select()
    .from(pairedDeviceTable)
    .where(
      and(isNotNull(pairedDeviceTable.removedAt), inArray(pairedDeviceTable.id, threadDeviceIds)),
    )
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
