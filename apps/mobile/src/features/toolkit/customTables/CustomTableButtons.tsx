import { deleteCustomTable, restoreCustomTable, type TableEntry } from '@tableside/core/toolkit';
import { useToast } from '@tableside/ui/layout';
import { Chip, IconButton, Row } from '@tableside/ui/primitives';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useCommand, useUnlockGuard } from '../../../hooks/index.ts';
import { GuardedButton } from '../../campaigns/records/GuardedButton.tsx';
import { useAccessStatus } from '../../unlock/accessStatus.ts';
import { useToolkitStore } from '../toolkitContext.tsx';
import { TableFormSheet } from './TableFormSheet.tsx';

export function NewTableChip({ onSaved }: { onSaved: (tableId: string) => void }): ReactNode {
  const guardEditor = useUnlockGuard();
  const isLocked = useAccessStatus().kind === 'expired';
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <Chip
        label="New table"
        icon={isLocked ? Lock : Plus}
        onPress={() => guardEditor(() => setIsAdding(true))}
      />
      {isAdding && <TableFormSheet onSaved={onSaved} onClose={() => setIsAdding(false)} />}
    </>
  );
}

interface CustomTableButtonsProps {
  entry: TableEntry;
  onDeleted?: () => void;
}

export function CustomTableButtons({ entry, onDeleted }: CustomTableButtonsProps): ReactNode {
  const runDelete = useCommand(deleteCustomTable);
  const runRestore = useCommand(restoreCustomTable);
  const showToast = useToast();
  const store = useToolkitStore();

  function deleteWithUndo(): void {
    runDelete(entry.id, (table) => {
      onDeleted?.();
      const action = { label: 'Undo', onPress: (): void => runRestore(table) };
      showToast({ message: `“${table.name}” was deleted`, action });
    });
  }

  return (
    <Row gap={6}>
      <GuardedButton
        isCompact
        label="Edit table"
        icon={Pencil}
        onPress={() => store.setState({ editedTable: entry })}
      />
      <IconButton
        label="Delete table"
        icon={Trash}
        variant="secondaryDanger"
        onPress={deleteWithUndo}
      />
    </Row>
  );
}
