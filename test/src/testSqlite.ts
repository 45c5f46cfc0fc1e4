import { USER_DATABASE_PATH } from '@tableside/core/database';
import type { SqliteDriver } from '@tableside/core/services';

export interface TestSqliteDriver extends SqliteDriver {
  /** While it is true, every COMMIT fails. */
  isDiskFull: boolean;
  /** The number of open connections to the user's database. */
  connectionCount: number;
}

export function createTestSqliteDriver(driver: SqliteDriver): TestSqliteDriver {
  const testDriver: TestSqliteDriver = {
    ...driver,
    isDiskFull: false,
    connectionCount: 0,
    async openDatabase(relativePath) {
      const executor = await driver.openDatabase(relativePath);
      const increment = relativePath === USER_DATABASE_PATH ? 1 : 0;
      testDriver.connectionCount += increment;
      return {
        async close() {
          await executor.close();
          testDriver.connectionCount -= increment;
        },
        async execute(sql, parameters) {
          if (testDriver.isDiskFull && sql === 'COMMIT') {
            throw new Error('database or disk is full');
          }
          return executor.execute(sql, parameters);
        },
      };
    },
  };
  return testDriver;
}
