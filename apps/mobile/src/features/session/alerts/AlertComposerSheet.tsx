import { zodResolver } from '@hookform/resolvers/zod';
import { addAlertPreset, alertContentSchema, type AlertContent } from '@tableside/core/alerts';
import { Button } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { useCommand } from '../../../hooks/index.ts';
import { AlertFields } from './AlertFields.tsx';
import { usePushAlert } from './usePushAlert.ts';

const EMPTY_ALERT: AlertContent = { level: 'info', speaker: '', text: '', dismissSeconds: 10 };

export function AlertComposerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm({ resolver: zodResolver(alertContentSchema), defaultValues: EMPTY_ALERT });
  const { pushLabel, pushContent } = usePushAlert();
  const runAddPreset = useCommand(addAlertPreset);
  const savePreset = form.handleSubmit((content) => runAddPreset(content, onClose));

  return (
    <FormSheet
      title="New alert"
      form={form}
      submitLabel={pushLabel}
      secondaryAction={<Button label="Save preset" onPress={() => void savePreset()} />}
      onSubmit={(content) => pushContent(content).then(onClose)}
      onClose={onClose}
    >
      <AlertFields />
    </FormSheet>
  );
}
