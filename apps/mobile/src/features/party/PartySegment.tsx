import { MAX_COLUMN_WIDTH, ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import { EmptyState, IconButton, LoadingState, Row } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';
import { useUnlockGuard } from '../../hooks/index.ts';
import { ButtonRow } from '../campaigns/records/ButtonRow.tsx';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import type { SegmentProps } from '../campaigns/records/RecordBrowser.tsx';
import { useAccessStatus } from '../unlock/accessStatus.ts';
import { AddCharacterSheet } from './AddCharacterSheet.tsx';
import { CharacterCard } from './CharacterCard.tsx';
import { CharacterSourceButtons } from './CharacterSourceButtons.tsx';
import { EditCharacterSheet } from './EditCharacterSheet.tsx';
import { RestButtons } from './RestButtons.tsx';
import { useParty } from './useParty.ts';

const THREE_COLUMN_MIN_WIDTH = 1150;

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  cell: { paddingHorizontal: 3, paddingBottom: 6 },
  buttons: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));

function useCellWidth(): DimensionValue {
  const { width } = useWindowDimensions();
  const { hasRail } = useWindowLayout();
  if (!hasRail) return '100%';
  return width >= THREE_COLUMN_MIN_WIDTH ? '33.3%' : '50%';
}

export function PartySegment({ selectedId, onSelect }: SegmentProps): ReactNode {
  const styles = useStyles();
  const party = useParty();
  const { isWide } = useWindowLayout();
  const cellWidth = useCellWidth();
  const guardEditor = useUnlockGuard();
  const isLocked = useAccessStatus().kind === 'expired';
  const [isAdding, setIsAdding] = useState(false);
  if (party === undefined) return <LoadingState />;

  const openAddSheet = (): void => setIsAdding(true);
  const selectedCharacter = party.find(({ id }) => id === selectedId);

  return (
    <>
      {party.length === 0 ? (
        <EmptyState figure="three-friends" title="Who sits at your table?">
          <GuardedButton
            label="Add character"
            variant="primary"
            icon={Plus}
            onPress={openAddSheet}
          />
          <CharacterSourceButtons />
        </EmptyState>
      ) : (
        <>
          <ScrollArea gap={2}>
            <View style={styles.grid}>
              {party.map((character) => (
                <View key={character.id} style={[styles.cell, { width: cellWidth }]}>
                  <CharacterCard character={character} onPress={() => onSelect(character.id)} />
                </View>
              ))}
            </View>
            <Row wraps style={isWide && styles.buttons}>
              <CharacterSourceButtons />
            </Row>
          </ScrollArea>
          <View style={styles.footer}>
            <ButtonRow style={isWide && styles.buttons}>
              <RestButtons />
              <IconButton
                label="Add character"
                variant="primary"
                icon={isLocked ? Lock : Plus}
                onPress={() => guardEditor(openAddSheet)}
              />
            </ButtonRow>
          </View>
        </>
      )}
      {isAdding && <AddCharacterSheet onClose={() => setIsAdding(false)} />}
      {selectedCharacter && (
        <EditCharacterSheet character={selectedCharacter} onClose={() => onSelect(undefined)} />
      )}
    </>
  );
}
