import { eq, sql } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { createId } from '../random/index.ts';
import { assistantExchangeTable } from './tables.ts';

const MAX_LISTED_EXCHANGE_COUNT = 30;

export type AssistantExchange = typeof assistantExchangeTable.$inferSelect;

/** Returns the campaign's most recent exchanges, the oldest first. */
export async function listExchanges(
  reader: Reader,
  campaignId: string,
): Promise<AssistantExchange[]> {
  const exchanges = await reader
    .select()
    .from(assistantExchangeTable)
    .where(eq(assistantExchangeTable.campaignId, campaignId))
    .orderBy(sql`rowid desc`)
    .limit(MAX_LISTED_EXCHANGE_COUNT);
  return exchanges.reverse();
}

/** The result has been paid for, so it is also stored after the trial. */
export const addExchange = defineCommand({
  topics: ['assistant'],
  isAllowedWhenLocked: true,
  async execute(
    { transaction, now, random },
    fields: Pick<AssistantExchange, 'campaignId' | 'requestText' | 'result'>,
  ): Promise<AssistantExchange> {
    const exchange = { ...fields, id: createId(random), savedRecordId: null, createdAt: now };
    await transaction.insert(assistantExchangeTable).values(exchange);
    return exchange;
  },
});

export const linkSavedRecord = defineCommand({
  topics: ['assistant'],
  async execute(
    { transaction },
    { exchangeId, savedRecordId }: { exchangeId: string; savedRecordId: string },
  ): Promise<void> {
    await transaction
      .update(assistantExchangeTable)
      .set({ savedRecordId })
      .where(eq(assistantExchangeTable.id, exchangeId));
  },
});
