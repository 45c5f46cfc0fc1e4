import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Art } from '../art/index.ts';
import { GAME_SYSTEM_IDS } from '../gameSystems/gameSystemId.ts';
import type { Statblock } from '../gameSystems/index.ts';

/** The GM's own monsters. Every campaign of their system shares them. */
export const customMonsterTable = sqliteTable('custom_monsters', {
  id: text().primaryKey(),
  system: text({ enum: GAME_SYSTEM_IDS }).notNull(),
  name: text().notNull(),
  type: text().notNull(),
  challenge: text().notNull(),
  art: text({ mode: 'json' }).$type<Art>().notNull(),
  statblock: text({ mode: 'json' }).$type<Statblock>().notNull(),
});

/** The pictures with which the GM has replaced the art of bundled monsters. */
export const monsterPictureTable = sqliteTable('monster_pictures', {
  monsterId: text().primaryKey(),
  imagePath: text().notNull(),
});
