import { dequal } from 'dequal/lite';
import type { ChatMessage } from '../chat/index.ts';
import type {
  LinkedCharacter,
  PlayerAlert,
  PlayerBreak,
  ReceivedHandout,
  SessionContent,
} from '../playerView/index.ts';
import { applyListPatch, diffList, type ListPatch } from './listPatch.ts';

/** A change to `SessionContent`. */
export type SessionMessage =
  | ({ t: 'alert' } & PlayerAlert)
  | { t: 'alert.end' }
  | ({ t: 'break' } & PlayerBreak)
  | { t: 'break.end' }
  | { t: 'character'; character: LinkedCharacter | null }
  | ({ t: 'msg' } & ListPatch<ChatMessage>)
  | ({ t: 'handouts.received' } & ListPatch<ReceivedHandout>);

export function getNextSessionMessage(
  sent: SessionContent,
  { alert, tableBreak, character, messages }: SessionContent,
): SessionMessage | null {
  if (!dequal(sent.alert, alert)) return alert ? { t: 'alert', ...alert } : { t: 'alert.end' };
  if (!dequal(sent.tableBreak, tableBreak)) {
    return tableBreak ? { t: 'break', ...tableBreak } : { t: 'break.end' };
  }
  if (!dequal(sent.character, character)) return { t: 'character', character };

  const threadPatch = diffList(sent.messages, messages);
  return threadPatch && { t: 'msg', ...threadPatch };
}

/** Sends one handout at a time, so that a long list never delays a more urgent message. */
export function getNextReceivedHandoutsMessage(
  sent: SessionContent,
  target: SessionContent,
): SessionMessage | null {
  const patch = diffList(sent.receivedHandouts, target.receivedHandouts);
  return patch && { t: 'handouts.received', ...patch, items: patch.items.slice(0, 1) };
}

export function getSessionChanges(
  content: SessionContent,
  message: SessionMessage,
): Partial<SessionContent> {
  switch (message.t) {
    case 'alert': {
      const { id, level, speaker, text, dismissSeconds, endsAt } = message;
      return { alert: { id, level, speaker, text, dismissSeconds, endsAt } };
    }
    case 'alert.end':
      return { alert: null };
    case 'break': {
      const { id, durationMs, endsAt, readyCount, participantCount, ownStatus } = message;
      return { tableBreak: { id, durationMs, endsAt, readyCount, participantCount, ownStatus } };
    }
    case 'break.end':
      return { tableBreak: null };
    case 'character':
      return { character: message.character };
    case 'msg':
      return { messages: applyListPatch(content.messages, message) };
    case 'handouts.received':
      return { receivedHandouts: applyListPatch(content.receivedHandouts, message) };
  }
}
