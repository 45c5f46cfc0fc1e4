import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AiResult } from '../backendApi/index.ts';
import { createCampaignIdColumn } from '../campaign/tables.ts';

export const assistantExchangeTable = sqliteTable(
  'assistant_exchanges',
  {
    id: text().primaryKey(),
    campaignId: createCampaignIdColumn(),
    /** The request as the chat shows it. */
    requestText: text().notNull(),
    result: text({ mode: 'json' }).$type<AiResult>().notNull(),
    /** The monster or character that the GM saved from `result`. It may since be deleted. */
    savedRecordId: text(),
    createdAt: integer().notNull(),
  },
  (table) => [index('assistant_exchanges_campaign_id').on(table.campaignId)],
);
