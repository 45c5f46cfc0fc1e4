import type { AcceptConnection, TcpConnection } from '../services/index.ts';
import { MAX_CONNECTIONS, MAX_CONNECTIONS_PER_ADDRESS } from './limits.ts';

/** Wraps `acceptConnection` so that a connection over either limit is destroyed unread. */
export function limitConnections(acceptConnection: AcceptConnection): AcceptConnection {
  const connections = new Set<TcpConnection>();

  function hasCapacity(address: string): boolean {
    const addressConnections = [...connections].filter((other) => other.remoteAddress === address);
    return (
      connections.size < MAX_CONNECTIONS && addressConnections.length < MAX_CONNECTIONS_PER_ADDRESS
    );
  }

  return (connection) => {
    if (!hasCapacity(connection.remoteAddress)) {
      connection.destroy();
      return { onData() {}, onClose() {} };
    }

    connections.add(connection);
    const handlers = acceptConnection(connection);
    return {
      onData: handlers.onData,
      onClose() {
        connections.delete(connection);
        handlers.onClose();
      },
    };
  };
}
