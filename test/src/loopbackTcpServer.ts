import type {
  AcceptConnection,
  TcpConnection,
  TcpConnectionHandlers,
  TcpListener,
  TcpServer,
} from '@tableside/core/services';
import { createNodeTcpServer } from '@tableside/node';
import { addCleanup } from './cleanup.ts';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackTcpServer extends TcpServer {
  /** Resolves to the port once `listen` has been called. */
  getPort(): Promise<number>;
}

function refuseConnection(connection: TcpConnection): TcpConnectionHandlers {
  connection.destroy();
  return { onData() {}, onClose() {} };
}

/**
 * Every `listen` gets the same OS-assigned port. It stays bound until the test ends, so that a
 * parallel test cannot take it while the host restarts.
 */
export function createLoopbackTcpServer(
  tcpServer = createNodeTcpServer(LOOPBACK_HOST),
): LoopbackTcpServer {
  const boundPort = Promise.withResolvers<number>();
  const closePromises = new Map<TcpConnection, Promise<void>>();
  let acceptConnection: AcceptConnection = refuseConnection;
  let pendingListener: Promise<TcpListener> | undefined;
  addCleanup(async () => (await pendingListener)?.close());

  function trackConnection(connection: TcpConnection): TcpConnectionHandlers {
    const closed = Promise.withResolvers<void>();
    closePromises.set(connection, closed.promise);
    const handlers = acceptConnection(connection);
    return {
      onData: (bytes) => handlers.onData(bytes),
      onClose() {
        closePromises.delete(connection);
        closed.resolve();
        handlers.onClose();
      },
    };
  }

  async function stopAccepting(): Promise<void> {
    acceptConnection = refuseConnection;
    for (const connection of closePromises.keys()) connection.destroy();
    await Promise.all(closePromises.values());
  }

  return {
    async listen(_port, accept) {
      acceptConnection = accept;
      const { port } = await (pendingListener ??= tcpServer.listen(0, trackConnection));
      boundPort.resolve(port);
      return {
        port,
        async close() {
          // A restarted app can listen before the previous one has closed its listener.
          if (acceptConnection === accept) await stopAccepting();
        },
      };
    },
    getPort: () => boundPort.promise,
  };
}
