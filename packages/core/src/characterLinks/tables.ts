import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { characterTable } from '../party/tables.ts';
import { pairedDeviceTable } from '../tableSession/tables.ts';

export interface InitiativeRequest {
  id: string;
  combatantId: string;
}

/** A device has at most one link in each campaign. */
export const characterLinkTable = sqliteTable(
  'character_links',
  {
    deviceId: text()
      .notNull()
      .references(() => pairedDeviceTable.id, { onDelete: 'cascade' }),
    characterId: text()
      .notNull()
      .references(() => characterTable.id, { onDelete: 'cascade' }),
    /** Null unless the GM has asked and the player has not answered. */
    initiativeRequest: text({ mode: 'json' }).$type<InitiativeRequest>(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.characterId] })],
);
