import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UploadImage } from '../chat/index.ts';
import type { PlayerRequest, RequestResult } from '../protocol/index.ts';
import type { Clock } from '../services/index.ts';
import { createRestartableTimer } from '../timing/index.ts';
import {
  getRequestAtIndex,
  selectSendableEntries,
  type OutboxEntry,
  type OutboxStorage,
} from './outboxEntry.ts';

/** The wait before a request that the host could not store is sent again. */
export const REQUEST_RETRY_DELAY_MS = 3_000;

type SendRequest = (request: PlayerRequest) => void;

/** Repeats each request, across connections and reloads, until the host acknowledges it. */
export interface Outbox {
  /** Oldest first. */
  readonly store: StoreApi<readonly OutboxEntry[]>;
  addEntry(request: OutboxEntry['request'], image?: UploadImage | null): void;
  removeEntry(requestId: string): void;
  /** Pass null while there is no connection. */
  setConnection(sendRequest: SendRequest | null): void;
  handleResult(requestId: string, result: RequestResult): void;
}

export function createOutbox(clock: Clock, storage: OutboxStorage): Outbox {
  const store = createStore<readonly OutboxEntry[]>(() =>
    [...storage.storedEntries].sort((left, right) => left.position - right.position),
  );
  /** For each entry in flight, the index of the chunk or request that awaits its result. */
  const inFlightIndexes = new Map<string, number>();
  const deferredIds = new Set<string>();
  const retryTimer = createRestartableTimer(clock, () => {
    deferredIds.clear();
    sendEntries();
  });
  let sendRequest: SendRequest | null = null;

  function sendAtIndex(entry: OutboxEntry, index: number): void {
    if (sendRequest === null) return;
    inFlightIndexes.set(entry.request.id, index);
    sendRequest(getRequestAtIndex(entry, index));
  }

  function sendEntries(): void {
    for (const entry of selectSendableEntries(store.getState())) {
      const { id } = entry.request;
      if (!inFlightIndexes.has(id) && !deferredIds.has(id)) sendAtIndex(entry, 0);
    }
  }

  function removeEntry(requestId: string): void {
    storage.deleteEntry(requestId);
    store.setState((entries) => entries.filter(({ request }) => request.id !== requestId), true);
  }

  function markRejected(entry: OutboxEntry): void {
    const rejectedEntry = { ...entry, isRejected: true };
    storage.saveEntry(rejectedEntry);
    store.setState(
      (entries) => entries.map((candidate) => (candidate === entry ? rejectedEntry : candidate)),
      true,
    );
  }

  function handleResult(requestId: string, result: RequestResult): void {
    const entry = store.getState().find(({ request }) => request.id === requestId);
    const index = inFlightIndexes.get(requestId);
    inFlightIndexes.delete(requestId);
    if (entry === undefined || index === undefined) return;

    if (result === 'retry') {
      deferredIds.add(requestId);
      retryTimer.start(REQUEST_RETRY_DELAY_MS);
    } else if (result === 'rejected') {
      markRejected(entry);
    } else if (getRequestAtIndex(entry, index).t === 'image.chunk') {
      sendAtIndex(entry, index + 1);
    } else {
      removeEntry(requestId);
    }
    sendEntries();
  }

  return {
    store,
    removeEntry,
    handleResult,
    addEntry(request, image = null) {
      const position = (store.getState().slice(-1)[0]?.position ?? 0) + 1;
      const entry = { position, request, image, isRejected: false };
      storage.saveEntry(entry);
      store.setState((entries) => [...entries, entry], true);
      sendEntries();
    },
    setConnection(nextSendRequest) {
      sendRequest = nextSendRequest;
      retryTimer.cancel();
      inFlightIndexes.clear();
      deferredIds.clear();
      sendEntries();
    },
  };
}
