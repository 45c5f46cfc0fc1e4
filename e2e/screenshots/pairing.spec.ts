import { pushAlert } from '@tableside/core/alerts';
import { startBreak } from '@tableside/core/breaks';
import { systemClock } from '@tableside/core/services';
import { updateSettings } from '@tableside/core/settings';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { joinTestClient, openTestCore, startFaultProxy, startTestHost } from '@tableside/test';
import { fillField, pressControl, VIEWPORTS } from '../support/index.ts';
import { LONGEST_ALERT, LONGEST_NAME, submitTypedAddress } from '../support/session.ts';
import { defineScenario } from './capture.ts';

defineScenario('pairing', async ({ system, viewport, startTable, capturePage }) => {
  const table = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await table.joinDisplay(VIEWPORTS.tv720);
  const player = await table.joinPlayer('Player one', viewport);
  await (await table.joinPlayer('Player two')).close();
  await pressControl(table.gm, 'Session', 'tab');
  await capturePage(table.gm, 'devices');
  await pressControl(table.gm, 'Change address');
  await capturePage(table.gm, 'address');
  await pressControl(table.gm, 'Type an address');
  await pressControl(table.gm, 'Save');
  await capturePage(table.gm, 'addressTyped');
  await pressControl(table.gm, 'Close');
  await pressControl(table.gm, /^Player two/);
  await pressControl(table.gm, 'Remove');
  await capturePage(table.gm, 'remove');
  await pressControl(table.gm, 'Remove device');

  await capturePage(player, 'playerView');
  await pressControl(player, 'Handouts');
  await capturePage(player, 'playerNoHandouts');
  await pressControl(player, 'Back');
  await pressControl(player, 'Menu');
  await capturePage(player, 'playerMenu');
  await pressControl(player, 'Leave table');
  await capturePage(player, 'browserJoin');
  await player.goto(new URL(player.url()).origin);
  await pressControl(player, 'Continue');
  await capturePage(player, 'browserCode');
  await fillField(player, 'Code', '000000');
  await pressControl(player, 'Continue');
  await capturePage(player, 'browserProfile');
  await pressControl(player, /^I’m a player/);
  await fillField(player, 'Your name', 'Player one');
  await pressControl(player, 'Join table');
  await player.getByRole('alert').waitFor();
  await capturePage(player, 'browserWrongCode');

  const tableAddress = await table.getAddress();
  for (const displayName of [LONGEST_NAME, ...Array(9).fill('Guest')]) {
    await joinTestClient(tableAddress, { kind: 'player', displayName }, systemClock);
  }
  await pressControl(table.gm, 'Blank', 'switch');
  await capturePage(table.gm, 'manyDevices');
  for (const name of ['Take a break', 'Start break']) await pressControl(table.gm, name);
  await table.gm.getByText('No answer').first().waitFor();
  await capturePage(table.gm, 'manyOnBreak');
  await pressControl(table.gm, 'End break');
  await capturePage(table.gm, 'manyUnanswered');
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
  const stalledProxy = await startFaultProxy(address.port);
  stalledProxy.setStalled(true);
  await submitTypedAddress(player, { ...address, port: stalledProxy.port }, sessionCode);
  await capturePage(player, 'profile');
  await pressControl(player, /^This is the table display/);
  await capturePage(player, 'joining');
  stalledProxy.setOnline(false);
  await player.getByText('Can’t reach the GM’s device').waitFor();
  await capturePage(player, 'unreachable');

  await submitTypedAddress(player, address, sessionCode);
  await pressControl(player, /^This is the table display/);
  await player.getByLabel('Scene').waitFor();
  await capturePage(player, 'display');
  await pressControl(player, 'Display menu');
  await capturePage(player, 'displayMenu');
  await pressControl(player, 'Leave table');

  await submitTypedAddress(player, address, sessionCode);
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
