import { dequal } from 'dequal/lite';
import type { ChatMessage } from '../chat/index.ts';
import type { ReceiptMessage } from '../protocol/index.ts';

export type ReportReceipt = (messages: readonly ChatMessage[], isOnScreen: boolean) => void;

/** The returned function tells the host, once on this connection, how far the thread has got. */
export function createReceiptReporter(
  sendReceipt: (receipt: ReceiptMessage) => void,
): ReportReceipt {
  let sentReceipt: ReceiptMessage | undefined;

  return (messages, isOnScreen) => {
    const [lastMessage] = messages.filter(({ sender }) => sender === 'gm').slice(-1);
    const status = isOnScreen ? 'read' : 'delivered';
    if (!lastMessage || lastMessage.status === 'read' || lastMessage.status === status) return;

    const receipt: ReceiptMessage = { t: 'receipt', lastMessageId: lastMessage.id, status };
    if (!dequal(receipt, sentReceipt)) sendReceipt(receipt);
    sentReceipt = receipt;
  };
}
