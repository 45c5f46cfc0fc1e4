import { pushAlert } from '@tableside/core/alerts';
import { startBreak } from '@tableside/core/breaks';
import { setLiveScene } from '@tableside/core/canvas';
import { updateSettings } from '@tableside/core/settings';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { openTestCore, startTestHost } from '@tableside/test';
import { fillField, pressControl, VIEWPORTS } from '../support/index.ts';
import { LONGEST_ALERT, LONGEST_NAME, submitTypedAddress } from '../support/session.ts';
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
  await player.goto(new URL(player.url()).origin);
  await pressControl(player, 'Continue');
  await capturePage(player, 'browserCode');
});

defineScenario('playerMode', async ({ system, startTable, capturePage }) => {
  const hostCore = await openTestCore();
  await createSampleCampaign(hostCore, system);
  const { address, sessionCode } = await startTestHost(hostCore);
  const { gm: player, getAppUrl } = await startTable({
    seedData: (core) => core.runCommand(updateSettings, { role: 'player', defaultSystem: system }),
  });
  await player.getByText('The camera is off').waitFor();
  await capturePage(player, 'cameraRefused');
  await pressControl(player, 'Type the address');
  await pressControl(player, 'Continue');
  await capturePage(player, 'typedAddress');
  await pressControl(player, 'Close');
  await submitTypedAddress(player, address, sessionCode);
  await capturePage(player, 'profile');
  await pressControl(player, /^I’m a player/);
  await fillField(player, 'Your name', LONGEST_NAME);
  await capturePage(player, 'name');
  await pressControl(player, 'Join table');

  await hostCore.runCommand(pushAlert, LONGEST_ALERT);
  await player.getByText(LONGEST_ALERT.text).waitFor();
  await capturePage(player, 'longAlert');
  await hostCore.runCommand(startBreak, 180);
  await pressControl(player, 'Message the GM');
  await pressControl(player, 'X-card');
  await capturePage(player, 'chatNotices');
  await pressControl(player, 'Back');
  await hostCore.host.setBlanked(true);
  await player.getByLabel('Blank display').waitFor();
  await hostCore.host.stop();
  await capturePage(player, 'blankOffline');
  await pressControl(player, 'Menu');
  await capturePage(player, 'menu');
  await pressControl(player, 'Scan the code again');
  await capturePage(player, 'rescan');
  await player.goto('about:blank');
  await player.goto(getAppUrl());
  await player.getByText('Finding the table').waitFor();
  await capturePage(player, 'connecting');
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
    const display = await table.openDevice(viewport);
    await display.goto(await table.getInvitationUrl());
    await display.getByText('Join the table').waitFor();
    await capturePage(display, 'join');
    await pressControl(display, /^This is the table display/);
    await display.getByLabel('Display menu').waitFor();
    await capturePage(display, 'combat');
    await pressControl(gm, 'Canvas', 'tab');
    await pressControl(gm, 'Live', 'switch');
    await capturePage(display, 'scene');
    await pressControl(gm, 'Live', 'switch');
    await pressControl(gm, 'Combat', 'tab');
    await pressControl(gm, 'Fight options');
    await pressControl(gm, 'Hide');
    await capturePage(display, 'idle');
    await display.reload();
    await display.getByText('Press any key').waitFor();
    await capturePage(display, 'keepAwake');
    await gm.close();
    await capturePage(display, 'reconnecting');
  },
  TV_VIEWPORT_NAMES,
);
