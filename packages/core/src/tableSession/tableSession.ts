import { isNull, lt, or } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { createSessionCode, DEFAULT_PORT } from '../pairing/index.ts';
import { tableSessionTable } from './tables.ts';

/** A device that connects later than this after `startedAt` begins another evening of play. */
const MAX_SESSION_DURATION_MS = 12 * 60 * 60 * 1000;

export type TableSession = Omit<typeof tableSessionTable.$inferSelect, 'id'>;

export async function getTableSession(reader: Reader): Promise<TableSession> {
  const [tableSession] = await reader.select().from(tableSessionTable);
  if (!tableSession) throw new Error('table_session is empty: initializeTableSession has not run');
  return tableSession;
}

/** Creates the table session on the first launch, and does nothing afterwards. */
export const initializeTableSession = defineCommand({
  topics: ['tableSession'],
  isAllowedWhenLocked: true,
  async execute({ transaction, random }): Promise<void> {
    await transaction
      .insert(tableSessionTable)
      .values({ sessionCode: createSessionCode(random), port: DEFAULT_PORT, isBlanked: false })
      .onConflictDoNothing();
  },
});

export const updateTableSession = defineCommand({
  topics: ['tableSession'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, changes: Partial<TableSession>): Promise<void> {
    await transaction.update(tableSessionTable).set(changes);
  },
});

/** Paired devices stay paired, because they authenticate with their `deviceToken`. */
export const issueSessionCode = defineCommand({
  topics: ['tableSession'],
  isAllowedWhenLocked: true,
  async execute({ transaction, random }): Promise<void> {
    await transaction.update(tableSessionTable).set({ sessionCode: createSessionCode(random) });
  },
});

export const markSessionStarted = defineCommand({
  topics: ['tableSession'],
  isAllowedWhenLocked: true,
  async execute({ transaction, now }): Promise<void> {
    const { startedAt } = tableSessionTable;
    await transaction
      .update(tableSessionTable)
      .set({ startedAt: now })
      .where(or(isNull(startedAt), lt(startedAt, now - MAX_SESSION_DURATION_MS)));
  },
});
