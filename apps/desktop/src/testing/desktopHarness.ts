import { once } from 'node:events';
import { createNodeTcpServer } from '@tableside/node';
import { addCleanup, createTemporaryDirectory } from '@tableside/test';
import { WebSocket as NodeWebSocket, type ClientOptions } from 'ws';
import { connectProcessRpc, type ProcessRpc } from '../platform/processRpc.ts';
import {
  PUBLIC_DIRECTORY,
  startDesktopServer,
  type DesktopServer,
  type DesktopServerOptions,
} from '../server/index.ts';

export interface DesktopHarness extends DesktopServer {
  dataDirectory: string;
  origin: string;
  secret: string;
  openSocket(options?: ClientOptions & { secret?: string }): NodeWebSocket;
  openWindow(): Promise<{
    rpc: ProcessRpc | null;
    socket: NodeWebSocket;
    closed: Promise<unknown[]>;
  }>;
}

/** Starts a desktop server on loopback that is closed when the current test finishes. */
export async function startDesktop(
  options?: Partial<DesktopServerOptions>,
): Promise<DesktopHarness> {
  const dataDirectory = options?.dataDirectory ?? createTemporaryDirectory();
  const server = await startDesktopServer({
    webDirectory: PUBLIC_DIRECTORY,
    dataDirectory,
    port: 0,
    // Exceeds the test timeout, so that a slow machine cannot turn a reload into a refusal.
    reloadTimeoutMs: 600_000,
    tcpServer: createNodeTcpServer('127.0.0.1'),
    networkInterfaces: {
      listAddresses: async () => [{ interfaceName: 'en0', address: '192.0.2.1' }],
    },
    ...options,
  });
  addCleanup(server.close);
  const { host, origin, hash } = new URL(server.url);
  const secret = hash.replace('#secret=', '');

  const openSocket: DesktopHarness['openSocket'] = (socketOptions) =>
    new NodeWebSocket(`ws://${host}/control?secret=${socketOptions?.secret ?? secret}`, {
      origin,
      ...socketOptions,
    });

  return {
    ...server,
    dataDirectory,
    origin,
    secret,
    openSocket,
    async openWindow() {
      const socket = openSocket();
      const closed = once(socket, 'close');
      // ws implements the browser's interface and, unlike Node's own client, can send Origin.
      return { rpc: await connectProcessRpc(socket as unknown as WebSocket), socket, closed };
    },
  };
}
