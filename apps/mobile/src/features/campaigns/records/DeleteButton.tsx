import type { Command } from '@tableside/core/commands';
import { useToast } from '@tableside/ui/layout';
import { IconButton } from '@tableside/ui/primitives';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAppCore, useCommand } from '../../../hooks/index.ts';
import { useSingleFlight } from './useSingleFlight.ts';

interface DeleteButtonProps<Deletion> {
  label: string;
  recordId: string;
  recordName: string;
  deleteCommand: Command<string, Deletion>;
  restoreCommand: Command<Deletion>;
  /** Awaited before the deletion. */
  prepareDeletion?: () => Promise<void>;
  onDeleted: () => void;
  onRestored?: () => void;
}

/** Deletes a record without asking, and offers Undo. */
export function DeleteButton<Deletion>(props: DeleteButtonProps<Deletion>): ReactNode {
  const { runCommand } = useAppCore();
  const runRestore = useCommand(props.restoreCommand);
  const showToast = useToast();

  const deleteRecord = useSingleFlight(async () => {
    await props.prepareDeletion?.();
    const deletion = await runCommand(props.deleteCommand, props.recordId);
    props.onDeleted();
    showToast({
      message: `${props.recordName} was deleted`,
      action: { label: 'Undo', onPress: () => runRestore(deletion, props.onRestored) },
    });
  });

  return (
    <IconButton
      label={props.label}
      icon={Trash}
      variant="secondaryDanger"
      size={48}
      onPress={deleteRecord}
    />
  );
}
