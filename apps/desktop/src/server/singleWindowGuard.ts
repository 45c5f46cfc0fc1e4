import { setTimeout as delay } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import { ControlCloseCode } from '../control/protocol.ts';

export interface SingleWindowGuard {
  /** Serves `socket`, or closes it with `alreadyOpen` if another window is being served. */
  acceptWindow(socket: WebSocket): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** A reloaded page can connect before the previous page's socket has closed. */
const RELOAD_TIMEOUT_MS = 1000;

/** `serveWindow` resolves when its socket has closed and its resources are released. */
export function createSingleWindowGuard(
  serveWindow: (socket: WebSocket) => Promise<void>,
  reloadTimeoutMs = RELOAD_TIMEOUT_MS,
): SingleWindowGuard {
  let activeWindow: { socket: WebSocket; released: Promise<void> } | null = null;

  async function waitUntilIdle(): Promise<void> {
    await activeWindow?.released;
  }

  return {
    async acceptWindow(socket) {
      await Promise.race([waitUntilIdle(), delay(reloadTimeoutMs, undefined, { ref: false })]);
      // Closing the previous page's databases can take longer than reloadTimeoutMs.
      if (activeWindow?.socket.readyState !== socket.OPEN) await waitUntilIdle();
      if (socket.readyState !== socket.OPEN) return;
      if (activeWindow) return socket.close(ControlCloseCode.alreadyOpen);

      const released = serveWindow(socket).finally(() => {
        activeWindow = null;
      });
      activeWindow = { socket, released };
    },
    waitUntilIdle,
  };
}
