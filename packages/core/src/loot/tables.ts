import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createCampaignIdColumn } from '../campaign/tables.ts';
import { characterTable } from '../party/tables.ts';

export const lootItemTable = sqliteTable(
  'loot_items',
  {
    id: text().primaryKey(),
    campaignId: createCampaignIdColumn(),
    name: text().notNull(),
    qty: integer().notNull(),
    value: text().notNull(),
    notes: text().notNull(),
    claimedBy: text().references(() => characterTable.id, { onDelete: 'set null' }),
    source: text({ enum: ['manual', 'table', 'ai'] }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('loot_items_campaign_id').on(table.campaignId),
    index('loot_items_claimed_by').on(table.claimedBy),
  ],
);
