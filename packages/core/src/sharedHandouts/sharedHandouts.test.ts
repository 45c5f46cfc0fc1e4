import { openTestTable, recordPlayerMessages } from '@tableside/test';
import { expect, test } from 'vitest';
import { closeHandout, showHandout } from '../handouts/index.ts';
import { sendGmMessage } from '../messages/index.ts';
import { PREVIEW_RECIPIENT } from '../sessionHost/index.ts';
import { restoreSharedHandout, revokeSharedHandout, sendPrivateHandout } from './index.ts';

const LETTER = { kind: 'document', title: 'A letter', html: '<p>Meet me at the well.</p>' };

async function openTable() {
  const table = await openTestTable();
  const { core, campaign } = table;
  const input = { campaignId: campaign.id, handout: LETTER };
  return {
    ...table,
    sendLetter: ({ deviceId }) =>
      core.runCommand(sendPrivateHandout, { ...input, deviceIds: [deviceId] }),
    async showAndCloseLetter() {
      await core.runCommand(showHandout, input);
      await core.runCommand(closeHandout, campaign.id);
    },
  };
}

test('a private handout reaches the chosen player', async () => {
  const { joinPlayer, sendLetter } = await openTable();
  const player = await joinPlayer();

  await sendLetter(player);

  await expect
    .poll(() => player.getView().receivedHandouts)
    .toMatchObject([{ handout: LETTER, isPrivate: true }]);
});

test.each(['player', 'display'])('a private handout sends nothing to another %s', async (kind) => {
  const { core, joinPlayer, sendLetter } = await openTable();
  const messages = recordPlayerMessages(core, { ...PREVIEW_RECIPIENT, kind });

  await sendLetter(await joinPlayer());

  expect(messages.map((data) => JSON.parse(data).t)).toEqual(['snapshot', 'synced']);
});

test('a handout that was shown twice can be reopened from one entry', async () => {
  const { joinPlayer, getState, showAndCloseLetter } = await openTable();
  await joinPlayer();

  await showAndCloseLetter();
  await showAndCloseLetter();

  expect(getState().sharedHandouts).toMatchObject([{ handout: LETTER, isPrivate: false }]);
});

test('a handout that was shown while no player was connected cannot be reopened', async () => {
  const { joinDisplay, getState, showAndCloseLetter } = await openTable();
  await joinDisplay();

  await showAndCloseLetter();

  expect(getState().sharedHandouts).toEqual([]);
});

test('a handout that was only behind Blank cannot be reopened', async () => {
  const { core, joinPlayer, getState, showAndCloseLetter } = await openTable();
  await joinPlayer();
  await core.host.setBlanked(true);

  await showAndCloseLetter();

  expect(getState().sharedHandouts).toEqual([]);
});

test('a handout that is taken back disappears from the phone', async () => {
  const { core, joinPlayer, getState, sendLetter } = await openTable();
  const player = await joinPlayer();
  await sendLetter(player);
  await expect.poll(() => player.getView().receivedHandouts).toHaveLength(1);

  await core.runCommand(revokeSharedHandout, getState().sharedHandouts[0].id);

  await expect.poll(player.getView).toMatchObject({ receivedHandouts: [], messages: [] });
});

test('a restored handout returns to its recipient after a newer message', async () => {
  const { core, joinPlayer, getState, sendLetter } = await openTable();
  const player = await joinPlayer();
  await sendLetter(player);
  const revoked = await core.runCommand(revokeSharedHandout, getState().sharedHandouts[0].id);
  await core.runCommand(sendGmMessage, { deviceId: player.deviceId, text: 'Oops', image: null });

  await core.runCommand(restoreSharedHandout, revoked);

  expect(getState().sharedHandouts).toMatchObject([
    { handout: LETTER, recipientIds: [player.deviceId] },
  ]);
});
