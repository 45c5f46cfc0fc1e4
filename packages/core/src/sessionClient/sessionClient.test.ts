import {
  createActiveCampaign,
  createManualClock,
  createTestScene,
  createTestStroke,
  joinTestClient,
  openTestCore,
  startFaultProxy,
  startTestHost,
  waitForSessionState,
} from '@tableside/test';
import { expect, test, vi } from 'vitest';
import { openHostConnection } from './hostConnection.ts';
import { RETRY_DELAY_MS } from './index.ts';

async function joinThroughProxy() {
  const core = await openTestCore();
  const editor = await createTestScene(core, await createActiveCampaign(core), { live: true });
  const { address, sessionCode } = await startTestHost(core);
  const proxy = await startFaultProxy(address.port);
  const clock = createManualClock();
  const client = await joinTestClient(
    { address: { ...address, port: proxy.port }, sessionCode },
    undefined,
    clock,
  );

  async function disconnect() {
    proxy.setOnline(false);
    await waitForSessionState(client, ({ isConnected }) => !isConnected);
  }

  async function reconnect() {
    proxy.setOnline(true);
    clock.advance(RETRY_DELAY_MS);
    await waitForSessionState(client, ({ isConnected }) => isConnected);
  }

  return { core, editor, client, disconnect, reconnect };
}

function openScriptedConnection() {
  const clock = createManualClock();
  const socket = { send: vi.fn(), close() {} };
  const connect = vi.fn(() => socket);
  const onLost = vi.fn();
  openHostConnection({
    socketClient: { connect },
    clock,
    address: {},
    handshake: {},
    onMessage() {},
    onLost,
  });
  const receiveMessage = (message) => connect.mock.lastCall[1].onMessage(JSON.stringify(message));
  receiveMessage({ t: 'welcome', seq: 1 });
  return { clock, socket, onLost, receiveMessage };
}

test('a disconnected client keeps its last view', async () => {
  const { client, disconnect } = await joinThroughProxy();

  await disconnect();

  expect(client.getView().campaign.name).toBe('Test Campaign');
});

test('a reconnected client has every stroke that it missed', async () => {
  const { editor, client, disconnect, reconnect } = await joinThroughProxy();
  await disconnect();
  await editor
    .beginEdit()
    .commit(Array.from({ length: 1000 }, (_, index) => createTestStroke(`${index}`)));

  await reconnect();

  expect(client.getView().scene.content.elements).toHaveLength(1000);
});

test('a client keeps its identity through a restart of the host', async () => {
  const { core, disconnect, reconnect } = await joinThroughProxy();
  const [device] = core.host.tableStore.getState().devices;
  await disconnect();
  await core.close();
  const { host } = await openTestCore(core.services);
  await host.start();

  await reconnect();

  expect([...host.presenceStore.getState()]).toEqual([device.id]);
});

test('leaving removes the device from the host', async () => {
  const { core, client } = await joinThroughProxy();

  client.leave();

  await expect.poll(() => core.host.tableStore.getState().devices).toEqual([]);
});

test('a connection sends a heartbeat after 5 s', () => {
  const { clock, socket } = openScriptedConnection();

  clock.advance(5_000);

  expect(socket.send.mock.calls).toEqual([['{"t":"ping"}']]);
});

test('a connection is lost after 15 s without a message', () => {
  const { clock, onLost } = openScriptedConnection();

  clock.advance(15_000);

  expect(onLost).toHaveBeenCalledOnce();
});

test('a connection is lost when seq has a gap', () => {
  const { onLost, receiveMessage } = openScriptedConnection();

  receiveMessage({ t: 'pong', seq: 3 });

  expect(onLost).toHaveBeenCalledOnce();
});
