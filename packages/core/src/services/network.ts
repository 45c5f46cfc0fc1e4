export interface TcpConnection {
  readonly remoteAddress: string;
  /** Raises the bytes that a WebSocket keeps in flight, where each write costs a slow round trip. */
  readonly webSocketWindowBytes?: number;
  /** Resolves when the OS has accepted `bytes` or the connection has closed. Never rejects. */
  write(bytes: Uint8Array): Promise<void>;
  /** Writes `finalBytes`, then closes the connection gracefully. */
  end(finalBytes: Uint8Array): void;
  /** Closes the connection and discards unsent data. */
  destroy(): void;
}

export interface TcpConnectionHandlers {
  onData(bytes: Uint8Array): void;
  /** Called once, whichever side closes the connection, and after an error. */
  onClose(): void;
}

export type AcceptConnection = (connection: TcpConnection) => TcpConnectionHandlers;

export interface TcpListener {
  readonly port: number;
  /** Stops listening and destroys the accepted connections. */
  close(): Promise<void>;
}

export interface TcpServer {
  /**
   * Rejects with `PortInUseError` if `port` is taken. With `port` 0, the OS assigns one.
   * `onFailure` is called if the listener later stops accepting. The caller must still close it.
   */
  listen(
    port: number,
    acceptConnection: AcceptConnection,
    onFailure?: (error: Error) => void,
  ): Promise<TcpListener>;
}

export class PortInUseError extends Error {
  override readonly name = 'PortInUseError';

  constructor(port: number) {
    super(`port ${port} is in use`);
  }
}

/** The payload of a WebSocket text or binary message. */
export type SocketData = string | Uint8Array;

export interface ClientSocketHandlers {
  onOpen(): void;
  onMessage(data: SocketData): void;
  /** Called when the connection attempt fails or the peer closes the connection. */
  onClose(): void;
}

export interface ClientSocket {
  send(data: SocketData): void;
  /** Closes the socket. No handler is called afterwards. */
  close(): void;
}

export interface SocketClient {
  connect(url: string, handlers: ClientSocketHandlers): ClientSocket;
}

export interface NetworkAddress {
  /** The OS's name for the interface, such as "en0", "wlan0" or "Ethernet". */
  interfaceName: string;
  /** An IPv4 address in dotted-decimal notation. */
  address: string;
}

export interface NetworkInterfaces {
  /** Lists the IPv4 addresses of every interface that is up, except loopback. */
  listAddresses(): Promise<NetworkAddress[]>;
}
