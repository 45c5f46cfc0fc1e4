import { listUnreadMessages } from '@tableside/core/chat';
import type { PlayerView } from '@tableside/core/playerView';
import type { HapticPattern } from '@tableside/core/services';
import { useEffect, useRef } from 'react';
import { useHaptics } from '../primitives/index.ts';

/** Plays `pattern` each time that `eventKey` changes to a string. */
function useHapticEvent(eventKey: string | null | undefined, pattern: HapticPattern): void {
  const haptics = useHaptics();
  useEffect(() => {
    if (typeof eventKey === 'string') haptics.play(pattern);
  }, [haptics, eventKey, pattern]);
}

/** Vibrates before and on the player's turn, for a message or a request, and when a break ends. */
export function useAttentionHaptics({ character, messages, tableBreak }: PlayerView): void {
  const [lastUnreadMessage] = listUnreadMessages(messages, 'player').slice(-1);
  useHapticEvent(character?.turnsUntilActive === 1 ? 'next' : null, 'warning');
  useHapticEvent(character?.turnsUntilActive === 0 ? 'active' : null, 'success');
  useHapticEvent(character?.initiativeRequestId, 'impact');
  useHapticEvent(lastUnreadMessage?.id, 'impact');

  const haptics = useHaptics();
  const isOnBreak = tableBreak !== null;
  const wasOnBreak = useRef(false);
  useEffect(() => {
    if (wasOnBreak.current && !isOnBreak) haptics.play('success');
    wasOnBreak.current = isOnBreak;
  }, [haptics, isOnBreak]);
}
