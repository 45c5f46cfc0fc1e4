import type { GeneratorResult, TableEntry } from '@tableside/core/toolkit';
import { useCallback, useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../hooks/index.ts';

/** Results are kept by entry id, so that they are still there when the GM opens the entry again. */
interface ToolkitState {
  /** The entry that the reference sheet shows. */
  referenceId: string | null;
  /** The custom table whose form is open. */
  editedTable: TableEntry | null;
  tableTotals: Readonly<Record<string, number>>;
  generatorResults: Readonly<Record<string, GeneratorResult>>;
  /** The generator results that have been added to the campaign. */
  savedResults: readonly GeneratorResult[];
  setTableTotal(entryId: string, total: number): void;
  setGeneratorResult(entryId: string, result: GeneratorResult): void;
}

function createToolkitStore(): StoreApi<ToolkitState> {
  return createStore<ToolkitState>((set) => ({
    referenceId: null,
    editedTable: null,
    tableTotals: {},
    generatorResults: {},
    savedResults: [],
    setTableTotal: (entryId, total) =>
      set(({ tableTotals }) => ({ tableTotals: { ...tableTotals, [entryId]: total } })),
    setGeneratorResult: (entryId, result) =>
      set((state) => ({ generatorResults: { ...state.generatorResults, [entryId]: result } })),
  }));
}

const [ToolkitContext, useToolkitStore] =
  createRequiredContext<StoreApi<ToolkitState>>('ToolkitContext');

export { useToolkitStore };

/** The returned function opens a spell, condition, item or panel above the current screen or sheet. */
export function useOpenReference(): (entryId: string) => void {
  const store = useToolkitStore();
  return useCallback((referenceId) => store.setState({ referenceId }), [store]);
}

export function ToolkitProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createToolkitStore);
  return <ToolkitContext value={store}>{children}</ToolkitContext>;
}
