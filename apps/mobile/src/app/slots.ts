import { createContext, use, type ReactNode } from 'react';

/** Content that an entry point adds to screens. */
export interface Slots {
  campaignListFooter?: ReactNode;
  /** Shown wherever a screen uses a backend client. */
  backendNotice?: ReactNode;
}

export const SlotsContext = createContext<Slots>({});

export function useSlots(): Slots {
  return use(SlotsContext);
}
