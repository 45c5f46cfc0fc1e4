import { listCampaigns, type Campaign } from '@tableside/core/campaign';
import { useTopicQuery } from '../../hooks/index.ts';

export function useCampaigns(): Campaign[] | undefined {
  return useTopicQuery(['campaigns'], ({ reader }) => listCampaigns(reader));
}
