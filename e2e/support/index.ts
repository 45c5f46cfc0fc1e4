import { test as baseTest } from '@playwright/test';
import { runCleanups } from '@tableside/test';
import { startTable, type Table, type TableOptions } from './table.ts';

export { expect } from '@playwright/test';
export * from './actions.ts';
export * from './table.ts';

export const test = baseTest.extend<{ startTable: (options?: TableOptions) => Promise<Table> }>({
  async startTable({ browser }, runTest) {
    await runTest((options) => startTable(browser, options));
    await runCleanups();
  },
});
