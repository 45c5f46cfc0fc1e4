import { showHandout } from '@tableside/core/handouts';
import { endTableSession } from '@tableside/core/sessionHost';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign, LOOPBACK_HOST, runCleanups, startFaultProxy } from '@tableside/test';
import { startTestReceiver } from '../../apps/receiver/src/testing/testReceiver.ts';
import { hostTable } from '../support/hostedTable.ts';
import {
  dragThroughCanvasCenter,
  expect,
  fillField,
  joinAsDisplay,
  joinAsPlayer,
  pressControl,
  test,
  VIEWPORTS,
} from '../support/index.ts';
import {
  attachPicture,
  choosePicture,
  sendMessage,
  submitTypedAddress,
} from '../support/session.ts';

const MARKUP = '<img src=x onerror=alert(1)><b>hi</b>';

test.afterEach(runCleanups);

async function openSessionTab(startTable, seedData = createActiveCampaign) {
  // A receiver connects to this address from Node, where table.test is not mapped to loopback.
  const addresses = [{ interfaceName: 'en0', address: LOOPBACK_HOST }];
  const table = await startTable({ seedData, addresses });
  await pressControl(table.gm, 'Session', 'tab');
  return table;
}

async function waitForInvitation(gm) {
  await pressControl(gm, 'Session', 'tab');
  await gm.getByText('Scan to join').waitFor();
}

async function composeWarning(gm, text, timerLabel) {
  await pressControl(gm, 'Alerts', 'tab');
  await pressControl(gm, 'New alert');
  await fillField(gm, 'Text', text);
  await pressControl(gm, 'Warning', 'radio');
  await pressControl(gm, timerLabel, 'radio');
}

async function pushWarning(gm, text) {
  await composeWarning(gm, text, 'Until dismissed');
  await pressControl(gm, 'Push');
}

async function startOneMinuteBreak(gm) {
  await pressControl(gm, 'Take a break');
  await pressControl(gm, '1 min', 'radio');
  await pressControl(gm, 'Start break');
}

test('acceptance 7: only the GM sees the banner of an X-card from Player Mode', async ({
  startTable,
}) => {
  const table = await openSessionTab(startTable);
  const otherPages = [await table.joinDisplay(), await table.joinPlayer('Player two')];
  const playerApp = (await startTable()).gm;
  const { address, sessionCode } = await table.getAddress();
  await pressControl(playerApp, 'I’m a player');
  await submitTypedAddress(playerApp, address, sessionCode);
  await pressControl(playerApp, /I’m a player/);
  await fillField(playerApp, 'Your name', 'Player one');
  await pressControl(playerApp, 'Join table');

  await pressControl(playerApp, 'X-card');

  await expect(table.gm.getByText('The X-card was raised')).toBeVisible();
  for (const page of otherPages) await expect(page.getByRole('status')).toHaveCount(0);
});

test('acceptance 8: the player who did not answer a 60 s break is listed at 60 s', async ({
  startTable,
}) => {
  const { gm, joinPlayer } = await openSessionTab(startTable);
  // The installed clock cannot cancel a heartbeat timer that was started before it.
  await gm.clock.install();
  const player = await joinPlayer('Player one');
  await joinPlayer('Player two');
  await startOneMinuteBreak(gm);
  await pressControl(player, 'Ready', 'radio');
  await gm.getByText('1 of 2 ready').waitFor();

  await gm.clock.fastForward(60_000);

  await expect(gm.getByText('No answer: Player two')).toBeVisible();
});

test('acceptance 9: a warning with a 5 s timer is on the display until it runs out', async ({
  startTable,
}) => {
  const { gm, joinDisplay } = await openSessionTab(startTable);
  const display = await joinDisplay();
  await composeWarning(gm, 'Turn back.', '5 s');

  // The page itself watches for the alert, which a slow test process could otherwise miss.
  await Promise.all([
    display.waitForFunction(
      () => document.querySelector('[role=alert]')?.textContent === 'Turn back.',
    ),
    pressControl(gm, 'Push'),
  ]);

  await expect(display.getByRole('alert')).toBeHidden();
});

test('an unsent message survives a reload of the page', async ({ startTable }) => {
  const table = await openSessionTab(startTable);
  const url = new URL(await table.getInvitationUrl());
  const proxy = await startFaultProxy(Number(url.port));
  url.port = String(proxy.port);
  const player = await joinAsPlayer(
    await table.openDevice(VIEWPORTS.phone),
    url.href,
    'Player one',
  );
  await pressControl(player, 'Message the GM');
  proxy.setOnline(false);
  await sendMessage(player, 'I pocket the gem.');
  await player.goto('about:blank');

  proxy.setOnline(true);
  await player.goto(url.href);

  await pressControl(table.gm, 'Messages 1', 'tab');
  await expect(table.gm.getByText('I pocket the gem.')).toBeVisible();
});

test('a tab with a revoked token does not sign out a tab that has joined since', async ({
  startTable,
}) => {
  const table = await openSessionTab(startTable);
  const player = await table.joinPlayer('Player one');
  const staleTab = await player.context().newPage();

  await staleTab.goto(new URL('/#deviceToken=revoked', player.url()).href);
  await staleTab.getByText(/no longer at the table/).waitFor();
  await player.reload();

  await expect(player.getByRole('button', { name: 'X-card' })).toBeVisible();
});

test('a browser that was signed out rejoins under its name with the new code', async ({ page }) => {
  const { core, invitationUrl } = await hostTable('dnd5e');
  await joinAsPlayer(page, invitationUrl, 'Player one');
  await core.runCommand(endTableSession);

  await fillField(page, 'Code', core.host.tableStore.getState().sessionCode);
  await pressControl(page, 'Continue');
  await pressControl(page, 'Join table');

  await expect(page.getByText('Joined as Player one')).toBeVisible();
});

test('a browser with a revoked token joins by scanning the new code', async ({ page }) => {
  const { core, invitationUrl } = await hostTable('dnd5e');
  const getSessionCode = () => core.host.tableStore.getState().sessionCode;
  const previousCode = getSessionCode();
  await joinAsPlayer(page, invitationUrl, 'Player one');
  await page.goto('about:blank');
  await core.runCommand(endTableSession);

  await joinAsPlayer(page, invitationUrl.replace(previousCode, getSessionCode()), 'Player two');

  await expect(page.getByText('Joined as Player two')).toBeVisible();
});

test('the back action of a browser closes the display menu', async ({ page }) => {
  await joinAsDisplay(page, (await hostTable('dnd5e')).invitationUrl);
  await pressControl(page, 'Display menu');
  await page.getByRole('dialog').waitFor();

  await page.goBack();

  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await expect(page.getByRole('heading', { name: 'Test Campaign' })).toBeVisible();
});

test('markup in a name, message, alert or handout title shows as text', async ({ startTable }) => {
  const { gm, joinPlayer } = await openSessionTab(startTable, async (core) => {
    const campaignId = (await createActiveCampaign(core)).id;
    await core.runCommand(showHandout, {
      campaignId,
      handout: { kind: 'document', title: MARKUP, html: '' },
    });
  });
  const player = await joinPlayer(MARKUP);
  await expect(player.getByRole('heading', { name: MARKUP })).toBeVisible();

  await pushWarning(gm, MARKUP);
  await expect(player.getByRole('alert')).toHaveText(MARKUP);

  await pressControl(player, 'Message the GM');
  await sendMessage(player, MARKUP);
  await pressControl(gm, 'Messages 1', 'tab');
  await expect(gm.getByText(MARKUP, { exact: true })).toHaveCount(2);
});

test('a receiver shows the table after the GM types its code', async ({ startTable }) => {
  const { gm, openDevice } = await openSessionTab(startTable);
  const receiver = await startTestReceiver();
  const { address, receiverCode } = await receiver.readInvitation();

  await pressControl(gm, 'Pair a Raspberry Pi');
  await submitTypedAddress(gm, address, receiverCode);
  await gm.getByText('The TV has joined the table.').waitFor();

  const display = await openDevice(VIEWPORTS.tv720);
  await display.goto(receiver.getShownUrl());
  await expect(display.getByRole('heading', { name: 'Test Campaign' })).toBeVisible();
});

test('a whole evening makes no request to another host', async ({ startTable }) => {
  const table = await startTable({ seedData: (core) => createSampleCampaign(core, 'dnd5e') });
  const { gm } = table;
  const display = await table.openDevice(VIEWPORTS.tv720);
  const player = await table.openDevice(VIEWPORTS.phone);
  const hostnames = new Set();
  const recordRequest = (request) => hostnames.add(new URL(request.url()).hostname);
  for (const page of [gm, display, player])
    page.on('request', recordRequest).on('websocket', recordRequest);
  // The restart records the requests of the app's start-up.
  await waitForInvitation(gm);
  await table.restart();
  await waitForInvitation(gm);

  await pressControl(gm, 'Canvas', 'tab');
  await joinAsDisplay(display, await table.getInvitationUrl());
  await joinAsPlayer(player, await table.getInvitationUrl(), 'Player one');
  await dragThroughCanvasCenter(gm);
  await gm.mouse.up();
  await pressControl(gm, 'Combat', 'tab');
  await pressControl(gm, /^Next: /);
  for (const tabName of ['Toolkit', 'Campaign', 'Session']) await pressControl(gm, tabName, 'tab');
  await pushWarning(gm, 'Turn back.');
  await pressControl(player, 'Message the GM');
  await attachPicture(player);
  await sendMessage(player, 'My map');
  await player.getByText('Delivered').waitFor();
  await pressControl(player, 'X-card');
  await pressControl(gm, 'Acknowledge');
  await startOneMinuteBreak(gm);
  await pressControl(player, 'Ready', 'radio');
  await pressControl(gm, 'Play on');
  await pressControl(gm, 'Share an image');
  await choosePicture(gm, 'Choose photo');
  for (const name of ['Show everyone', 'Close handout', 'Close']) await pressControl(gm, name);
  await pressControl(gm, 'Pairing', 'tab');
  await pressControl(gm, 'End session');
  await pressControl(gm, 'End session');
  await display.getByText(/no longer at the table/).waitFor();

  // A blob: or data: URL has no hostname.
  hostnames.delete('');
  expect(hostnames).toEqual(new Set(['127.0.0.1', 'table.test']));
});
