import type { LoggedRoll } from '@tableside/core/dice';
import { useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../hooks/index.ts';

interface DiceOverlayState {
  isSheetOpen: boolean;
  /** The typed text, which is kept while the sheet is closed. */
  expression: string;
  /** The roll that the banner shows. */
  announcedRoll: LoggedRoll | null;
}

const [DiceOverlayContext, useDiceOverlayStore] =
  createRequiredContext<StoreApi<DiceOverlayState>>('DiceOverlayContext');

export { useDiceOverlayStore };

export function DiceOverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() =>
    createStore<DiceOverlayState>(() => ({
      isSheetOpen: false,
      expression: '',
      announcedRoll: null,
    })),
  );
  return <DiceOverlayContext value={store}>{children}</DiceOverlayContext>;
}
