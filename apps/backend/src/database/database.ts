import path from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '..', '..', 'migrations');
const MIGRATION_LOCK_ID = 4747;
const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Holds an advisory lock, because instances that start together would apply a migration twice. */
async function applyMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((cause: unknown) => {
    throw new Error('The connection to PostgreSQL at DATABASE_URL failed', { cause });
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATION_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

export async function openDatabase(
  connectionString: string,
  reportError: (error: unknown) => void,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits "error" on its client and, if it was idle, again on the pool. Either
  // event would end the process without a listener.
  pool.on('connect', (client) => client.on('error', reportError));
  pool.on('error', () => {});
  await applyMigrations(pool);
  return drizzle(pool, { casing: 'snake_case' });
}

/** Returns the row of a statement that always produces one. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new RangeError(`rows.length is ${rows.length}, expected 1`);
  }
  return row;
}
