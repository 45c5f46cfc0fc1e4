import { pushAlert } from '@tableside/core/alerts';
import { startBreak } from '@tableside/core/breaks';
import { linkCharacter, requestInitiative } from '@tableside/core/characterLinks';
import {
  addCombatants,
  advanceTurn,
  createCharacterTemplate,
  setInitiative,
  setRevealed,
} from '@tableside/core/combat';
import { resolveRollRequest } from '@tableside/core/dice';
import { sendPrivateHandout } from '@tableside/core/sharedHandouts';
import { addTestCharacter, addTestMonsters, recordPlayerMessages } from '@tableside/test';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillField, pressControl, restartApp, rotateDevice } from '../../testing/index.ts';
import {
  joinAsPlayer,
  launchPlayerMode,
  pressBack,
  scanInvitation,
  startTable,
} from './testing/joinActions.ts';

async function joinAsDisplay() {
  const { core, invitation } = await startTable();
  await launchPlayerMode();
  await scanInvitation(invitation);
  await pressControl(/This is the table display/);
  await screen.findByLabelText('Table display');
  return { core };
}

/** Links the player to the second of two revealed combatants. */
async function joinFight() {
  const table = await joinAsPlayer();
  const { core, campaignId, deviceId } = table;
  const { campaign } = table.getState();
  const character = await addTestCharacter(core, campaign, 'Borin');
  await core.runCommand(linkCharacter, { campaignId, deviceId, characterId: character.id });
  await core.runCommand(addCombatants, {
    campaignId,
    templates: [createCharacterTemplate(character)],
  });
  for (const { id, name } of await addTestMonsters(core, campaign, ['dnd5e:goblin'])) {
    await core.runCommand(setInitiative, {
      campaignId,
      combatantId: id,
      initiative: name === 'Borin' ? 1 : 20,
    });
    await core.runCommand(setRevealed, { campaignId, combatantIds: [id], revealed: true });
  }
  return table;
}

test('acceptance 7: an X-card from Player Mode reaches the GM alone', async () => {
  const { core } = await joinAsPlayer();
  const otherMessages = recordPlayerMessages(core);
  otherMessages.length = 0;

  await pressControl('X-card');
  await screen.findByText('Delivered. Only the GM knows.');

  expect(core.host.safetySignalLog.store.getState()).toHaveLength(1);
  expect(otherMessages).toEqual([]);
});

test('a display has no X-card', async () => {
  await joinAsDisplay();

  expect(screen.queryByRole('button', { name: 'X-card' })).toBeNull();
});

test('a display in portrait orientation shows the rotation hint', async () => {
  await joinAsDisplay();

  expect(screen.getByText('Turn the phone sideways')).toBeOnTheScreen();
});

test('a roll hides the caption of the display’s illustration', async () => {
  const { core } = await joinAsDisplay();
  await screen.findByRole('heading', { name: 'Test Campaign' });
  const request = { label: 'Cutlass', expression: 'd20', caption: 'to hit' };

  await act(() => core.rollLog.shareRoll(resolveRollRequest(request, () => 10)));
  await screen.findByText('Cutlass');

  expect(screen.queryByRole('heading', { name: 'Test Campaign' })).toBeNull();
});

test('the back action closes the menu of a player', async () => {
  await joinAsPlayer();
  await pressControl('Menu');

  await pressBack();

  expect(screen.queryByText('Leave table')).toBeNull();
});

test('the back action closes the menu of a display', async () => {
  await joinAsDisplay();
  await pressControl('Display menu');

  await pressBack('Back to the table');

  expect(screen.queryByText('Leave table')).toBeNull();
});

test('the back action closes the scanner before the menu under it', async () => {
  const { core } = await joinAsDisplay();
  await core.host.stop();
  await pressControl('Display menu');
  await pressControl('Scan the code again');
  await screen.findByLabelText('Camera');

  await pressBack('Close');

  expect(await screen.findByRole('button', { name: 'Leave table' })).toBeOnTheScreen();
});

test('an unsent message is delivered after the app restarts', async () => {
  const { core, services, getState, deviceId } = await joinAsPlayer();
  await core.host.stop();
  await pressControl('Message the GM');
  await fillField('Message', 'I pocket the gem.');
  await pressControl('Send');
  await waitFor(async () =>
    expect((await services.fileStore.listFiles('outbox'))[0]).toMatch(/json$/),
  );

  await core.host.start();
  await restartApp(services);

  await waitFor(() =>
    expect(getState().threads.get(deviceId)).toMatchObject([{ text: 'I pocket the gem.' }]),
  );
});

test('a draft is kept while the chat is closed', async () => {
  await joinAsPlayer();
  await pressControl('Message the GM');
  await fillField('Message', 'Half a thought');

  await pressBack();
  await pressControl('Message the GM');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('a private handout opens from the chat', async () => {
  const { core, campaignId, deviceId } = await joinAsPlayer();
  const handout = { kind: 'document', title: 'A letter', html: '<p>Meet me at the well.</p>' };
  await core.runCommand(sendPrivateHandout, { campaignId, handout, deviceIds: [deviceId] });

  await pressControl('1 new message');
  await pressControl('Open A letter');

  expect(await screen.findByText('Meet me at the well.')).toBeOnTheScreen();
});

test('the ready check can be answered while Blank is on', async () => {
  const { core, getState } = await joinAsPlayer();
  await core.host.setBlanked(true);
  await core.runCommand(startBreak, 5);

  await pressControl('Ready', 'radio');

  await waitFor(() =>
    expect(getState().tableBreak.participants).toMatchObject([{ status: 'ready' }]),
  );
});

test('a timed alert disappears while the host is unreachable', async () => {
  const { core, services } = await joinAsPlayer();
  await core.runCommand(pushAlert, {
    level: 'info',
    speaker: '',
    text: 'Dawn breaks.',
    dismissSeconds: 5,
  });
  await screen.findByText('Dawn breaks.');
  await core.host.stop();

  await act(() => services.clock.advance(5_000));

  await waitFor(() => expect(screen.queryByText('Dawn breaks.')).toBeNull());
});

test('the phone vibrates when its character is next', async () => {
  const { core, services, campaignId } = await joinFight();

  await core.runCommand(advanceTurn, { campaignId });
  await screen.findByText('You’re next');

  await waitFor(() => expect(services.haptics.play).toHaveBeenCalledWith('warning'));
});

test('a screen reader announces that the player is next', async () => {
  const { core, campaignId } = await joinFight();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await core.runCommand(advanceTurn, { campaignId });

  await waitFor(() => expect(announce).toHaveBeenCalledWith('You’re next'));
});

test('a typed initiative is kept when the phone is rotated', async () => {
  const { core, campaignId } = await joinFight();
  await core.runCommand(requestInitiative, campaignId);
  await fillField('Your initiative', '23');

  await rotateDevice();

  expect(screen.getByLabelText('Your initiative')).toHaveDisplayValue('23');
});

test('a linked player sends the initiative that the GM asked for', async () => {
  const { core, campaignId, getState } = await joinFight();
  await core.runCommand(requestInitiative, campaignId);

  await fillField('Your initiative', '23');
  await pressControl('Send initiative');

  await waitFor(() =>
    expect(getState().combat.combatants[0]).toMatchObject({ name: 'Borin', initiative: 23 }),
  );
});
