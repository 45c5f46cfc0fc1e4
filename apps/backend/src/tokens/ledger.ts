import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Database, type Transaction } from '../database/database.ts';
import { ledgerEntryTable, profileTable } from '../database/tables.ts';

/** Records `entry` and applies its `amount` to the profile's balance. */
export async function addLedgerEntry(
  transaction: Transaction,
  entry: typeof ledgerEntryTable.$inferInsert,
): Promise<void> {
  await transaction
    .update(profileTable)
    .set({ tokenBalance: sql`${profileTable.tokenBalance} + ${entry.amount}` })
    .where(eq(profileTable.id, entry.profileId));
  await transaction.insert(ledgerEntryTable).values(entry);
}

export async function getTokenBalance(database: Database, profileId: string): Promise<number> {
  const rows = await database.select().from(profileTable).where(eq(profileTable.id, profileId));
  return getOnlyRow(rows).tokenBalance;
}
