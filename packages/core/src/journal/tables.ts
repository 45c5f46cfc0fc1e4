import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createCampaignIdColumn } from '../campaign/tables.ts';

export const journalEntryTable = sqliteTable(
  'journal_entries',
  {
    id: text().primaryKey(),
    campaignId: createCampaignIdColumn(),
    title: text().notNull(),
    updatedAt: integer().notNull(),
    /** The text of `body` without markup, for excerpts and search. */
    plainText: text().notNull(),
    body: text().notNull(),
  },
  (table) => [index('journal_entries_campaign_id').on(table.campaignId, table.updatedAt)],
);
