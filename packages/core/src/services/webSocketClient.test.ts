import { expect, onTestFinished, test, vi } from 'vitest';
import { webSocketClient } from './webSocketClient.ts';

test('a socket that opens after close is closed again', () => {
  const WebSocket = vi.fn(
    class {
      close = vi.fn();
    },
  );
  vi.stubGlobal('WebSocket', WebSocket);
  onTestFinished(() => void vi.unstubAllGlobals());
  webSocketClient.connect('ws://table.test/socket', {}).close();
  const [socket] = WebSocket.mock.instances;

  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(2);
});
