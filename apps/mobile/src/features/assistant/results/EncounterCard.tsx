import type { ResultOfKind } from '@tableside/core/backendApi';
import { encounterDraftSchema, rateEncounter, saveEncounter } from '@tableside/core/encounters';
import { Portrait } from '@tableside/ui/art';
import {
  Card,
  commonStyles,
  LoadingState,
  MAX_HEADER_FONT_SCALE,
  Row,
  Text,
} from '@tableside/ui/primitives';
import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { useActiveCampaign, useCommand, useGameSystem } from '../../../hooks/index.ts';
import { GuardedButton } from '../../campaigns/records/GuardedButton.tsx';
import { DifficultyBadge } from '../../encounters/difficulty/DifficultyBadge.tsx';
import { RunEncounterButton } from '../../encounters/RunEncounterButton.tsx';
import { useEncounters } from '../../encounters/useEncounters.ts';
import { useRoster } from '../../encounters/useRoster.ts';
import { SavedLabel } from './ResultActions.tsx';

interface EncounterCardProps {
  /** The id that the encounter has once it is saved. */
  encounterId: string;
  result: ResultOfKind<'encounter'>;
}

export function EncounterCard({ encounterId, result }: EncounterCardProps): ReactNode {
  const campaignId = useActiveCampaign().id;
  const { formatChallenge } = useGameSystem();
  const draft = encounterDraftSchema.parse(result);
  const roster = useRoster(draft);
  const isSaved = useEncounters()?.some(({ id }) => id === encounterId);
  const runSave = useCommand(saveEncounter);
  if (roster === undefined) return <LoadingState />;

  const rating = rateEncounter(roster);
  return (
    <Card>
      <Row wraps>
        <Text variant="heading" style={[commonStyles.grow, commonStyles.shrink]}>
          {result.name}
        </Text>
        {rating && <DifficultyBadge difficulty={rating.difficulty} />}
      </Row>
      <Text selectable color="textMuted">
        {result.description}
      </Text>
      {roster.groups.map(({ id, art, count, statblock }) => (
        <Row key={id} gap={10}>
          <Portrait art={art} size={40} />
          <Text variant="label" style={commonStyles.fill}>{`${count} × ${statblock.name}`}</Text>
          <Text variant="controlSmall" color="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {formatChallenge(statblock.challenge)}
          </Text>
        </Row>
      ))}
      <Row wraps>
        {isSaved ? (
          <SavedLabel text="In your Encounters" />
        ) : (
          <GuardedButton
            label="Save encounter"
            icon={Save}
            onPress={() => runSave({ campaignId, encounterId, draft })}
          />
        )}
        <RunEncounterButton draft={draft} roster={roster} style={commonStyles.grow} />
      </Row>
    </Card>
  );
}
