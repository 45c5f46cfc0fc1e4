import { STARTER_TOKEN_COUNT } from '@tableside/core/backendApi';
import type { BackendContext } from '../context.ts';
import { getOnlyRow } from '../database/database.ts';
import { profileTable, starterGrantTable } from '../database/tables.ts';
import { addLedgerEntry } from '../tokens/ledger.ts';
import { removeSubaddress } from './addresses.ts';
import { createKeyedHash } from './keyedHash.ts';

/** Returns the id of the profile of `email`. The first sign-in creates it with the starter tokens. */
export function findOrCreateProfile(
  { config, database }: BackendContext,
  email: string,
): Promise<string> {
  return database.transaction(async (transaction) => {
    const { id: profileId } = getOnlyRow(
      await transaction
        .insert(profileTable)
        .values({ email })
        .onConflictDoUpdate({ target: profileTable.email, set: { email } })
        .returning(),
    );
    const grant = await transaction
      .insert(starterGrantTable)
      .values({ emailHash: createKeyedHash(config, removeSubaddress(email)) })
      .onConflictDoNothing();
    if (grant.rowCount === 1) {
      const amount = STARTER_TOKEN_COUNT;
      await addLedgerEntry(transaction, { profileId, amount, reason: 'starter' });
    }
    return profileId;
  });
}
