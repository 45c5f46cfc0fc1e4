import { randomUUID } from 'node:crypto';
import {
  PortInUseError,
  type TcpConnection,
  type TcpConnectionHandlers,
  type TcpListener,
  type TcpServer,
} from '@tableside/core/services';
import type { BirpcReturn } from 'birpc';
import type { TcpFunctions, WindowCallbacks } from '../control/protocol.ts';
import type { Relay } from './relay.ts';
import { createResourceTable } from './resourceTable.ts';

/** A client with more input than this waiting for the window is disconnected. */
const MAX_UNPROCESSED_BYTES = 8 * 1024 * 1024;

export function createTcpRelay(
  tcpServer: TcpServer,
  windowRpc: BirpcReturn<WindowCallbacks>,
): Relay<TcpFunctions> {
  const listeners = createResourceTable<TcpListener>();
  const connections = new Map<string, TcpConnection>();

  function relayConnection(listenerId: string, connection: TcpConnection): TcpConnectionHandlers {
    const connectionId = randomUUID();
    let unprocessedBytes = 0;
    connections.set(connectionId, connection);
    void windowRpc.onTcpConnection.asEvent(listenerId, connectionId, connection.remoteAddress);

    return {
      onData(bytes) {
        unprocessedBytes += bytes.length;
        if (unprocessedBytes > MAX_UNPROCESSED_BYTES) return connection.destroy();
        windowRpc.onTcpData(connectionId, bytes).then(
          () => (unprocessedBytes -= bytes.length),
          () => connection.destroy(),
        );
      },
      onClose() {
        connections.delete(connectionId);
        void windowRpc.onTcpClose.asEvent(connectionId);
      },
    };
  }

  return {
    functions: {
      async listenTcp(listenerId, port) {
        try {
          const listener = await listeners.open(listenerId, () =>
            tcpServer.listen(port, (connection) => relayConnection(listenerId, connection)),
          );
          return listener.port;
        } catch (error) {
          if (error instanceof PortInUseError) return null;
          throw error;
        }
      },
      closeTcpListener: listeners.close,
      writeTcp: async (connectionId, bytes) => connections.get(connectionId)?.write(bytes),
      endTcp: (connectionId, finalBytes) => connections.get(connectionId)?.end(finalBytes),
      destroyTcp: (connectionId) => connections.get(connectionId)?.destroy(),
    },
    close: listeners.closeAll,
  };
}
