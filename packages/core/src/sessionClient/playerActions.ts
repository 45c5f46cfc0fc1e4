import type { UploadImage } from '../chat/index.ts';
import { createId } from '../random/index.ts';
import type { RandomSource } from '../services/index.ts';
import type { Outbox } from './outbox.ts';

/** What a player can send. Each action is queued, so it also works without a connection. */
export interface PlayerActions {
  readonly outboxStore: Outbox['store'];
  sendMessage(text: string, image?: UploadImage | null): void;
  /** Deletes a message that the host has rejected. */
  discardMessage(messageId: string): void;
  /** Returns the id of the X-card. */
  sendXCard(): string;
  sendReadyAnswer(breakId: string, isReady: boolean): void;
  sendInitiative(requestId: string, initiative: number): void;
}

export function createPlayerActions(outbox: Outbox, random: RandomSource): PlayerActions {
  return {
    outboxStore: outbox.store,
    sendMessage: (text, image) => outbox.addEntry({ t: 'msg', id: createId(random), text }, image),
    discardMessage: outbox.removeEntry,
    sendXCard() {
      const id = createId(random);
      outbox.addEntry({ t: 'xcard', id });
      return id;
    },
    sendReadyAnswer: (breakId, isReady) =>
      outbox.addEntry({ t: 'ready', id: createId(random), breakId, ok: isReady }),
    sendInitiative: (requestId, initiative) =>
      outbox.addEntry({ t: 'initiative', id: createId(random), requestId, initiative }),
  };
}
