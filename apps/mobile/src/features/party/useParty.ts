import { listCharacters, type PlayerCharacter } from '@tableside/core/party';
import { useActiveCampaign, useTopicQuery } from '../../hooks/index.ts';

export function useParty(): PlayerCharacter[] | undefined {
  const campaignId = useActiveCampaign().id;
  return useTopicQuery(['party', campaignId], ({ reader }) => listCharacters(reader, campaignId));
}
