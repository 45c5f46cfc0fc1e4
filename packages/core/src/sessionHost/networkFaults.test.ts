import { openTestCore, openTestTable, startFaultProxy, waitForConnection } from '@tableside/test';
import { expect, test } from 'vitest';
import { showHandout } from '../handouts/index.ts';
import { sendGmMessage } from '../messages/index.ts';
import { findSuggestedCandidate, formatDeviceName } from '../tableSession/index.ts';
import { endTableSession, reattachDevice } from './index.ts';

async function openTableWithThread() {
  const table = await openTestTable();
  const display = await table.joinDisplay();
  const player = await table.joinPlayer();
  await table.core.runCommand(sendGmMessage, {
    deviceId: player.deviceId,
    text: 'A secret',
    image: null,
  });
  return { ...table, display, player };
}

/** With Blank on, passes no data for 60 s, then listens again as the app does in the foreground. */
async function suspendBlankedHost({ core, display, player }) {
  const devices = [display, player];
  await core.host.setBlanked(true);
  await expect.poll(() => display.getView().isBlanked).toBe(true);
  const blankStates = new Set();
  display.store.subscribe(({ replica }) => blankStates.add(replica.view.isBlanked));

  for (const { proxy, clock } of devices) {
    proxy.setStalled(true);
    clock.advance(60_000);
  }
  core.services.clock.setTime(core.services.clock.now() + 60_000);
  await core.host.start();

  for (const device of devices) {
    device.proxy.setStalled(false);
    await expect
      .poll(() => {
        const { isConnected } = device.getPairedState();
        device.clock.advance(100);
        return isConnected;
      })
      .toBe(true);
  }
  return [...blankStates];
}

test('the TV stays black while the host is suspended for 60 s', async () => {
  expect(await suspendBlankedHost(await openTableWithThread())).toEqual([true]);
});

test('every device returns to its own row after the host was suspended', async () => {
  const table = await openTableWithThread();

  await suspendBlankedHost(table);

  expect(table.core.host.presenceStore.getState()).toEqual(
    new Set([table.display.deviceId, table.player.deviceId]),
  );
});

test('a player has the same thread after the host was suspended', async () => {
  const table = await openTableWithThread();

  await suspendBlankedHost(table);

  expect(table.player.getView().messages).toMatchObject([{ text: 'A secret' }]);
});

test('a message that is sent while the host restarts is delivered afterwards', async () => {
  const { core, player } = await openTableWithThread();
  await player.disconnect();
  await core.close();
  player.sendMessage('Anyone there?');

  await (await openTestCore(core.services)).host.start();
  await player.reconnect();

  await expect
    .poll(() => player.getView().messages[1])
    .toMatchObject({ text: 'Anyone there?', status: 'delivered' });
});

test('a client that stops reading does not delay Blank on the display', async () => {
  const { core, campaign, display, player } = await openTableWithThread();
  player.proxy.setStalled(true);
  for (let index = 0; index < 20; index++) {
    const handout = { kind: 'document', title: `Tome ${index}`, html: 'word '.repeat(4_000) };
    await core.runCommand(showHandout, { campaignId: campaign.id, handout });
  }

  await core.host.setBlanked(true);

  await expect.poll(() => display.getView().isBlanked).toBe(true);
});

test('a player stays connected when one of two tabs closes', async () => {
  const { core, player, display } = await openTableWithThread();
  await waitForConnection(player.openTab(), true);

  player.stop();
  await display.disconnect();

  await expect.poll(core.host.presenceStore.getState).toEqual(new Set([player.deviceId]));
});

test('the second of two players with one name is numbered', async () => {
  const { getState, joinPlayer } = await openTestTable();

  await joinPlayer('Sam');
  await joinPlayer('Sam');

  const { devices } = getState();
  expect(devices.map((device) => formatDeviceName(device, devices))).toEqual(['Sam', 'Sam (2)']);
});

test('a device that was seen after the new one joined is not suggested for reattachment', () => {
  const device = { kind: 'player', displayName: 'Sam', pairedAt: 10 };

  expect(findSuggestedCandidate(device, [{ displayName: 'Sam', lastSeenAt: 11 }])).toBeUndefined();
});

test('the app keeps its thread at the new address of the host', async () => {
  const { address, player } = await openTableWithThread();
  await player.disconnect();

  player.changeAddress({ ...address, port: (await startFaultProxy(address.port)).port });
  await waitForConnection(player, true);

  expect(player.getView().messages).toMatchObject([{ text: 'A secret' }]);
});

async function reattachNewBrowser() {
  const table = await openTableWithThread();
  const browser = await table.joinPlayer('Player one');
  browser.sendMessage('It is me again');
  await expect.poll(browser.outboxStore.getState).toEqual([]);
  await table.core.runCommand(reattachDevice, {
    newDeviceId: browser.deviceId,
    previousDeviceId: table.player.deviceId,
  });
  return { ...table, browser };
}

test('a reattached browser has the messages of both rows', async () => {
  const { browser } = await reattachNewBrowser();

  await waitForConnection(browser, false);
  await browser.reconnect();

  expect(browser.getView().messages).toMatchObject([
    { text: 'A secret' },
    { text: 'It is me again' },
  ]);
});

test('reattaching revokes the previous token', async () => {
  const { player } = await reattachNewBrowser();

  await expect.poll(player.store.getState).toEqual({ status: 'unpaired', failure: 'notPaired' });
});

test('ending the session signs every device out', async () => {
  const { core, display, player } = await openTableWithThread();

  await core.runCommand(endTableSession);

  await expect
    .poll(() => [display, player].map(({ store }) => store.getState().status))
    .toEqual(['unpaired', 'unpaired']);
});
