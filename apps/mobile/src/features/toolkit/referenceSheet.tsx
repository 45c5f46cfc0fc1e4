import { createEntryHandout, isDocumentEntry } from '@tableside/core/toolkit';
import { Sheet } from '@tableside/ui/layout';
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DocumentBody } from './detail/DocumentBody.tsx';
import { EntryFooter } from './detail/EntryFooter.tsx';
import { EntryBadge } from './EntryBadge.tsx';
import { useEntry } from './entryHooks.ts';
import { useToolkitStore } from './toolkitContext.tsx';

/** The returned function opens a spell, condition, item or panel above the current screen or sheet. */
export function useOpenReference(): (entryId: string) => void {
  const store = useToolkitStore();
  return useCallback((referenceId) => store.setState({ referenceId }), [store]);
}

function ReferenceSheet({ entryId }: { entryId: string }): ReactNode {
  const store = useToolkitStore();
  const openReference = useOpenReference();
  const entry = useEntry(entryId);
  if (!entry || !isDocumentEntry(entry)) return null;

  return (
    <Sheet
      key={entry.id}
      title={entry.name}
      subtitle={entry.summary}
      leading={<EntryBadge icon={entry.icon} />}
      footer={<EntryFooter entry={entry} handout={createEntryHandout(entry)} />}
      onClose={() => store.setState({ referenceId: null })}
    >
      <DocumentBody entry={entry} onOpenLink={openReference} />
    </Sheet>
  );
}

export function ReferenceSheetHost(): ReactNode {
  const referenceId = useStore(useToolkitStore(), (state) => state.referenceId);
  return referenceId !== null && <ReferenceSheet entryId={referenceId} />;
}
