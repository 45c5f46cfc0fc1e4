import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign } from '@tableside/test';
import { renderPairingPage } from '../../apps/receiver/src/pairingPage.ts';
import { startTestReceiver } from '../../apps/receiver/src/testing/testReceiver.ts';
import { fillField, getCenter, pressControl, VIEWPORTS } from '../support/index.ts';
import {
  attachPicture,
  choosePicture,
  LONGEST_ALERT,
  LONGEST_NAME,
  sendMessage,
  submitTypedAddress,
} from '../support/session.ts';
import { defineScenario, TV_VIEWPORT_NAMES } from './capture.ts';

async function openSampleSession({ system, startTable }, options = {}) {
  const table = await startTable({
    seedData: (core) => createSampleCampaign(core, system),
    ...options,
  });
  await pressControl(table.gm, 'Session', 'tab');
  return table;
}

async function selectCharacter(gm, playerName, characterNumber) {
  await pressControl(gm, new RegExp(`^${playerName}`));
  await gm.getByRole('radio').nth(characterNumber).click();
}

async function zoomWithTwoFingers(locator) {
  const { x, y } = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  for (const [type, offsets] of [
    ['touchStart', [-30, 30]],
    ['touchMove', [-50, 50]],
    ['touchEnd', []],
  ]) {
    const touchPoints = offsets.map((offset, id) => ({ x: x + offset, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

defineScenario('sessionEmpty', async ({ system, startTable, capturePage }) => {
  const addresses = [{ interfaceName: 'en0', address: 'table.test' }];
  const { gm, joinPlayer } = await startTable({
    addresses,
    seedData: (core) => createActiveCampaign(core, system),
  });
  await pressControl(gm, 'Session', 'tab');
  for (const segment of ['Messages', 'Alerts', 'X-card', 'Pairing']) {
    await pressControl(gm, segment, 'tab');
    await capturePage(gm, segment.toLowerCase());
  }
  await pressControl(gm, 'Pair a Raspberry Pi');
  await capturePage(gm, 'receiver');
  const { address } = await (await startTestReceiver()).readInvitation();
  await submitTypedAddress(gm, address, '000000');
  await gm.getByText('That is not the code on the TV').waitFor();
  await capturePage(gm, 'receiverRefused');
  await pressControl(gm, 'Close');

  await (await joinPlayer('Player one')).close();
  addresses[0].address = '192.0.2.20';
  await gm.getByText('Your address has changed').waitFor();
  await capturePage(gm, 'addressChanged');
  await pressControl(gm, 'Show the code');
  await joinPlayer('Player one');
  await capturePage(gm, 'reattach');
  await pressControl(gm, 'End session');
  await capturePage(gm, 'end');
  addresses.pop();
  await pressControl(gm, 'End session');
  await gm.getByText('Join a local network or hotspot').waitFor();
  await capturePage(gm, 'noNetwork');
});

defineScenario('messages', async (context) => {
  const { viewport, capturePage } = context;
  const { gm, joinPlayer } = await openSampleSession(context);
  const player = await joinPlayer('Player one', viewport);
  await (await joinPlayer('Player two')).close();
  await selectCharacter(gm, 'Player one', 1);
  await pressControl(gm, 'Save');
  await pressControl(player, 'Message the GM');
  await capturePage(player, 'playerEmpty');

  await pressControl(gm, 'Share an image');
  await choosePicture(gm, 'Choose photo');
  await pressControl(gm, 'Player one', 'switch');
  await capturePage(gm, 'recipients');
  await pressControl(gm, 'Send to 1 player');
  await capturePage(gm, 'shared');
  await pressControl(gm, 'Close');

  await sendMessage(player, 'While the others argue, I pocket the smallest gem.');
  await attachPicture(player);
  await sendMessage(player, 'Is this where we are?');
  await pressControl(gm, 'Messages 2', 'tab');
  await capturePage(gm, 'list');
  await pressControl(gm, /^Player one/);
  await sendMessage(gm, 'Close. The gem is warm to the touch.');
  await capturePage(gm, 'thread');
  await capturePage(player, 'playerThread');
  await pressControl(player, 'Back');
  await pressControl(player, 'Handouts');
  await capturePage(player, 'playerHandouts');
  await pressControl(player, /^Picture/);
  await gm.close();
  await capturePage(player, 'playerOffline');
  await zoomWithTwoFingers(player.getByLabel('Shared picture'));
  await capturePage(player, 'playerZoomed');
});

defineScenario('session', async (context) => {
  const { viewport, capturePage } = context;
  const { gm, joinPlayer } = await openSampleSession(context);
  const player = await joinPlayer('Player one', viewport);
  await joinPlayer('Player two');
  await selectCharacter(gm, 'Player two', 1);
  await pressControl(gm, 'Save');
  await selectCharacter(gm, 'Player one', 2);
  await capturePage(gm, 'device');
  await pressControl(gm, 'Save');
  await pressControl(gm, 'Combat', 'tab');
  await capturePage(player, 'playerLinked');
  do {
    await pressControl(gm, /^Next: /);
    await capturePage(player, 'playerNext');
  } while (await player.getByText('You’re next').isHidden());
  await pressControl(gm, 'Session', 'tab');
  await pressControl(gm, /^Ask for initiative/);
  await capturePage(gm, 'devices');
  await capturePage(player, 'playerInitiative');
  await pressControl(gm, 'Stop asking');

  await pressControl(gm, 'Alerts', 'tab');
  await capturePage(gm, 'alertPresets');
  await gm
    .getByRole('button', { name: /^Edit: / })
    .first()
    .click();
  await capturePage(gm, 'alertPreset');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'New alert');
  await fillField(gm, 'Text', 'Turn back while the water is still.');
  await fillField(gm, 'Speaker', 'A voice from the pool');
  await pressControl(gm, 'Warning', 'radio');
  await pressControl(gm, '30 s', 'radio');
  await capturePage(gm, 'alertComposer');
  await pressControl(gm, 'Push');
  await capturePage(gm, 'alertPushed');

  await pressControl(gm, 'Take a break');
  await capturePage(gm, 'breakStart');
  await pressControl(gm, 'Start break');
  await pressControl(player, 'Ready', 'radio');
  await capturePage(gm, 'breakRunning');
  await pressControl(player, 'X-card');
  await capturePage(player, 'playerBreak');
  await pressControl(gm, 'Acknowledge');
  await pressControl(gm, 'End break');
  await capturePage(gm, 'breakOver');
  await pressControl(gm, 'Play on');
  await pressControl(gm, 'X-card', 'tab');
  await pressControl(gm, 'Show sender');
  await pressControl(player, 'X-card');
  await capturePage(gm, 'xCard');
});

defineScenario('privateHandout', async (context) => {
  const { viewport, capturePage } = context;
  const { gm, joinPlayer } = await openSampleSession(context);
  const player = await joinPlayer(LONGEST_NAME, viewport);
  await capturePage(gm, 'longName');
  await pressControl(gm, 'Campaign', 'tab');
  await pressControl(gm, 'NPCs', 'tab');
  await pressControl(gm, /^(Abbess Ysolde|Captain Marrow)/);
  await capturePage(gm, 'button');
  await pressControl(gm, 'Send to chosen players');
  await pressControl(gm, LONGEST_NAME, 'switch');
  await capturePage(gm, 'recipients');
  await pressControl(gm, 'Send to 1 player');
  await capturePage(player, 'playerUnread');
  await pressControl(player, '1 new message');
  await sendMessage(player, LONGEST_ALERT.text);
  await capturePage(player, 'playerThread');

  await pressControl(gm, 'Close');
  await pressControl(gm, 'Session', 'tab');
  await pressControl(gm, 'Messages 1', 'tab');
  await capturePage(gm, 'longThreadRow');
  for (const name of ['Back', 'Menu', 'Leave table']) await pressControl(player, name);
  await pressControl(gm, /Left just now/);
  await capturePage(gm, 'formerThread');
});

defineScenario(
  'sessionDisplay',
  async (context) => {
    const { viewport, capturePage } = context;
    const { gm, joinDisplay, joinPlayer } = await openSampleSession(context, {
      viewport: VIEWPORTS.phone,
    });
    const display = await joinDisplay(viewport);
    await joinPlayer('Player one');
    await pressControl(gm, 'Alerts', 'tab');
    for (const [index, level] of ['info', 'warning', 'danger'].entries()) {
      await gm
        .getByRole('button', { name: /^Push: / })
        .nth(index)
        .click();
      await capturePage(display, level);
    }
    await pressControl(gm, 'New alert');
    await fillField(gm, 'Text', LONGEST_ALERT.text);
    await fillField(gm, 'Speaker', LONGEST_ALERT.speaker);
    await pressControl(gm, 'Push');
    await capturePage(display, 'longAlert');
    for (const name of ['Dismiss alert', 'Take a break', 'Start break'])
      await pressControl(gm, name);
    await capturePage(display, 'break');
    await pressControl(display, 'Display menu');
    await capturePage(display, 'menu');
    await display.goto((await startTestReceiver()).getShownUrl());
    await capturePage(display, 'receiver');
    await display.route('**/*', (route) =>
      route.fulfill({ contentType: 'text/html; charset=utf-8', body: renderPairingPage(null) }),
    );
    await display.reload();
    await capturePage(display, 'receiverOffline');
  },
  TV_VIEWPORT_NAMES,
);
