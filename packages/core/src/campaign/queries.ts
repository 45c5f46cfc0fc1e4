import { desc, eq, sql } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import type { Campaign } from './campaign.ts';
import { campaignTable } from './tables.ts';

/** Lists the campaigns, starting with the one most recently played or created. */
export function listCampaigns(reader: Reader): Promise<Campaign[]> {
  return reader
    .select()
    .from(campaignTable)
    .orderBy(desc(sql`coalesce(${campaignTable.lastPlayedAt}, ${campaignTable.createdAt})`));
}

export async function getCampaign(reader: Reader, campaignId: string): Promise<Campaign> {
  const [campaign] = await reader
    .select()
    .from(campaignTable)
    .where(eq(campaignTable.id, campaignId));
  if (campaign === undefined) throw new RangeError(`campaignId ${campaignId} does not exist`);
  return campaign;
}
