import { getCampaign, type Campaign } from '../campaign/index.ts';
import type { Reader } from '../database/index.ts';
import type { GameSystemId } from '../gameSystems/index.ts';
import { getSettings, type Settings } from './settings.ts';

/** The settings with the campaign and the game system that they select. */
export interface Workspace {
  settings: Settings;
  campaign: Campaign | null;
  system: GameSystemId;
}

export async function getWorkspace(reader: Reader): Promise<Workspace> {
  const settings = await getSettings(reader);
  const { activeCampaignId, defaultSystem } = settings;
  const campaign = activeCampaignId === null ? null : await getCampaign(reader, activeCampaignId);
  return { settings, campaign, system: campaign?.system ?? defaultSystem };
}
