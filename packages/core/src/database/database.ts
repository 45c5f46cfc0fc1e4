import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { BEGIN_STATEMENT, type SqlExecutor, type SqlValue } from '../services/index.ts';

/** Runs queries. Both `Database.reader` and a `Transaction` satisfy it. */
export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values' | '$count'>;

export type Transaction = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface Database {
  readonly reader: Reader;
  /**
   * Commits if `execute` resolves and rolls back if it rejects. `execute` must query through
   * `transaction`: a query on `reader` waits until the transaction has ended.
   */
  runTransaction<Result>(execute: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function createQueryBuilder(execute: SqlExecutor['execute']): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await execute(sql, parameters);
      // For method "get", Drizzle expects the first row, or undefined, in place of the row list.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // Drizzle ignores `casing` unless the configuration is its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Serialises statements and transactions, so that no query sees uncommitted rows. */
export function createDatabase(executor: SqlExecutor): Database {
  const mutex = new Mutex();
  const transaction = createQueryBuilder((sql, parameters) => executor.execute(sql, parameters));

  return {
    reader: createQueryBuilder((sql, parameters) =>
      mutex.runExclusive(() => executor.execute(sql, parameters)),
    ),
    runTransaction: (execute) =>
      mutex.runExclusive(async () => {
        await executor.execute(BEGIN_STATEMENT, []);
        try {
          const result = await execute(transaction);
          await executor.execute('COMMIT', []);
          return result;
        } catch (error) {
          // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
          await Promise.allSettled([executor.execute('ROLLBACK', [])]);
          throw error;
        }
      }),
    close: () => mutex.runExclusive(() => executor.close()),
  };
}
