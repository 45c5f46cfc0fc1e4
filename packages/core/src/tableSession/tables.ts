import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DeviceKind, HostPreference } from '../pairing/index.ts';

/** Holds one row. */
export const tableSessionTable = sqliteTable('table_session', {
  id: integer().primaryKey().default(1),
  sessionCode: text().notNull(),
  port: integer().notNull(),
  hostPreference: text({ mode: 'json' }).$type<HostPreference>(),
  isBlanked: integer({ mode: 'boolean' }).notNull(),
});

export const pairedDeviceTable = sqliteTable('paired_devices', {
  id: text().primaryKey(),
  kind: text().$type<DeviceKind>().notNull(),
  displayName: text().notNull(),
  deviceTokenHash: text().notNull().unique('paired_devices_device_token_hash'),
  pairedAt: integer().notNull(),
  lastSeenAt: integer().notNull(),
});
