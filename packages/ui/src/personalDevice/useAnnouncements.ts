import type { PlayerView } from '@tableside/core/playerView';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getTurnTitle } from './TurnBanner.tsx';

function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Reads out each new notice. VoiceOver and TalkBack do not do so for `role="alert"`. */
export function useAnnouncements(view: PlayerView): void {
  useAnnouncement(view.alert?.text ?? null);
  useAnnouncement(view.tableBreak ? 'Break. Are you ready?' : null);
  useAnnouncement(view.character?.initiativeRequestId ? 'Roll initiative' : null);
  useAnnouncement(getTurnTitle(view));
}
