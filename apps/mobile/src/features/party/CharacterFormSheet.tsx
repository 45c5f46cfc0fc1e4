import { zodResolver } from '@hookform/resolvers/zod';
import { characterDraftSchema, type CharacterDraft } from '@tableside/core/party';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FormSheet } from '../../components/FormSheet.tsx';
import { GeneratedFields } from '../../components/GeneratedFields.tsx';
import { PortraitPicker } from '../../components/PortraitPicker.tsx';
import { useGameSystem } from '../../hooks/index.ts';

interface CharacterFormSheetProps {
  title: string;
  initialDraft: CharacterDraft;
  submitLabel: string;
  secondaryAction?: ReactNode;
  onSubmit: (draft: CharacterDraft) => Promise<void>;
  onClose: () => void;
}

export function CharacterFormSheet({
  initialDraft,
  ...sheetProps
}: CharacterFormSheetProps): ReactNode {
  const { characterForm, characterArtOptions } = useGameSystem();
  const form = useForm({
    resolver: zodResolver(characterDraftSchema),
    defaultValues: initialDraft,
  });

  return (
    <FormSheet form={form} {...sheetProps}>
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
