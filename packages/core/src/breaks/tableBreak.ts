import { createIntegerSchema } from '../validation/index.ts';

export const MAX_BREAK_MINUTES = 180;
export const breakMinutesSchema = createIntegerSchema(1, MAX_BREAK_MINUTES);

export type ReadyStatus = 'ready' | 'notYet' | 'unanswered';

export interface BreakParticipant {
  deviceId: string;
  displayName: string;
  status: ReadyStatus;
}

export interface TableBreak {
  id: string;
  startedAt: number;
  endsAt: number;
  /** The countdown has stopped, and only the GM still sees the result. */
  isOver: boolean;
  /** The paired players who were connected when the break started, or have been since. */
  participants: readonly BreakParticipant[];
}

export function selectParticipants(
  tableBreak: TableBreak,
  status: ReadyStatus,
): BreakParticipant[] {
  return tableBreak.participants.filter((participant) => participant.status === status);
}

export function hasEveryoneAnswered(tableBreak: TableBreak): boolean {
  const unansweredCount = selectParticipants(tableBreak, 'unanswered').length;
  return tableBreak.participants.length > 0 && unansweredCount === 0;
}
