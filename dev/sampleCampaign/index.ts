import type { AppCore } from '@tableside/core/appCore';
import { createCampaign, type Campaign } from '@tableside/core/campaign';
import { getGameSystem, type GameSystemId } from '@tableside/core/gameSystems';
import { updateSettings } from '@tableside/core/settings';
import { addSampleAlerts } from './sampleAlerts.ts';
import { addSampleExchange } from './sampleAssistant.ts';
import { addSampleCombat } from './sampleCombat.ts';
import { addSampleMonster } from './sampleMonster.ts';
import { addSampleJournal } from './sampleJournal.ts';
import { addSampleParty } from './sampleParty.ts';
import { addSampleLoot, addSampleNpcs } from './sampleRecords.ts';
import { addSampleScene } from './sampleScene.ts';
import { addSampleTable } from './sampleTable.ts';

const CAMPAIGN_NAMES: Record<GameSystemId, string> = {
  dnd5e: 'The Sunken Crown',
  pirateborg: 'The Drowned Bell',
};

/** Creates a campaign in mid-session through the app's own commands, and selects it. */
export async function createSampleCampaign(core: AppCore, system: GameSystemId): Promise<Campaign> {
  const campaign = await core.runCommand(createCampaign, {
    name: CAMPAIGN_NAMES[system],
    system,
    cover: getGameSystem(system).emblem,
  });
  const party = await addSampleParty(core, campaign);
  await core.runCommand(addSampleJournal, campaign);
  await addSampleNpcs(core, campaign);
  await addSampleLoot(core, campaign, party);
  await addSampleCombat(core, campaign, party);
  await addSampleMonster(core, system);
  await addSampleScene(core, campaign);
  await addSampleTable(core, campaign);
  await addSampleAlerts(core, system);
  await addSampleExchange(core, campaign);
  await core.runCommand(updateSettings, { role: 'gm', activeCampaignId: campaign.id });
  return campaign;
}
