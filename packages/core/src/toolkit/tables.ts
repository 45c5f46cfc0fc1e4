import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createCampaignIdColumn } from '../campaign/tables.ts';
import { GAME_SYSTEM_IDS } from '../gameSystems/gameSystemId.ts';
import type { RollTable } from './rollTable.ts';

/** The roll tables that the GM has made. */
export const customRollTable = sqliteTable('custom_roll_tables', {
  id: text().primaryKey(),
  campaignId: createCampaignIdColumn(),
  name: text().notNull(),
  content: text({ mode: 'json' }).$type<RollTable>().notNull(),
  createdAt: integer().notNull(),
});

/** Overrides the default pins of a system's content pack. */
export const pinTable = sqliteTable(
  'toolkit_pins',
  {
    system: text({ enum: GAME_SYSTEM_IDS }).notNull(),
    entryId: text().notNull(),
    isPinned: integer({ mode: 'boolean' }).notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.system, table.entryId] })],
);
