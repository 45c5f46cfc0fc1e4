import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { PortInUseError, type AcceptConnection, type TcpServer } from '@tableside/core/services';

function attachSocket(socket: Socket, acceptConnection: AcceptConnection): void {
  const handlers = acceptConnection({
    remoteAddress: socket.remoteAddress ?? '',
    write: (bytes) => new Promise((resolve) => socket.write(bytes, () => resolve())),
    end: (finalBytes) => socket.end(finalBytes),
    destroy: () => socket.destroy(),
  });
  socket.on('data', (bytes: Uint8Array) => handlers.onData(bytes));
  socket.on('error', () => socket.destroy());
  socket.on('close', () => handlers.onClose());
}

export function createNodeTcpServer(bindAddress: string): TcpServer {
  return {
    async listen(port, acceptConnection) {
      const sockets = new Set<Socket>();
      const server = createServer({ noDelay: true }, (socket) => {
        sockets.add(socket);
        socket.on('close', () => sockets.delete(socket));
        attachSocket(socket, acceptConnection);
      });

      await once(server.listen(port, bindAddress), 'listening').catch(
        (error: NodeJS.ErrnoException) => {
          throw error.code === 'EADDRINUSE' ? new PortInUseError(port) : error;
        },
      );
      // Node keeps listening after an accept() error, but an unhandled event would end the process.
      server.on('error', () => {});

      return {
        port: (server.address() as AddressInfo).port,
        async close() {
          const emitters = [server.close(), ...[...sockets].map((socket) => socket.destroy())];
          await Promise.allSettled(emitters.map((emitter) => once(emitter, 'close')));
        },
      };
    },
  };
}
