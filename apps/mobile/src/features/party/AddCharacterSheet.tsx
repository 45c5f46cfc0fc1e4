import { createRandomArt, type Art } from '@tableside/core/art';
import {
  addCharacter,
  completeSheet,
  type CharacterDraft,
  type PartialCharacterSheet,
  type PlayerCharacter,
} from '@tableside/core/party';
import { useState, type ReactNode } from 'react';
import { useActiveCampaign, useAppCore, useGameSystem, useServices } from '../../hooks/index.ts';
import { CharacterFormSheet } from './CharacterFormSheet.tsx';

interface AddCharacterSheetProps {
  source?: CharacterDraft['source'];
  /** What a scan or an import read. It makes the form a review step, with the rest marked. */
  partialSheet?: PartialCharacterSheet;
  /** By default, the art is random. */
  art?: Art;
  /** Called before `onClose` once the character is stored. */
  onAdded?: (character: PlayerCharacter) => void;
  onClose: () => void;
}

export function AddCharacterSheet({
  source = 'manual',
  partialSheet,
  art,
  onAdded,
  onClose,
}: AddCharacterSheetProps): ReactNode {
  const { random } = useServices();
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const { emptyCharacter, characterArtOptions } = useGameSystem();
  const [initialArt] = useState(() => art ?? createRandomArt(random, characterArtOptions));
  const { sheet, unreadPaths } = completeSheet(emptyCharacter, partialSheet ?? emptyCharacter);

  async function saveCharacter(draft: CharacterDraft): Promise<void> {
    const character = await runCommand(addCharacter, { campaignId, draft });
    onAdded?.(character);
    onClose();
  }

  return (
    <CharacterFormSheet
      title={partialSheet ? 'Review character' : 'New character'}
      initialDraft={{ sheet, art: initialArt, source }}
      unreadPaths={unreadPaths}
      submitLabel="Add to party"
      onSubmit={saveCharacter}
      onClose={onClose}
    />
  );
}
