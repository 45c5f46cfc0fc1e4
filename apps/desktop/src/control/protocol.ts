// The control socket carries remote procedure calls between the window and the Node process.
import type { GameSystemId } from '@tableside/core/gameSystems';
import type {
  FileStore,
  NetworkInterfaces,
  SecureStore,
  SocketData,
  SqlValue,
} from '@tableside/core/services';

export const BUILD_SETTINGS_PATH = '/build-settings.json';
export const CONTROL_SOCKET_PATH = '/control';
export const FILES_PATH_PREFIX = '/files/';
/** The name of the per-launch secret in the launch URL's fragment and in query strings. */
export const SECRET_PARAMETER = 'secret';
/** The process's first message to a window that it accepts. Calls may start after it. */
export const READY_MESSAGE = 'ready';

export const ControlCloseCode = { invalidSecret: 4001, alreadyOpen: 4002 } as const;

export interface SqliteFunctions {
  openDatabase(databaseId: string, relativePath: string): Promise<void>;
  openContentPack(databaseId: string, systemId: GameSystemId): Promise<void>;
  /** Begins a transaction and executes its first statement. */
  beginTransaction: SqliteFunctions['executeSql'];
  executeSql(
    databaseId: string,
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<SqlValue[][]>;
  closeDatabase(databaseId: string): Promise<void>;
}

export interface TcpFunctions {
  /** Resolves to the bound port, or to null if `port` is in use. */
  listenTcp(listenerId: string, port: number): Promise<number | null>;
  closeTcpListener(listenerId: string): Promise<void>;
  writeTcp(connectionId: string, bytes: Uint8Array): Promise<void>;
  endTcp(connectionId: string, finalBytes: Uint8Array): void;
  destroyTcp(connectionId: string): void;
}

export interface TcpCallbacks {
  onTcpConnection(listenerId: string, connectionId: string, remoteAddress: string): void;
  onTcpData(connectionId: string, bytes: Uint8Array): void;
  onTcpClose(connectionId: string): void;
}

export interface SocketFunctions {
  connectSocket(socketId: string, url: string): void;
  sendSocketData(socketId: string, data: SocketData): void;
  closeSocket(socketId: string): void;
}

export interface SocketCallbacks {
  onSocketOpen(socketId: string): void;
  onSocketMessage(socketId: string, data: SocketData): void;
  onSocketClose(socketId: string): void;
}

/** Implemented by the process and called by the window. */
export type ProcessFunctions = SqliteFunctions &
  TcpFunctions &
  SocketFunctions &
  Omit<FileStore, 'getUri'> &
  SecureStore &
  NetworkInterfaces;

/** Implemented by the window and called by the process. */
export type WindowCallbacks = TcpCallbacks & SocketCallbacks;
