import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { addCleanup } from './cleanup.ts';
import { LOOPBACK_HOST } from './loopbackTcpServer.ts';

export interface FaultProxy {
  readonly port: number;
  /** Going offline resets the open connections and every new one. */
  setOnline(isOnline: boolean): void;
  /** Holds each chunk for `delayMs`, in both directions. */
  setDelay(delayMs: number): void;
  /** While stalled, connections stay open but nothing is read from either side. */
  setStalled(isStalled: boolean): void;
}

/** Forwards loopback connections to `targetPort`, and simulates network faults between the two. */
export async function startFaultProxy(targetPort: number): Promise<FaultProxy> {
  const sockets = new Set<Socket>();
  let isOnline = true;
  let delayMs = 0;
  let stall: PromiseWithResolvers<void> | undefined;

  async function* applyFaults(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      if (delayMs > 0) await sleep(delayMs);
      await stall?.promise;
      yield chunk;
    }
  }

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    pipeline(source, applyFaults, destination).catch(() => destination.destroy());
  }

  function destroyConnections(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isOnline) return void clientSocket.resetAndDestroy();
    const hostSocket = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    forwardData(clientSocket, hostSocket);
    forwardData(hostSocket, clientSocket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  addCleanup(() => {
    server.close();
    destroyConnections();
  });

  return {
    port: (server.address() as AddressInfo).port,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (!isOnline) destroyConnections();
    },
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    setStalled(isStalled) {
      if (isStalled) {
        stall ??= Promise.withResolvers();
      } else {
        stall?.resolve();
        stall = undefined;
      }
    },
  };
}
