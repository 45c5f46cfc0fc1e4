import type { AppCore } from '@tableside/core/appCore';
import type { Campaign } from '@tableside/core/campaign';
import { parseTableText, saveCustomTable } from '@tableside/core/toolkit';

const TABLE_TEXT = `
  1-2 Weed, driftwood and one good boot
  3-4 A sealed jar holding 2d6 old coins
  5 A bell clapper as long as an arm
  6-7 Footprints that lead out of the water
  8 Someone who is not quite drowned`;

export async function addSampleTable(core: AppCore, campaign: Campaign): Promise<void> {
  await core.runCommand(saveCustomTable, {
    campaignId: campaign.id,
    name: 'What the tide brings',
    content: parseTableText(TABLE_TEXT).table,
  });
}
