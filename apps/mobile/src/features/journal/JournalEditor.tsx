import {
  formatEditorHtml,
  normalizeEditorHtml,
  type JournalContent,
  type JournalDraft,
} from '@tableside/core/journal';
import { useForegroundChange, useHasRoomForHeader } from '@tableside/ui/layout';
import { Column, commonStyles, IconButton, Row } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EnrichedTextInputInstance, OnChangeStateEvent } from 'react-native-enriched-html';
import {
  KeyboardAvoidingView,
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useAppCore } from '../../hooks/index.ts';
import { ButtonRow } from '../campaigns/records/ButtonRow.tsx';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { useAccessStatus } from '../unlock/accessStatus.ts';
import { EntryActions } from './EntryActions.tsx';
import { FormatToolbar, type ToggleMethod } from './FormatToolbar.tsx';
import { JournalPage } from './JournalPage.tsx';
import { SaveFailureNotice } from './SaveFailureNotice.tsx';

const styles = StyleSheet.create({
  editor: { flex: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 10 },
});

interface JournalEditorProps {
  /** Read once. The native editor owns the body from then on. */
  initialDraft: JournalDraft;
  onDeleted: () => void;
}

export function JournalEditor({ initialDraft, onDeleted }: JournalEditorProps): ReactNode {
  const { editEntry, saveDrafts, store } = useAppCore().journalAutosave;
  const saveError = useStore(store, (drafts) => drafts.get(initialDraft.id)?.error ?? null);
  const isEditable = useAccessStatus().kind !== 'expired';
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const hasRoomForHeader = useHasRoomForHeader();
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const [draft, setDraft] = useState(initialDraft);
  const [initialHtml] = useState(() => formatEditorHtml(initialDraft.body));
  const [formatState, setFormatState] = useState<OnChangeStateEvent | null>(null);
  const bodyRef = useRef<EnrichedTextInputInstance>(null);
  const wasBodyFocusedRef = useRef(false);
  // Several native events can arrive before the next render.
  const latestDraftRef = useRef(initialDraft);

  useForegroundChange(() => void saveDrafts());
  useEffect(() => () => void saveDrafts(), [saveDrafts]);

  function changeContent(changes: Partial<JournalContent>): void {
    latestDraftRef.current = { ...latestDraftRef.current, ...changes };
    setDraft(latestDraftRef.current);
    editEntry(latestDraftRef.current);
  }

  function changeBody(html: string): void {
    // While it loads, the editor reports an empty document, which must not replace the entry.
    if (!wasBodyFocusedRef.current) return;
    const body = normalizeEditorHtml(html);
    if (body !== latestDraftRef.current.body) changeContent({ body });
  }

  function handleBodyFocus(): void {
    wasBodyFocusedRef.current = true;
    setIsBodyFocused(true);
  }

  function focusBody(): void {
    wasBodyFocusedRef.current = true;
    bodyRef.current?.focus();
  }

  function toggleFormat(method: ToggleMethod): void {
    focusBody();
    bodyRef.current?.[method]();
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={commonStyles.fill}>
      <Column style={styles.editor}>
        {saveError !== null && (
          <SaveFailureNotice
            error={saveError}
            actionLabel="Retry"
            onPress={() => void saveDrafts()}
          />
        )}
        <JournalPage
          isTitleHidden={!hasRoomForHeader && isBodyFocused}
          titleProps={{
            value: draft.title,
            editable: isEditable,
            autoFocus: initialDraft.title === '' && initialDraft.body === '',
            onChangeText: (title) => changeContent({ title }),
            onReturn: focusBody,
          }}
          bodyProps={{
            ref: bodyRef,
            defaultValue: initialHtml,
            editable: isEditable,
            onFocus: handleBodyFocus,
            onBlur: () => setIsBodyFocused(false),
            onChangeHtml: ({ nativeEvent }) => changeBody(nativeEvent.value),
            onChangeState: ({ nativeEvent }) => setFormatState(nativeEvent),
          }}
        />
        <Row wraps={!isKeyboardVisible}>
          {isEditable ? (
            <FormatToolbar formatState={formatState} onToggle={toggleFormat} />
          ) : (
            <ButtonRow style={commonStyles.grow}>
              <GuardedButton label="Unlock to edit" onPress={focusBody} />
            </ButtonRow>
          )}
          {isKeyboardVisible ? (
            <IconButton
              label="Hide keyboard"
              icon={KeyboardOff}
              onPress={() => void KeyboardController.dismiss()}
            />
          ) : (
            <EntryActions draft={draft} onDeleted={onDeleted} />
          )}
        </Row>
      </Column>
    </KeyboardAvoidingView>
  );
}
