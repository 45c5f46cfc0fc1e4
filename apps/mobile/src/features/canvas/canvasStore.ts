import type { AppCore } from '@tableside/core/appCore';
import { DEFAULT_TOOL_SETTINGS, type ToolSettings } from '@tableside/core/canvas';
import type { ImageImportStep } from '@tableside/core/images';
import { memoizeByReference } from '@tableside/core/memoize';
import type { ExternalFile } from '@tableside/core/services';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useAppCore } from '../../hooks/index.ts';

/** What the canvas remembers across scenes, tabs and campaigns until the app exits. */
export interface CanvasState {
  toolSettings: ToolSettings;
  /** After a stylus has been used, a touch is taken for a palm unless the GM turns this back on. */
  canFingersDraw: boolean;
  hasUsedStylus: boolean;
  /** Files that other apps have shared, until a campaign can take them. */
  sharedFiles: readonly ExternalFile[];
  importStatus: { title: string; step: ImageImportStep } | null;
  /** Resolves when every requested import has ended. */
  lastImport?: Promise<void>;
  /** The image that was just added, until its scene has brought it into view. */
  addedImage: { imagePath: string; isCovered: boolean } | null;
  lastDisplayWidthInches?: number;
}

const getCanvasStore = memoizeByReference<AppCore, StoreApi<CanvasState>>(() =>
  createStore<CanvasState>(() => ({
    toolSettings: DEFAULT_TOOL_SETTINGS,
    canFingersDraw: true,
    hasUsedStylus: false,
    sharedFiles: [],
    importStatus: null,
    addedImage: null,
  })),
);

export function useCanvasStore(): StoreApi<CanvasState> {
  return getCanvasStore(useAppCore());
}

export function useCanvasState<Value>(selectValue: (state: CanvasState) => Value): Value {
  return useStore(useCanvasStore(), selectValue);
}

export function useToolSettings(): [ToolSettings, (changes: Partial<ToolSettings>) => void] {
  const store = useCanvasStore();
  return [
    useStore(store, (state) => state.toolSettings),
    (changes) =>
      store.setState((state) => ({ toolSettings: { ...state.toolSettings, ...changes } })),
  ];
}
