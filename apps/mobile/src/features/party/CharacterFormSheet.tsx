import { zodResolver } from '@hookform/resolvers/zod';
import { characterDraftSchema, type CharacterDraft } from '@tableside/core/party';
import { formatCount } from '@tableside/core/text';
import { Notice } from '@tableside/ui/primitives';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Controller, useForm, type FieldPath } from 'react-hook-form';
import { FormSheet } from '../../components/FormSheet.tsx';
import { GeneratedFields } from '../../components/GeneratedFields.tsx';
import { PortraitPicker } from '../../components/PortraitPicker.tsx';
import { useGameSystem } from '../../hooks/index.ts';

interface CharacterFormSheetProps {
  title: string;
  initialDraft: CharacterDraft;
  /** The dotted paths in `initialDraft.sheet` that are marked as not read until they are edited. */
  unreadPaths?: readonly string[];
  submitLabel: string;
  secondaryAction?: ReactNode;
  onSubmit: (draft: CharacterDraft) => Promise<void>;
  onClose: () => void;
}

export function CharacterFormSheet({
  initialDraft,
  unreadPaths = [],
  ...sheetProps
}: CharacterFormSheetProps): ReactNode {
  const { characterForm, characterArtOptions } = useGameSystem();
  const form = useForm({
    resolver: zodResolver(characterDraftSchema),
    defaultValues: initialDraft,
    mode: unreadPaths.length > 0 ? 'onChange' : 'onSubmit',
  });

  const markUnreadFields = useEffectEvent(() => {
    for (const path of unreadPaths) {
      form.setError(`sheet.${path}` as FieldPath<CharacterDraft>, { message: 'Not read' });
    }
  });
  useEffect(() => markUnreadFields(), []);

  return (
    <FormSheet form={form} {...sheetProps}>
      {unreadPaths.length > 0 && (
        <Notice
          level="warning"
          message={`${formatCount(unreadPaths.length, 'field')} could not be read. Check the marked values before you save.`}
        />
      )}
      <Controller
        control={form.control}
        name="art"
        render={({ field }) => (
          <PortraitPicker
            art={field.value}
            figures={characterArtOptions.figures}
            onChange={field.onChange}
          />
        )}
      />
      <GeneratedFields sections={characterForm} basePath="sheet" />
    </FormSheet>
  );
}
