import { createRandomArt } from '@tableside/core/art';
import { addCharacter, type CharacterDraft } from '@tableside/core/party';
import { useState, type ReactNode } from 'react';
import { useActiveCampaign, useAppCore, useGameSystem, useServices } from '../../hooks/index.ts';
import { CharacterFormSheet } from './CharacterFormSheet.tsx';

export function AddCharacterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { random } = useServices();
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const gameSystem = useGameSystem();
  const [initialDraft] = useState<CharacterDraft>(() => ({
    sheet: gameSystem.emptyCharacter,
    art: createRandomArt(random, gameSystem.characterArtOptions),
    source: 'manual',
  }));

  async function saveCharacter(draft: CharacterDraft): Promise<void> {
    await runCommand(addCharacter, { campaignId, draft });
    onClose();
  }

  return (
    <CharacterFormSheet
      title="New character"
      initialDraft={initialDraft}
      submitLabel="Add to party"
      onSubmit={saveCharacter}
      onClose={onClose}
    />
  );
}
