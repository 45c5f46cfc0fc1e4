import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { DeviceEventEmitter } from 'react-native';

/** Implements the native module of react-native-tcp-socket with Node's sockets. */
export function createTcpSocketsModule(): object {
  const servers = new Map<number, Server>();
  const sockets = new Map<number, Socket>();

  function acceptSocket(serverId: number, socket: Socket): void {
    const id = -1 - sockets.size;
    sockets.set(id, socket);
    const connection = { remoteAddress: socket.remoteAddress };
    DeviceEventEmitter.emit('connection', { id: serverId, info: { id, connection } });
    socket.on('data', (bytes) =>
      DeviceEventEmitter.emit('data', { id, data: bytes.toString('base64') }),
    );
    socket.on('error', (error) => DeviceEventEmitter.emit('error', { id, error: error.message }));
    socket.on('close', () => DeviceEventEmitter.emit('close', { id }));
  }

  return {
    listen(id: number, { port, host }: { port: number; host: string }): void {
      const server = createServer((socket) => acceptSocket(id, socket));
      servers.set(id, server);
      server.listen(port, host, () => {
        const localPort = (server.address() as AddressInfo).port;
        const connection = { localAddress: host, localPort, localFamily: 'IPv4' };
        DeviceEventEmitter.emit('listening', { id, connection });
      });
    },
    write(id: number, base64Data: string, msgId: number): void {
      sockets
        .get(id)
        ?.write(base64Data, 'base64', () => DeviceEventEmitter.emit('written', { id, msgId }));
    },
    close: (id: number) => servers.get(id)?.close(),
    end: (id: number) => sockets.get(id)?.end(),
    destroy: (id: number) => sockets.get(id)?.destroy(),
    setNoDelay: (id: number) => sockets.get(id)?.setNoDelay(),
    addListener(): void {},
    removeListeners(): void {},
  };
}
