import {
  PortInUseError,
  systemClock,
  type AcceptConnection,
  type TcpConnection,
  type TcpListener,
  type TcpServer,
} from '@tableside/core/services';
import type TcpSockets from 'react-native-tcp-socket';
import { attachSocket } from './tcpConnection.ts';

// The library forwards the OS's message for EADDRINUSE without an error code.
const PORT_IN_USE_PATTERN = /address already in use/i;
const REBIND_RETRY_COUNT = 10;
const REBIND_DELAY_MS = 50;

/** `createServer` is a parameter so that this module also loads in Node, for benchmarks. */
export function createTcpServer(
  createServer: typeof TcpSockets.createServer,
  bindAddress = '0.0.0.0',
): TcpServer {
  let lastClosedPort: number | null = null;

  async function bindPort(
    port: number,
    acceptConnection: AcceptConnection,
    onFailure?: (error: Error) => void,
  ): Promise<TcpListener> {
    const connections = new Set<TcpConnection>();
    const server = createServer({ noDelay: true }, (socket) => {
      // A connection event can already be queued when the listener closes.
      if (!server.listening) {
        socket.destroy();
        return;
      }
      const connection = attachSocket(socket, acceptConnection);
      connections.add(connection);
      socket.on('close', () => connections.delete(connection));
    });

    await new Promise<void>((resolve, reject) => {
      server.on('error', (error) => {
        reject(PORT_IN_USE_PATTERN.test(error.message) ? new PortInUseError(port) : error);
      });
      server.listen({ port, host: bindAddress, reuseAddress: true }, resolve);
    });
    // On Android an accept() error ends the accept loop, and the library then closes the server.
    server.on('error', (error) => onFailure?.(error));

    const boundPort = server.address()?.port ?? port;
    return {
      port: boundPort,
      async close() {
        for (const connection of connections) connection.destroy();
        // The library closes the server after an error, and Android crashes on a second close().
        if (server.listening) server.close();
        lastClosedPort = boundPort;
      },
    };
  }

  return {
    async listen(port, acceptConnection, onFailure) {
      // Android runs close() and listen() on a thread pool, and the library does not report when a
      // port is released. Without retries, listening again could move the host to another port.
      const retryCount = port === lastClosedPort ? REBIND_RETRY_COUNT : 0;
      for (let retryIndex = 0; retryIndex < retryCount; retryIndex++) {
        try {
          return await bindPort(port, acceptConnection, onFailure);
        } catch (error) {
          if (!(error instanceof PortInUseError)) throw error;
          await new Promise<void>((resolve) => systemClock.setTimer(resolve, REBIND_DELAY_MS));
        }
      }
      return bindPort(port, acceptConnection, onFailure);
    },
  };
}
