import type { ClientSocket, SocketClient } from '@tableside/core/services';
import type { BirpcReturn } from 'birpc';
import type { SocketFunctions, WindowCallbacks } from '../control/protocol.ts';
import type { Relay } from './relay.ts';

export function createSocketRelay(
  socketClient: SocketClient,
  windowRpc: BirpcReturn<WindowCallbacks>,
): Relay<SocketFunctions> {
  const sockets = new Map<string, ClientSocket>();

  return {
    functions: {
      connectSocket(socketId, url) {
        const socket = socketClient.connect(url, {
          onOpen: () => void windowRpc.onSocketOpen.asEvent(socketId),
          onMessage: (data) => void windowRpc.onSocketMessage.asEvent(socketId, data),
          onClose() {
            sockets.delete(socketId);
            void windowRpc.onSocketClose.asEvent(socketId);
          },
        });
        sockets.set(socketId, socket);
      },
      sendSocketData: (socketId, data) => sockets.get(socketId)?.send(data),
      closeSocket(socketId) {
        sockets.get(socketId)?.close();
        sockets.delete(socketId);
      },
    },
    async close() {
      for (const socket of sockets.values()) socket.close();
    },
  };
}
