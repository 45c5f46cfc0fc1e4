import { expect, test } from 'vitest';
import { selectLanAddresses } from './networkInterfaces.ts';

test('selectLanAddresses keeps only external IPv4 addresses', () => {
  const addresses = selectLanAddresses({
    lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
    wlan0: [
      { family: 'IPv6', internal: false, address: 'fe80::1' },
      { family: 'IPv4', internal: false, address: '192.168.1.20' },
    ],
  });

  expect(addresses).toEqual([{ interfaceName: 'wlan0', address: '192.168.1.20' }]);
});
