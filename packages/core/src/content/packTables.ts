import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Art } from '../art/index.ts';
import type { Statblock } from '../gameSystems/index.ts';

export const packMonsterTable = sqliteTable('monsters', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text().notNull(),
  challenge: text().notNull(),
  art: text({ mode: 'json' }).$type<Art>().notNull(),
  statblock: text({ mode: 'json' }).$type<Statblock>().notNull(),
});
