import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { addCleanup } from './cleanup.ts';
import { LOOPBACK_HOST } from './testCore.ts';

export interface FaultProxy {
  readonly port: number;
  /** Going offline resets the open connections and every new one. */
  setOnline(isOnline: boolean): void;
}

/** Forwards loopback connections to `targetPort`, and simulates network faults between the two. */
export async function startFaultProxy(targetPort: number): Promise<FaultProxy> {
  const sockets = new Set<Socket>();
  let isOnline = true;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function setOnline(nextIsOnline: boolean): void {
    isOnline = nextIsOnline;
    if (!isOnline) sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isOnline) return void clientSocket.resetAndDestroy();
    const hostSocket = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    forwardData(clientSocket, hostSocket);
    forwardData(hostSocket, clientSocket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  addCleanup(() => {
    setOnline(false);
    server.close();
  });

  return { port: (server.address() as AddressInfo).port, setOnline };
}
