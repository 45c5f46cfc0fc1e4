import { createEntryHandout, isDocumentEntry } from '@tableside/core/toolkit';
import { Sheet } from '@tableside/ui/layout';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DocumentBody } from './detail/DocumentBody.tsx';
import { EntryFooter } from './detail/EntryFooter.tsx';
import { EntryBadge } from './EntryBadge.tsx';
import { useEntry } from './entryHooks.ts';
import { useToolkitStore } from './toolkitContext.tsx';

function ReferenceSheet({ entryId }: { entryId: string }): ReactNode {
  const store = useToolkitStore();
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
      <DocumentBody entry={entry} />
    </Sheet>
  );
}

export function ReferenceSheetHost(): ReactNode {
  const referenceId = useStore(useToolkitStore(), (state) => state.referenceId);
  return referenceId !== null && <ReferenceSheet entryId={referenceId} />;
}
