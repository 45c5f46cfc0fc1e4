import type { NotNull } from 'drizzle-orm';
import { integer, sqliteTable, text, type SQLiteTextBuilderInitial } from 'drizzle-orm/sqlite-core';
import type { Art } from '../art/index.ts';
import { GAME_SYSTEM_IDS } from '../gameSystems/gameSystemId.ts';

export const campaignTable = sqliteTable('campaigns', {
  id: text().primaryKey(),
  name: text().notNull(),
  system: text({ enum: GAME_SYSTEM_IDS }).notNull(),
  cover: text({ mode: 'json' }).$type<Art>().notNull(),
  createdAt: integer().notNull(),
  lastPlayedAt: integer(),
});

type RequiredTextColumn = NotNull<SQLiteTextBuilderInitial<'', [string, ...string[]], undefined>>;

/** Returns a foreign key column whose row is deleted with its campaign. */
export function createCampaignIdColumn(): RequiredTextColumn {
  return text()
    .notNull()
    .references(() => campaignTable.id, { onDelete: 'cascade' });
}
