import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { DeviceEventEmitter, Platform } from 'react-native';

/** What differs between the library's Java and Objective-C code. */
interface NativeBehavior {
  portInUseMessage: string;
  handleUnknownId(id: number): void;
  handlePeerEnd(id: number, socket: Socket): void;
  /** Android ignores a read error, and reports a close only after JavaScript has asked for it. */
  reportsEveryClose: boolean;
  endSocket(socket: Socket): void;
}

function emitEvent(eventName: string, id: number, fields: object = {}): void {
  DeviceEventEmitter.emit(eventName, { id, ...fields });
}

const ANDROID_BEHAVIOR: NativeBehavior = {
  portInUseMessage: 'bind failed: EADDRINUSE (Address already in use)',
  handleUnknownId(id) {
    // On a device, this exception crashes the app.
    throw new Error(`No socket with id ${id}`);
  },
  handlePeerEnd: (id) => emitEvent('end', id),
  reportsEveryClose: false,
  // Queued writes are discarded.
  endSocket: (socket) => socket.destroy(),
};

const IOS_BEHAVIOR: NativeBehavior = {
  portInUseMessage: 'Address already in use',
  handleUnknownId: (id) => emitEvent('error', id, { error: `no client found with id ${id}` }),
  handlePeerEnd: (_id, socket) => socket.destroy(),
  reportsEveryClose: true,
  endSocket: (socket) => socket.destroySoon(),
};

/** Implements the current platform's native module of react-native-tcp-socket with Node's sockets. */
export function createTcpSocketsModule(): object {
  const behavior = Platform.OS === 'android' ? ANDROID_BEHAVIOR : IOS_BEHAVIOR;
  const servers = new Map<number, Server>();
  const sockets = new Map<number, Socket>();
  let acceptedCount = 0;

  function findResource<Resource>(
    resources: Map<number, Resource>,
    id: number,
  ): Resource | undefined {
    if (!resources.has(id)) behavior.handleUnknownId(id);
    return resources.get(id);
  }

  function acceptSocket(serverId: number, socket: Socket): void {
    acceptedCount += 1;
    const id = -acceptedCount;
    sockets.set(id, socket);
    socket.on('data', (bytes) => emitEvent('data', id, { data: bytes.toString('base64') }));
    socket.on('end', () => behavior.handlePeerEnd(id, socket));
    // "close" follows every "error".
    socket.on('error', () => {});
    socket.on('close', () => {
      if (!behavior.reportsEveryClose) return;
      if (socket.errored) emitEvent('error', id, { error: socket.errored.message });
      emitEvent('close', id);
      sockets.delete(id);
    });
    const connection = { remoteAddress: socket.remoteAddress };
    emitEvent('connection', serverId, { info: { id, connection } });
  }

  function closeSocket(id: number, close: (socket: Socket) => void): void {
    const socket = sockets.get(id);
    if (!socket) return;
    close(socket);
    if (behavior.reportsEveryClose) return;
    sockets.delete(id);
    queueMicrotask(() => emitEvent('close', id));
  }

  return {
    listen(id: number, { port, host }: { port: number; host: string }): void {
      const server = createServer({ allowHalfOpen: true }, (socket) => acceptSocket(id, socket));
      server.on('error', ({ code, message }: NodeJS.ErrnoException) => {
        emitEvent('error', id, {
          error: code === 'EADDRINUSE' ? behavior.portInUseMessage : message,
        });
      });
      server.listen(port, host, () => {
        servers.set(id, server);
        const localPort = (server.address() as AddressInfo).port;
        emitEvent('listening', id, { connection: { localAddress: host, localPort } });
      });
    },
    close(id: number): void {
      findResource(servers, id)?.close();
      servers.delete(id);
    },
    write(id: number, base64Data: string, msgId: number): void {
      findResource(sockets, id)?.write(base64Data, 'base64', (error) => {
        if (!sockets.has(id)) return;
        if (!error) emitEvent('written', id, { msgId });
        else if (!behavior.reportsEveryClose) emitEvent('error', id, { error: error.message });
      });
    },
    end: (id: number) => closeSocket(id, behavior.endSocket),
    destroy: (id: number) => closeSocket(id, (socket) => socket.destroy()),
    setNoDelay: (id: number) => findResource(sockets, id)?.setNoDelay(),
    addListener(): void {},
    removeListeners(): void {},
  };
}
