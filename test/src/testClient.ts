import type { AppCore } from '@tableside/core/appCore';
import { DEFAULT_DISPLAY_PROFILE, type DeviceProfile } from '@tableside/core/pairing';
import type { PlayerView } from '@tableside/core/playerView';
import type { Clock, SocketClient, SocketData } from '@tableside/core/services';
import {
  createSessionClient,
  type JoinRequest,
  type OutboxEntry,
  type PairedState,
  type Pairing,
  type SessionClient,
  type SessionState,
} from '@tableside/core/sessionClient';
import { nodeRandom } from '@tableside/node';
import { WebSocket } from 'ws';
import { addCleanup } from './cleanup.ts';
import { createManualClock } from './manualClock.ts';
import { LOOPBACK_HOST } from './loopbackTcpServer.ts';

export type TableAddress = Omit<JoinRequest, 'profile'>;

/** Uses `ws`, because the React Native presets replace the global WebSocket with a mock. */
export function createRecordingSocketClient(receivedData: SocketData[] = []): SocketClient {
  return {
    connect(url, handlers) {
      const socket = new WebSocket(url);
      // "close" follows every "error".
      socket.on('error', () => {});
      socket.on('open', () => handlers.onOpen());
      socket.on('close', () => handlers.onClose());
      socket.on('message', (bytes: Buffer, isBinary) => {
        const data = isBinary ? new Uint8Array(bytes) : bytes.toString();
        receivedData.push(data);
        handlers.onMessage(data);
      });

      return {
        send: (data) => socket.send(data),
        close() {
          for (const eventName of ['open', 'close', 'message']) {
            socket.removeAllListeners(eventName);
          }
          socket.close();
        },
      };
    },
  };
}

export async function startTestHost({ host }: AppCore): Promise<TableAddress> {
  await host.start();
  const listener = host.listenerStore.getState();
  if (listener.status !== 'listening') throw new Error(`listener.status is ${listener.status}`);
  const { sessionCode } = host.tableStore.getState();
  return { address: { host: LOOPBACK_HOST, port: listener.port }, sessionCode };
}

export interface TestClient extends SessionClient {
  /** The payload of every message from the host, in order. */
  receivedData: SocketData[];
  getPairedState(): PairedState;
  getView(): PlayerView;
  /** Starts another client on this one's storage, as a reload or a second browser tab does. */
  openTab(): TestClient;
}

interface DeviceStorage {
  pairing: Pairing | null;
  outboxEntries: Map<string, OutboxEntry>;
}

/** Resolves as soon as the client's state satisfies `isExpected`. */
export function waitForSessionState(
  { store }: SessionClient,
  isExpected: (state: SessionState) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (isExpected(store.getState())) return resolve();
    const unsubscribe = store.subscribe((state) => {
      if (!isExpected(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

function createTestClient(clock: Clock, storage: DeviceStorage): TestClient {
  const receivedData: SocketData[] = [];
  const socketClient = createRecordingSocketClient(receivedData);
  const client = createSessionClient({
    socketClient,
    clock,
    random: nodeRandom,
    outboxStorage: {
      storedEntries: [...storage.outboxEntries.values()],
      saveEntry: (entry) => storage.outboxEntries.set(entry.request.id, entry),
      deleteEntry: (requestId) => storage.outboxEntries.delete(requestId),
    },
    storedPairing: storage.pairing,
    savePairing: (pairing) => (storage.pairing = pairing),
    deletePairing: () => (storage.pairing = null),
  });
  addCleanup(client.stop);
  client.start();

  function getPairedState(): PairedState {
    const state = client.store.getState();
    if (state.status !== 'paired') throw new Error(`state.status is ${state.status}`);
    return state;
  }

  function getView(): PlayerView {
    const { replica } = getPairedState();
    if (!replica) throw new Error('state.replica is null');
    return replica.view;
  }

  const openTab = (): TestClient => createTestClient(clock, storage);
  return { ...client, receivedData, getPairedState, getView, openTab };
}

/** Joins with the production client. Resolves on the first snapshot, or when the join has failed. */
export async function joinTestClient(
  table: TableAddress,
  profile: DeviceProfile = DEFAULT_DISPLAY_PROFILE,
  clock: Clock = createManualClock(),
): Promise<TestClient> {
  const client = createTestClient(clock, { pairing: null, outboxEntries: new Map() });
  client.join({ ...table, profile });
  await waitForSessionState(client, (state) =>
    state.status === 'paired' ? state.replica !== null : state.status === 'unpaired',
  );
  return client;
}
