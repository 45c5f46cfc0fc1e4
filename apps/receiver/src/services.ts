import type {
  Clock,
  ErrorReporter,
  NetworkInterfaces,
  RandomSource,
  SecureStore,
  SocketClient,
  TcpServer,
} from '@tableside/core/services';

export interface BrowserLauncher {
  /** Shows `url` full screen in place of the previous page. Does nothing if it is already shown. */
  showPage(url: string): void;
  close(): void;
}

export interface ReceiverServices {
  browserLauncher: BrowserLauncher;
  secureStore: SecureStore;
  /** Accepts the connection from the GM's app. */
  tcpServer: TcpServer;
  networkInterfaces: NetworkInterfaces;
  socketClient: SocketClient;
  clock: Clock;
  random: RandomSource;
  errorReporter: ErrorReporter;
}
