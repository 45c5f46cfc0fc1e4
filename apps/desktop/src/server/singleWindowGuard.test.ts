import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createSingleWindowGuard } from './singleWindowGuard.ts';

function createOpenSocket() {
  return { OPEN: WebSocket.OPEN, readyState: WebSocket.OPEN, close: vi.fn() };
}

test('a window waits past reloadTimeoutMs for a closed window to release its resources', async () => {
  const release = Promise.withResolvers();
  const serveWindow = vi.fn(() => release.promise);
  const guard = createSingleWindowGuard(serveWindow, 0);
  const [oldSocket, newSocket] = [createOpenSocket(), createOpenSocket()];
  await guard.acceptWindow(oldSocket);
  oldSocket.readyState = WebSocket.CLOSED;

  // Timers with equal delays run in order, so the release follows the guard's timeout.
  await Promise.all([guard.acceptWindow(newSocket), sleep(0).then(release.resolve)]);

  expect(serveWindow.mock.lastCall[0]).toBe(newSocket);
});
