import { expect, test } from 'vitest';
import { getClientNetwork } from './addresses.ts';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:db8::6', '2001:db8:0:0::/64'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
  ['::1', '0:0:0:0::/64'],
])('the client network of %s is %s', (ipAddress, expectedNetwork) => {
  expect(getClientNetwork(ipAddress)).toBe(expectedNetwork);
});
