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
import { formatHostAddress, formatInvitationUrl } from '@tableside/core/pairing';
import { sendPrivateHandout } from '@tableside/core/sharedHandouts';
import {
  addTestCharacter,
  addTestMonsters,
  createActiveCampaign,
  openTestCore,
  recordPlayerMessages,
  startFaultProxy,
  startTestHost,
} from '@tableside/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  createTestServices,
  fillField,
  launchApp,
  pressControl,
  pressHardwareBack,
  restartApp,
  rotateDevice,
} from '../../testing/index.ts';

async function startTable() {
  const core = await openTestCore();
  await createActiveCampaign(core);
  const { address, sessionCode } = await startTestHost(core);
  return { core, invitation: { v: 1, ...address, sessionCode, sys: 'dnd5e' } };
}

async function launchPlayerMode(services = createTestServices()) {
  await launchApp(services);
  await pressControl('I’m a player');
}

async function scanInvitation(invitation) {
  await fireEvent(await screen.findByLabelText('Camera'), 'scan', formatInvitationUrl(invitation));
}

async function submitPlayerName() {
  await pressControl(/I’m a player/);
  await fillField('Your name', 'Player one');
  await pressControl('Join table');
}

function closePage() {
  return Platform.OS === 'android' ? pressHardwareBack() : pressControl('Back');
}

async function typeInvitation(invitation) {
  await pressControl('Type the address');
  await fillField('Address', formatHostAddress(invitation));
  await fillField('Code', invitation.sessionCode);
  await pressControl('Continue');
}

async function joinStoppedHost() {
  const { core, invitation } = await startTable();
  await core.host.stop();
  await launchPlayerMode();
  await scanInvitation(invitation);
  await submitPlayerName();
}

async function joinAsPlayer() {
  const { core, invitation } = await startTable();
  const services = { ...createTestServices(), haptics: { play: jest.fn() } };
  await launchPlayerMode(services);
  await scanInvitation(invitation);
  await submitPlayerName();
  await screen.findByText('Joined as Player one');
  const { getState } = core.host.tableStore;
  return {
    core,
    services,
    getState,
    campaignId: getState().campaign.id,
    deviceId: getState().devices[0].id,
  };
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

test('a typed code ignores case', async () => {
  const { invitation } = await startTable();
  await launchPlayerMode();

  await typeInvitation({ ...invitation, sessionCode: invitation.sessionCode.toLowerCase() });
  await submitPlayerName();

  expect(await screen.findByText('Joined as Player one')).toBeOnTheScreen();
});

test('a photo of the QR code joins the table when the camera is refused', async () => {
  const { invitation } = await startTable();
  const services = createTestServices();
  services.qrScanner.requestCameraAccess = async () => false;
  services.qrScanner.scanImage = async () => formatInvitationUrl(invitation);
  await launchPlayerMode(services);

  await pressControl('Choose photo instead');
  await submitPlayerName();

  expect(await screen.findByText('Joined as Player one')).toBeOnTheScreen();
});

test('a wrong code has its own message', async () => {
  const { invitation } = await startTable();
  await launchPlayerMode();

  await scanInvitation({ ...invitation, sessionCode: '000000' });
  await submitPlayerName();

  expect(await screen.findByText(/That code is not this table’s/)).toBeOnTheScreen();
});

test('an unreachable host has its own message', async () => {
  await joinStoppedHost();

  expect(await screen.findByText(/Can’t reach the GM’s device/)).toBeOnTheScreen();
});

test('only iOS mentions Local Network access after a failed connection', async () => {
  await joinStoppedHost();
  await screen.findByText(/Can’t reach the GM’s device/);

  expect(screen.queryAllByText(/Local Network access/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('a version mismatch has its own message', async () => {
  const { invitation } = await startTable();
  await launchPlayerMode();

  await scanInvitation({ ...invitation, v: 2 });

  expect(await screen.findByText(/different versions of Tableside/)).toBeOnTheScreen();
});

test('a restarted app rejoins as the same device', async () => {
  const { core, services } = await joinAsPlayer();

  await restartApp(services);

  await screen.findByText('Joined as Player one');
  expect(core.host.tableStore.getState().devices).toHaveLength(1);
});

test('a player types the new address of the host to reconnect as the same device', async () => {
  const { core, invitation } = await startTable();
  const proxy = await startFaultProxy(invitation.port);
  await launchPlayerMode();
  await scanInvitation({ ...invitation, port: proxy.port });
  await submitPlayerName();
  await pressControl('Menu');
  const expectedIds = core.host.presenceStore.getState();
  proxy.setOnline(false);
  await waitFor(() => expect(core.host.presenceStore.getState().size).toBe(0));

  await pressControl('Scan the code again');
  await typeInvitation(invitation);

  await waitFor(() => expect(core.host.presenceStore.getState()).toEqual(expectedIds));
});

test('the back action closes the menu', async () => {
  await joinAsPlayer();
  await pressControl('Menu');

  await closePage();

  expect(screen.queryByText('Leave table')).toBeNull();
});

test('Settings switches from Player Mode to the GM role', async () => {
  await launchPlayerMode();

  await pressControl('Settings');
  await pressControl(/Switch to game master/);

  expect(await screen.findByRole('heading', { name: 'Campaigns' })).toBeOnTheScreen();
});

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
  const { invitation } = await startTable();
  await launchPlayerMode();

  await scanInvitation(invitation);
  await pressControl(/This is the table display/);
  await screen.findByLabelText('Table display');

  expect(screen.queryByRole('button', { name: 'X-card' })).toBeNull();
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

  await closePage();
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
