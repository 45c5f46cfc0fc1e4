import type { AlertContent } from '../alerts/index.ts';
import type { ReadyStatus } from '../breaks/index.ts';
import type { ChatMessage } from '../chat/index.ts';
import type { PlayerHandout } from '../handouts/index.ts';

/** Declared here, because the display page checks it and cannot load a schema. */
export const INITIATIVE_RANGE = { min: -20, max: 99 };

export interface PlayerAlert extends AlertContent {
  id: string;
  /** On the clock of the device that holds the view. Null if the alert has no timer. */
  endsAt: number | null;
}

export interface PlayerBreak {
  id: string;
  durationMs: number;
  /** On the clock of the device that holds the view. */
  endsAt: number;
  readyCount: number;
  participantCount: number;
  ownStatus: ReadyStatus;
}

export interface LinkedCharacter {
  name: string;
  /** 0 on the character's own turn. Null unless it is a revealed row of a started fight. */
  turnsUntilActive: number | null;
  /** Set while the GM waits for this player's initiative. */
  initiativeRequestId: string | null;
}

export interface ReceivedHandout {
  id: string;
  handout: PlayerHandout;
  isPrivate: boolean;
}

/** The part of the view that the Session tab controls. */
export interface SessionContent {
  alert: PlayerAlert | null;
  tableBreak: PlayerBreak | null;
  character: LinkedCharacter | null;
  /** This device's thread, oldest first. */
  messages: readonly ChatMessage[];
  /** The handouts that this player can reopen, oldest first. */
  receivedHandouts: readonly ReceivedHandout[];
}

export const EMPTY_SESSION_CONTENT: SessionContent = {
  alert: null,
  tableBreak: null,
  character: null,
  messages: [],
  receivedHandouts: [],
};

export function getHandoutName({ kind, title }: PlayerHandout): string {
  if (title !== '') return title;
  return kind === 'document' ? 'Handout' : 'Picture';
}
