import {
  PortInUseError,
  type AcceptConnection,
  type TcpConnectionHandlers,
  type TcpServer,
} from '@tableside/core/services';
import type { TcpCallbacks } from '../control/protocol.ts';
import type { ProcessRpc } from './processRpc.ts';

/** Holds the tiles of one fog reveal. */
const WEB_SOCKET_WINDOW_BYTES = 128 * 1024;

export function createTcpServer(rpc: ProcessRpc): TcpServer {
  const acceptorsByListenerId = new Map<string, AcceptConnection>();
  const handlersByConnectionId = new Map<string, TcpConnectionHandlers>();

  const callbacks: TcpCallbacks = {
    onTcpConnection(listenerId, connectionId, remoteAddress) {
      const handlers = acceptorsByListenerId.get(listenerId)?.({
        remoteAddress,
        webSocketWindowBytes: WEB_SOCKET_WINDOW_BYTES,
        write: (bytes) => rpc.writeTcp(connectionId, bytes),
        end: (finalBytes) => void rpc.endTcp.asEvent(connectionId, finalBytes),
        destroy: () => void rpc.destroyTcp.asEvent(connectionId),
      });
      if (handlers) handlersByConnectionId.set(connectionId, handlers);
    },
    onTcpData: (connectionId, bytes) => handlersByConnectionId.get(connectionId)?.onData(bytes),
    onTcpClose(connectionId) {
      handlersByConnectionId.get(connectionId)?.onClose();
      handlersByConnectionId.delete(connectionId);
    },
  };
  Object.assign(rpc.$functions, callbacks);

  return {
    async listen(port, acceptConnection) {
      const listenerId = crypto.randomUUID();
      acceptorsByListenerId.set(listenerId, acceptConnection);
      const boundPort = await rpc.listenTcp(listenerId, port);
      if (boundPort === null) {
        acceptorsByListenerId.delete(listenerId);
        throw new PortInUseError(port);
      }

      return {
        port: boundPort,
        async close() {
          await rpc.closeTcpListener(listenerId);
          acceptorsByListenerId.delete(listenerId);
        },
      };
    },
  };
}
