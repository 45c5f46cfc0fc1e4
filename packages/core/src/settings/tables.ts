import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { campaignTable } from '../campaign/tables.ts';
import { GAME_SYSTEM_IDS } from '../gameSystems/gameSystemId.ts';

/** Holds one row. */
export const settingsTable = sqliteTable('settings', {
  id: integer().primaryKey().default(1),
  role: text({ enum: ['gm', 'player'] }),
  defaultSystem: text({ enum: GAME_SYSTEM_IDS }).notNull(),
  activeCampaignId: text().references(() => campaignTable.id, { onDelete: 'set null' }),
});
