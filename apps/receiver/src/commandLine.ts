import { parseArgs } from 'node:util';
import { MAX_PORT } from '@tableside/core/pairing';
import { DEFAULT_RECEIVER_PORT } from '@tableside/core/receiverPairing';
import envPaths from 'env-paths';
import { z } from 'zod';

export const ALL_INTERFACES = '0.0.0.0';
const DEFAULT_DATA_DIRECTORY = envPaths('tableside-receiver', { suffix: '' }).data;

export const USAGE = `Options:
  --browser PATH         Chromium, Chrome or Edge (default: the first one installed)
  --data-directory PATH  Where the pairing is stored (default: ${DEFAULT_DATA_DIRECTORY})
  --port NUMBER          The port that the GM's app connects to (default: ${DEFAULT_RECEIVER_PORT})
  --lan-address IPV4     The address that the GM's app connects to (default: all)
  --help                 Print this text`;

const optionsSchema = z.object({
  browser: z.string().min(1).optional(),
  'data-directory': z.string().min(1).default(DEFAULT_DATA_DIRECTORY),
  port: z.coerce.number().int().min(0).max(MAX_PORT).default(DEFAULT_RECEIVER_PORT),
  'lan-address': z.ipv4().default(ALL_INTERFACES),
  help: z.boolean().default(false),
});

export function parseCommandLine(args: string[]): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    args,
    options: {
      browser: { type: 'string' },
      'data-directory': { type: 'string' },
      port: { type: 'string' },
      'lan-address': { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => `--${path.join('')}: ${message}`);
  throw new RangeError(messages.join('\n'));
}
