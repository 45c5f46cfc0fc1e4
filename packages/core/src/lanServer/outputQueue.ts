import type { CancelTimer, Clock, TcpConnection } from '../services/index.ts';
import {
  CLOSE_TIMEOUT_MS,
  MAX_IN_FLIGHT_BYTES,
  MAX_QUEUED_BYTES,
  STALL_TIMEOUT_MS,
} from './limits.ts';

export interface OutputQueue {
  /** Returns false after `end`, `destroy` or `dispose`. */
  isOpen(): boolean;
  isWritable(): boolean;
  /** `listener` is called when `isWritable()` changes from false to true. */
  setDrainListener(listener: () => void): void;
  /** Downloads keep the default window, so that they cannot delay Blank. */
  applyWebSocketWindow(): void;
  write(bytes: Uint8Array): void;
  /** Sends the queued bytes and `finalBytes`, then closes the connection. */
  end(finalBytes?: Uint8Array): void;
  destroy(): void;
  /** Releases the queued bytes and the timer of a connection that has closed. */
  dispose(): void;
}

/**
 * Limits the bytes in flight. All sockets share one native bridge or relay, so one large write
 * would otherwise delay every other client.
 */
export function createOutputQueue(connection: TcpConnection, clock: Clock): OutputQueue {
  let state: 'open' | 'ending' | 'closed' = 'open';
  let chunks: Uint8Array[] = [];
  let finalChunk: Uint8Array = new Uint8Array(0);
  let windowBytes = MAX_IN_FLIGHT_BYTES;
  let queuedBytes = 0;
  let inFlightBytes = 0;
  let drainListener: (() => void) | undefined;
  let cancelTimeout: CancelTimer | undefined;

  function isWritable(): boolean {
    return state === 'open' && inFlightBytes + queuedBytes < windowBytes;
  }

  function disposeQueue(): void {
    state = 'closed';
    chunks = [];
    cancelTimeout?.();
  }

  function destroyConnection(): void {
    disposeQueue();
    connection.destroy();
  }

  function dequeueChunk(): Uint8Array | undefined {
    const availableBytes = windowBytes - inFlightBytes;
    const [chunk] = chunks;
    if (!chunk) return undefined;
    if (chunk.length <= availableBytes) return chunks.shift();
    // Filling every small gap would split a run of large messages into ever smaller writes.
    if (availableBytes < windowBytes / 3) return undefined;
    chunks[0] = chunk.subarray(availableBytes);
    return chunk.subarray(0, availableBytes);
  }

  function flushChunks(): void {
    for (let chunk = dequeueChunk(); chunk; chunk = dequeueChunk()) {
      const byteCount = chunk.length;
      queuedBytes -= byteCount;
      inFlightBytes += byteCount;
      void connection.write(chunk).then(() => completeWrite(byteCount));
    }

    if (state === 'ending' && inFlightBytes === 0) {
      disposeQueue();
      cancelTimeout = clock.setTimer(destroyConnection, CLOSE_TIMEOUT_MS);
      connection.end(finalChunk);
    } else if (state !== 'closed' && !isWritable()) {
      cancelTimeout ??= clock.setTimer(destroyConnection, STALL_TIMEOUT_MS);
    }
  }

  function completeWrite(byteCount: number): void {
    if (state === 'closed') return;
    const wasWritable = isWritable();
    inFlightBytes -= byteCount;
    cancelTimeout?.();
    cancelTimeout = undefined;
    flushChunks();
    if (!wasWritable && isWritable()) drainListener?.();
  }

  return {
    isOpen: () => state === 'open',
    isWritable,
    setDrainListener(listener) {
      drainListener = listener;
    },
    applyWebSocketWindow() {
      windowBytes = connection.webSocketWindowBytes ?? MAX_IN_FLIGHT_BYTES;
    },
    write(bytes) {
      if (state !== 'open' || bytes.length === 0) return;
      if (queuedBytes > MAX_QUEUED_BYTES) return destroyConnection();
      chunks.push(bytes);
      queuedBytes += bytes.length;
      flushChunks();
    },
    end(finalBytes = new Uint8Array(0)) {
      if (state !== 'open') return;
      state = 'ending';
      finalChunk = finalBytes;
      flushChunks();
    },
    destroy: destroyConnection,
    dispose: disposeQueue,
  };
}
