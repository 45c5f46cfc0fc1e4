import type { Haptics } from '@tableside/core/services';
import { createContext, use } from 'react';

/** The default is silent, for the display page. */
export const HapticsContext = createContext<Haptics>({ play: () => {} });

export function useHaptics(): Haptics {
  return use(HapticsContext);
}
