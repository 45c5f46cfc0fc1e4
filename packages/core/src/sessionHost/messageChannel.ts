import { CloseCode, type WebSocketConnection } from '../lanServer/index.ts';
import type { HostMessage, RefusalReason } from '../protocol/index.ts';

export interface MessageChannel {
  isWritable(): boolean;
  send(message: HostMessage): void;
  /** Tells the client why it is not served, and closes the connection. */
  refuse(reason: RefusalReason): void;
}

/** Numbers and serialises the messages of one connection. */
export function createMessageChannel(connection: WebSocketConnection): MessageChannel {
  let seq = 0;

  function send(message: HostMessage): void {
    seq += 1;
    connection.send(JSON.stringify({ ...message, seq }));
  }

  return {
    isWritable: () => connection.isWritable(),
    send,
    refuse(reason) {
      send({ t: 'refused', reason });
      connection.close(CloseCode.policyViolation);
    },
  };
}
