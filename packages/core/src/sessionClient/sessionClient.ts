import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HostAddress } from '../pairing/index.ts';
import {
  applyViewMessage,
  PROTOCOL_VERSION,
  type HandshakeMessage,
  type HostMessage,
  type ViewReplica,
} from '../protocol/index.ts';
import type { Clock, RandomSource, SocketClient } from '../services/index.ts';
import { createRestartableTimer } from '../timing/index.ts';
import { openHostConnection, type HostConnection } from './hostConnection.ts';
import { createOutbox } from './outbox.ts';
import type { OutboxStorage } from './outboxEntry.ts';
import { createPlayerActions, type PlayerActions } from './playerActions.ts';
import { createReceiptReporter, type ReportReceipt } from './receipts.ts';
import type {
  JoinFailure,
  JoinRequest,
  PairedState,
  Pairing,
  SessionState,
} from './sessionState.ts';

export const RETRY_DELAY_MS = 500;
const HIDDEN_RETRY_DELAY_MS = 10_000;
/** A large scene is drawn in a few batches while the rest of it arrives. */
const DELTAS_PER_RENDER = 20;

export interface SessionClientOptions {
  socketClient: SocketClient;
  clock: Clock;
  random: RandomSource;
  outboxStorage: OutboxStorage;
  storedPairing: Pairing | null;
  savePairing(pairing: Pairing): void;
  deletePairing(pairing: Pairing): void;
}

export interface SessionClient extends PlayerActions {
  readonly store: StoreApi<SessionState>;
  /** The id of this device's latest X-card that the GM has acknowledged. */
  readonly readXCardIdStore: StoreApi<string | null>;
  /** Connects if the device is paired. */
  start(): void;
  /** Closes the connection and keeps the pairing. */
  stop(): void;
  join(request: JoinRequest): void;
  /** Deletes the pairing here and, if the host is reachable, there. */
  leave(): void;
  /** Reconnects as the same device to a host whose address has changed. */
  changeAddress(address: HostAddress): void;
  setVisible(isVisible: boolean): void;
  /** The GM's messages count as read while the thread is open on a visible device. */
  setThreadOpen(isThreadOpen: boolean): void;
}

/** The connection policy of a player's device or a display: pairing, reconnecting and leaving. */
export function createSessionClient(options: SessionClientOptions): SessionClient {
  const { socketClient, clock, storedPairing, savePairing, deletePairing } = options;
  const store = createStore<SessionState>(() =>
    storedPairing
      ? { status: 'paired', pairing: storedPairing, isConnected: false, replica: null }
      : { status: 'unpaired', failure: null },
  );
  const readXCardIdStore = createStore<string | null>(() => null);
  const retryTimer = createRestartableTimer(clock, resumeSession);
  const outbox = createOutbox(clock, options.outboxStorage);
  let connection: HostConnection | undefined;
  let reportReceipt: ReportReceipt | undefined;
  let isVisible = true;
  let isThreadOpen = false;

  function updatePairedState(changes: Partial<PairedState>): void {
    const state = store.getState();
    if (state.status === 'paired') store.setState({ ...state, ...changes }, true);
  }

  function sendReceipt(): void {
    const state = store.getState();
    if (state.status !== 'paired' || state.replica === null) return;
    reportReceipt?.(state.replica.view.messages, isVisible && isThreadOpen);
  }

  function closeConnection(): void {
    retryTimer.cancel();
    outbox.setConnection(null);
    reportReceipt = undefined;
    connection?.close();
    connection = undefined;
    updatePairedState({ isConnected: false });
  }

  /** Unsent requests must not reach the next table that this device joins. */
  function clearOutbox(): void {
    for (const { request } of outbox.store.getState()) outbox.removeEntry(request.id);
  }

  function unpairDevice(failure: JoinFailure | null): void {
    closeConnection();
    const state = store.getState();
    // After a version mismatch, the updated client resumes with the stored pairing and outbox.
    if (state.status === 'paired' && failure !== 'versionMismatch') {
      deletePairing(state.pairing);
      clearOutbox();
    }
    store.setState({ status: 'unpaired', failure }, true);
  }

  function acceptPairing(pairing: Pairing): void {
    const isResumed = store.getState().status === 'paired';
    if (!isResumed) clearOutbox();
    outbox.setConnection((request) => connection?.send(request));
    reportReceipt = createReceiptReporter((receipt) => connection?.send(receipt));
    if (isResumed) return;
    savePairing(pairing);
    store.setState({ status: 'paired', pairing, isConnected: false, replica: null }, true);
  }

  function handleLoss(): void {
    if (store.getState().status !== 'paired') return unpairDevice('unreachable');
    closeConnection();
    retryTimer.start(isVisible ? RETRY_DELAY_MS : HIDDEN_RETRY_DELAY_MS);
  }

  /** After a reconnect, the previous picture stays until the new replica is complete. */
  function publishReplica(replica: ViewReplica | null, isComplete: boolean): void {
    const state = store.getState();
    const hasStalePicture =
      state.status === 'paired' && !state.isConnected && state.replica !== null;
    if (isComplete || !hasStalePicture) updatePairedState({ replica, isConnected: true });
    sendReceipt();
  }

  function openConnection(address: HostAddress, handshake: HandshakeMessage): void {
    closeConnection();
    let replica: ViewReplica | null = null;
    let isSynced = false;
    let initialDeltaCount = 0;

    function onMessage(message: HostMessage): void {
      switch (message.t) {
        case 'pong':
          return;
        case 'ack':
          return outbox.handleResult(message.id, message.result);
        case 'xcard.read':
          return readXCardIdStore.setState(message.id, true);
        case 'welcome':
          return acceptPairing({ address, deviceToken: message.deviceToken });
        case 'refused':
          return unpairDevice(message.reason);
        case 'synced':
          isSynced = true;
          return publishReplica(replica, true);
        case 'snapshot':
          replica = { view: message.view, figurePaths: message.figurePaths };
          return publishReplica(replica, false);
        default:
          replica = replica && applyViewMessage(replica, message);
          if (message.t === 'canvas.delta' && !isSynced) {
            initialDeltaCount += 1;
            if (initialDeltaCount % DELTAS_PER_RENDER !== 0) return;
          }
          return publishReplica(replica, false);
      }
    }

    connection = openHostConnection({
      socketClient,
      clock,
      address,
      handshake,
      onMessage,
      onLost: handleLoss,
    });
  }

  function resumeSession(): void {
    const state = store.getState();
    if (state.status !== 'paired') return;
    const { address, deviceToken } = state.pairing;
    openConnection(address, { t: 'resume', v: PROTOCOL_VERSION, deviceToken });
  }

  return {
    ...createPlayerActions(outbox, options.random),
    store,
    readXCardIdStore,
    start: resumeSession,
    stop: closeConnection,
    join({ address, sessionCode, profile }) {
      store.setState({ status: 'joining' }, true);
      openConnection(address, { t: 'join', v: PROTOCOL_VERSION, sessionCode, ...profile });
    },
    leave() {
      connection?.send({ t: 'leave' });
      unpairDevice(null);
    },
    changeAddress(address) {
      const state = store.getState();
      if (state.status !== 'paired') return;
      const pairing = { ...state.pairing, address };
      savePairing(pairing);
      updatePairedState({ pairing });
      resumeSession();
    },
    setThreadOpen(nextIsThreadOpen) {
      isThreadOpen = nextIsThreadOpen;
      sendReceipt();
    },
    setVisible(nextIsVisible) {
      const hasWoken = nextIsVisible && !isVisible;
      isVisible = nextIsVisible;
      // A socket that was open during sleep can be dead without having reported it.
      if (hasWoken) resumeSession();
    },
  };
}
