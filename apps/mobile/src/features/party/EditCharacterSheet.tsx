import {
  deleteCharacter,
  restoreCharacter,
  updateCharacter,
  type CharacterDraft,
  type PlayerCharacter,
} from '@tableside/core/party';
import { useToast } from '@tableside/ui/layout';
import { IconButton } from '@tableside/ui/primitives';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAppCore, useCommand } from '../../hooks/index.ts';
import { CharacterFormSheet } from './CharacterFormSheet.tsx';

interface EditCharacterSheetProps {
  character: PlayerCharacter;
  onClose: () => void;
}

export function EditCharacterSheet({ character, onClose }: EditCharacterSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const runDelete = useCommand(deleteCharacter);
  const runRestore = useCommand(restoreCharacter);
  const showToast = useToast();

  async function saveCharacter(draft: CharacterDraft): Promise<void> {
    await runCommand(updateCharacter, { characterId: character.id, draft });
    onClose();
  }

  function deleteWithUndo(): void {
    runDelete(character.id, (deletedCharacter) => {
      onClose();
      showToast({
        message: `${character.sheet.name} was deleted`,
        action: { label: 'Undo', onPress: () => runRestore(deletedCharacter) },
      });
    });
  }

  return (
    <CharacterFormSheet
      title="Edit character"
      initialDraft={character}
      submitLabel="Save"
      secondaryAction={
        <IconButton
          label="Delete character"
          icon={Trash}
          variant="secondaryDanger"
          size={48}
          onPress={deleteWithUndo}
        />
      }
      onSubmit={saveCharacter}
      onClose={onClose}
    />
  );
}
