import { createRandomArt } from '@tableside/core/art';
import { addCharacter, deleteCharacter } from '@tableside/core/party';
import { createDieRoller } from '@tableside/core/random';
import { generatePirate, type Generator } from '@tableside/core/toolkit';
import { useToast } from '@tableside/ui/layout';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useActiveCampaign, useCommand, useGameSystem, useServices } from '../../hooks/index.ts';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { useGenerator } from '../toolkit/packHooks.ts';

/** Renders nothing if the game system has no character generator. */
export function GenerateCharacterButton(): ReactNode {
  const characterGenerator = useGenerator('character');
  const { random } = useServices();
  const campaignId = useActiveCampaign().id;
  const { characterArtOptions } = useGameSystem();
  const runAdd = useCommand(addCharacter);
  const runDelete = useCommand(deleteCharacter);
  const showToast = useToast();
  if (!characterGenerator) return null;

  function addGeneratedCharacter(generator: Generator): void {
    const sheet = generatePirate(generator, createDieRoller(random));
    const art = createRandomArt(random, characterArtOptions);
    runAdd({ campaignId, draft: { sheet, art, source: 'manual' } }, ({ id }) =>
      showToast({
        message: `${sheet.name} joined the crew`,
        action: { label: 'Undo', onPress: () => runDelete(id) },
      }),
    );
  }

  return (
    <GuardedButton
      label="Roll a pirate"
      icon={Dices}
      onPress={() => addGeneratedCharacter(characterGenerator)}
    />
  );
}
