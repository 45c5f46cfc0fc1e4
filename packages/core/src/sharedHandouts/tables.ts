import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createCampaignIdColumn } from '../campaign/tables.ts';
import type { PlayerHandout } from '../handouts/index.ts';

/** The handouts that players can reopen. A private one belongs to the threads that refer to it. */
export const sharedHandoutTable = sqliteTable(
  'shared_handouts',
  {
    id: text().primaryKey(),
    campaignId: createCampaignIdColumn(),
    handout: text({ mode: 'json' }).$type<PlayerHandout>().notNull(),
    isPrivate: integer({ mode: 'boolean' }).notNull(),
    sharedAt: integer().notNull(),
  },
  (table) => [index('shared_handouts_campaign_id').on(table.campaignId, table.isPrivate)],
);
