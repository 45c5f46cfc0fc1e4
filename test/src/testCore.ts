import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import figurePaths from '@tableside/content/figures';
import { openAppCore, type AppCore, type CoreServices } from '@tableside/core/appCore';
import { DEFAULT_PORT } from '@tableside/core/pairing';
import { createSeededRandom } from '@tableside/core/random';
import type { TcpServer } from '@tableside/core/services';
import displayAssets from '@tableside/display/assets';
import { createNodeFileStore, createNodeSqliteDriver, createNodeTcpServer } from '@tableside/node';
import { addCleanup } from './cleanup.ts';
import { createManualClock, type ManualClock } from './manualClock.ts';
import { createTestSqliteDriver, type TestSqliteDriver } from './testSqlite.ts';

export const LOOPBACK_HOST = '127.0.0.1';

// Relative to the repository root, where every test runner starts. Jest has no import.meta.
const PACK_DIRECTORY = path.resolve('packages/content/dist');

export interface LoopbackTcpServer extends TcpServer {
  /** Resolves to the port of the first listener. The host listens there again after a restart. */
  getPort(): Promise<number>;
}

/** Replaces `DEFAULT_PORT` with an OS-assigned port, so that tests can run in parallel. */
export function createLoopbackTcpServer(
  tcpServer = createNodeTcpServer(LOOPBACK_HOST),
): LoopbackTcpServer {
  const firstPort = Promise.withResolvers<number>();
  return {
    async listen(port, acceptConnection) {
      const listener = await tcpServer.listen(port === DEFAULT_PORT ? 0 : port, acceptConnection);
      firstPort.resolve(listener.port);
      return listener;
    },
    getPort: () => firstPort.promise,
  };
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tableside-test-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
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
