import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSeededRandom } from '../random/index.ts';
import {
  createSessionCode,
  formatInvitationUrl,
  parseHostAddress,
  parseInvitation,
  parseSessionCode,
  rankNetworkAddresses,
  selectHost,
} from './index.ts';

const INVITATION = { v: 1, host: '192.0.2.10', port: 4747, sessionCode: 'K7M2QX', sys: 'dnd5e' };

function selectInterfaceHost(addressByInterface, preference = null) {
  const addresses = Object.entries(addressByInterface).map(([interfaceName, address]) => ({
    interfaceName,
    address,
  }));
  return selectHost(rankNetworkAddresses(addresses), preference);
}

test('formatInvitationUrl puts the code in the fragment', () => {
  expect(formatInvitationUrl(INVITATION)).toBe(
    'http://192.0.2.10:4747/#v=1&sessionCode=K7M2QX&sys=dnd5e',
  );
});

test('parseInvitation inverts formatInvitationUrl', () => {
  const invitations = fc.record({
    v: fc.nat(9),
    host: fc.ipV4(),
    port: fc.integer({ min: 1, max: 65535 }),
    sessionCode: fc.nat().map((seed) => createSessionCode(createSeededRandom(seed))),
    sys: fc.constantFrom('dnd5e', 'pirateborg'),
  });
  fc.assert(
    fc.property(invitations, (invitation) => {
      expect(parseInvitation(formatInvitationUrl(invitation))).toEqual(invitation);
    }),
  );
});

test('parseInvitation accepts the JSON form', () => {
  expect(parseInvitation(JSON.stringify(INVITATION))).toEqual(INVITATION);
});

test('parseInvitation returns null for other text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), fc.webUrl()), (text) => {
      expect(parseInvitation(text)).toBeNull();
    }),
  );
});

test.each(['k7m2qx', ' K7M 2QX ', 'K7M-2QX'])('parseSessionCode normalises "%s"', (text) => {
  expect(parseSessionCode(text)).toBe('K7M2QX');
});

test.each(['192.0.2.10', ' HTTP://192.0.2.10:4747/ ', '192,0,2,10 : 4747'])(
  'parseHostAddress normalises "%s"',
  (text) => {
    expect(parseHostAddress(text)).toEqual({ host: '192.0.2.10', port: 4747 });
  },
);

test.each([
  '',
  '192.0.2',
  '192.0.2.300',
  '192.0.2.10:70000',
  'user@host',
  'gm..local',
  `${'a'.repeat(64)}.local`,
])('parseHostAddress rejects "%s"', (text) => {
  expect(parseHostAddress(text)).toBeNull();
});

test('selectHost prefers Ethernet to a virtual switch or a VPN tunnel', () => {
  const interfaces = {
    'vEthernet (Default Switch)': '172.17.0.1',
    tun0: '10.8.0.2',
    Ethernet: '192.168.1.20',
  };

  expect(selectInterfaceHost(interfaces)).toBe('192.168.1.20');
});

test.each([
  ['an iPhone', { pdp_ip0: '100.64.0.9', bridge100: '172.20.10.1' }, '172.20.10.1'],
  ['an Android phone', { rmnet_data0: '100.64.0.9', swlan0: '192.168.43.1' }, '192.168.43.1'],
])('selectHost returns the hotspot address of %s', (_device, interfaces, expected) => {
  expect(selectInterfaceHost(interfaces)).toBe(expected);
});

test('selectHost returns null with only mobile data', () => {
  expect(selectInterfaceHost({ pdp_ip0: '100.64.0.9', ipsec0: '192.0.0.6' })).toBeNull();
});

test('selectHost ignores a picked address that is no longer assigned', () => {
  expect(
    selectInterfaceHost({ en0: '192.168.1.21' }, { host: '192.168.1.20', isTyped: false }),
  ).toBe('192.168.1.21');
});
