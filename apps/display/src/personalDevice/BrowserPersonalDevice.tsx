import type { HapticPattern, Haptics } from '@tableside/core/services';
import { PersonalDevice } from '@tableside/ui/personalDevice';
import type { PersonalDeviceProps } from '@tableside/ui/playerView';
import { HapticsContext } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { pickImage } from './pickImage.ts';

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

export default function BrowserPersonalDevice(props: PersonalDeviceProps): ReactNode {
  return (
    <HapticsContext value={vibration}>
      <PersonalDevice {...props} pickImage={pickImage} />
    </HapticsContext>
  );
}
