import { pickElements, upsertElements, type ToolStore } from '@tableside/core/canvas';
import type { SelectableElement } from '@tableside/core/drawing';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { EditingProps } from '../sceneHooks.ts';

/** Replaces each of `elements` that is being dragged with its draft. */
export function useDraftVersions<Element extends SelectableElement>(
  toolStore: ToolStore,
  elements: readonly Element[],
): readonly Element[] {
  const drafts = useStore(toolStore, (state) => state.draftElements);
  return useMemo(() => {
    if (drafts.length === 0) return elements;
    // A draft has the same type as the element with its id. Other drafts are appended, and dropped.
    return upsertElements(elements, drafts).slice(0, elements.length) as Element[];
  }, [elements, drafts]);
}

export function useSelection({ editor, toolStore }: EditingProps): readonly SelectableElement[] {
  const selectedIds = useStore(toolStore, (state) => state.selectedIds);
  const elements = useStore(editor.store, ({ content }) => content.elements);
  return useMemo(() => pickElements(elements, selectedIds), [elements, selectedIds]);
}
