import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AlertLevel } from './alert.ts';

const alertColumns = {
  id: text().primaryKey(),
  level: text().$type<AlertLevel>().notNull(),
  speaker: text().notNull(),
  text: text().notNull(),
  dismissSeconds: integer().notNull(),
};

export const alertPresetTable = sqliteTable('alert_presets', {
  ...alertColumns,
  createdAt: integer().notNull(),
});

/** Holds at most one row. */
export const activeAlertTable = sqliteTable('active_alert', {
  ...alertColumns,
  pushedAt: integer().notNull(),
});
