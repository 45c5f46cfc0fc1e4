import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Art } from '../art/index.ts';
import { createCampaignIdColumn } from '../campaign/tables.ts';
import type { Handout } from './handout.ts';

/** Holds the handout that a campaign's players currently see. */
export const shownHandoutTable = sqliteTable('shown_handouts', {
  campaignId: createCampaignIdColumn().primaryKey(),
  kind: text().$type<Handout['kind']>().notNull(),
  title: text().notNull(),
  html: text().notNull(),
  art: text({ mode: 'json' }).$type<Art>(),
  imagePath: text(),
  pageIndex: integer().notNull(),
  pageCount: integer().notNull(),
});
