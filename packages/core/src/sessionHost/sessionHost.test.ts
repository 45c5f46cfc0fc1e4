import { once } from 'node:events';
import { createActiveCampaign, joinTestClient, openTestCore, startTestHost } from '@tableside/test';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { updateCampaign } from '../campaign/index.ts';
import { createImagePath } from '../images/index.ts';
import { formatHostAddress } from '../pairing/index.ts';
import { getImageUrl } from '../sessionClient/index.ts';
import { issueSessionCode, removeDevice } from '../tableSession/index.ts';

async function openTable() {
  const core = await openTestCore();
  const campaign = await createActiveCampaign(core);
  return { core, campaign, table: await startTestHost(core) };
}

async function sendHandshake({ address, sessionCode }, v = 1) {
  const socket = new WebSocket(`ws://${formatHostAddress(address)}/socket`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ t: 'join', v, sessionCode, kind: 'player', displayName: 'Raw' }));
  const [reply] = await once(socket, 'message');
  return { socket, reply: JSON.parse(reply) };
}

async function setCoverImage({ core, campaign }) {
  const imagePath = createImagePath(core.services.random, 'png');
  await core.services.fileStore.writeFile(imagePath, new Uint8Array([1]));
  await core.runCommand(updateCampaign, { ...campaign, cover: { ...campaign.cover, imagePath } });
  return imagePath;
}

test('the host serves the display page', async () => {
  const { table } = await openTable();

  const response = await fetch(`http://${formatHostAddress(table.address)}/`);

  expect(await response.text()).toContain('<title>Tableside</title>');
});

test('a handshake with another protocol version is refused', async () => {
  const { reply } = await sendHandshake((await openTable()).table, 2);

  expect(reply).toEqual({ t: 'refused', reason: 'versionMismatch', seq: 1 });
});

test('the correct code is refused after five wrong ones from the same address', async () => {
  const { table } = await openTable();
  for (let attempt = 0; attempt < 5; attempt++)
    await joinTestClient({ ...table, sessionCode: '000000' });

  const client = await joinTestClient(table);

  expect(client.store.getState()).toEqual({ status: 'unpaired', failure: 'tooManyAttempts' });
});

test('the previous code is refused after a new one is issued', async () => {
  const { core, table } = await openTable();

  await core.runCommand(issueSessionCode);

  expect((await joinTestClient(table)).store.getState().failure).toBe('wrongCode');
});

test.each([
  ['malformed JSON', ['{'], 1007],
  ['a message that only the host may send', ['{"t":"blank","on":true}'], 1007],
  ['an oversized message', ['x'.repeat(2_000_000)], 1009],
  ['too many messages', Array(2000).fill('{"t":"ping"}'), 1008],
])('%s closes only its own connection', async (_description, payloads, expectedCode) => {
  const { core, table } = await openTable();
  const display = await joinTestClient(table);
  const { socket } = await sendHandshake(table);

  payloads.forEach((payload) => socket.send(payload));
  const [closeCode] = await once(socket, 'close');
  await core.host.setBlanked(true);

  expect(closeCode).toBe(expectedCode);
  await expect.poll(() => display.getView().isBlanked).toBe(true);
});

test('a view that does not converge closes the connection with a reported error', async () => {
  const { core, table } = await openTable();
  const { socket } = await sendHandshake(table);

  core.host.tableStore.setState({ handout: { kind: 'document', unknownField: 1 } });
  const [closeCode] = await once(socket, 'close');

  expect(closeCode).toBe(1011);
  expect(core.services.reportedErrors).toEqual([
    new Error('replica differs from view after 32 messages: message.t is "handout"'),
  ]);
});

test('an error in the view of one device does not keep Blank from another', async () => {
  const { core, table } = await openTable();
  await sendHandshake(table);
  const display = await joinTestClient(table);

  // Only the view of a player reads `threads`.
  core.host.tableStore.setState({ threads: null, isBlanked: true });

  await expect.poll(() => display.getView().isBlanked).toBe(true);
});

test('a silent device is still served just before 15 s', async () => {
  const { core, table } = await openTable();
  const display = await joinTestClient(table);

  core.services.clock.advance(14_999);
  await core.host.setBlanked(true);

  await expect.poll(() => display.getView().isBlanked).toBe(true);
});

test('a silent device is lost at 15 s', async () => {
  const { core, table } = await openTable();
  await joinTestClient(table);

  core.services.clock.advance(15_000);

  await expect.poll(() => core.host.presenceStore.getState().size).toBe(0);
});

test('a removed device is told that it is not paired', async () => {
  const { core, table } = await openTable();
  const client = await joinTestClient(table);

  await core.runCommand(removeDevice, core.host.tableStore.getState().devices[0].id);

  await expect.poll(client.store.getState).toEqual({ status: 'unpaired', failure: 'notPaired' });
});

test('Blank reaches the display although the disk is full', async () => {
  const { core, table } = await openTable();
  const display = await joinTestClient(table);
  core.services.sqlite.isDiskFull = true;

  await expect(core.host.setBlanked(true)).rejects.toThrow('disk is full');

  await expect.poll(() => display.getView().isBlanked).toBe(true);
});

test('Blank survives a restart', async () => {
  const { core } = await openTable();
  await core.host.setBlanked(true);

  await core.close();

  expect((await openTestCore(core.services)).host.tableStore.getState().isBlanked).toBe(true);
});

test('a paired device can download an image in its view', async () => {
  const context = await openTable();
  const imagePath = await setCoverImage(context);
  const { pairing } = (await joinTestClient(context.table)).getPairedState();

  expect((await fetch(getImageUrl(pairing, imagePath))).status).toBe(200);
});

test('an image cannot be downloaded while Blank is on', async () => {
  const context = await openTable();
  const imagePath = await setCoverImage(context);
  const { pairing } = (await joinTestClient(context.table)).getPairedState();

  await context.core.host.setBlanked(true);

  expect((await fetch(getImageUrl(pairing, imagePath))).status).toBe(404);
});

test('an image cannot be downloaded with an unknown deviceToken', async () => {
  const context = await openTable();
  const imagePath = await setCoverImage(context);

  const response = await fetch(
    getImageUrl({ address: context.table.address, deviceToken: 'unknown' }, imagePath),
  );

  expect(response.status).toBe(404);
});
