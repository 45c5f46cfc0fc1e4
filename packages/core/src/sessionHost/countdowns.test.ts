import {
  createManualClock,
  openTestCore,
  openTestTable,
  recordPlayerMessages,
  TEST_START_TIME,
} from '@tableside/test';
import { expect, test } from 'vitest';
import { pushAlert } from '../alerts/index.ts';
import { extendBreak, finishBreak, startBreak } from '../breaks/index.ts';
import { DAY_MS } from '../entitlement/index.ts';
import { createPlayerView, PREVIEW_RECIPIENT } from './index.ts';

const ALERT = { level: 'warning', speaker: '', text: 'Turn back.', dismissSeconds: 5 };

async function startOneMinuteBreak() {
  const table = await openTestTable();
  const players = [await table.joinPlayer('Player one'), await table.joinPlayer('Player two')];
  await table.core.runCommand(startBreak, 1);
  const getBreak = () => table.getState().tableBreak;
  await expect.poll(() => getBreak().participants).toHaveLength(2);

  async function sendAnswer(player, isReady) {
    player.sendReadyAnswer(getBreak().id, isReady);
    await expect.poll(player.outboxStore.getState).toEqual([]);
  }

  const listStatuses = () => getBreak().participants.map(({ status }) => status);
  return { ...table, players, getBreak, sendAnswer, listStatuses };
}

test('a break is over when every player has answered', async () => {
  const { players, getBreak, sendAnswer } = await startOneMinuteBreak();

  await sendAnswer(players[0], true);
  await sendAnswer(players[1], false);

  await expect.poll(() => getBreak().isOver).toBe(true);
});

test('a phone that locks does not end the break early', async () => {
  const { core, players, sendAnswer } = await startOneMinuteBreak();
  await players[1].disconnect();
  await expect.poll(() => core.host.presenceStore.getState().size).toBe(1);

  await sendAnswer(players[0], true);
  await players[1].reconnect();

  expect(players[1].getView().tableBreak).toMatchObject({ readyCount: 1, participantCount: 2 });
});

test('a player who joins during a break takes part in it', async () => {
  const { joinPlayer } = await startOneMinuteBreak();

  const player = await joinPlayer('Player three');

  await expect.poll(() => player.getView().tableBreak?.participantCount).toBe(3);
});

test('a player who was lost before the break does not take part', async () => {
  const { core, players, getBreak } = await startOneMinuteBreak();
  await players[1].disconnect();
  await expect.poll(() => core.host.presenceStore.getState().size).toBe(1);

  await core.runCommand(startBreak, 5);

  await expect.poll(() => getBreak().participants).toMatchObject([{ displayName: 'Player one' }]);
});

test('extending a finished break asks again those who were not ready', async () => {
  const { core, players, getBreak, sendAnswer, listStatuses } = await startOneMinuteBreak();
  await sendAnswer(players[0], true);
  await sendAnswer(players[1], false);
  await expect.poll(() => getBreak().isOver).toBe(true);

  await core.runCommand(extendBreak, 5);

  expect([getBreak().isOver, ...listStatuses()]).toEqual([false, 'ready', 'unanswered']);
});

test('an answer that arrives after the break is ignored', async () => {
  const { core, players, getBreak, sendAnswer, listStatuses } = await startOneMinuteBreak();
  await core.runCommand(finishBreak, getBreak());

  await sendAnswer(players[0], true);

  expect(listStatuses()).toEqual(['unanswered', 'unanswered']);
});

test('a break that ran out while the app was closed is over after the restart', async () => {
  const { core } = await startOneMinuteBreak();
  await core.close();
  core.services.clock.advance(60_000);

  const { host } = await openTestCore(core.services);
  await host.start();

  await expect.poll(() => host.tableStore.getState().tableBreak.isOver).toBe(true);
});

test.each([
  ['display', false],
  ['player', true],
])('while Blank is on, whether a %s has the break is %s', async (kind, expected) => {
  const { core, getState } = await startOneMinuteBreak();

  await core.host.setBlanked(true);

  expect(createPlayerView(getState(), { ...PREVIEW_RECIPIENT, kind }).tableBreak !== null).toBe(
    expected,
  );
});

test('an alert is transmitted with its remaining milliseconds', async () => {
  const { core } = await openTestTable();
  await core.runCommand(pushAlert, ALERT);
  core.services.clock.advance(2_000);

  const messages = recordPlayerMessages(core).map((data) => JSON.parse(data));

  expect(messages[1]).toEqual({ t: 'alert', ...ALERT, id: expect.any(String), ttl: 3_000, seq: 2 });
});

test.each([DAY_MS, -DAY_MS])(
  'a display whose clock is off by %i ms has the full timer',
  async (offsetMs) => {
    const { core, joinDisplay } = await openTestTable();
    const display = await joinDisplay(createManualClock(TEST_START_TIME + offsetMs));

    await core.runCommand(pushAlert, ALERT);

    await expect.poll(() => display.getView().alert?.endsAt - display.clock.now()).toBe(5_000);
  },
);

test('the timer of a replaced alert does not dismiss its successor', async () => {
  const { core, joinDisplay } = await openTestTable();
  await core.runCommand(pushAlert, ALERT);
  await core.runCommand(pushAlert, { ...ALERT, text: 'Run!', dismissSeconds: 0 });

  core.services.clock.advance(200_000);
  const display = await joinDisplay();

  await expect.poll(() => display.getView().alert?.text).toBe('Run!');
});

test('an alert is not transmitted while Blank is on', async () => {
  const { core } = await openTestTable();
  await core.runCommand(pushAlert, ALERT);

  await core.host.setBlanked(true);

  expect(recordPlayerMessages(core).join()).not.toContain('Turn back.');
});
