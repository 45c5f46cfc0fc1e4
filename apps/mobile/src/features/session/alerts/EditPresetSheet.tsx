import { zodResolver } from '@hookform/resolvers/zod';
import {
  alertContentSchema,
  deleteAlertPreset,
  restoreAlertPreset,
  updateAlertPreset,
  type AlertPreset,
} from '@tableside/core/alerts';
import { useToast } from '@tableside/ui/layout';
import { Button } from '@tableside/ui/primitives';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { useAppCore, useCommand } from '../../../hooks/index.ts';
import { LockedNotice } from '../../campaigns/records/LockedNotice.tsx';
import { AlertFields } from './AlertFields.tsx';

interface EditPresetSheetProps {
  preset: AlertPreset;
  onClose: () => void;
}

export function EditPresetSheet({ preset, onClose }: EditPresetSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const form = useForm({ resolver: zodResolver(alertContentSchema), defaultValues: preset });
  const runDelete = useCommand(deleteAlertPreset);
  const runRestore = useCommand(restoreAlertPreset);
  const showToast = useToast();

  function deletePreset(): void {
    runDelete(preset.id, () => {
      onClose();
      showToast({
        message: 'Preset deleted',
        action: { label: 'Undo', onPress: () => runRestore(preset) },
      });
    });
  }

  return (
    <FormSheet
      title="Edit preset"
      form={form}
      submitLabel="Save"
      secondaryAction={
        <Button label="Delete" variant="secondaryDanger" icon={Trash} onPress={deletePreset} />
      }
      onSubmit={(content) => runCommand(updateAlertPreset, { ...preset, ...content }).then(onClose)}
      onClose={onClose}
    >
      <LockedNotice />
      <AlertFields />
    </FormSheet>
  );
}
