import { setLiveScene } from '@tableside/core/canvas';
import { updateSettings } from '@tableside/core/settings';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { pressControl, VIEWPORTS } from '../support/index.ts';
import { defineScenario, TV_VIEWPORT_NAMES } from './capture.ts';

defineScenario('pairing', async ({ system, viewport, startTable, capturePage }) => {
  const table = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await table.joinDisplay(VIEWPORTS.tv720);
  const player = await table.joinPlayer('Player one', viewport);
  await (await table.joinPlayer('Player two')).close();
  await pressControl(table.gm, 'Session', 'tab');
  await capturePage(table.gm, 'devices');
  await pressControl(table.gm, 'Change address');
  await capturePage(table.gm, 'address');
  await capturePage(player, 'playerView');
  await pressControl(player, 'Menu');
  await capturePage(player, 'playerMenu');
  await pressControl(player, 'Leave table');
  await capturePage(player, 'browserJoin');
});

defineScenario('playerMode', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    seedData: (core) => core.runCommand(updateSettings, { role: 'player', defaultSystem: system }),
  });
  await gm.getByText('The camera is off').waitFor();
  await capturePage(gm, 'cameraRefused');
  await pressControl(gm, 'Type the address');
  await pressControl(gm, 'Continue');
  await capturePage(gm, 'typedAddress');
});

defineScenario(
  'display',
  async ({ system, viewport, startTable, capturePage }) => {
    const table = await startTable({
      viewport: VIEWPORTS.phone,
      async seedData(core) {
        const campaign = await createSampleCampaign(core, system);
        await core.runCommand(setLiveScene, { campaignId: campaign.id, sceneId: null });
      },
    });
    const { gm } = table;
    const display = await table.joinDisplay(viewport);
    await capturePage(display, 'combat');
    await pressControl(gm, 'Canvas', 'tab');
    await pressControl(gm, 'Live', 'switch');
    await capturePage(display, 'scene');
    await pressControl(gm, 'Live', 'switch');
    await pressControl(gm, 'Combat', 'tab');
    await pressControl(gm, 'Fight options');
    await pressControl(gm, 'Hide');
    await capturePage(display, 'idle');
    await gm.close();
    await capturePage(display, 'reconnecting');
  },
  TV_VIEWPORT_NAMES,
);
