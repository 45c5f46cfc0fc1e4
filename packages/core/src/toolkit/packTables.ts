import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Entry, EntryIcon, EntryKind, Facets } from './entry.ts';

export const packEntryTable = sqliteTable('entries', {
  id: text().primaryKey(),
  kind: text().$type<EntryKind>().notNull(),
  name: text().notNull(),
  summary: text().notNull(),
  icon: text().$type<EntryIcon>().notNull(),
  facets: text({ mode: 'json' }).$type<Facets>().notNull(),
  keywords: text().notNull(),
  sortIndex: integer().notNull(),
  /** The entry's position among the pins of a new campaign, or null if it starts unpinned. */
  defaultPinIndex: integer(),
  content: text({ mode: 'json' }).$type<Entry['content']>().notNull(),
});

export const packConditionTable = sqliteTable('conditions', {
  /** Also the id of the condition's row in `packEntryTable`. */
  id: text().primaryKey(),
  name: text().notNull(),
  summary: text().notNull(),
  /** Plain text, one item per effect. */
  rules: text({ mode: 'json' }).$type<readonly string[]>().notNull(),
});
