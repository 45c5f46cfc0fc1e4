import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import { createCampaignIdColumn } from '../campaign/tables.ts';

/** When each campaign was last exported from this device. */
export const campaignExportTable = sqliteTable('campaign_exports', {
  campaignId: createCampaignIdColumn().primaryKey(),
  exportedAt: integer().notNull(),
});
