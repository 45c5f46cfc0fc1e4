import {
  addCombatants,
  createCharacterTemplate,
  isCharacterAlive,
  type Combat,
} from '@tableside/core/combat';
import type { PlayerCharacter } from '@tableside/core/party';
import { Portrait } from '@tableside/ui/art';
import { ScrollArea } from '@tableside/ui/layout';
import { Button, EmptyState, Icon, ListRow, LoadingState, Tag } from '@tableside/ui/primitives';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useGameSystem } from '../../../hooks/index.ts';
import { AddCharacterSheet } from '../../party/AddCharacterSheet.tsx';
import { useParty } from '../../party/useParty.ts';
import { useCombatCommand } from '../useCombatCommand.ts';
import { usePartyName } from '../usePartyName.ts';

export function PartyPicker({
  combat,
  onAddAll,
}: {
  combat: Combat;
  onAddAll: () => void;
}): ReactNode {
  const gameSystem = useGameSystem();
  const partyName = usePartyName();
  const party = useParty();
  const runAdd = useCombatCommand(addCombatants);
  const [isCreating, setIsCreating] = useState(false);
  if (party === undefined) return <LoadingState />;

  const availableCharacters = party.filter(
    ({ id }) => !combat.combatants.some(({ refId }) => refId === id),
  );
  const livingCharacters = availableCharacters.filter(isCharacterAlive);

  function addCharacters(characters: PlayerCharacter[], onSuccess?: () => void): void {
    runAdd({ templates: characters.map(createCharacterTemplate) }, onSuccess);
  }

  return (
    <>
      {party.length === 0 ? (
        <EmptyState figure="three-friends" title={`The ${partyName} is empty`}>
          <Button
            label="New character"
            variant="primary"
            icon={Plus}
            onPress={() => setIsCreating(true)}
          />
        </EmptyState>
      ) : (
        <ScrollArea gap={6}>
          {livingCharacters.length > 0 && (
            <Button
              label={`Add whole ${partyName}`}
              variant="primary"
              icon={Users}
              onPress={() => addCharacters(livingCharacters, onAddAll)}
            />
          )}
          {party.map((character) => {
            const isAvailable = availableCharacters.includes(character);
            return (
              <ListRow
                key={character.id}
                title={character.sheet.name}
                subtitle={
                  isCharacterAlive(character)
                    ? gameSystem.describeCharacter(character.sheet)
                    : 'Dead'
                }
                leading={<Portrait art={character.art} size={44} />}
                trailing={
                  isAvailable ? (
                    <Icon icon={Plus} color="accent" />
                  ) : (
                    <Tag label="In the fight" color="success" />
                  )
                }
                onPress={isAvailable ? () => addCharacters([character]) : undefined}
              />
            );
          })}
          <Button label="New character" icon={Plus} onPress={() => setIsCreating(true)} />
        </ScrollArea>
      )}
      {isCreating && <AddCharacterSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
