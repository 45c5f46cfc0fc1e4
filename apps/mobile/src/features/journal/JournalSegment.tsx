import { listJournalExcerpts, type JournalSummary } from '@tableside/core/journal';
import { createId } from '@tableside/core/random';
import { useWindowLayout } from '@tableside/ui/layout';
import { Button, commonStyles } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useActiveCampaign, useAppCore, useCurrentTime, useServices } from '../../hooks/index.ts';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { RecordBrowser, type SegmentProps } from '../campaigns/records/RecordBrowser.tsx';
import { useRecordPages } from '../campaigns/records/useRecords.ts';
import { useRecordSearch, type SearchFields } from '../campaigns/records/useRecordSearch.ts';
import { useOpenCampaignRecord } from '../campaigns/useOpenCampaignRecord.ts';
import { useParty } from '../party/useParty.ts';
import { JournalEntryPane } from './JournalEntryPane.tsx';
import { ESTIMATED_ROW_HEIGHT, JournalRow } from './JournalRow.tsx';
import { SaveFailureNotice } from './SaveFailureNotice.tsx';
import { useJournal } from './useJournal.ts';

const TIME_LABEL_INTERVAL_MS = 60_000;

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  editorPane: { flex: 1, paddingTop: SCREEN_PADDING },
});

const SEARCH_FIELDS: SearchFields<JournalSummary> = {
  getName: ({ title }) => title,
  getDetails: ({ plainText }) => plainText,
};

export function JournalSegment({ selectedId, onSelect }: SegmentProps): ReactNode {
  const { random } = useServices();
  const campaignId = useActiveCampaign().id;
  const openRecord = useOpenCampaignRecord();
  const now = useCurrentTime(TIME_LABEL_INTERVAL_MS);
  const { isWide } = useWindowLayout();
  const paneEntryId = isWide ? selectedId : undefined;
  const [query, setQuery] = useState('');

  const isSearching = query !== '';
  const { records: excerpts, loadNextPage } = useRecordPages('journal', listJournalExcerpts);
  const isPartyEmpty = useParty()?.length === 0;
  const matches = useRecordSearch(useJournal(isSearching), query, SEARCH_FIELDS);

  // A narrow window edits on its own screen. If the selection stayed, a rotation would open a second
  // editor under that screen, and its outdated text would overwrite the entry.
  useEffect(() => {
    if (!isWide && selectedId !== undefined) onSelect(undefined);
  }, [isWide, selectedId, onSelect]);

  const failedSave = useStore(useAppCore().journalAutosave.store, (drafts) =>
    [...drafts.values()].find(
      ({ draft, error }) => error && draft.campaignId === campaignId && draft.id !== paneEntryId,
    ),
  );

  return (
    <>
      {failedSave && (
        <View style={styles.notice}>
          <SaveFailureNotice
            error={failedSave.error}
            actionLabel="Open"
            onPress={() => openRecord('journal', failedSave.draft.id)}
          />
        </View>
      )}
      <RecordBrowser
        recordCount={excerpts?.length}
        matches={isSearching ? matches : excerpts}
        estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
        onEndReached={isSearching ? undefined : loadNextPage}
        search={{ label: 'Search the journal', query, onChangeQuery: setQuery }}
        figure="quill-ink"
        emptyTitle="What is the story so far?"
        selectionPrompt="Choose an entry to read or edit"
        createButtons={
          <>
            <GuardedButton
              label="New entry"
              variant="primary"
              icon={Plus}
              onPress={() => openRecord('journal', createId(random))}
            />
            {isPartyEmpty && excerpts?.length === 0 && (
              <Button
                label="Set up the party"
                icon={Users}
                style={commonStyles.grow}
                onPress={() => openRecord('party')}
              />
            )}
          </>
        }
        renderItem={(entry) => (
          <JournalRow
            entry={entry}
            query={query}
            now={now}
            isSelected={entry.id === paneEntryId}
            onPress={() => openRecord('journal', entry.id)}
          />
        )}
        detail={
          paneEntryId !== undefined && (
            <View style={styles.editorPane}>
              <JournalEntryPane entryId={paneEntryId} onDeleted={() => onSelect(undefined)} />
            </View>
          )
        }
      />
    </>
  );
}
