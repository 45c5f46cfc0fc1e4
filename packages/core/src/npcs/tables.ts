import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Art } from '../art/index.ts';
import { createCampaignIdColumn } from '../campaign/tables.ts';

export const npcTable = sqliteTable(
  'npcs',
  {
    id: text().primaryKey(),
    campaignId: createCampaignIdColumn(),
    name: text().notNull(),
    role: text().notNull(),
    art: text({ mode: 'json' }).$type<Art>().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    index('npcs_campaign_id_name').on(table.campaignId, sql`${table.name} COLLATE NOCASE`),
  ],
);
