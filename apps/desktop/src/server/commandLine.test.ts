import { expect, test } from 'vitest';
import { parseCommandLine } from './commandLine.ts';

const DEFAULTS = { defaultDataDirectory: '/data', defaultPort: 4746 };

test('without flags, the defaults apply', () => {
  expect(parseCommandLine([], DEFAULTS)).toMatchObject({
    dataDirectory: '/data',
    port: 4746,
    lanAddress: '0.0.0.0',
    shouldOpenBrowser: true,
  });
});

test('each flag overrides its default', () => {
  const args = ['--data-directory', 'saves', '--port=0', '--lan-address', '127.0.0.1', '--no-open'];

  expect(parseCommandLine(args, DEFAULTS)).toMatchObject({
    dataDirectory: 'saves',
    port: 0,
    lanAddress: '127.0.0.1',
    shouldOpenBrowser: false,
  });
});

test.each([
  ['--port=http', '--port "http" is not an integer from 0 to 65535'],
  ['--port=65536', '--port "65536" is not an integer from 0 to 65535'],
  ['--lan-address=wifi', '--lan-address "wifi" is not an IPv4 address'],
  ['--data-directory=', '--data-directory is empty'],
  ['--verbose', "Unknown option '--verbose'"],
])('%s is refused', (argument, message) => {
  expect(() => parseCommandLine([argument], DEFAULTS)).toThrow(message);
});
