import type { Clock, ErrorReporter, SocketData, TcpServer } from '../services/index.ts';

export interface HttpRequest {
  method: string;
  /** The request target without its query string. It is not percent-decoded. */
  path: string;
  /** Percent-decoded query parameters. */
  query: ReadonlyMap<string, string>;
  /** Header values by lower-case name. */
  headers: ReadonlyMap<string, string>;
}

export interface HttpResponse {
  status: number;
  /** The server adds Content-Length and Connection. */
  headers: Record<string, string>;
  body: Uint8Array;
}

export interface WebSocketConnection {
  readonly remoteAddress: string;
  /** Returns false while the in-flight window is full, and after the connection has closed. */
  isWritable(): boolean;
  /** Queues one message. Does nothing after the connection has closed. */
  send(data: SocketData): void;
  /** Sends the queued messages and a close frame, then closes the connection. */
  close(closeCode: number): void;
}

export interface WebSocketHandlers {
  onMessage(data: SocketData): void;
  /** Called when `isWritable()` changes from false to true. */
  onDrain(): void;
  /** Called once, whichever side closes the connection. No handler is called afterwards. */
  onClose(): void;
}

export interface LanServerOptions {
  tcpServer: TcpServer;
  clock: Clock;
  errorReporter: ErrorReporter;
  /** If this port is taken, the server listens on the next free one. */
  preferredPort: number;
  /** A client message with a larger payload closes its connection. */
  maxMessageBytes: number;
  handleRequest(request: HttpRequest): Promise<HttpResponse>;
  acceptWebSocket(connection: WebSocketConnection): WebSocketHandlers;
  /** The `onFailure` of `TcpServer.listen`. */
  onListenerFailure?: (error: Error) => void;
}

/** Status codes from RFC 6455 section 7.4.1. */
export const CloseCode = {
  normal: 1000,
  goingAway: 1001,
  protocolError: 1002,
  invalidPayload: 1007,
  policyViolation: 1008,
  messageTooBig: 1009,
  internalError: 1011,
} as const;
