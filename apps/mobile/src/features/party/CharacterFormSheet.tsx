import { zodResolver } from '@hookform/resolvers/zod';
import { characterDraftSchema, type CharacterDraft } from '@tableside/core/party';
import { formatCount } from '@tableside/core/text';
import { Notice } from '@tableside/ui/primitives';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm, useFormContext, type FieldPath } from 'react-hook-form';
import { FormSheet } from '../../components/FormSheet.tsx';
import { GeneratedFields } from '../../components/GeneratedFields.tsx';
import { useGameSystem } from '../../hooks/index.ts';
import { LockedNotice } from '../campaigns/records/LockedNotice.tsx';
import { PortraitField } from '../campaigns/records/PortraitField.tsx';
import { StatusFields } from './StatusFields.tsx';

/** It is a child of the sheet, whose portal mounts the fields after the form's own effects. */
function NameAutoFocus(): null {
  const { setFocus } = useFormContext<CharacterDraft>();
  useEffect(() => {
    setFocus('sheet.name');
  }, [setFocus]);
  return null;
}

interface CharacterFormSheetProps {
  title: string;
  initialDraft: CharacterDraft;
  /** The dotted paths in `initialDraft.sheet` that start empty, marked as not read. */
  unreadPaths?: readonly string[];
  /** Leaves the values of `unreadPaths` in their inputs, for the update of a stored character. */
  keepsUnreadValues?: boolean;
  /** While it is true, the fight holds the character's HP and conditions. */
  isFighting?: boolean;
  submitLabel: string;
  secondaryAction?: ReactNode;
  onSubmit: (draft: CharacterDraft) => Promise<void>;
  onClose: () => void;
}

export function CharacterFormSheet({
  initialDraft,
  unreadPaths = [],
  keepsUnreadValues = false,
  isFighting = false,
  ...sheetProps
}: CharacterFormSheetProps): ReactNode {
  const { characterForm } = useGameSystem();
  const form = useForm({
    resolver: zodResolver(characterDraftSchema),
    defaultValues: { hp: null, conditions: [], ...initialDraft },
    mode: unreadPaths.length > 0 ? 'onChange' : 'onSubmit',
  });

  const markUnreadFields = useEffectEvent(() => {
    for (const path of unreadPaths) {
      const name = `sheet.${path}` as FieldPath<CharacterDraft>;
      if (!keepsUnreadValues && typeof form.getValues(name) === 'number') {
        form.setValue(name, null, { shouldDirty: true });
      }
      form.setError(name, { message: 'Not read' });
    }
  });
  useEffect(() => markUnreadFields(), []);
  const unreadAdvice = keepsUnreadValues
    ? 'What is marked keeps its old value.'
    : 'Fill in what is marked before you save.';

  return (
    <FormSheet form={form} {...sheetProps}>
      <LockedNotice />
      {unreadPaths.length > 0 && (
        <Notice
          level="warning"
          message={`${formatCount(unreadPaths.length, 'field')} could not be read. ${unreadAdvice}`}
        />
      )}
      <PortraitField />
      <GeneratedFields sections={characterForm} basePath="sheet" />
      {initialDraft.sheet.name === '' && <NameAutoFocus />}
      {isFighting ? (
        <Notice message="This character is in a fight. Until it ends, set HP, conditions and whatever else changes in play on the Combat tab." />
      ) : (
        <StatusFields />
      )}
    </FormSheet>
  );
}
