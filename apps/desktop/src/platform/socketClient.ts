import type { ClientSocketHandlers, SocketClient } from '@tableside/core/services';
import type { SocketCallbacks } from '../control/protocol.ts';
import type { ProcessRpc } from './processRpc.ts';

/** Connects through the process, because a LAN host refuses the window's Origin header. */
export function createSocketClient(rpc: ProcessRpc): SocketClient {
  const handlersBySocketId = new Map<string, ClientSocketHandlers>();

  const callbacks: SocketCallbacks = {
    onSocketOpen: (socketId) => handlersBySocketId.get(socketId)?.onOpen(),
    onSocketMessage(socketId, data) {
      // Decoded bytes are a view into the control message. The copy has its own ArrayBuffer.
      handlersBySocketId.get(socketId)?.onMessage(data.slice());
    },
    onSocketClose(socketId) {
      handlersBySocketId.get(socketId)?.onClose();
      handlersBySocketId.delete(socketId);
    },
  };
  Object.assign(rpc.$functions, callbacks);

  return {
    connect(url, handlers) {
      const socketId = crypto.randomUUID();
      handlersBySocketId.set(socketId, handlers);
      rpc.connectSocket(socketId, url).catch(() => callbacks.onSocketClose(socketId));

      return {
        send: (data) => void rpc.sendSocketData.asEvent(socketId, data),
        close() {
          handlersBySocketId.delete(socketId);
          void rpc.closeSocket.asEvent(socketId);
        },
      };
    },
  };
}
