import { findJournalEntry } from '@tableside/core/journal';
import { LoadingState } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useActiveCampaign, useAppCore, useTopicQuery } from '../../hooks/index.ts';
import { JournalEditor } from './JournalEditor.tsx';

interface JournalEntryPaneProps {
  /** An id that does not exist yet opens a new entry. */
  entryId: string;
  onDeleted: () => void;
}

export function JournalEntryPane({ entryId, onDeleted }: JournalEntryPaneProps): ReactNode {
  const { journalAutosave } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const storedEntry = useTopicQuery(['journal', 'entry', entryId], ({ reader }) =>
    findJournalEntry(reader, entryId),
  );
  if (storedEntry === undefined) return <LoadingState />;

  const unsavedDraft = journalAutosave.store.getState().get(entryId)?.draft;
  const draft = unsavedDraft ?? storedEntry ?? { id: entryId, campaignId, title: '', body: '' };
  return <JournalEditor key={entryId} initialDraft={draft} onDeleted={onDeleted} />;
}
