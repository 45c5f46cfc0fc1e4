import { formatHostAddress, formatInvitationUrl } from '@tableside/core/pairing';
import { startFaultProxy } from '@tableside/test';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createTestServices,
  emitAppState,
  fillField,
  pressControl,
  restartApp,
} from '../../testing/index.ts';
import {
  joinAsPlayer,
  launchPlayerMode,
  pressBack,
  scanInvitation,
  startTable,
  submitPlayerName,
} from './testing/joinActions.ts';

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

async function refuseCamera() {
  const services = createTestServices();
  services.qrScanner.requestCameraAccess = jest.fn(async () => false);
  await launchPlayerMode(services);
  await screen.findByText('The camera is off');
  return services.qrScanner;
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

test('a refused camera offers the system settings', async () => {
  await refuseCamera();

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('the scanner opens after camera access is granted in the system settings', async () => {
  const qrScanner = await refuseCamera();

  await emitAppState('background');
  qrScanner.checkCameraAccess = async () => true;
  await emitAppState('active');

  expect(await screen.findByLabelText('Camera')).toBeOnTheScreen();
});

test('returning to the foreground does not prompt for the camera again', async () => {
  const qrScanner = await refuseCamera();
  qrScanner.checkCameraAccess = async () => false;

  await emitAppState('background');
  await emitAppState('active');

  expect(qrScanner.requestCameraAccess).toHaveBeenCalledTimes(1);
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

test('Settings switches from Player Mode to the GM role', async () => {
  await launchPlayerMode();

  await pressControl('Settings');
  await pressControl(/Switch to game master/);

  expect(await screen.findByRole('heading', { name: 'Campaigns' })).toBeOnTheScreen();
});

test('the back action cancels a join that the host does not answer', async () => {
  const { invitation } = await startTable();
  const proxy = await startFaultProxy(invitation.port);
  proxy.setStalled(true);
  await launchPlayerMode();
  await scanInvitation({ ...invitation, port: proxy.port });
  await submitPlayerName();
  await screen.findByText('Joining the table…');

  await pressBack('Cancel');

  expect(await screen.findByLabelText('Camera')).toBeOnTheScreen();
});
