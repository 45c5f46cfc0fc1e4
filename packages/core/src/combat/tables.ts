import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createCampaignIdColumn } from '../campaign/tables.ts';
import type { Combat } from './combat.ts';
import type { LogEntry } from './history/log.ts';
import type { PartyChange } from './history/partyChanges.ts';

/** One row per action. A campaign's fight is in its highest `revision` that is not undone. */
export const combatRevisionTable = sqliteTable(
  'combat_revisions',
  {
    campaignId: createCampaignIdColumn(),
    revision: integer().notNull(),
    isUndone: integer({ mode: 'boolean' }).notNull(),
    /** The entries of this action alone. */
    log: text({ mode: 'json' }).$type<LogEntry[]>().notNull(),
    partyChanges: text({ mode: 'json' }).$type<PartyChange[]>().notNull(),
    /** Null once the row is too old for Undo and serves only the log. */
    combat: text({ mode: 'json' }).$type<Combat>(),
  },
  (table) => [primaryKey({ columns: [table.campaignId, table.revision] })],
);
