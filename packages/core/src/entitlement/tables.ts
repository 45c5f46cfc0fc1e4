import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Holds one row. */
export const entitlementTable = sqliteTable('entitlement', {
  id: integer().primaryKey().default(1),
  trialStartedAt: integer().notNull(),
  trialElapsedMs: integer().notNull(),
  lastObservedAt: integer().notNull(),
  maxObservedAt: integer().notNull(),
  unlocked: integer({ mode: 'boolean' }).notNull(),
});
