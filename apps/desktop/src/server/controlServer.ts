import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import type { NetworkInterfaces, TcpServer } from '@tableside/core/services';
import { WebSocketServer } from 'ws';
import {
  CONTROL_SOCKET_PATH,
  ControlCloseCode,
  FILES_PATH_PREFIX,
  SECRET_PARAMETER,
} from '../control/protocol.ts';
import { ARCHIVE_PATH_PREFIX, serveArchive } from './archiveRoute.ts';
import { lockDataDirectory } from './dataDirectoryLock.ts';
import { serveImage } from './imageRoute.ts';
import { createProcessServices } from './processServices.ts';
import {
  getPath,
  hasLoopbackHost,
  hasSameOrigin,
  hasSecret,
  LOOPBACK_ADDRESS,
} from './requestChecks.ts';
import { createSingleWindowGuard } from './singleWindowGuard.ts';
import { serveWindow } from './windowConnection.ts';

export interface ControlServerOptions {
  dataDirectory: string;
  /** With 0, the OS assigns a port. */
  port: number;
  /** Accepts the connections of displays and players. */
  tcpServer: TcpServer;
  networkInterfaces: NetworkInterfaces;
  /** How long a new window waits for the open one to close before it is refused. */
  reloadTimeoutMs?: number;
}

/** Serves the window's page and bundle, on every path that the control server does not use. */
export interface WebHandler {
  handleRequest(request: IncomingMessage, response: ServerResponse): void;
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

export interface DesktopServer {
  /** Opens the app. Its fragment holds the per-launch secret. */
  url: string;
  close(): Promise<void>;
}

const SECRET_BYTES = 24;
/** Also the size limit of a file that the window writes. */
const MAX_CONTROL_MESSAGE_BYTES = 1024 ** 3;

export async function startControlServer(
  options: ControlServerOptions,
  webHandler: WebHandler,
): Promise<DesktopServer> {
  const releaseLock = await lockDataDirectory(options.dataDirectory);
  const secret = randomBytes(SECRET_BYTES).toString('hex');
  const services = createProcessServices(options);
  const windowGuard = createSingleWindowGuard(
    (socket) => serveWindow(socket, services),
    options.reloadTimeoutMs,
  );
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_CONTROL_MESSAGE_BYTES,
  });

  function serveFile(relativePath: string, response: ServerResponse): Promise<void> {
    return relativePath.startsWith(ARCHIVE_PATH_PREFIX)
      ? serveArchive(options.dataDirectory, relativePath, response)
      : serveImage(services.fileStore, relativePath, response);
  }

  function routeRequest(request: IncomingMessage, response: ServerResponse): void {
    const isFileRequest = getPath(request).startsWith(FILES_PATH_PREFIX);
    if (!hasLoopbackHost(request) || (isFileRequest && !hasSecret(request, secret))) {
      response.writeHead(403).end();
    } else if (isFileRequest) {
      void serveFile(getPath(request).slice(FILES_PATH_PREFIX.length), response);
    } else {
      webHandler.handleRequest(request, response);
    }
  }

  function routeUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    socket.on('error', () => socket.destroy());
    if (!hasLoopbackHost(request) || !hasSameOrigin(request)) {
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n', () => socket.destroy());
    } else if (getPath(request) === CONTROL_SOCKET_PATH) {
      socketServer.handleUpgrade(request, socket, head, (webSocket) => {
        webSocket.on('error', () => webSocket.terminate());
        // A page can read a close code, but not the HTTP status of a refused handshake.
        if (hasSecret(request, secret)) void windowGuard.acceptWindow(webSocket);
        else webSocket.close(ControlCloseCode.invalidSecret);
      });
    } else {
      webHandler.handleUpgrade(request, socket, head);
    }
  }

  const server = createServer(routeRequest).on('upgrade', routeUpgrade);
  await once(server.listen(options.port, LOOPBACK_ADDRESS), 'listening').catch(
    async (error: NodeJS.ErrnoException) => {
      await releaseLock();
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(`port ${options.port} is in use. Choose another with --port.`);
    },
  );

  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}/#${SECRET_PARAMETER}=${secret}`,
    async close() {
      if (!server.listening) return;
      const serverClosed = once(server.close(), 'close');
      server.closeAllConnections();
      for (const socket of socketServer.clients) socket.terminate();
      await Promise.all([serverClosed, windowGuard.waitUntilIdle()]);
      await releaseLock();
    },
  };
}
