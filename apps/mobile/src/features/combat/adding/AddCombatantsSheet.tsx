import type { Combat } from '@tableside/core/combat';
import { Sheet } from '@tableside/ui/layout';
import {
  Button,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  SegmentBar,
} from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { useGameSystem } from '../../../hooks/index.ts';
import { MonsterBrowser } from '../../bestiary/MonsterBrowser.tsx';
import { EncounterList } from '../../encounters/EncounterList.tsx';
import { AddMonsterSheet } from './AddMonsterSheet.tsx';
import { NamedCombatantSheet } from './NamedCombatantSheet.tsx';
import { NpcPicker } from './NpcPicker.tsx';
import { PartyPicker } from './PartyPicker.tsx';

const SOURCES = [
  { value: 'bestiary', label: 'Bestiary' },
  { value: 'party', label: 'Party' },
  { value: 'encounters', label: 'Encounter' },
  { value: 'npcs', label: 'NPC' },
] as const;
type Source = (typeof SOURCES)[number]['value'];

export function AddCombatantsSheet({
  combat,
  onClose,
}: {
  combat: Combat;
  onClose: () => void;
}): ReactNode {
  const [source, setSource] = useState<Source>('bestiary');
  const [monsterId, setMonsterId] = useState<string | null>(null);
  const [isNaming, setIsNaming] = useState(false);
  const { sideLabels } = useGameSystem().combat;
  const segments = SOURCES.map((segment) =>
    segment.value === 'party' ? { ...segment, label: sideLabels.party } : segment,
  );

  return (
    <Sheet
      isFullHeight
      title="Add combatants"
      actions={
        <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
          <Button isCompact label="By name" onPress={() => setIsNaming(true)} />
        </MaxFontScaleContext>
      }
      onClose={onClose}
    >
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <SegmentBar<Source> segments={segments} value={source} onChange={setSource} />
      </MaxFontScaleContext>
      {source === 'bestiary' && <MonsterBrowser onSelect={({ id }) => setMonsterId(id)} />}
      {source === 'party' && <PartyPicker combat={combat} onAddAll={onClose} />}
      {source === 'encounters' && <EncounterList onLeave={onClose} />}
      {source === 'npcs' && <NpcPicker onAdd={onClose} />}
      {monsterId !== null && (
        <AddMonsterSheet monsterId={monsterId} onAdd={onClose} onClose={() => setMonsterId(null)} />
      )}
      {isNaming && <NamedCombatantSheet onAdd={onClose} onClose={() => setIsNaming(false)} />}
    </Sheet>
  );
}
