import { endCombat } from '@tableside/core/combat';
import type { CharacterSheet, Rest } from '@tableside/core/gameSystems';
import { listCharacters, type PlayerCharacter } from '@tableside/core/party';
import { Confirmation } from '@tableside/ui/layout';
import Campfire from 'lucide-react-native/icons/flame-kindling';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import {
  useActiveCampaign,
  useAppCore,
  useErrorHandler,
  useGameSystem,
} from '../../hooks/index.ts';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { RestSheet } from './RestSheet.tsx';
import { useFightingCharacters } from './useFightingCharacters.ts';

const REST_ICONS = { short: Campfire, long: Moon };

export function RestButtons(): ReactNode {
  const { reader, runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const { rests } = useGameSystem().party;
  const isFighting = useFightingCharacters().size > 0;
  const handleError = useErrorHandler();
  const [unconfirmedRest, setUnconfirmedRest] = useState<Rest<CharacterSheet> | null>(null);
  const [openRest, setOpenRest] = useState<{
    rest: Rest<CharacterSheet>;
    party: PlayerCharacter[];
  } | null>(null);

  async function startRest(rest: Rest<CharacterSheet>): Promise<void> {
    setUnconfirmedRest(null);
    // A fight that ended after the rest would overwrite the healed HP.
    if (isFighting) await runCommand(endCombat, { campaignId });
    setOpenRest({ rest, party: await listCharacters(reader, campaignId) });
  }

  function requestRest(rest: Rest<CharacterSheet>): void {
    if (isFighting) setUnconfirmedRest(rest);
    else startRest(rest).catch(handleError);
  }

  return (
    <>
      {rests.map((rest) => (
        <GuardedButton
          key={rest.name}
          isCompact
          label={rest.name}
          icon={REST_ICONS[rest.duration]}
          onPress={() => requestRest(rest)}
        />
      ))}
      {unconfirmedRest && (
        <Confirmation
          title="End the fight first?"
          message="The party is still in combat. Ending the fight carries their HP and conditions into the rest."
          confirmLabel="End and rest"
          onConfirm={() => void startRest(unconfirmedRest).catch(handleError)}
          onCancel={() => setUnconfirmedRest(null)}
        />
      )}
      {openRest && <RestSheet {...openRest} onClose={() => setOpenRest(null)} />}
    </>
  );
}
