import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createCampaignIdColumn } from '../campaign/tables.ts';
import type { CanvasElement } from '../drawing/index.ts';

export const sceneTable = sqliteTable(
  'scenes',
  {
    id: text().primaryKey(),
    campaignId: createCampaignIdColumn(),
    name: text().notNull(),
    live: integer({ mode: 'boolean' }).notNull(),
    /** True for the scene that the GM's canvas shows. */
    isSelected: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('scenes_campaign_id').on(table.campaignId)],
);

export const canvasElementTable = sqliteTable(
  'canvas_elements',
  {
    sceneId: text()
      .notNull()
      .references(() => sceneTable.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    zIndex: integer().notNull(),
    element: text({ mode: 'json' }).$type<CanvasElement>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sceneId, table.id] })],
);
