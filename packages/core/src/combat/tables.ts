import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createCampaignIdColumn } from '../campaign/tables.ts';
import type { Combat } from './combat.ts';

/** A campaign's row with the highest `revision` is its fight; the earlier rows serve Undo. */
export const combatRevisionTable = sqliteTable(
  'combat_revisions',
  {
    campaignId: createCampaignIdColumn(),
    revision: integer().notNull(),
    combat: text({ mode: 'json' }).$type<Combat>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.campaignId, table.revision] })],
);
