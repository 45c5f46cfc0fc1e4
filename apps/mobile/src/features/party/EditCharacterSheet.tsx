import {
  deleteCharacter,
  restoreCharacter,
  updateCharacter,
  type CharacterDraft,
  type PlayerCharacter,
} from '@tableside/core/party';
import type { ReactNode } from 'react';
import { useAppCore } from '../../hooks/index.ts';
import { DeleteButton } from '../campaigns/records/DeleteButton.tsx';
import { CharacterFormSheet } from './CharacterFormSheet.tsx';
import { useFightingCharacters } from './useFightingCharacters.ts';

interface EditCharacterSheetProps {
  character: PlayerCharacter;
  onClose: () => void;
}

export function EditCharacterSheet({ character, onClose }: EditCharacterSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const isFighting = useFightingCharacters().has(character.id);
  const isAtMaxHp = character.hp === character.sheet.maxHp;

  async function saveCharacter(draft: CharacterDraft): Promise<void> {
    await runCommand(updateCharacter, { characterId: character.id, draft });
    onClose();
  }

  return (
    <CharacterFormSheet
      title="Edit character"
      initialDraft={{ ...character, hp: isAtMaxHp ? null : character.hp }}
      isFighting={isFighting}
      submitLabel="Save"
      secondaryAction={
        <DeleteButton
          label="Delete character"
          recordId={character.id}
          recordName={character.sheet.name}
          deleteCommand={deleteCharacter}
          restoreCommand={restoreCharacter}
          onDeleted={onClose}
        />
      }
      onSubmit={saveCharacter}
      onClose={onClose}
    />
  );
}
