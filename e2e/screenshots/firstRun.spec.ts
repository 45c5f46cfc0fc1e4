import { getGameSystem } from '@tableside/core/gameSystems';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { fillField, pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

defineScenario('firstRun', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ addresses: [] });
  await pressControl(gm, getGameSystem(system).name, 'radio');
  await capturePage(gm, 'welcome');
  await pressControl(gm, 'I’m the game master');
  await capturePage(gm, 'noCampaigns');
  await pressControl(gm, 'New campaign');
  await pressControl(gm, 'Create campaign');
  await capturePage(gm, 'campaignFormError');
  await fillField(gm, 'Name', 'The Extraordinarily Long Voyage of the Unsinkable Second Sun');
  await pressControl(gm, 'Close');
  await capturePage(gm, 'discardConfirmation');
  await pressControl(gm, 'Keep editing');
  await pressControl(gm, 'Create campaign');
  for (const tabName of ['Canvas', 'Combat', 'Toolkit', 'Session', 'Campaign']) {
    await pressControl(gm, tabName, 'tab');
    await capturePage(gm, `empty${tabName}`);
  }
  await pressControl(gm, 'All campaigns');
  await capturePage(gm, 'longName');
  await pressControl(gm, /^Options for/);
  await pressControl(gm, 'Edit name and cover');
  await capturePage(gm, 'editCampaign');
  await pressControl(gm, 'Save');
  await capturePage(gm, 'editConfirmation');
});

defineScenario('campaigns', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    trialDay: 8,
    async seedData(core) {
      await createSampleCampaign(core, system === 'dnd5e' ? 'pirateborg' : 'dnd5e');
      await createSampleCampaign(core, system);
    },
  });
  await pressControl(gm, 'All campaigns');
  await capturePage(gm, 'list');
  await pressControl(gm, 'Options for The Sunken Crown');
  await capturePage(gm, 'menu');
  await pressControl(gm, 'Delete campaign');
  await capturePage(gm, 'deleteConfirmation');
  await pressControl(gm, 'Cancel');
  await pressControl(gm, 'New campaign');
  await capturePage(gm, 'locked');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Settings');
  await capturePage(gm, 'settings');
  await pressControl(gm, /^Switch to Player Mode/);
  await capturePage(gm, 'switchRole');
});
