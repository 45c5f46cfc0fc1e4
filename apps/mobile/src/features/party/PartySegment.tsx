import type { PlayerCharacter } from '@tableside/core/party';
import { Portrait } from '@tableside/ui/art';
import { ScrollArea } from '@tableside/ui/layout';
import { Button, EmptyState, ListRow, LoadingState } from '@tableside/ui/primitives';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { HitPointMeter } from '../../components/HitPointMeter.tsx';
import { useGameSystem, useUnlockGuard } from '../../hooks/index.ts';
import { AddCharacterSheet } from './AddCharacterSheet.tsx';
import { EditCharacterSheet } from './EditCharacterSheet.tsx';
import { useParty } from './useParty.ts';

export function PartySegment(): ReactNode {
  const party = useParty();
  const gameSystem = useGameSystem();
  const guardEditor = useUnlockGuard();
  const [isAdding, setIsAdding] = useState(false);
  const [editedCharacter, setEditedCharacter] = useState<PlayerCharacter | null>(null);
  if (party === undefined) return <LoadingState />;

  const openAddSheet = (): void => guardEditor(() => setIsAdding(true));

  return (
    <>
      {party.length === 0 ? (
        <EmptyState figure="three-friends" title="Who sits at your table?">
          <Button label="Add character" variant="primary" icon={Plus} onPress={openAddSheet} />
        </EmptyState>
      ) : (
        <ScrollArea gap={6}>
          {party.map((character) => (
            <ListRow
              key={character.id}
              title={character.sheet.name}
              subtitle={gameSystem.describeCharacter(character.sheet)}
              leading={<Portrait art={character.art} size={44} />}
              trailing={<HitPointMeter hp={character.hp} maxHp={character.sheet.maxHp} />}
              onPress={() => setEditedCharacter(character)}
            />
          ))}
          <Button label="Add character" icon={Plus} onPress={openAddSheet} />
        </ScrollArea>
      )}
      {isAdding && <AddCharacterSheet onClose={() => setIsAdding(false)} />}
      {editedCharacter && (
        <EditCharacterSheet character={editedCharacter} onClose={() => setEditedCharacter(null)} />
      )}
    </>
  );
}
