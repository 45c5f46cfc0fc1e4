import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createCampaignIdColumn } from '../campaign/tables.ts';
import type { EncounterEntry } from './encounter.ts';

export const encounterTable = sqliteTable(
  'encounters',
  {
    id: text().primaryKey(),
    campaignId: createCampaignIdColumn(),
    name: text().notNull(),
    entries: text({ mode: 'json' }).$type<EncounterEntry[]>().notNull(),
    absentCharacterIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    isGroupInitiative: integer({ mode: 'boolean' }).notNull(),
    isHpRolled: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('encounters_campaign_id').on(table.campaignId)],
);
