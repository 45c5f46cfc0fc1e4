import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { systemClock, webSocketClient, type NetworkInterfaces } from '@tableside/core/services';
import {
  createNodeSecureStore,
  createNodeTcpServer,
  nodeNetworkInterfaces,
  nodeRandom,
} from '@tableside/node';
import { createChromiumLauncher, findChromium } from './chromiumLauncher.ts';
import { ALL_INTERFACES, parseCommandLine, USAGE } from './commandLine.ts';
import { startReceiver } from './receiver.ts';

/** The QR code must hold an address that the listener is bound to. */
function selectNetworkInterfaces(lanAddress: string): NetworkInterfaces {
  if (lanAddress === ALL_INTERFACES) return nodeNetworkInterfaces;
  return { listAddresses: async () => [{ interfaceName: 'selected', address: lanAddress }] };
}

async function runReceiver(): Promise<void> {
  const options = parseCommandLine(process.argv.slice(2));
  if (options.help) return console.log(USAGE);
  if (!('WebSocket' in globalThis)) {
    throw new Error(`Node 22 or later is required, and this is ${process.version}`);
  }

  const dataDirectory = options['data-directory'];
  const browserPath = options.browser ?? findChromium();
  mkdirSync(dataDirectory, { recursive: true });
  const receiver = await startReceiver(options.port, {
    browserLauncher: createChromiumLauncher(browserPath, path.join(dataDirectory, 'chromium')),
    secureStore: createNodeSecureStore(path.join(dataDirectory, 'pairing.json')),
    tcpServer: createNodeTcpServer(options['lan-address']),
    networkInterfaces: selectNetworkInterfaces(options['lan-address']),
    socketClient: webSocketClient,
    clock: systemClock,
    random: nodeRandom,
    errorReporter: { report: console.error },
  });
  console.log(`The receiver is listening on port ${receiver.port}. Press Ctrl-C to stop it.`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void receiver.close());
}

try {
  await runReceiver();
} catch (error) {
  console.error('Tableside receiver:', error instanceof Error ? error.message : error);
  process.exit(1);
}
