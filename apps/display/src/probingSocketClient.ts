import { webSocketClient, type ClientSocket, type SocketClient } from '@tableside/core/services';

const PROBE_TIMEOUT_MS = 3_000;

/** Resolves to true if the host that served this page answers. */
export async function probeHost(): Promise<boolean> {
  const controller = new AbortController();
  const timerId = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    await fetch('/status', { method: 'HEAD', cache: 'no-store', signal: controller.signal });
    return true;
  } catch {
    return false;
  } finally {
    clearTimeout(timerId);
  }
}

/**
 * Chromium delays each new WebSocket by up to 5 s after many have failed, but never a fetch. After
 * an attempt that did not open, this client therefore opens a socket only if a probe succeeds.
 */
export function createProbingSocketClient(): SocketClient {
  let hasLastAttemptOpened = true;

  return {
    connect(url, handlers) {
      const needsProbe = !hasLastAttemptOpened;
      hasLastAttemptOpened = false;
      let socket: ClientSocket | undefined;
      let isClosed = false;

      function openSocket(): void {
        socket = webSocketClient.connect(url, {
          ...handlers,
          onOpen() {
            hasLastAttemptOpened = true;
            handlers.onOpen();
          },
        });
      }

      function handleProbe(isReachable: boolean): void {
        if (isClosed) return;
        if (isReachable) openSocket();
        else handlers.onClose();
      }

      if (needsProbe) void probeHost().then(handleProbe);
      else openSocket();

      return {
        send: (data) => socket?.send(data),
        close() {
          isClosed = true;
          socket?.close();
        },
      };
    },
  };
}
