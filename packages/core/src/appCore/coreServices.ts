import type { FigurePaths } from '../art/index.ts';
import type {
  Clock,
  ErrorReporter,
  FileStore,
  RandomSource,
  SqliteDriver,
  TcpServer,
} from '../services/index.ts';
import type { DisplayAssets } from '../sessionHost/index.ts';

export interface CoreServices {
  sqlite: SqliteDriver;
  fileStore: FileStore;
  tcpServer: TcpServer;
  clock: Clock;
  random: RandomSource;
  errorReporter: ErrorReporter;
  /** The default export of `@tableside/display/assets`. */
  displayAssets: DisplayAssets;
  /** The default export of `@tableside/content/figures`. */
  figurePaths: FigurePaths;
}
