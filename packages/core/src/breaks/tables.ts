import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { pairedDeviceTable } from '../tableSession/tables.ts';
import type { ReadyStatus } from './tableBreak.ts';

/** Holds at most one row. */
export const breakTable = sqliteTable('table_break', {
  id: text().primaryKey(),
  startedAt: integer().notNull(),
  endsAt: integer().notNull(),
  isOver: integer({ mode: 'boolean' }).notNull(),
});

export const breakParticipantTable = sqliteTable('break_participants', {
  deviceId: text()
    .primaryKey()
    .references(() => pairedDeviceTable.id, { onDelete: 'cascade' }),
  breakId: text()
    .notNull()
    .references(() => breakTable.id, { onDelete: 'cascade' }),
  status: text().$type<ReadyStatus>().notNull(),
});
