import { getAlertEndTime, type ActiveAlert } from '../alerts/index.ts';
import { selectParticipants, type TableBreak } from '../breaks/index.ts';
import { createLinkedCharacter } from '../characterLinks/index.ts';
import { memoizeByReference } from '../memoize/index.ts';
import {
  EMPTY_SESSION_CONTENT,
  type PlayerAlert,
  type PlayerBreak,
  type ReceivedHandout,
  type SessionContent,
} from '../playerView/index.ts';
import type { SharedHandout } from '../sharedHandouts/index.ts';
import type { Recipient } from './createPlayerView.ts';
import type { TableState } from './tableState.ts';

export function createPlayerAlert(alert: ActiveAlert): PlayerAlert {
  const { id, level, speaker, text, dismissSeconds } = alert;
  return { id, level, speaker, text, dismissSeconds, endsAt: getAlertEndTime(alert) };
}

function createPlayerBreak(tableBreak: TableBreak | null, deviceId: string): PlayerBreak | null {
  if (tableBreak === null || tableBreak.isOver) return null;
  const { id, startedAt, endsAt, participants } = tableBreak;
  const ownParticipant = participants.find((participant) => participant.deviceId === deviceId);
  return {
    id,
    durationMs: endsAt - startedAt,
    endsAt,
    readyCount: selectParticipants(tableBreak, 'ready').length,
    participantCount: participants.length,
    ownStatus: ownParticipant?.status ?? 'unanswered',
  };
}

const createReceivedHandout = memoizeByReference(
  ({ id, handout, isPrivate }: SharedHandout): ReceivedHandout => ({ id, handout, isPrivate }),
);

function listReceivedHandouts(state: TableState, deviceId: string): ReceivedHandout[] {
  return state.sharedHandouts
    .filter(({ isPrivate, recipientIds }) =>
      isPrivate ? recipientIds.includes(deviceId) : !state.isBlanked,
    )
    .map(createReceivedHandout);
}

/** Blank removes everything from a display. A player keeps the thread and the ready check. */
export function createSessionContent(state: TableState, recipient: Recipient): SessionContent {
  const alert = state.alert && !state.isBlanked ? createPlayerAlert(state.alert) : null;
  const tableBreak = createPlayerBreak(state.tableBreak, recipient.id);
  if (recipient.kind === 'display') {
    return { ...EMPTY_SESSION_CONTENT, alert, tableBreak: state.isBlanked ? null : tableBreak };
  }

  const link = state.characterLinks.find(({ deviceId }) => deviceId === recipient.id);
  return {
    alert,
    tableBreak,
    character: link ? createLinkedCharacter(link, state) : null,
    messages: state.threads.get(recipient.id) ?? EMPTY_SESSION_CONTENT.messages,
    receivedHandouts: listReceivedHandouts(state, recipient.id),
  };
}
