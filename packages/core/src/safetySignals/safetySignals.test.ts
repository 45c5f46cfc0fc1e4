import {
  openTestCore,
  openTestTable,
  recordPlayerMessages,
  waitForConnection,
} from '@tableside/test';
import { expect, test } from 'vitest';
import { DAY_MS } from '../entitlement/index.ts';

async function openTableWithPlayer() {
  const table = await openTestTable();
  const player = await table.joinPlayer();
  const log = table.core.host.safetySignalLog;

  async function raiseXCard() {
    const xCardId = player.sendXCard();
    await expect.poll(player.outboxStore.getState).toEqual([]);
    return xCardId;
  }

  return { ...table, player, log, raiseXCard };
}

test('no other device receives a byte because of an X-card', async () => {
  const { core, log, raiseXCard, joinPlayer, joinDisplay } = await openTableWithPlayer();
  const others = [await joinPlayer('Player two'), await joinDisplay()];

  await raiseXCard();
  await log.acknowledgeSignals();
  await core.host.setBlanked(true);

  for (const { receivedData } of others) {
    await expect
      .poll(() => receivedData.map((data) => JSON.parse(data).t))
      .toEqual(['welcome', 'snapshot', 'synced', 'blank']);
  }
});

test('an X-card is not in the view of a device that joins later', async () => {
  const { core, raiseXCard } = await openTableWithPlayer();
  const expectedMessages = [...recordPlayerMessages(core)];

  await raiseXCard();

  expect(recordPlayerMessages(core)).toEqual(expectedMessages);
});

test('an X-card reaches the GM although the disk is full', async () => {
  const { core, log, raiseXCard } = await openTableWithPlayer();
  core.services.sqlite.isDiskFull = true;

  await raiseXCard();

  expect(log.store.getState()).toMatchObject([{ senderName: 'Player one', acknowledged: false }]);
});

test('an X-card does not wait for a message that cannot be stored', async () => {
  const { core, log, player } = await openTableWithPlayer();
  core.services.sqlite.isDiskFull = true;

  player.sendMessage('Blocked');
  player.sendXCard();

  await expect.poll(log.store.getState).toHaveLength(1);
});

test('an unsent X-card survives a reload of its sender', async () => {
  const { log, player } = await openTableWithPlayer();
  player.stop();
  player.sendXCard();

  player.openTab();

  await expect.poll(log.store.getState).toHaveLength(1);
});

test('an X-card that is raised after the trial survives a restart', async () => {
  const { core, raiseXCard } = await openTableWithPlayer();
  core.services.clock.setTime(core.services.clock.now() + 8 * DAY_MS);
  await raiseXCard();

  await core.close();
  const { host } = await openTestCore(core.services);

  expect(host.safetySignalLog.store.getState()).toMatchObject([{ acknowledged: false }]);
});

test('the sender is told when the GM acknowledges', async () => {
  const { log, player, raiseXCard } = await openTableWithPlayer();
  const xCardId = await raiseXCard();

  await log.acknowledgeSignals();

  await expect.poll(player.readXCardIdStore.getState).toBe(xCardId);
});

test('a sender who was disconnected is told afterwards that the GM has acknowledged', async () => {
  const { log, player, raiseXCard } = await openTableWithPlayer();
  const xCardId = await raiseXCard();
  await player.disconnect();
  await log.acknowledgeSignals();

  await player.reconnect();

  expect(player.readXCardIdStore.getState()).toBe(xCardId);
});

test('a display cannot raise the X-card', async () => {
  const { log, joinDisplay } = await openTableWithPlayer();
  const display = await joinDisplay();

  display.sendXCard();
  await waitForConnection(display, false);

  expect(log.store.getState()).toEqual([]);
});
