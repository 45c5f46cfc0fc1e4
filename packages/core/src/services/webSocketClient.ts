import type { SocketClient } from './network.ts';

// React Native, Node and browsers all define this global; core compiles without their type libraries.
declare class WebSocket {
  constructor(url: string);
  binaryType: string;
  onopen: (() => void) | null;
  onclose: (() => void) | null;
  onmessage: ((event: { data: string | ArrayBuffer }) => void) | null;
  send(data: string | Uint8Array): void;
  close(): void;
}

export const webSocketClient: SocketClient = {
  connect(url, handlers) {
    const socket = new WebSocket(url);
    socket.binaryType = 'arraybuffer';
    socket.onopen = (): void => handlers.onOpen();
    socket.onclose = (): void => handlers.onClose();
    socket.onmessage = ({ data }): void =>
      handlers.onMessage(typeof data === 'string' ? data : new Uint8Array(data));

    return {
      send: (data) => socket.send(data),
      close() {
        // Android ignores close() while the socket is connecting, and opens it all the same.
        socket.onopen = (): void => socket.close();
        socket.onclose = null;
        socket.onmessage = null;
        socket.close();
      },
    };
  },
};
