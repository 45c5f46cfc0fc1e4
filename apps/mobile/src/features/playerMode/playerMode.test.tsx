import { formatHostAddress, formatInvitationUrl } from '@tableside/core/pairing';
import { createActiveCampaign, openTestCore, startTestHost } from '@tableside/test';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestServices,
  fillField,
  launchApp,
  pressControl,
  restartApp,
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

test('a typed code ignores case', async () => {
  const { invitation } = await startTable();
  await launchPlayerMode();

  await pressControl('Type the address');
  await fillField('Address', formatHostAddress(invitation));
  await fillField('Code', invitation.sessionCode.toLowerCase());
  await pressControl('Continue');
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
  const { core, invitation } = await startTable();
  await core.host.stop();
  await launchPlayerMode();

  await scanInvitation(invitation);
  await submitPlayerName();

  expect(await screen.findByText(/Can’t reach the GM’s device/)).toBeOnTheScreen();
});

test('a version mismatch has its own message', async () => {
  const { invitation } = await startTable();
  await launchPlayerMode();

  await scanInvitation({ ...invitation, v: 2 });

  expect(await screen.findByText(/different versions of Tableside/)).toBeOnTheScreen();
});

test('a restarted app rejoins as the same device', async () => {
  const { core, invitation } = await startTable();
  const services = createTestServices();
  await launchPlayerMode(services);
  await scanInvitation(invitation);
  await submitPlayerName();
  await screen.findByText('Joined as Player one');

  await restartApp(services);

  await screen.findByText('Joined as Player one');
  expect(core.host.tableStore.getState().devices).toHaveLength(1);
});

test('Settings switches from Player Mode to the GM role', async () => {
  await launchPlayerMode();

  await pressControl('Settings');
  await pressControl(/Switch to game master/);

  expect(await screen.findByRole('heading', { name: 'Campaigns' })).toBeOnTheScreen();
});
