import { MAX_PORT } from '../pairing/index.ts';
import { PortInUseError, type TcpListener } from '../services/index.ts';
import { limitConnections } from './connectionLimits.ts';
import { serveHttp } from './httpConnection.ts';
import type { LanServerOptions } from './types.ts';

const MAX_PORT_ATTEMPTS = 100;

/** Rejects with `PortInUseError` if `MAX_PORT_ATTEMPTS` consecutive ports are taken. */
export async function startLanServer(options: LanServerOptions): Promise<TcpListener> {
  const { tcpServer, preferredPort, onListenerFailure } = options;
  const acceptConnection = limitConnections((connection) => serveHttp(connection, options));
  const lastPort = Math.min(preferredPort + MAX_PORT_ATTEMPTS - 1, MAX_PORT);

  for (let port = preferredPort; port < lastPort; port += 1) {
    try {
      return await tcpServer.listen(port, acceptConnection, onListenerFailure);
    } catch (error) {
      if (!(error instanceof PortInUseError)) throw error;
    }
  }
  return tcpServer.listen(lastPort, acceptConnection, onListenerFailure);
}
