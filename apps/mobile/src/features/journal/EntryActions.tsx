import {
  createJournalHandout,
  deleteJournalEntry,
  formatJournalTitle,
  restoreJournalEntry,
  type JournalDraft,
} from '@tableside/core/journal';
import { Button, commonStyles, Row } from '@tableside/ui/primitives';
import Cast from 'lucide-react-native/icons/cast';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppCore } from '../../hooks/index.ts';
import { DeleteButton } from '../campaigns/records/DeleteButton.tsx';
import { useShowHandout } from '../handouts/useShowHandout.ts';
import { ShareHandoutButton } from '../session/sharing/ShareHandoutButton.tsx';

interface EntryActionsProps {
  draft: JournalDraft;
  onDeleted: () => void;
}

export function EntryActions({ draft, onDeleted }: EntryActionsProps): ReactNode {
  const { journalAutosave } = useAppCore();
  const showHandout = useShowHandout();
  const isUnsaved = useStore(journalAutosave.store, (drafts) => drafts.has(draft.id));

  return (
    <Row style={commonStyles.grow}>
      <DeleteButton
        label="Delete entry"
        recordId={draft.id}
        recordName={`“${formatJournalTitle(draft.title)}”`}
        deleteCommand={deleteJournalEntry}
        restoreCommand={restoreJournalEntry}
        prepareDeletion={journalAutosave.saveDrafts}
        onDeleted={() => {
          journalAutosave.discardDraft(draft.id);
          onDeleted();
        }}
        onRestored={isUnsaved ? () => journalAutosave.editEntry(draft) : undefined}
      />
      <ShareHandoutButton createHandout={() => createJournalHandout(draft)} />
      <Button
        label="Send as handout"
        variant="primary"
        icon={Cast}
        style={[commonStyles.grow, commonStyles.shrink]}
        onPress={() => showHandout(createJournalHandout(draft))}
      />
    </Row>
  );
}
