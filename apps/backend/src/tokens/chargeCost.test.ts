import { hash, randomUUID } from 'node:crypto';
import { addCleanup } from '@tableside/test';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { expect, test } from 'vitest';
import { startSignedIn } from '../testing/index.ts';
import { completeCharge, createCharge, findChargeResult } from './charges.ts';

/** PostgreSQL can switch a prepared statement to its generic plan at the sixth execution. */
const REQUEST_COUNT = 10;

const INSERT_STORED_CHARGES = `
  insert into ai_charges (profile_id, idempotency_key, cost, result, expires_at)
  select id, gen_random_uuid(), 1, '{}', now() from profiles, generate_series(1, 1000);
  insert into ledger_entries (profile_id, amount, reason, reference_id)
  select profile_id, -cost, 'aiCharge', id from ai_charges`;

const COUNT_READ_ROWS = `
  select sum(seq_tup_read + idx_tup_fetch)::int as "rowCount" from pg_stat_xact_user_tables
  where relname in ('ai_charges', 'ledger_entries')`;

test('ten requests read fewer than 100 rows of an account with 1,000 stored charges', async () => {
  const { database, clock, sessionToken } = await startSignedIn();
  await database.queryRows(INSERT_STORED_CHARGES);
  const client = new pg.Client(database.url);
  await client.connect();
  addCleanup(() => client.end());
  const context = { database: drizzle(client, { casing: 'snake_case' }), clock };
  const sessionTokenHash = hash('sha256', sessionToken);
  // pg_stat_xact_user_tables counts the rows that the current transaction has read.
  await client.query('begin');

  for (let index = 0; index < REQUEST_COUNT; index++) {
    const idempotencyKey = randomUUID();
    const charge = await createCharge(context, { sessionTokenHash, idempotencyKey, cost: 1 });
    await completeCharge(context, charge.chargeId, {});
    await findChargeResult(context, { profileId: charge.profileId, idempotencyKey });
  }

  const { rows } = await client.query(COUNT_READ_ROWS);
  expect(rows[0].rowCount).toBeLessThan(100);
});
