import type { BestiaryMonster } from '@tableside/core/bestiary';
import type { GameSystemId } from '@tableside/core/gameSystems';
import type { ImportItem } from '@tableside/core/imports';
import { useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../hooks/index.ts';

/** The bestiary from which an import starts. */
export interface BestiaryTarget {
  systemId: GameSystemId;
  onSaved?: (monster: BestiaryMonster) => void;
}

export interface ImportRequest {
  items: readonly ImportItem[];
  bestiary: BestiaryTarget;
}

interface ImportState {
  request: ImportRequest | null;
}

const [ImportContext, useImportStore] =
  createRequiredContext<StoreApi<ImportState>>('ImportContext');

export { useImportStore };

/** Holds the request above the screens, because the first saved record can unmount its button. */
export function ImportProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore<ImportState>(() => ({ request: null })));
  return <ImportContext value={store}>{children}</ImportContext>;
}
