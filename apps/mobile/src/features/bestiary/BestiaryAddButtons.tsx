import type { BestiaryMonster } from '@tableside/core/bestiary';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { Button, commonStyles } from '@tableside/ui/primitives';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useUnlockGuard } from '../../hooks/index.ts';
import { BestiaryImportButtons } from '../imports/BestiaryImportButtons.tsx';
import { NewMonsterSheet } from './NewMonsterSheet.tsx';

interface BestiaryAddButtonsProps {
  systemId: GameSystemId;
  onSaved: (monster: BestiaryMonster) => void;
}

/** One button for each way to add a monster. They share a row that wraps. */
export function BestiaryAddButtons({ systemId, onSaved }: BestiaryAddButtonsProps): ReactNode {
  const guardEditor = useUnlockGuard();
  const [isFormOpen, setIsFormOpen] = useState(false);

  return (
    <>
      <Button
        label="New monster"
        variant="primary"
        icon={Plus}
        style={commonStyles.grow}
        onPress={() => guardEditor(() => setIsFormOpen(true))}
      />
      <BestiaryImportButtons systemId={systemId} onSaved={onSaved} />
      {isFormOpen && (
        <NewMonsterSheet
          draft={{ system: systemId }}
          onSaved={onSaved}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
