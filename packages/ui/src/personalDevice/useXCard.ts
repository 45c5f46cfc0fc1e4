import type { MessageStatus } from '@tableside/core/chat';
import type { OutboxEntry, SessionClient } from '@tableside/core/sessionClient';
import { use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ClockContext } from '../countdown/index.ts';

// The receipt disappears, so that a neighbour who glances at the phone later learns nothing.
const RECEIPT_DURATION_MS = 5_000;

const RECEIPTS: Record<MessageStatus, string> = {
  sending: 'Sending to the GM…',
  delivered: 'Delivered. Only the GM knows.',
  read: 'The GM has seen it.',
};

function findUnsentXCardId(entries: readonly OutboxEntry[]): string | undefined {
  return entries.find(({ request }) => request.t === 'xcard')?.request.id;
}

interface XCard {
  /** Describes the status of the latest X-card, shortly after it has changed. */
  receipt: string | undefined;
  sendXCard: () => void;
}

export function useXCard(client: SessionClient): XCard {
  const clock = use(ClockContext);
  const unsentId = useStore(client.outboxStore, findUnsentXCardId);
  const readId = useStore(client.readXCardIdStore);
  const [xCardId, setXCardId] = useState(unsentId);
  const [expiredStatus, setExpiredStatus] = useState<MessageStatus | null>(null);

  function getStatus(): MessageStatus | null {
    if (xCardId === undefined) return null;
    if (unsentId !== undefined) return 'sending';
    return readId === xCardId ? 'read' : 'delivered';
  }

  const status = getStatus();
  useEffect(() => {
    if (status === null || status === 'sending') return;
    return clock.setTimer(() => setExpiredStatus(status), RECEIPT_DURATION_MS);
  }, [clock, status, xCardId]);

  return {
    receipt: status === null || status === expiredStatus ? undefined : RECEIPTS[status],
    sendXCard() {
      setExpiredStatus(null);
      setXCardId(client.sendXCard());
    },
  };
}
