import { randomBytes } from 'node:crypto';
import { addCleanup } from '@tableside/test';
import pg from 'pg';

export interface TestDatabase {
  url: string;
  queryRows(sql: string): Promise<Record<string, unknown>[]>;
}

async function queryRows(url: string, sql: string): Promise<Record<string, unknown>[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database for the current test, on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    throw new Error(
      'DATABASE_URL is not set. Backend tests need a PostgreSQL role that can create databases,' +
        ' such as postgres://postgres@127.0.0.1:5432/postgres.',
    );
  }

  const name = `tableside_test_${randomBytes(8).toString('hex')}`;
  await queryRows(serverUrl, `create database ${name}`);
  addCleanup(async () => void (await queryRows(serverUrl, `drop database ${name} with (force)`)));

  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return { url: url.href, queryRows: (sql) => queryRows(url.href, sql) };
}
