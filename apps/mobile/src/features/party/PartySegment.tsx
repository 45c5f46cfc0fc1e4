import type { CharacterSheet, Rest } from '@tableside/core/gameSystems';
import { ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import { EmptyState, LoadingState, Row } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Campfire from 'lucide-react-native/icons/flame-kindling';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGameSystem } from '../../hooks/index.ts';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import type { SegmentProps } from '../campaigns/records/RecordBrowser.tsx';
import { AddCharacterButtons } from './AddCharacterButtons.tsx';
import { CharacterCard } from './CharacterCard.tsx';
import { EditCharacterSheet } from './EditCharacterSheet.tsx';
import { RestSheet } from './RestSheet.tsx';
import { useParty } from './useParty.ts';

const REST_ICONS = { short: Campfire, long: Moon };

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  cell: { paddingHorizontal: 3, paddingBottom: 6 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 10 },
});

export function PartySegment({ selectedId, onSelect }: SegmentProps): ReactNode {
  const party = useParty();
  const { rests } = useGameSystem().party;
  const { hasRail } = useWindowLayout();
  const [openRest, setOpenRest] = useState<Rest<CharacterSheet> | null>(null);
  if (party === undefined) return <LoadingState />;

  if (party.length === 0) {
    return (
      <EmptyState figure="three-friends" title="Who sits at your table?">
        <AddCharacterButtons />
      </EmptyState>
    );
  }

  const selectedCharacter = party.find(({ id }) => id === selectedId);
  return (
    <>
      <ScrollArea gap={2}>
        <View style={styles.grid}>
          {party.map((character) => (
            <View key={character.id} style={[styles.cell, { width: hasRail ? '50%' : '100%' }]}>
              <CharacterCard character={character} onPress={() => onSelect(character.id)} />
            </View>
          ))}
        </View>
        <Row wraps>
          <AddCharacterButtons />
        </Row>
      </ScrollArea>
      <Row wraps style={styles.footer}>
        {rests.map((rest) => (
          <GuardedButton
            key={rest.name}
            label={rest.name}
            icon={REST_ICONS[rest.duration]}
            onPress={() => setOpenRest(rest)}
          />
        ))}
      </Row>
      {openRest && <RestSheet rest={openRest} party={party} onClose={() => setOpenRest(null)} />}
      {selectedCharacter && (
        <EditCharacterSheet character={selectedCharacter} onClose={() => onSelect(undefined)} />
      )}
    </>
  );
}
