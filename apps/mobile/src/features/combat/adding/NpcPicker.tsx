import type { Npc } from '@tableside/core/npcs';
import { Portrait } from '@tableside/ui/art';
import { Button, EmptyState, ListRow, LoadingState } from '@tableside/ui/primitives';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ItemList } from '../../../components/ItemList.tsx';
import { useNpcs } from '../../npcs/useNpcs.ts';
import { NamedCombatantSheet } from './NamedCombatantSheet.tsx';

export function NpcPicker({ onAdd }: { onAdd: () => void }): ReactNode {
  const npcs = useNpcs();
  const [selection, setSelection] = useState<{ npc?: Npc } | null>(null);
  if (npcs === undefined) return <LoadingState />;

  return (
    <>
      {npcs.length === 0 ? (
        <EmptyState figure="hooded-figure" title="This campaign has no NPCs yet">
          <Button
            label="Add someone by name"
            variant="primary"
            icon={Plus}
            onPress={() => setSelection({})}
          />
        </EmptyState>
      ) : (
        <ItemList
          items={npcs}
          renderItem={(npc) => (
            <ListRow
              title={npc.name}
              subtitle={npc.role || undefined}
              leading={<Portrait art={npc.art} size={44} />}
              onPress={() => setSelection({ npc })}
            />
          )}
        />
      )}
      {selection && (
        <NamedCombatantSheet npc={selection.npc} onAdd={onAdd} onClose={() => setSelection(null)} />
      )}
    </>
  );
}
