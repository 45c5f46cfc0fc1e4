import { parseArgs } from 'node:util';
import { z } from 'zod';

export interface CommandLineDefaults {
  defaultDataDirectory: string;
  defaultPort: number;
}

export interface CommandLine {
  dataDirectory: string;
  port: number;
  lanAddress: string;
  shouldOpenBrowser: boolean;
  shouldPrintUsage: boolean;
}

export const ALL_INTERFACES = '0.0.0.0';
const MAX_PORT = 65_535;

export function formatUsage({ defaultDataDirectory, defaultPort }: CommandLineDefaults): string {
  return `Options:
  --data-directory PATH  Where campaigns are stored (default: ${defaultDataDirectory})
  --port NUMBER          The port of the app on this computer (default: ${defaultPort})
  --lan-address IPV4     The address that displays and players connect to (default: all)
  --no-open              Do not open a browser
  --help                 Print this text`;
}

export function parseCommandLine(args: string[], defaults: CommandLineDefaults): CommandLine {
  const { values } = parseArgs({
    args,
    options: {
      'data-directory': { type: 'string', default: defaults.defaultDataDirectory },
      port: { type: 'string', default: String(defaults.defaultPort) },
      'lan-address': { type: 'string', default: ALL_INTERFACES },
      'no-open': { type: 'boolean', default: false },
      help: { type: 'boolean', default: false },
    },
  });
  const { 'data-directory': dataDirectory, port, 'lan-address': lanAddress } = values;

  if (dataDirectory === '') throw new RangeError('--data-directory is empty');
  if (!/^\d+$/.test(port) || Number(port) > MAX_PORT) {
    throw new RangeError(`--port "${port}" is not an integer from 0 to ${MAX_PORT}`);
  }
  if (!z.ipv4().safeParse(lanAddress).success) {
    throw new RangeError(`--lan-address "${lanAddress}" is not an IPv4 address`);
  }

  return {
    dataDirectory,
    port: Number(port),
    lanAddress,
    shouldOpenBrowser: !values['no-open'],
    shouldPrintUsage: values.help,
  };
}
