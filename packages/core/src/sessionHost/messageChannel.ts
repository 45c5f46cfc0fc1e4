import { CloseCode, type WebSocketConnection } from '../lanServer/index.ts';
import { serializeHostMessage, type HostMessage, type RefusalReason } from '../protocol/index.ts';
import type { Clock } from '../services/index.ts';

export interface MessageChannel {
  isWritable(): boolean;
  send(message: HostMessage): void;
  /** Tells the client why it is not served, and closes the connection. */
  refuse(reason: RefusalReason): void;
  close(closeCode: number): void;
}

/** Numbers and serialises the messages of one connection. */
export function createMessageChannel(
  connection: WebSocketConnection,
  clock: Clock,
): MessageChannel {
  let seq = 0;

  function sendMessage(message: HostMessage): void {
    seq += 1;
    connection.send(serializeHostMessage({ ...message, seq }, clock.now()));
  }

  return {
    isWritable: () => connection.isWritable(),
    send: sendMessage,
    close: (closeCode) => connection.close(closeCode),
    refuse(reason) {
      sendMessage({ t: 'refused', reason });
      connection.close(CloseCode.policyViolation);
    },
  };
}
