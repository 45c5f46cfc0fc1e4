import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DeviceKind, HostAddress, HostPreference } from '../pairing/index.ts';

/** Holds one row. */
export const tableSessionTable = sqliteTable('table_session', {
  id: integer().primaryKey().default(1),
  sessionCode: text().notNull(),
  port: integer().notNull(),
  hostPreference: text({ mode: 'json' }).$type<HostPreference>(),
  isBlanked: integer({ mode: 'boolean' }).notNull(),
  /** The address at which the paired devices expect the host. */
  pairedAddress: text({ mode: 'json' }).$type<HostAddress>(),
  startedAt: integer(),
});

export const pairedDeviceTable = sqliteTable('paired_devices', {
  id: text().primaryKey(),
  kind: text().$type<DeviceKind>().notNull(),
  displayName: text().notNull(),
  deviceTokenHash: text().notNull().unique('paired_devices_device_token_hash'),
  pairedAt: integer().notNull(),
  lastSeenAt: integer().notNull(),
  /** A removed device cannot connect. Its row remains, so that the GM keeps its thread. */
  removedAt: integer(),
});
