import type { Command } from '@tableside/core/commands';
import { useToast } from '@tableside/ui/layout';
import { IconButton } from '@tableside/ui/primitives';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommand } from '../../../hooks/index.ts';

interface DeleteButtonProps<Deletion> {
  label: string;
  recordId: string;
  recordName: string;
  deleteCommand: Command<string, Deletion>;
  restoreCommand: Command<Deletion>;
  /** Awaited before the deletion. It must not reject. */
  prepareDeletion?: () => Promise<void>;
  onDeleted: () => void;
}

/** Deletes a record without asking, and offers Undo. */
export function DeleteButton<Deletion>(props: DeleteButtonProps<Deletion>): ReactNode {
  const runDelete = useCommand(props.deleteCommand);
  const runRestore = useCommand(props.restoreCommand);
  const showToast = useToast();

  function offerUndo(deletion: Deletion): void {
    props.onDeleted();
    showToast({
      message: `${props.recordName} was deleted`,
      action: { label: 'Undo', onPress: () => runRestore(deletion) },
    });
  }

  async function deleteRecord(): Promise<void> {
    await props.prepareDeletion?.();
    runDelete(props.recordId, offerUndo);
  }

  return (
    <IconButton
      label={props.label}
      icon={Trash}
      variant="secondaryDanger"
      size={48}
      onPress={() => void deleteRecord()}
    />
  );
}
