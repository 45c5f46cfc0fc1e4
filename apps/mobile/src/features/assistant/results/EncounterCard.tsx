import type { ResultOfKind } from '@tableside/core/backendApi';
import { saveEncounter, type EncounterEntry } from '@tableside/core/encounters';
import { Portrait } from '@tableside/ui/art';
import { Card, commonStyles, Row, Text } from '@tableside/ui/primitives';
import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { useActiveCampaign, useCommand, useGameSystem } from '../../../hooks/index.ts';
import { useMonster } from '../../bestiary/useMonster.ts';
import { GuardedButton } from '../../campaigns/records/GuardedButton.tsx';
import { useEncounters } from '../../encounters/useEncounters.ts';
import { SavedLabel } from './ResultActions.tsx';

function EntryRow({ monsterId, count }: EncounterEntry): ReactNode {
  const monster = useMonster(monsterId);
  const { formatChallenge } = useGameSystem();
  if (!monster) return null;

  return (
    <Row gap={10}>
      <Portrait art={monster.art} size={40} />
      <Text variant="label" style={commonStyles.fill}>{`${count} × ${monster.name}`}</Text>
      <Text variant="controlSmall" color="accent">
        {formatChallenge(monster.challenge)}
      </Text>
    </Row>
  );
}

interface EncounterCardProps {
  /** The id that the encounter has once it is saved. */
  encounterId: string;
  result: ResultOfKind<'encounter'>;
}

export function EncounterCard({ encounterId, result }: EncounterCardProps): ReactNode {
  const { name, description, entries } = result;
  const campaignId = useActiveCampaign().id;
  const isSaved = useEncounters()?.some(({ id }) => id === encounterId);
  const runSave = useCommand(saveEncounter);

  return (
    <Card>
      <Row>
        <Text variant="heading" style={commonStyles.fill}>
          {name}
        </Text>
      </Row>
      <Text selectable color="textMuted">
        {description}
      </Text>
      {entries.map((entry) => (
        <EntryRow key={entry.monsterId} {...entry} />
      ))}
      <Row wraps>
        {isSaved ? (
          <SavedLabel text="In your Encounters" />
        ) : (
          <GuardedButton
            label="Save encounter"
            icon={Save}
            onPress={() => runSave({ campaignId, encounterId, draft: { name, entries } })}
          />
        )}
      </Row>
    </Card>
  );
}
