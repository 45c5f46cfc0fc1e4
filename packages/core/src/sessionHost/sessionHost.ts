import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../appCore/index.ts';
import type { RunCommand } from '../commands/index.ts';
import { startLanServer } from '../lanServer/index.ts';
import type { Reader } from '../database/index.ts';
import { MAX_CLIENT_MESSAGE_BYTES, WRONG_CODE_RATE_LIMIT } from '../protocol/index.ts';
import type { SafetySignalLog } from '../safetySignals/index.ts';
import type { TcpListener, Unsubscribe } from '../services/index.ts';
import { getTableSession, updateTableSession } from '../tableSession/index.ts';
import { createRateLimiter } from '../timing/index.ts';
import { acceptClient } from './acceptClient.ts';
import type { HostContext } from './hostContext.ts';
import { handleHttpRequest } from './httpRoutes.ts';
import { createPresence, type Presence } from './presence.ts';
import type { TableStore } from './tableStore.ts';
import { watchAlert, watchBreak } from './watchCountdowns.ts';
import { watchShownHandout } from './watchShownHandout.ts';

/** A listener that fails more often than this stays closed until the next `start`. */
const LISTENER_RESTART_RATE_LIMIT = { maxEventCount: 3, windowMs: 60_000 };

export type ListenerState =
  { status: 'stopped' | 'failed' } | { status: 'listening'; port: number };

export interface SessionHost {
  readonly tableStore: TableStore;
  readonly listenerStore: StoreApi<ListenerState>;
  readonly presenceStore: Presence['store'];
  readonly safetySignalLog: SafetySignalLog;
  /** Listens on the stored port. It replaces an open listener unless `keepsListener` is set. */
  start(options?: { keepsListener: boolean }): Promise<void>;
  stop(): Promise<void>;
  /** Takes effect before it returns. The promise tracks only the write to the database. */
  setBlanked(isBlanked: boolean): Promise<void>;
}

interface SessionHostOptions {
  services: CoreServices;
  reader: Reader;
  runCommand: RunCommand;
  safetySignalLog: SafetySignalLog;
  tableStore: TableStore;
}

export function createSessionHost(options: SessionHostOptions): SessionHost {
  const { services, reader, runCommand, tableStore, safetySignalLog } = options;
  const { tcpServer, clock, errorReporter } = services;
  const context: HostContext = {
    ...options,
    presence: createPresence(),
    wrongCodeLimiter: createRateLimiter(clock, WRONG_CODE_RATE_LIMIT),
  };
  const listenerStore = createStore<ListenerState>(() => ({ status: 'stopped' }));
  const restartLimiter = createRateLimiter(clock, LISTENER_RESTART_RATE_LIMIT);
  const mutex = new Mutex();
  let listener: TcpListener | undefined;
  let watcherSubscriptions: Unsubscribe[] = [];

  function stopWatchers(): void {
    for (const unsubscribe of watcherSubscriptions) unsubscribe();
  }

  async function closeListener(): Promise<void> {
    await listener?.close().catch(errorReporter.report);
    listener = undefined;
  }

  async function openListener(): Promise<number> {
    const { port: preferredPort } = await getTableSession(reader);
    listener = await startLanServer({
      tcpServer,
      clock,
      errorReporter,
      preferredPort,
      maxMessageBytes: MAX_CLIENT_MESSAGE_BYTES,
      handleRequest: (request) => handleHttpRequest(context, request),
      acceptWebSocket: (connection) => acceptClient(context, connection),
      onListenerFailure: handleListenerFailure,
    });
    const { port } = listener;
    if (port !== preferredPort) {
      await runCommand(updateTableSession, { port }).catch(errorReporter.report);
    }
    return port;
  }

  async function replaceListener(): Promise<void> {
    await closeListener();
    try {
      listenerStore.setState({ status: 'listening', port: await openListener() }, true);
    } catch (error) {
      errorReporter.report(error);
      listenerStore.setState({ status: 'failed' }, true);
    }
  }

  function handleListenerFailure(error: Error): void {
    errorReporter.report(error);
    void mutex.runExclusive(async () => {
      // stop() can acquire the mutex first.
      if (!listener) return;

      if (restartLimiter.isExhausted()) {
        await closeListener();
        listenerStore.setState({ status: 'failed' }, true);
      } else {
        restartLimiter.recordEvent();
        await replaceListener();
      }
    });
  }

  return {
    tableStore,
    listenerStore,
    safetySignalLog,
    presenceStore: context.presence.store,
    start: (startOptions) =>
      mutex.runExclusive(async () => {
        // Timers stall in the background, so the watchers compare their deadlines again.
        stopWatchers();
        watcherSubscriptions = [
          watchAlert(context),
          watchBreak(context),
          watchShownHandout(context),
        ];
        if (listener && startOptions?.keepsListener) return;

        await replaceListener();
      }),
    stop: () =>
      mutex.runExclusive(async () => {
        stopWatchers();
        await closeListener();
        listenerStore.setState({ status: 'stopped' }, true);
      }),
    setBlanked(isBlanked) {
      tableStore.setState({ isBlanked });
      return runCommand(updateTableSession, { isBlanked });
    },
  };
}
