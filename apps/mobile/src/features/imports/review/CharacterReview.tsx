import { createRandomArt } from '@tableside/core/art';
import {
  createNewCharacter,
  createUpdatedCharacter,
  findExistingCharacter,
  suggestCharacterArt,
  summarizeCharacter,
  type CharacterSheetDraft,
} from '@tableside/core/imports';
import {
  addCharacter,
  listCharacters,
  updateCharacter,
  type CharacterDraft,
} from '@tableside/core/party';
import { useState, type ReactNode } from 'react';
import { useActiveCampaign, useAppCore, useGameSystem, useServices } from '../../../hooks/index.ts';
import { CharacterFormSheet } from '../../party/CharacterFormSheet.tsx';
import { useFightingCharacters } from '../../party/useFightingCharacters.ts';
import { DuplicateSheet, type DuplicateChoice } from './DuplicateSheet.tsx';
import type { ReviewProps } from './reviewProps.ts';
import { useExistingRecord } from './useExistingRecord.ts';

export function CharacterReview({
  draft,
  onFinish,
  onCancel,
}: ReviewProps & { draft: CharacterSheetDraft }): ReactNode {
  const { random } = useServices();
  const { runCommand } = useAppCore();
  const { characterArtOptions } = useGameSystem();
  const campaignId = useActiveCampaign().id;
  const fightingCharacters = useFightingCharacters();
  const [randomArt] = useState(() => createRandomArt(random, characterArtOptions));
  const [choice, setChoice] = useState<DuplicateChoice | null>(null);
  const existing = useExistingRecord(async ({ reader }) =>
    findExistingCharacter(await listCharacters(reader, campaignId), draft),
  );
  if (existing === undefined) return null;

  if (existing && choice === null) {
    return (
      <DuplicateSheet
        name={existing.sheet.name}
        subtitle="Already in the party"
        art={existing.art}
        storedStatistics={summarizeCharacter(existing.sheet).statistics}
        importedStatistics={summarizeCharacter(draft).statistics}
        updateHint="Keeps portrait, wounds and loot"
        onChoose={setChoice}
        onFinish={onFinish}
        onCancel={onCancel}
      />
    );
  }

  const target = choice === 'update' ? existing : null;
  const { values, unreadPaths } = target
    ? createUpdatedCharacter(target, draft)
    : createNewCharacter(draft, suggestCharacterArt(draft, randomArt));

  async function saveCharacter(reviewedValues: CharacterDraft): Promise<void> {
    if (target)
      await runCommand(updateCharacter, { characterId: target.id, draft: reviewedValues });
    else await runCommand(addCharacter, { campaignId, draft: reviewedValues });
    onFinish(target ? 'updated' : 'added', reviewedValues.sheet.name);
  }

  return (
    <CharacterFormSheet
      title="Review character"
      initialDraft={values}
      unreadPaths={unreadPaths}
      keepsUnreadValues={target !== null}
      isFighting={target !== null && fightingCharacters.has(target.id)}
      submitLabel={target ? 'Update character' : 'Add to party'}
      onSubmit={saveCharacter}
      onClose={onCancel}
    />
  );
}
