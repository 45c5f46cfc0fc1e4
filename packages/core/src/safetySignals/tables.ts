import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const safetySignalTable = sqliteTable('safety_signals', {
  /** Chosen by the sender, which makes a retry recognisable. */
  id: text().primaryKey(),
  /** Not a foreign key, because the log outlives the device. */
  deviceId: text().notNull(),
  senderName: text().notNull(),
  sentAt: integer().notNull(),
  acknowledged: integer({ mode: 'boolean' }).notNull(),
});
