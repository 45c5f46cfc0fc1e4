import { setTimeout as delay } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import { ControlCloseCode } from '../control/protocol.ts';

export interface SingleWindowGuard {
  /** Serves `socket`, or closes it with `alreadyOpen` if another window is being served. */
  acceptWindow(socket: WebSocket): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** A reloaded page can connect before the previous page's resources are released. */
const RELOAD_TIMEOUT_MS = 1000;

/** `serveWindow` resolves when its socket has closed and its resources are released. */
export function createSingleWindowGuard(
  serveWindow: (socket: WebSocket) => Promise<void>,
): SingleWindowGuard {
  let activeWindow: Promise<void> | null = null;

  async function waitUntilIdle(): Promise<void> {
    await activeWindow;
  }

  return {
    async acceptWindow(socket) {
      await Promise.race([waitUntilIdle(), delay(RELOAD_TIMEOUT_MS, undefined, { ref: false })]);
      if (socket.readyState !== socket.OPEN) return;
      if (activeWindow) return socket.close(ControlCloseCode.alreadyOpen);

      activeWindow = serveWindow(socket).finally(() => {
        activeWindow = null;
      });
    },
    waitUntilIdle,
  };
}
