import { addAlertPreset } from '@tableside/core/alerts';
import { addTestCharacter } from '@tableside/test';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../testing/index.ts';

const PRESET = { level: 'danger', speaker: '', text: 'The roof falls!', dismissSeconds: 0 };

async function renderSession(options = {}) {
  const app = await renderApp({ initialTab: 'Session', ...options });
  const joinPlayer = (displayName) => app.joinTable({ kind: 'player', displayName });
  return { ...app, joinPlayer, player: await joinPlayer('Player one') };
}

async function openThread() {
  await pressControl(/^Messages/, 'tab');
  await pressControl(/Player one/);
}

async function renderXCardLog() {
  const { player } = await renderSession();
  player.sendXCard();
  await pressControl('X-card', 'tab');
  await screen.findByText('Show sender');
}

async function selectImageRecipient() {
  await pressControl('Share an image');
  await pressControl('Choose photo');
  await pressControl('Player one', 'switch');
}

async function renderPresets(options = {}) {
  const seedData = (core) => core.runCommand(addAlertPreset, PRESET);
  const app = await renderSession({ seedData, ...options });
  await pressControl('Alerts', 'tab');
  return app;
}

test('acceptance 7: the GM sees a banner when a player raises the X-card', async () => {
  const { player } = await renderSession({ initialTab: 'Combat' });

  player.sendXCard();

  expect(await screen.findByRole('status', { name: /X-card/ })).toHaveTextContent(
    'The X-card was raisedSomeone would like to move on.',
  );
});

test('the X-card banner can be acknowledged above an open sheet', async () => {
  const { player } = await renderSession();
  await pressControl('Take a break');
  player.sendXCard();

  await pressControl('Acknowledge');

  expect(screen.queryByText('The X-card was raised')).toBeNull();
});

test('the X-card log does not name the sender', async () => {
  await renderXCardLog();

  expect(screen.queryByText(/Player one/)).toBeNull();
});

test('the X-card log names the sender on request', async () => {
  await renderXCardLog();

  await pressControl('Show sender');

  expect(await screen.findByText('From Player one')).toBeOnTheScreen();
});

test('acceptance 8: the player who did not answer a 60 s break is listed at 60 s', async () => {
  const { services, player, joinPlayer } = await renderSession();
  await joinPlayer('Player two');
  await pressControl('Take a break');
  await pressControl('1 min', 'radio');
  await pressControl('Start break');
  await waitFor(() => expect(player.getView().tableBreak).not.toBeNull());
  player.sendReadyAnswer(player.getView().tableBreak.id, true);
  await screen.findByText('1 of 2 ready');

  await act(() => services.clock.advance(60_000));

  expect(await screen.findByText('No answer: Player two')).toBeOnTheScreen();
});

test('acceptance 9: a warning with a 5 s timer is on the display for 5 s', async () => {
  const { services, joinTable } = await renderSession();
  const display = await joinTable();
  await pressControl('Alerts', 'tab');
  await pressControl('New alert');
  await fillField('Text', 'Turn back.');
  await pressControl('Warning', 'radio');
  await pressControl('5 s', 'radio');

  await pressControl('Push');
  await waitFor(() =>
    expect(display.getView().alert).toMatchObject({ level: 'warning', text: 'Turn back.' }),
  );

  await act(() => services.clock.advance(5_000));
  await waitFor(() => expect(display.getView().alert).toBeNull());
});

test('an alert can be saved as a preset', async () => {
  await renderPresets();
  await pressControl('New alert');
  await fillField('Text', 'Roll initiative!');

  await pressControl('Save preset');

  expect(await screen.findByRole('button', { name: 'Push: Roll initiative!' })).toBeOnTheScreen();
});

test('an edited preset is pushed with its new speaker', async () => {
  const { player } = await renderPresets();
  await pressControl('Edit: The roof falls!');
  await fillField('Speaker', 'The miner');
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByText('Edit preset')).toBeNull());
  await screen.findByText('The miner');

  await pressControl('Push: The roof falls!');

  await waitFor(() => expect(player.getView().alert?.speaker).toBe('The miner'));
});

test('after the trial, a thread offers the unlock in place of its composer', async () => {
  await renderSession({ trialDay: 8 });
  await openThread();

  await pressControl('Unlock to send messages');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('Undo restores a deleted preset after the trial', async () => {
  await renderPresets({ trialDay: 8 });
  await pressControl('Edit: The roof falls!');
  await pressControl('Delete');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: 'Push: The roof falls!' })).toBeOnTheScreen();
});

test('Unblank and push shows the alert on a blanked table', async () => {
  const { player } = await renderPresets();
  await pressControl('Blank', 'switch');

  await pressControl('Unblank and push: The roof falls!');

  await waitFor(() => expect(player.getView()).toMatchObject({ isBlanked: false, alert: PRESET }));
});

test('the display preview dismisses an alert', async () => {
  const { player } = await renderPresets();
  await pressControl('Push: The roof falls!');
  await waitFor(() => expect(player.getView().alert).not.toBeNull());

  await pressControl(/^What players see: Alert/);
  await pressControl('Dismiss alert');

  await waitFor(() => expect(player.getView().alert).toBeNull());
});

test('unread messages are counted on the Session tab', async () => {
  const { player } = await renderSession({ initialTab: 'Combat' });

  player.sendMessage('First');
  player.sendMessage('Second');

  expect(
    await within(screen.getByRole('tab', { name: 'Session' })).findByLabelText('2 unread'),
  ).toBeOnTheScreen();
});

test('opening a thread tells the player that their message was read', async () => {
  const { player } = await renderSession();
  player.sendMessage('I pocket the gem.');

  await openThread();

  await waitFor(() => expect(player.getView().messages).toMatchObject([{ status: 'read' }]));
});

test('the GM sends a picture with a caption', async () => {
  const { player } = await renderSession();
  await openThread();
  await pressControl('Attach a picture');
  await screen.findByLabelText('Attached picture');
  await fillField('Message', 'The sigil');

  await pressControl('Send');
  await screen.findByText('Delivered');

  expect(player.getView().messages).toMatchObject([
    { text: 'The sigil', image: { width: 1280, height: 960 } },
  ]);
});

test('a message that cannot be stored stays in the composer', async () => {
  const { services } = await renderSession();
  await openThread();
  await fillField('Message', 'A long secret');
  services.sqlite.isDiskFull = true;

  await pressControl('Send');
  await screen.findByText(/could not be saved/);

  expect(await screen.findByDisplayValue('A long secret')).toBeOnTheScreen();
});

test('an image is shared with the chosen player alone', async () => {
  const { player } = await renderSession();
  await selectImageRecipient();

  await pressControl('Send to 1 player');

  await waitFor(() =>
    expect(player.getView()).toMatchObject({
      handout: null,
      receivedHandouts: [{ isPrivate: true }],
    }),
  );
});

test('Undo returns an image that was taken back', async () => {
  const { player } = await renderSession();
  await selectImageRecipient();
  await pressControl('Send to 1 player');
  await waitFor(() => expect(player.getView().receivedHandouts).toHaveLength(1));
  await pressControl('Take back Picture');
  await waitFor(() => expect(player.getView().receivedHandouts).toHaveLength(0));

  await pressControl('Undo');

  await waitFor(() => expect(player.getView().receivedHandouts).toHaveLength(1));
});

test('a private image is not offered to everyone when its only recipient leaves', async () => {
  const { player } = await renderSession();
  await selectImageRecipient();

  player.leave();

  await screen.findByText('Everyone you chose has left the table.');
  expect(screen.queryByText('Show everyone')).toBeNull();
});

test('Send to chosen players does not offer to show the handout to everyone', async () => {
  await renderSession({ initialTab: 'Toolkit' });
  await pressControl(/^Bestiary/);
  await pressControl(/^Aboleth/);

  await pressControl('Send to chosen players');

  expect(await screen.findByRole('button', { name: 'Choose players' })).toBeDisabled();
});

test('a linked phone is told its character', async () => {
  const { player } = await renderSession({
    seedData: (core, campaign) => addTestCharacter(core, campaign, 'Borin'),
  });

  await pressControl(/Player one/);
  await pressControl('Borin', 'radio');
  await pressControl('Save');

  await waitFor(() => expect(player.getView().character?.name).toBe('Borin'));
});
