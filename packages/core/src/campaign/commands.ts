import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import { createId } from '../random/index.ts';
import { campaignDraftSchema, type Campaign, type CampaignDraft } from './campaign.ts';
import { campaignTable } from './tables.ts';

export const createCampaign = defineCommand({
  topics: ['campaigns'],
  async execute({ transaction, now, random }, draft: CampaignDraft): Promise<Campaign> {
    const campaign = {
      ...campaignDraftSchema.parse(draft),
      id: createId(random),
      createdAt: now,
      lastPlayedAt: null,
    };
    await transaction.insert(campaignTable).values(campaign);
    return campaign;
  },
});

/** `system` is immutable, because the campaign's characters and combatants are specific to it. */
export const updateCampaign = defineCommand({
  topics: ['campaigns', 'settings'],
  async execute({ transaction }, input: Pick<Campaign, 'id' | 'name' | 'cover'>): Promise<void> {
    await transaction
      .update(campaignTable)
      .set(campaignDraftSchema.omit({ system: true }).parse(input))
      .where(eq(campaignTable.id, input.id));
  },
});

export const markCampaignPlayed = defineCommand({
  topics: ['campaigns'],
  isAllowedWhenLocked: true,
  async execute({ transaction, now }, campaignId: string): Promise<void> {
    await transaction
      .update(campaignTable)
      .set({ lastPlayedAt: now })
      .where(eq(campaignTable.id, campaignId));
  },
});

export const deleteCampaign = defineCommand({
  topics: ['campaigns', 'settings'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, campaignId: string): Promise<void> {
    await transaction.delete(campaignTable).where(eq(campaignTable.id, campaignId));
  },
});
