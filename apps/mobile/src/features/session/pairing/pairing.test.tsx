import { HEARTBEAT_TIMEOUT_MS } from '@tableside/core/protocol';
import { getTableSession } from '@tableside/core/tableSession';
import { openTestCore } from '@tableside/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createTestServices,
  emitAppState,
  fillField,
  pressControl,
  renderApp,
} from '../../../testing/index.ts';
import { ADDRESS_POLL_INTERVAL_MS } from './useLanAddresses.ts';

const PLAYER = { kind: 'player', displayName: 'Player one' };
const ETHERNET = { interfaceName: 'eth0', address: '192.0.2.10' };
const HOTSPOT = { interfaceName: 'ap0', address: '203.0.113.1' };
const VPN = { interfaceName: 'tun0', address: '198.51.100.7' };

function renderPairing(addresses, services = createTestServices()) {
  const networkInterfaces = { listAddresses: async () => addresses };
  return renderApp({ initialTab: 'Session', services: { ...services, networkInterfaces } });
}

/** Pairs a player on Ethernet. The returned function replaces the device's interfaces. */
async function pairOnEthernet() {
  const addresses = [ETHERNET];
  const services = createTestServices();
  const { reader } = await openTestCore(services);
  await (await renderPairing(addresses, services)).joinTable(PLAYER);
  await waitFor(async () => expect((await getTableSession(reader)).pairedAddress).not.toBeNull());

  return async (nextAddresses) => {
    addresses.splice(0, addresses.length, ...nextAddresses);
    await act(() => services.clock.advance(ADDRESS_POLL_INTERVAL_MS));
  };
}

test('the QR code holds the invitation URL', async () => {
  await renderPairing([VPN, ETHERNET]);

  expect(
    await screen.findByLabelText(/http:\/\/192\.0\.2\.10:\d+\/#v=1&sessionCode=\w{6}&sys=dnd5e$/),
  ).toBeOnTheScreen();
});

test('the GM can pick another address for the QR code', async () => {
  await renderPairing([VPN, ETHERNET]);

  await pressControl('Change address');
  await pressControl(/198\.51\.100\.7/);

  expect(await screen.findByLabelText(/http:\/\/198\.51\.100\.7:/)).toBeOnTheScreen();
});

test('the no-network message is replaced by the QR code when a network appears', async () => {
  const addresses = [];
  const { services } = await renderPairing(addresses);
  await screen.findByText('Join a local network or hotspot');

  addresses.push(ETHERNET);
  await act(() => services.clock.advance(ADDRESS_POLL_INTERVAL_MS));

  expect(await screen.findByText('Scan to join')).toBeOnTheScreen();
});

test('a device without a heartbeat for 15 s is listed as lost', async () => {
  const { services, joinTable } = await renderApp({ initialTab: 'Session' });
  await joinTable(PLAYER);
  await screen.findByText('Connected');

  await act(() => services.clock.advance(HEARTBEAT_TIMEOUT_MS));

  expect(await screen.findByText('Lost just now')).toBeOnTheScreen();
});

test('renaming a device updates its own view', async () => {
  const player = await (await renderApp({ initialTab: 'Session' })).joinTable(PLAYER);

  await pressControl(/Player one/);
  await fillField('Name', 'Window seat');
  await pressControl('Save');

  await waitFor(() => expect(player.getView().device.displayName).toBe('Window seat'));
});

test('the screen stays awake while the table is hosted', async () => {
  const { services } = await renderApp();

  await waitFor(() => expect(services.isKeptAwake()).toBe(true));
});

test('returning to the foreground listens again on the same port, on iOS only', async () => {
  const { services } = await renderApp({ initialTab: 'Session' });
  await screen.findByText('Scan to join');
  const port = await services.tcpServer.getPort();
  const listen = jest.spyOn(services.tcpServer, 'listen');

  await emitAppState('background');
  await emitAppState('active');

  const expectedCalls =
    Platform.OS === 'ios' ? [[port, expect.any(Function), expect.any(Function)]] : [];
  await waitFor(() => expect(listen.mock.calls).toEqual(expectedCalls));
});

test('the GM is told when the address of a paired table changes', async () => {
  const setAddresses = await pairOnEthernet();

  await setAddresses([{ ...ETHERNET, address: '192.0.2.11' }]);

  expect(await screen.findByText('Your address has changed')).toBeOnTheScreen();
});

test('the GM is told when the paired address disappears after another has appeared', async () => {
  const setAddresses = await pairOnEthernet();
  await setAddresses([ETHERNET, HOTSPOT]);
  await screen.findByText(/^203\.0\.113\.1:/);

  await setAddresses([HOTSPOT]);

  expect(await screen.findByText('Your address has changed')).toBeOnTheScreen();
});

test('a failure to list the interfaces shows the no-network message', async () => {
  const services = createTestServices();
  services.networkInterfaces.listAddresses = () => Promise.reject(new Error('getifaddrs failed'));

  await renderApp({ initialTab: 'Session', services });

  expect(await screen.findByText('Join a local network or hotspot')).toBeOnTheScreen();
});

test('one tap reattaches a device that has scanned again', async () => {
  const { joinTable } = await renderApp({ initialTab: 'Session' });
  (await joinTable(PLAYER)).stop();
  await joinTable(PLAYER);

  await pressControl('Reattach');

  await waitFor(() => expect(screen.queryAllByText(/Player one/)).toHaveLength(1));
});

test('scanning a receiver sends it the invitation with its code', async () => {
  const send = jest.fn();
  const connect = jest.fn(() => ({ send, close() {} }));
  await renderApp({
    initialTab: 'Session',
    services: { ...createTestServices(), socketClient: { connect } },
  });
  await pressControl('Pair a Raspberry Pi');

  await fireEvent(
    await screen.findByLabelText('Camera'),
    'scan',
    'http://127.0.0.1:4740/#receiverCode=K7M2QX',
  );
  connect.mock.lastCall[1].onOpen();

  expect(JSON.parse(send.mock.lastCall[0])).toEqual({
    receiverCode: 'K7M2QX',
    invitationUrl: expect.stringContaining('#v=1&sessionCode='),
  });
});
