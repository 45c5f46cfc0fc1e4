import { listEncounters, type Encounter } from '@tableside/core/encounters';
import { useActiveCampaign, useTopicQuery } from '../../hooks/index.ts';

export function useEncounters(): Encounter[] | undefined {
  const campaignId = useActiveCampaign().id;
  return useTopicQuery(['encounters', campaignId], ({ reader }) =>
    listEncounters(reader, campaignId),
  );
}
