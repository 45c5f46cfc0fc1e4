import type { BestiaryMonster } from '@tableside/core/bestiary';
import type { GameSystemId } from '@tableside/core/gameSystems';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { BestiaryImportButtons } from '../imports/BestiaryImportButtons.tsx';
import { useOpenMonsterEditor } from './monsterEditor.tsx';

interface BestiaryAddButtonsProps {
  systemId: GameSystemId;
  onSaved: (monster: BestiaryMonster) => void;
}

/** One button for each way to add a monster. They share a row that wraps. */
export function BestiaryAddButtons({ systemId, onSaved }: BestiaryAddButtonsProps): ReactNode {
  const openEditor = useOpenMonsterEditor();

  return (
    <>
      <GuardedButton
        label="New"
        aria-label="New monster"
        variant="primary"
        icon={Plus}
        onPress={() => openEditor({ kind: 'create', draft: { system: systemId }, onSaved })}
      />
      <BestiaryImportButtons systemId={systemId} onSaved={onSaved} />
    </>
  );
}
