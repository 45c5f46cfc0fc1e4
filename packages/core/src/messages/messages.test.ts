import { openTestCore, openTestTable, waitForConnection } from '@tableside/test';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getImageUrl, REQUEST_RETRY_DELAY_MS } from '../sessionClient/index.ts';
import { listRemovedDevicesWithThread, listThreadMessages, sendGmMessage } from './index.ts';

async function openThread() {
  const table = await openTestTable();
  const player = await table.joinPlayer();
  const { deviceId } = player;
  return {
    ...table,
    player,
    sendText: (text) => table.core.runCommand(sendGmMessage, { deviceId, text, image: null }),
    listMessages: () => listThreadMessages(table.core.reader, deviceId, 1000),
  };
}

async function createUpload(width, height) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const bytes = await sharp({ create: { width, height, channels: 3, background: 'red', noise } })
    .jpeg()
    .toBuffer();
  return { width, height, base64: bytes.toString('base64') };
}

async function waitForEmptyOutbox(client) {
  await expect.poll(client.outboxStore.getState).toEqual([]);
}

test('a message from the GM becomes delivered when the phone has it', async () => {
  const { sendText, listMessages } = await openThread();

  await sendText('You hear a click.');

  await expect.poll(listMessages).toMatchObject([{ status: 'delivered' }]);
});

test('a message from the GM becomes read when the player opens the thread', async () => {
  const { player, sendText, listMessages } = await openThread();
  await sendText('You hear a click.');

  player.setThreadOpen(true);

  await expect.poll(listMessages).toMatchObject([{ status: 'read' }]);
});

test('a message to an open thread on a locked phone is only delivered', async () => {
  const { player, sendText, listMessages } = await openThread();
  player.setThreadOpen(true);
  player.setVisible(false);

  await sendText('You hear a click.');

  await expect.poll(listMessages).toMatchObject([{ status: 'delivered' }]);
});

test('a message to a sleeping phone arrives when it wakes', async () => {
  const { player, sendText } = await openThread();
  player.setVisible(false);
  await player.disconnect();
  await sendText('Wake up.');

  player.proxy.setOnline(true);
  player.setVisible(true);
  await waitForConnection(player, true);

  expect(player.getView().messages).toMatchObject([{ text: 'Wake up.' }]);
});

test('an unsent message survives a reload of its sender', async () => {
  const { player, listMessages } = await openThread();
  player.stop();
  player.sendMessage('I pocket the gem.');

  player.openTab();

  await expect.poll(listMessages).toMatchObject([{ sender: 'player', text: 'I pocket the gem.' }]);
});

test('a message that two tabs both send is stored once', async () => {
  const { player, listMessages } = await openThread();
  player.stop();
  player.sendMessage('I pocket the gem.');

  await Promise.all([player.openTab(), player.openTab()].map(waitForEmptyOutbox));

  expect(await listMessages()).toHaveLength(1);
});

test('a message sent in one tab appears in the other', async () => {
  const { player } = await openThread();

  player.openTab().sendMessage('From the second tab');

  await expect
    .poll(() => player.getView().messages)
    .toMatchObject([{ text: 'From the second tab' }]);
});

test('a player with the same name receives nothing of the thread', async () => {
  const { sendText, joinPlayer } = await openThread();
  await sendText('You are the traitor.');

  const otherPlayer = await joinPlayer('Player one');
  await expect.poll(() => otherPlayer.receivedData.join()).toContain('synced');

  expect(otherPlayer.receivedData.join()).not.toContain('traitor');
});

test('a message is retried after the disk was full', async () => {
  const { core, player, listMessages } = await openThread();
  core.services.sqlite.isDiskFull = true;
  player.sendMessage('Still there?');
  await expect.poll(() => player.receivedData.join()).toContain('"retry"');

  core.services.sqlite.isDiskFull = false;
  player.clock.advance(REQUEST_RETRY_DELAY_MS);

  await expect.poll(listMessages).toMatchObject([{ text: 'Still there?' }]);
});

test('a thread survives a restart of the host', async () => {
  const { core, player, sendText } = await openThread();
  await sendText('Remember this.');

  await core.close();
  const { host } = await openTestCore(core.services);

  expect(host.tableStore.getState().threads.get(player.deviceId)).toMatchObject([
    { text: 'Remember this.' },
  ]);
});

test('a phone holds the latest 100 messages', async () => {
  const { player, sendText } = await openThread();
  await player.disconnect();
  for (let number = 1; number <= 103; number++) await sendText(`Message ${number}`);

  await player.reconnect();

  expect(player.getView().messages[0].text).toBe('Message 4');
});

test('a message does not reload the other threads', async () => {
  const { player, getState, sendText, joinPlayer } = await openThread();
  await player.disconnect();
  await sendText('First');
  await sendText('Second');
  const thread = getState().threads.get(player.deviceId);
  const otherPlayer = await joinPlayer('Player two');

  otherPlayer.sendMessage('Hello');
  await waitForEmptyOutbox(otherPlayer);

  expect(getState().threads.get(player.deviceId)).toBe(thread);
});

test('the GM keeps the thread of a player who leaves', async () => {
  const { core, player, sendText } = await openThread();
  await sendText('Farewell.');

  player.leave();

  await expect
    .poll(() => listRemovedDevicesWithThread(core.reader))
    .toMatchObject([{ displayName: 'Player one' }]);
});

test('a message stays unread after its sender leaves', async () => {
  const { core, player, sendText } = await openThread();
  await sendText('Are you all right?');
  player.sendMessage('I have to go.');
  await waitForEmptyOutbox(player);

  player.leave();

  await expect
    .poll(() => listRemovedDevicesWithThread(core.reader))
    .toMatchObject([{ unreadCount: 1 }]);
});

test('an image of several chunks is stored unchanged', async () => {
  const { player, listMessages } = await openThread();
  const upload = await createUpload(800, 600);

  player.sendMessage('', upload);
  await waitForEmptyOutbox(player);

  const [{ image }] = await listMessages();
  const response = await fetch(getImageUrl(player.getPairedState().pairing, image.imagePath));
  expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(upload.base64);
});

test('another player cannot download an image of the thread', async () => {
  const { player, joinPlayer, listMessages } = await openThread();
  player.sendMessage('', await createUpload(8, 8));
  await waitForEmptyOutbox(player);
  const [{ image }] = await listMessages();

  const { pairing } = (await joinPlayer('Player two')).getPairedState();

  expect((await fetch(getImageUrl(pairing, image.imagePath))).status).toBe(404);
});

test.each([
  [
    'is not a JPEG file',
    async () => ({ width: 1, height: 1, base64: btoa('<svg onload="alert(1)"/>') }),
  ],
  ['is wider than 1280 px', () => createUpload(1281, 8)],
  ['is larger than 400 KiB', () => createUpload(1280, 1280)],
])('an upload that %s is rejected', async (_description, createImage) => {
  const { player } = await openThread();

  player.sendMessage('Look', await createImage());

  await expect.poll(() => player.outboxStore.getState()[0].isRejected).toBe(true);
});

test('a rejected message does not block the next one', async () => {
  const { player, listMessages } = await openThread();

  player.sendMessage('');
  player.sendMessage('Second');

  await expect.poll(listMessages).toMatchObject([{ text: 'Second' }]);
});
