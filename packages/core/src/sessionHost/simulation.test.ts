import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createManualClock, openTestTable, runCleanups, TEST_START_TIME } from '@tableside/test';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { pushAlert } from '../alerts/index.ts';
import { DAY_MS } from '../entitlement/index.ts';
import { listThreadMessages, sendGmMessage } from '../messages/index.ts';
import { createSeededRandom, getRandomInteger, pickRandomItem } from '../random/index.ts';
import { RETRY_DELAY_MS } from '../sessionClient/index.ts';
import { createPlayerView } from './index.ts';

const PLAYER_COUNT = 11;
const DISCONNECT_COUNT = 500;
// On a busy machine, the simulation takes half of the default timeout.
const SIMULATION_TIMEOUT_MS = 240_000;

async function runSimulation(random) {
  const { core, getState, joinDisplay, joinPlayer } = await openTestTable();
  const devices = [await joinDisplay()];
  for (let index = 0; index < PLAYER_COUNT; index++) {
    const clock = createManualClock(TEST_START_TIME + ((index % 3) - 1) * DAY_MS);
    devices.push(await joinPlayer(`Player ${index % 4}`, clock));
  }
  const clients = devices.map((device) => ({
    ...device,
    gmTexts: [],
    playerTexts: [],
    xCardIds: [],
  }));
  const players = clients.slice(1);
  let textCount = 0;

  function createText(texts) {
    textCount += 1;
    texts.push(`secret-${textCount}`);
    return texts.at(-1);
  }

  const actions = [
    (player) => player.sendMessage(createText(player.playerTexts)),
    (player) => player.xCardIds.push(player.sendXCard()),
    ({ deviceId, gmTexts }) =>
      core.runCommand(sendGmMessage, { deviceId, text: createText(gmTexts), image: null }),
    () =>
      core.runCommand(pushAlert, {
        level: 'info',
        speaker: '',
        text: `Alert ${textCount}`,
        dismissSeconds: 0,
      }),
    () => core.host.setBlanked(!getState().isBlanked),
  ];

  /** Lets data flow, and lets each client that has lost its connection retry. */
  async function runUntil(isDone) {
    while (!isDone()) {
      for (const client of clients) {
        if (!client.getPairedState().isConnected) client.clock.advance(RETRY_DELAY_MS / 50);
      }
      await yieldToEventLoop();
    }
  }

  for (let index = 0; index < DISCONNECT_COUNT; index++) {
    const client = pickRandomItem(random, clients);
    await runUntil(() => client.getPairedState().isConnected);
    client.proxy.setDelay(getRandomInteger(random, 3));
    for (const player of [
      pickRandomItem(random, players),
      players.includes(client) ? client : players[0],
    ]) {
      await pickRandomItem(random, actions)(player);
    }
    // The cut falls before a request arrives, before its acknowledgement does, or after both.
    for (let step = getRandomInteger(random, 6); step > 0; step--) await yieldToEventLoop();
    await client.disconnect();
    client.proxy.setDelay(0);
    client.proxy.setOnline(true);
  }
  await runUntil(() =>
    clients.every(
      (client) => client.getPairedState().isConnected && client.outboxStore.getState().length === 0,
    ),
  );
  return { core, getState, clients };
}

/** Waits until the client's view equals the host's, and returns what was sent, stored and received. */
async function readClientResult({ core, getState }, client) {
  const { deviceId, gmTexts, playerTexts, xCardIds, receivedData, getView } = client;
  const device = getState().devices.find(({ id }) => id === deviceId);
  await vi.waitFor(() => expect(getView()).toEqual(createPlayerView(getState(), device)), 20_000);

  const signals = core.host.safetySignalLog.store.getState().toReversed();
  return {
    gmTexts,
    playerTexts,
    xCardIds,
    storedMessages: await listThreadMessages(core.reader, deviceId, DISCONNECT_COUNT),
    storedXCardIds: signals.filter((signal) => signal.deviceId === deviceId).map(({ id }) => id),
    receivedText: receivedData.join(),
  };
}

function listTexts(messages, sender) {
  return messages.filter((message) => message.sender === sender).map(({ text }) => text);
}

describe('after 500 disconnects among twelve clients', () => {
  let results;

  // The tests share one run. They read copied results, because the table closes after the first.
  beforeAll(async () => {
    const simulation = await runSimulation(createSeededRandom(fc.readConfigureGlobal().seed));
    results = await Promise.all(
      simulation.clients.map((client) => readClientResult(simulation, client)),
    );
  }, SIMULATION_TIMEOUT_MS);
  afterAll(runCleanups);

  test('each message is stored exactly once', () => {
    for (const { storedMessages, gmTexts, playerTexts } of results) {
      expect(listTexts(storedMessages, 'gm')).toEqual(gmTexts);
      expect(listTexts(storedMessages, 'player')).toEqual(playerTexts);
    }
  });

  test('each X-card is stored exactly once', () => {
    for (const { storedXCardIds, xCardIds } of results) expect(storedXCardIds).toEqual(xCardIds);
  });

  test('each client has received exactly the messages of its own thread', () => {
    for (const { receivedText, gmTexts, playerTexts } of results) {
      expect(new Set(receivedText.match(/secret-\d+/g))).toEqual(
        new Set([...gmTexts, ...playerTexts]),
      );
    }
  });

  test('each client has received exactly the ids of its own X-cards', () => {
    const allXCardIds = results.flatMap(({ xCardIds }) => xCardIds);

    for (const { receivedText, xCardIds } of results) {
      expect(allXCardIds.filter((id) => receivedText.includes(id))).toEqual(xCardIds);
    }
  });
});
