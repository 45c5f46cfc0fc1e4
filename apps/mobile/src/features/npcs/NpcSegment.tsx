import { createRandomArt } from '@tableside/core/art';
import { createNpcHandout, listNpcs, type Npc } from '@tableside/core/npcs';
import { useWindowLayout } from '@tableside/ui/layout';
import Dices from 'lucide-react-native/icons/dices';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useGameSystem, useServices } from '../../hooks/index.ts';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { RecordBrowser, type SegmentProps } from '../campaigns/records/RecordBrowser.tsx';
import { useRecordPages } from '../campaigns/records/useRecords.ts';
import { useRecordSearch, type SearchFields } from '../campaigns/records/useRecordSearch.ts';
import { useShowHandout } from '../handouts/useShowHandout.ts';
import { MIN_CARD_HEIGHT, NpcCard } from './NpcCard.tsx';
import { NpcDetail } from './NpcDetail.tsx';
import { NpcFormSheet, type EditedNpc } from './NpcFormSheet.tsx';
import { useNpcGenerator } from './useNpcGenerator.ts';
import { useNpc, useNpcs } from './useNpcs.ts';

/** Above this, a name does not fit a card of half the window's width. */
const MAX_CARD_FONT_SCALE = 1.3;

const SEARCH_FIELDS: SearchFields<Npc> = {
  getName: ({ name }) => name,
  getDetails: ({ role, notes }) => `${role} ${notes}`,
};

export function NpcSegment({ selectedId, onSelect }: SegmentProps): ReactNode {
  const { records, loadNextPage } = useRecordPages('npcs', listNpcs);
  const { random } = useServices();
  const { characterArtOptions } = useGameSystem();
  const showHandout = useShowHandout();
  const generateNpc = useNpcGenerator();
  const { isWide, isShort } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const usesRows = isShort || fontScale > MAX_CARD_FONT_SCALE;
  const [query, setQuery] = useState('');
  const [editedNpc, setEditedNpc] = useState<EditedNpc | null>(null);
  const isSearching = query !== '';
  const matches = useRecordSearch(useNpcs(isSearching), query, SEARCH_FIELDS);
  const listedNpcs = isSearching ? matches : records;
  const selectedNpc = useNpc(selectedId, listedNpcs);

  function openEmptyForm(): void {
    const art = createRandomArt(random, characterArtOptions);
    setEditedNpc({ name: '', role: '', notes: '', art });
  }

  return (
    <>
      <RecordBrowser
        recordCount={records?.length}
        matches={listedNpcs}
        onEndReached={isSearching ? undefined : loadNextPage}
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
        columnCount={usesRows ? 1 : 2}
        estimatedItemHeight={usesRows ? undefined : MIN_CARD_HEIGHT}
        renderItem={(npc) => (
          <NpcCard
            npc={npc}
            isRow={usesRows}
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
      {editedNpc && (
        <NpcFormSheet
          npc={editedNpc}
          onAdded={isWide ? onSelect : undefined}
          onClose={() => setEditedNpc(null)}
        />
      )}
    </>
  );
}
