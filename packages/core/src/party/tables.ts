import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Art } from '../art/index.ts';
import { createCampaignIdColumn } from '../campaign/tables.ts';
import type { CharacterSheet } from '../gameSystems/index.ts';

export const characterTable = sqliteTable(
  'characters',
  {
    id: text().primaryKey(),
    campaignId: createCampaignIdColumn(),
    sheet: text({ mode: 'json' }).$type<CharacterSheet>().notNull(),
    art: text({ mode: 'json' }).$type<Art>().notNull(),
    hp: integer().notNull(),
    conditions: text({ mode: 'json' }).$type<string[]>().notNull(),
    source: text({ enum: ['manual', 'scan', 'import'] }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('characters_campaign_id').on(table.campaignId)],
);
