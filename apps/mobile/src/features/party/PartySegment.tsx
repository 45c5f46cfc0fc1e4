import { ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import { EmptyState, LoadingState, Row } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SegmentProps } from '../campaigns/records/RecordBrowser.tsx';
import { AddCharacterButtons } from './AddCharacterButtons.tsx';
import { CharacterCard } from './CharacterCard.tsx';
import { EditCharacterSheet } from './EditCharacterSheet.tsx';
import { RestButtons } from './RestButtons.tsx';
import { useParty } from './useParty.ts';

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  cell: { paddingHorizontal: 3, paddingBottom: 6 },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));

export function PartySegment({ selectedId, onSelect }: SegmentProps): ReactNode {
  const styles = useStyles();
  const party = useParty();
  const { hasRail } = useWindowLayout();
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
        <RestButtons />
      </Row>
      {selectedCharacter && (
        <EditCharacterSheet character={selectedCharacter} onClose={() => onSelect(undefined)} />
      )}
    </>
  );
}
