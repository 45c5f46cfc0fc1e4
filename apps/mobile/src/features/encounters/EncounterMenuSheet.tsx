import {
  deleteEncounter,
  duplicateEncounter,
  restoreEncounter,
  type Encounter,
} from '@tableside/core/encounters';
import { Sheet, useToast } from '@tableside/ui/layout';
import { Column, IconBadge, ListRow } from '@tableside/ui/primitives';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommand } from '../../hooks/index.ts';

export function EncounterMenuSheet({
  encounter,
  name,
  onClose,
}: {
  encounter: Encounter;
  /** The name on its card. */
  name: string;
  onClose: () => void;
}): ReactNode {
  const runDuplicate = useCommand(duplicateEncounter);
  const runDelete = useCommand(deleteEncounter);
  const runRestore = useCommand(restoreEncounter);
  const showToast = useToast();

  function handleDeleted(): void {
    onClose();
    showToast({
      message: `Deleted ${name}`,
      action: { label: 'Undo', onPress: () => runRestore(encounter) },
    });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Column gap={6}>
        <ListRow
          title="Duplicate"
          leading={<IconBadge icon={Copy} />}
          onPress={() => runDuplicate(encounter, onClose)}
        />
        <ListRow
          title="Delete"
          leading={<IconBadge icon={Trash} color="danger" />}
          onPress={() => runDelete(encounter.id, handleDeleted)}
        />
      </Column>
    </Sheet>
  );
}
