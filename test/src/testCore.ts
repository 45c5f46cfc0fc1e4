import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import figurePaths from '@tableside/content/figures';
import { openAppCore, type AppCore, type CoreServices } from '@tableside/core/appCore';
import { createSeededRandom } from '@tableside/core/random';
import displayAssets from '@tableside/display/assets';
import { createNodeFileStore, createNodeSqliteDriver } from '@tableside/node';
import { addCleanup } from './cleanup.ts';
import { createLoopbackTcpServer, type LoopbackTcpServer } from './loopbackTcpServer.ts';
import { createManualClock, type ManualClock } from './manualClock.ts';
import { createTestSqliteDriver, type TestSqliteDriver } from './testSqlite.ts';

// Relative to the repository root, where every test runner starts. Jest has no import.meta.
const PACK_DIRECTORY = path.resolve('packages/content/dist');

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tableside-test-'));
  // A write that was already under way can add a file during the removal.
  addCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 10 }));
  return directory;
}

export interface TestCoreServices extends CoreServices {
  sqlite: TestSqliteDriver;
  clock: ManualClock;
  tcpServer: LoopbackTcpServer;
  reportedErrors: unknown[];
}

/** Real SQLite, files and loopback sockets, with a manual clock and seeded randomness. */
export function createTestCoreServices(
  dataDirectory = createTemporaryDirectory(),
  seed = 1,
): TestCoreServices {
  const reportedErrors: unknown[] = [];
  return {
    sqlite: createTestSqliteDriver(createNodeSqliteDriver(dataDirectory, PACK_DIRECTORY)),
    fileStore: createNodeFileStore(dataDirectory),
    tcpServer: createLoopbackTcpServer(),
    clock: createManualClock(),
    random: createSeededRandom(seed),
    errorReporter: { report: (error) => reportedErrors.push(error) },
    displayAssets,
    figurePaths,
    reportedErrors,
  };
}

export interface TestCore extends AppCore {
  services: TestCoreServices;
}

/** To simulate a restart, close the core and open another with the same `services`. */
export async function openTestCore(services = createTestCoreServices()): Promise<TestCore> {
  const core = await openAppCore(services);
  let pendingClose: Promise<void> | undefined;
  const close = (): Promise<void> => (pendingClose ??= core.close());
  addCleanup(close);
  return { ...core, services, close };
}
