import { and, eq, type SQL } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import type { Transaction } from '../database/index.ts';
import { createId } from '../random/index.ts';
import { breakMinutesSchema, type ReadyStatus, type TableBreak } from './tableBreak.ts';
import { breakParticipantTable, breakTable } from './tables.ts';

const MINUTE_MS = 60_000;

function matchBreak(breakId: string): SQL {
  return eq(breakTable.id, breakId);
}

async function isBreakRunning(transaction: Transaction, breakId: string): Promise<boolean> {
  const [tableBreak] = await transaction.select().from(breakTable).where(matchBreak(breakId));
  return tableBreak?.isOver === false;
}

/** Replaces any earlier break. The host adds the connected players as participants. */
export const startBreak = defineCommand({
  topics: ['breaks'],
  async execute({ transaction, now, random }, minuteCount: number): Promise<void> {
    const endsAt = now + breakMinutesSchema.parse(minuteCount) * MINUTE_MS;
    await transaction.delete(breakTable);
    await transaction
      .insert(breakTable)
      .values({ id: createId(random), startedAt: now, endsAt, isOver: false });
  },
});

/** Adds time to a running break, or resumes one that is over. "Not yet" answers are reset. */
export const extendBreak = defineCommand({
  topics: ['breaks'],
  isAllowedWhenLocked: true,
  async execute({ transaction, now }, minuteCount: number): Promise<void> {
    const [tableBreak] = await transaction.select().from(breakTable);
    if (!tableBreak) return;

    const addedMs = breakMinutesSchema.parse(minuteCount) * MINUTE_MS;
    await transaction
      .update(breakTable)
      .set(
        tableBreak.isOver
          ? { startedAt: now, endsAt: now + addedMs, isOver: false }
          : { endsAt: tableBreak.endsAt + addedMs },
      );
    await transaction
      .update(breakParticipantTable)
      .set({ status: 'unanswered' })
      .where(eq(breakParticipantTable.status, 'notYet'));
  },
});

/** Stops the countdown and keeps the result. Does nothing if `endsAt` has changed since. */
export const finishBreak = defineCommand({
  topics: ['breaks'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, { id, endsAt }: Pick<TableBreak, 'id' | 'endsAt'>): Promise<void> {
    await transaction
      .update(breakTable)
      .set({ isOver: true })
      .where(and(matchBreak(id), eq(breakTable.endsAt, endsAt)));
  },
});

export const deleteBreak = defineCommand({
  topics: ['breaks'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, breakId: string): Promise<void> {
    await transaction.delete(breakTable).where(matchBreak(breakId));
  },
});

export const addBreakParticipants = defineCommand({
  topics: ['breaks'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, input: { breakId: string; deviceIds: string[] }): Promise<void> {
    const { breakId, deviceIds } = input;
    if (!(await isBreakRunning(transaction, breakId))) return;
    await transaction
      .insert(breakParticipantTable)
      .values(deviceIds.map((deviceId) => ({ deviceId, breakId, status: 'unanswered' as const })))
      .onConflictDoNothing();
  },
});

export interface ReadyAnswer {
  breakId: string;
  deviceId: string;
  status: ReadyStatus;
}

/** Does nothing if the answer arrives after its break is over. */
export const storeReadyAnswer = defineCommand({
  topics: ['breaks'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, answer: ReadyAnswer): Promise<void> {
    if (!(await isBreakRunning(transaction, answer.breakId))) return;
    await transaction
      .insert(breakParticipantTable)
      .values(answer)
      .onConflictDoUpdate({ target: breakParticipantTable.deviceId, set: answer });
  },
});
