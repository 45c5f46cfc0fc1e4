import type { SqliteDriver } from '@tableside/core/services';

export interface TestSqliteDriver extends SqliteDriver {
  /** While it is true, every COMMIT fails. */
  isDiskFull: boolean;
}

export function createTestSqliteDriver(driver: SqliteDriver): TestSqliteDriver {
  const testDriver: TestSqliteDriver = {
    ...driver,
    isDiskFull: false,
    async openDatabase(relativePath) {
      const executor = await driver.openDatabase(relativePath);
      return {
        ...executor,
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
