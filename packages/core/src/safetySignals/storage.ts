import { desc, eq, notInArray, sql } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { safetySignalTable } from './tables.ts';

export const MAX_SAFETY_SIGNAL_COUNT = 500;

export type SafetySignal = typeof safetySignalTable.$inferSelect;

const NEWEST_FIRST = desc(sql`rowid`);

export function listSafetySignals(reader: Reader): Promise<SafetySignal[]> {
  return reader.select().from(safetySignalTable).orderBy(NEWEST_FIRST);
}

/** Inserts or updates `signals`, and keeps the newest `MAX_SAFETY_SIGNAL_COUNT` rows. */
export const storeSafetySignals = defineCommand({
  topics: [],
  isAllowedWhenLocked: true,
  async execute({ transaction }, signals: readonly SafetySignal[]): Promise<void> {
    for (const signal of signals) {
      await transaction
        .insert(safetySignalTable)
        .values(signal)
        .onConflictDoUpdate({ target: safetySignalTable.id, set: signal });
    }
    const retainedIds = transaction
      .select({ id: safetySignalTable.id })
      .from(safetySignalTable)
      .orderBy(NEWEST_FIRST)
      .limit(MAX_SAFETY_SIGNAL_COUNT);
    await transaction
      .delete(safetySignalTable)
      .where(notInArray(safetySignalTable.id, retainedIds));
  },
});

export const deleteAcknowledgedSignals = defineCommand({
  topics: [],
  isAllowedWhenLocked: true,
  async execute({ transaction }): Promise<void> {
    await transaction.delete(safetySignalTable).where(eq(safetySignalTable.acknowledged, true));
  },
});
