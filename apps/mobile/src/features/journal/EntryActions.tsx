import {
  createJournalHandout,
  deleteJournalEntry,
  formatJournalTitle,
  restoreJournalEntry,
  type JournalDraft,
} from '@tableside/core/journal';
import { Confirmation } from '@tableside/ui/layout';
import { Button, commonStyles } from '@tableside/ui/primitives';
import Cast from 'lucide-react-native/icons/cast';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppCore } from '../../hooks/index.ts';
import { ButtonRow } from '../campaigns/records/ButtonRow.tsx';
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
  const [isConfirmingHandout, setIsConfirmingHandout] = useState(false);
  const quotedTitle = `“${formatJournalTitle(draft.title)}”`;

  function sendHandout(): void {
    setIsConfirmingHandout(false);
    showHandout(createJournalHandout(draft));
  }

  return (
    <ButtonRow style={[commonStyles.grow, commonStyles.shrink]}>
      <DeleteButton
        label="Delete entry"
        recordId={draft.id}
        recordName={quotedTitle}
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
        icon={Cast}
        style={[commonStyles.grow, commonStyles.shrink]}
        onPress={() => setIsConfirmingHandout(true)}
      />
      {isConfirmingHandout && (
        <Confirmation
          title="Show this entry to everyone?"
          message={`All of ${quotedTitle} appears on the display and on every player’s phone, with any secrets in it.`}
          confirmLabel="Show entry"
          onConfirm={sendHandout}
          onCancel={() => setIsConfirmingHandout(false)}
        />
      )}
    </ButtonRow>
  );
}
