import { createRandomArt } from '@tableside/core/art';
import { createNpcHandout, type Npc } from '@tableside/core/npcs';
import Dices from 'lucide-react-native/icons/dices';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useGameSystem, useServices } from '../../hooks/index.ts';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { RecordBrowser, type SegmentProps } from '../campaigns/records/RecordBrowser.tsx';
import { useRecordSearch } from '../campaigns/records/useRecordSearch.ts';
import { useShowHandout } from '../handouts/useShowHandout.ts';
import { MIN_CARD_HEIGHT, NpcCard } from './NpcCard.tsx';
import { NpcDetail } from './NpcDetail.tsx';
import { NpcFormSheet, type EditedNpc } from './NpcFormSheet.tsx';
import { useNpcGenerator } from './useNpcGenerator.ts';
import { useNpcs } from './useNpcs.ts';

function getSearchText({ name, role, notes }: Npc): string {
  return `${name} ${role} ${notes}`;
}

export function NpcSegment({ selectedId, onSelect }: SegmentProps): ReactNode {
  const npcs = useNpcs();
  const { random } = useServices();
  const { characterArtOptions } = useGameSystem();
  const showHandout = useShowHandout();
  const generateNpc = useNpcGenerator();
  const [query, setQuery] = useState('');
  const [editedNpc, setEditedNpc] = useState<EditedNpc | null>(null);
  const matches = useRecordSearch(npcs, query, getSearchText);
  const selectedNpc = npcs?.find(({ id }) => id === selectedId);

  function openEmptyForm(): void {
    const art = createRandomArt(random, characterArtOptions);
    setEditedNpc({ name: '', role: '', notes: '', art });
  }

  return (
    <>
      <RecordBrowser
        recordCount={npcs?.length}
        matches={matches}
        search={{ label: 'Search NPCs', query, onChangeQuery: setQuery }}
        figure="cloak-dagger"
        emptyTitle="Who will the party meet first?"
        selectionPrompt="Choose an NPC to see your notes"
        createButtons={
          <>
            <GuardedButton label="Add NPC" variant="primary" icon={Plus} onPress={openEmptyForm} />
            {generateNpc && (
              <GuardedButton
                label="Generate"
                icon={Dices}
                onPress={() => setEditedNpc(generateNpc())}
              />
            )}
          </>
        }
        columnCount={2}
        estimatedItemHeight={MIN_CARD_HEIGHT}
        renderItem={(npc) => (
          <NpcCard
            npc={npc}
            isSelected={npc.id === selectedId}
            onPress={() => onSelect(npc.id)}
            onShow={() => showHandout(createNpcHandout(npc))}
          />
        )}
        detail={
          selectedNpc && (
            <NpcDetail
              npc={selectedNpc}
              onShow={() => showHandout(createNpcHandout(selectedNpc))}
              onEdit={() => setEditedNpc(selectedNpc)}
              onClose={() => onSelect(undefined)}
            />
          )
        }
      />
      {editedNpc && <NpcFormSheet npc={editedNpc} onClose={() => setEditedNpc(null)} />}
    </>
  );
}
