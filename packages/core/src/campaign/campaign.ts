import { z } from 'zod';
import { artSchema } from '../art/index.ts';
import { GAME_SYSTEM_IDS } from '../gameSystems/index.ts';
import { nameSchema } from '../validation/index.ts';

export const campaignDraftSchema = z.object({
  name: nameSchema,
  system: z.enum(GAME_SYSTEM_IDS),
  cover: artSchema,
});
export type CampaignDraft = z.infer<typeof campaignDraftSchema>;

export interface Campaign extends CampaignDraft {
  id: string;
  createdAt: number;
  lastPlayedAt: number | null;
}
