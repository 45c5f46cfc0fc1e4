import type { BestiaryMonster } from '@tableside/core/bestiary';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { readImportItems, type ImportItem } from '@tableside/core/imports';
import { useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import {
  createRequiredContext,
  useErrorHandler,
  useServices,
  useWorkspace,
} from '../../hooks/index.ts';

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

/** `importFiles` opens the file picker, and then the review of the chosen files. */
export function useFileImport(bestiary?: BestiaryTarget): {
  isReading: boolean;
  importFiles: () => void;
} {
  const { documentPicker } = useServices();
  const { campaign, system } = useWorkspace();
  const store = useImportStore();
  const handleError = useErrorHandler();
  const [isReading, setIsReading] = useState(false);

  async function readChosenFiles(): Promise<void> {
    try {
      const files = await documentPicker.pickDocuments({ allowsMultiple: true });
      if (files.length === 0) return;
      setIsReading(true);
      const items = await readImportItems(files, campaign);
      store.setState({ request: { items, bestiary: bestiary ?? { systemId: system } } });
    } catch (error) {
      handleError(error);
    } finally {
      setIsReading(false);
    }
  }

  return { isReading, importFiles: () => void readChosenFiles() };
}
