import type { UnsavedDraft } from '@tableside/core/journal';
import { Screen } from '@tableside/ui/layout';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppCore } from '../../hooks/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { useAccessStatus } from '../unlock/accessStatus.ts';
import { JournalEntryPane } from './JournalEntryPane.tsx';

function describeSaveStatus(unsavedDraft: UnsavedDraft | undefined, isLocked: boolean): string {
  if (unsavedDraft?.error) return 'Not saved';
  return isLocked ? 'Read only' : 'Saves as you type';
}

export function JournalEntryScreen({
  route,
  navigation,
}: RootScreenProps<'JournalEntry'>): ReactNode {
  const { entryId } = route.params;
  const { store } = useAppCore().journalAutosave;
  const isLocked = useAccessStatus().kind === 'expired';
  const saveStatus = useStore(store, (drafts) => describeSaveStatus(drafts.get(entryId), isLocked));

  return (
    <Screen canHideHeader title="Journal" subtitle={saveStatus} onBack={navigation.goBack}>
      <JournalEntryPane entryId={entryId} onDeleted={navigation.goBack} />
    </Screen>
  );
}
