import { index, integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';
import type { MessageImage, MessageSender, MessageStatus } from '../chat/index.ts';
import { sharedHandoutTable } from '../sharedHandouts/tables.ts';
import { pairedDeviceTable } from '../tableSession/tables.ts';

export const messageTable = sqliteTable(
  'messages',
  {
    /** Orders the messages. It counts all threads, so it is never transmitted. */
    position: integer().primaryKey(),
    /** Chosen by the sender, which makes a retry recognisable. */
    id: text().notNull(),
    /** The player's device, whichever side sent the message. */
    deviceId: text()
      .notNull()
      .references(() => pairedDeviceTable.id, { onDelete: 'cascade' }),
    sender: text().$type<MessageSender>().notNull(),
    text: text().notNull(),
    image: text({ mode: 'json' }).$type<MessageImage>(),
    handoutId: text().references(() => sharedHandoutTable.id, { onDelete: 'cascade' }),
    sentAt: integer().notNull(),
    status: text().$type<MessageStatus>().notNull(),
  },
  (table) => [
    unique('messages_device_id_id').on(table.deviceId, table.id),
    index('messages_device_id').on(table.deviceId),
    index('messages_handout_id').on(table.handoutId),
  ],
);
