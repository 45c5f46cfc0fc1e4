import type { HapticPattern, Haptics } from '@tableside/core/services';
import { PersonalDevice } from '@tableside/ui/personalDevice';
import type { PersonalDeviceProps } from '@tableside/ui/playerView';
import { HapticsContext } from '@tableside/ui/primitives';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { pickImage } from './pickImage.ts';

const OPEN_PAGE_STATE = 'openPage';

/** Alternating durations of vibration and pause. A browser has no effect subtle enough for a tap. */
const VIBRATION_PATTERNS_MS: Partial<Record<HapticPattern, number[]>> = {
  impact: [80],
  warning: [120, 80, 120],
  success: [300],
};

const vibration: Haptics = {
  play(pattern) {
    const durations = VIBRATION_PATTERNS_MS[pattern];
    // Safari has no Vibration API.
    if (durations && 'vibrate' in navigator) navigator.vibrate(durations);
  },
};

/** Adds a history entry, so that the browser's back action closes a page and stays at the table. */
function HistoryBackHandler({ onBack }: { onBack: () => void }): null {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const handlePopState = (): void => handleBack();
    if (history.state !== OPEN_PAGE_STATE) history.pushState(OPEN_PAGE_STATE, '');
    window.addEventListener('popstate', handlePopState);
    return () => window.removeEventListener('popstate', handlePopState);
  }, []);
  return null;
}

export default function BrowserPersonalDevice(props: PersonalDeviceProps): ReactNode {
  return (
    <HapticsContext value={vibration}>
      <PersonalDevice {...props} pickImage={pickImage} BackHandler={HistoryBackHandler} />
    </HapticsContext>
  );
}
