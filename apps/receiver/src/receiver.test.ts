import { pairReceiver } from '@tableside/core/receiverPairing';
import { webSocketClient } from '@tableside/core/services';
import { endTableSession } from '@tableside/core/sessionHost';
import { openTestCore, startFaultProxy, startTestHost } from '@tableside/test';
import { expect, test } from 'vitest';
import { HOST_CHECK_INTERVAL_MS, HOST_TIMEOUT_MS } from './receiver.ts';
import { startTestReceiver } from './testing/testReceiver.ts';

const TABLE_URL_PATTERN = /\/#deviceToken=[0-9a-f]{48}$/;

async function startTableAndReceiver() {
  const core = await openTestCore();
  const { address, sessionCode } = await startTestHost(core);
  const proxy = await startFaultProxy(address.port);
  const receiver = await startTestReceiver();
  const receiverInvitation = await receiver.readInvitation();

  function sendInvitation({
    receiverCode = receiverInvitation.receiverCode,
    port = proxy.port,
  } = {}) {
    return pairReceiver(
      { socketClient: webSocketClient, clock: core.services.clock },
      { ...receiverInvitation, receiverCode },
      { v: 1, host: address.host, port, sessionCode, sys: 'dnd5e' },
    );
  }

  const listDevices = () => core.host.tableStore.getState().devices;
  return { core, address, proxy, receiver, sendInvitation, listDevices };
}

async function startPairedReceiver() {
  const context = await startTableAndReceiver();
  await context.sendInvitation();
  return context;
}

test('a paired receiver shows the table', async () => {
  const { receiver } = await startPairedReceiver();

  expect(receiver.getShownUrl()).toMatch(TABLE_URL_PATTERN);
});

test('a receiver joins as a display', async () => {
  const { listDevices } = await startPairedReceiver();

  expect(listDevices()).toMatchObject([{ kind: 'display' }]);
});

test('a code that is not on screen is refused', async () => {
  const { sendInvitation } = await startTableAndReceiver();

  expect(await sendInvitation({ receiverCode: '000000' })).toBe('wrongCode');
});

test('the correct code is refused after five wrong ones', async () => {
  const { sendInvitation } = await startTableAndReceiver();
  for (let attempt = 0; attempt < 5; attempt++) await sendInvitation({ receiverCode: '000000' });

  expect(await sendInvitation()).toBe('tooManyAttempts');
});

test('a code cannot be used twice', async () => {
  const { sendInvitation } = await startPairedReceiver();

  expect(await sendInvitation()).toBe('wrongCode');
});

test('the LAN port does not serve the code', async () => {
  const receiver = await startTestReceiver();
  const { receiverCode } = await receiver.readInvitation();
  const url = Object.assign(new URL(receiver.getShownUrl()), { port: receiver.port });

  expect(await (await fetch(url)).text()).not.toContain(receiverCode);
});

test('the GM is told when the receiver cannot reach the host', async () => {
  const { proxy, sendInvitation } = await startTableAndReceiver();

  proxy.setOnline(false);

  expect(await sendInvitation()).toBe('hostUnreachable');
});

test('a restarted receiver rejoins without a scan', async () => {
  const { receiver } = await startPairedReceiver();
  await receiver.close();

  const restartedReceiver = await startTestReceiver(receiver.dataDirectory);

  expect(restartedReceiver.getShownUrl()).toMatch(TABLE_URL_PATTERN);
});

test('the table stays on screen during a short outage', async () => {
  const { proxy, receiver } = await startPairedReceiver();

  proxy.setOnline(false);
  receiver.clock.advance(HOST_TIMEOUT_MS - 1);

  expect(receiver.getShownUrl()).toMatch(TABLE_URL_PATTERN);
});

test('the QR code returns after five minutes without the host', async () => {
  const { proxy, receiver } = await startPairedReceiver();

  proxy.setOnline(false);
  receiver.clock.advance(300_000);

  expect((await receiver.readInvitation()).receiverCode).toMatch(/^\w{6}$/);
});

test('the table replaces the QR code when the host returns', async () => {
  const { proxy, receiver } = await startPairedReceiver();
  await receiver.close();
  proxy.setOnline(false);
  const restartedReceiver = await startTestReceiver(receiver.dataDirectory);

  proxy.setOnline(true);
  restartedReceiver.clock.advance(HOST_CHECK_INTERVAL_MS);

  await expect.poll(restartedReceiver.getShownUrl).toMatch(TABLE_URL_PATTERN);
});

test('the QR code returns when the GM ends the session', async () => {
  const { core, receiver } = await startPairedReceiver();

  await core.runCommand(endTableSession);
  receiver.clock.advance(HOST_CHECK_INTERVAL_MS);

  await expect.poll(receiver.getShownUrl).not.toMatch(TABLE_URL_PATTERN);
});

test('a receiver keeps its row when it is paired at the new address of its host', async () => {
  const { address, proxy, receiver, sendInvitation, listDevices } = await startPairedReceiver();
  proxy.setOnline(false);
  receiver.clock.advance(HOST_TIMEOUT_MS);

  const result = await sendInvitation({ ...(await receiver.readInvitation()), port: address.port });

  expect([result, listDevices().length]).toEqual(['paired', 1]);
});
