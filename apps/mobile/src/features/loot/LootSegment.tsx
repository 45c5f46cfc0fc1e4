import type { LootDraft, LootItem } from '@tableside/core/loot';
import { LoadingState } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { RecordBrowser, type SegmentProps } from '../campaigns/records/RecordBrowser.tsx';
import { useRecordSearch, type SearchFields } from '../campaigns/records/useRecordSearch.ts';
import { useParty } from '../party/useParty.ts';
import { LootDetail } from './LootDetail.tsx';
import { LootFormSheet, type EditedLoot } from './LootFormSheet.tsx';
import { LootRow } from './LootRow.tsx';
import { LootTotals, type ClaimFilter } from './LootTotals.tsx';
import { RollLootSheet } from './RollLootSheet.tsx';
import { SplitCoinsSheet } from './SplitCoinsSheet.tsx';
import { useLoot } from './useLoot.ts';

const EMPTY_DRAFT: LootDraft = {
  name: '',
  qty: 1,
  value: '',
  notes: '',
  claimedBy: null,
  source: 'manual',
};

const SEARCH_FIELDS: SearchFields<LootItem> = {
  getName: ({ name }) => name,
  getDetails: ({ notes }) => notes,
};

export function LootSegment({ selectedId, onSelect }: SegmentProps): ReactNode {
  const items = useLoot();
  const party = useParty();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ClaimFilter | null>(null);
  const [editedItem, setEditedItem] = useState<EditedLoot | null>(null);
  const [openSheet, setOpenSheet] = useState<'roll' | 'split' | null>(null);
  const matches = useRecordSearch(items, query, SEARCH_FIELDS);
  if (items === undefined || party === undefined) return <LoadingState />;

  const selectedItem = items.find(({ id }) => id === selectedId);
  const isSearching = query !== '';
  const closeSheet = (): void => setOpenSheet(null);

  const totals = (
    <LootTotals
      items={items}
      party={party}
      filter={filter}
      onChangeFilter={setFilter}
      onSplitCoins={() => setOpenSheet('split')}
    />
  );

  return (
    <>
      <RecordBrowser
        recordCount={items.length}
        matches={
          filter && !isSearching
            ? items.filter(({ claimedBy }) => claimedBy === filter.claimedBy)
            : matches
        }
        search={{ label: 'Search loot', query, onChangeQuery: setQuery }}
        figure="open-treasure-chest"
        emptyTitle="What have they found?"
        selectionPrompt="Choose an item to claim or edit"
        createButtons={
          <>
            <GuardedButton
              label="Add loot"
              variant="primary"
              icon={Plus}
              onPress={() => setEditedItem({ ...EMPTY_DRAFT, ...filter })}
            />
            <GuardedButton label="Roll loot" icon={Dices} onPress={() => setOpenSheet('roll')} />
          </>
        }
        header={isSearching ? undefined : totals}
        renderItem={(item) => (
          <LootRow
            item={item}
            owner={party.find(({ id }) => id === item.claimedBy)}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
        detail={
          selectedItem && (
            <LootDetail
              item={selectedItem}
              party={party}
              onEdit={() => setEditedItem(selectedItem)}
              onClose={() => onSelect(undefined)}
            />
          )
        }
      />
      {editedItem && (
        <LootFormSheet item={editedItem} party={party} onClose={() => setEditedItem(null)} />
      )}
      {openSheet === 'roll' && <RollLootSheet onClose={closeSheet} />}
      {openSheet === 'split' && (
        <SplitCoinsSheet items={items} party={party} onClose={closeSheet} />
      )}
    </>
  );
}
