import { strToU8 } from 'fflate';
import type { SocketData, TcpConnectionHandlers } from '../services/index.ts';
import type { OutputQueue } from './outputQueue.ts';
import { CloseCode, type LanServerOptions, type WebSocketHandlers } from './types.ts';
import { createWebSocketDecoder, type WebSocketEvent } from './webSocketDecoder.ts';
import { encodeCloseFrame, encodeFrame, Opcode } from './webSocketFrame.ts';

function encodeMessage(data: SocketData): Uint8Array {
  return typeof data === 'string'
    ? encodeFrame(Opcode.text, strToU8(data))
    : encodeFrame(Opcode.binary, data);
}

/** Runs the WebSocket protocol on a connection whose handshake is complete. */
export function serveWebSocket(
  remoteAddress: string,
  output: OutputQueue,
  options: LanServerOptions,
): TcpConnectionHandlers {
  const decoder = createWebSocketDecoder(options.maxMessageBytes, handleEvent);
  let handlers: WebSocketHandlers | undefined;
  let pendingPong: Uint8Array | null = null;

  function closeConnection(closeCode: number): void {
    output.end(encodeCloseFrame(closeCode));
  }

  function closeOnError(callback: () => void): void {
    try {
      callback();
    } catch (error) {
      options.errorReporter.report(error);
      closeConnection(CloseCode.internalError);
    }
  }

  // Only the latest ping needs an answer (RFC 6455 section 5.5.3), so pongs never fill the queue.
  function flushPong(): void {
    if (!pendingPong || !output.isWritable()) return;
    output.write(pendingPong);
    pendingPong = null;
  }

  function handleEvent(event: WebSocketEvent): void {
    if (!output.isOpen()) return;
    switch (event.kind) {
      case 'message':
        return handlers?.onMessage(event.data);
      case 'ping':
        pendingPong = encodeFrame(Opcode.pong, event.payload);
        return flushPong();
      case 'close':
        return closeConnection(event.closeCode);
    }
  }

  output.applyWebSocketWindow();
  output.setDrainListener(() => {
    flushPong();
    if (output.isWritable()) closeOnError(() => handlers?.onDrain());
  });

  closeOnError(() => {
    handlers = options.acceptWebSocket({
      remoteAddress,
      isWritable: output.isWritable,
      send: (data) => output.write(encodeMessage(data)),
      close: closeConnection,
    });
  });

  return {
    onData: (bytes) => closeOnError(() => decoder.decode(bytes)),
    onClose: () => closeOnError(() => handlers?.onClose()),
  };
}
