import { getGameSystem, type GameSystemId } from '@tableside/core/gameSystems';
import { Sheet } from '@tableside/ui/layout';
import { Chip } from '@tableside/ui/primitives';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { SystemPicker } from '../../components/SystemPicker.tsx';

interface SystemChipProps {
  systemId: GameSystemId;
  onChange: (systemId: GameSystemId) => void;
}

export function SystemChip({ systemId, onChange }: SystemChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { name } = getGameSystem(systemId);

  function selectSystem(selectedId: GameSystemId): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      <Chip
        aria-label={`System: ${name}`}
        label={name}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="System" onClose={() => setIsOpen(false)}>
          <SystemPicker label="Show the monsters of" systemId={systemId} onChange={selectSystem} />
        </Sheet>
      )}
    </>
  );
}
