import type { Combat } from '@tableside/core/combat';
import { Sheet } from '@tableside/ui/layout';
import { SegmentBar } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { MonsterBrowser } from '../../bestiary/MonsterBrowser.tsx';
import { AddMonsterSheet } from './AddMonsterSheet.tsx';
import { PartyPicker } from './PartyPicker.tsx';

const SOURCES = [
  { value: 'bestiary', label: 'Bestiary' },
  { value: 'party', label: 'Party' },
] as const;

export function AddCombatantsSheet({
  combat,
  onClose,
}: {
  combat: Combat;
  onClose: () => void;
}): ReactNode {
  const [source, setSource] = useState<(typeof SOURCES)[number]['value']>('bestiary');
  const [monsterId, setMonsterId] = useState<string | null>(null);

  return (
    <Sheet isFullHeight title="Add combatants" onClose={onClose}>
      <SegmentBar segments={SOURCES} value={source} onChange={setSource} />
      {source === 'bestiary' && <MonsterBrowser onSelect={({ id }) => setMonsterId(id)} />}
      {source === 'party' && <PartyPicker combat={combat} onAddAll={onClose} />}
      {monsterId !== null && (
        <AddMonsterSheet monsterId={monsterId} onAdd={onClose} onClose={() => setMonsterId(null)} />
      )}
    </Sheet>
  );
}
