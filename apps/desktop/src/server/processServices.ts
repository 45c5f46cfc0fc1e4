import path from 'node:path';
import { PACK_DIRECTORY } from '@tableside/content/packDirectory';
import {
  webSocketClient,
  type FileStore,
  type NetworkInterfaces,
  type SecureStore,
  type SocketClient,
  type SqliteDriver,
  type TcpServer,
} from '@tableside/core/services';
import {
  createNodeFileStore,
  createNodeSecureStore,
  createNodeSqliteDriver,
} from '@tableside/node';
import type { ControlServerOptions } from './controlServer.ts';

/** The services that the process runs on the window's behalf. */
export interface ProcessServices {
  sqlite: SqliteDriver;
  fileStore: FileStore;
  secureStore: SecureStore;
  tcpServer: TcpServer;
  socketClient: SocketClient;
  networkInterfaces: NetworkInterfaces;
}

export function createProcessServices(options: ControlServerOptions): ProcessServices {
  const { dataDirectory, tcpServer, networkInterfaces } = options;
  return {
    sqlite: createNodeSqliteDriver(dataDirectory, PACK_DIRECTORY),
    fileStore: createNodeFileStore(dataDirectory),
    secureStore: createNodeSecureStore(path.join(dataDirectory, 'secure-store.json')),
    tcpServer,
    socketClient: webSocketClient,
    networkInterfaces,
  };
}
