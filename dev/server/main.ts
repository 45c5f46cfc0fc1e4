import path from 'node:path';
import {
  runDesktopCommand,
  startControlServer,
  type ControlServerOptions,
  type DesktopServer,
} from '@tableside/desktop/server';
import { findMetroPort, LOOPBACK_ADDRESS, PROJECT_DIRECTORY, startMetro } from './metroProcess.ts';
import { createMetroProxy } from './metroProxy.ts';

function printPhoneInstructions(addresses: string[], metroPort: number): void {
  const urls = addresses.map((address) => `http://${address}:${metroPort}`);
  console.log(`
On a phone (Expo Go lacks the socket module):

  1. Install a development build: "npm run ios -w dev" or "npm run android -w dev".
  2. Open it on this computer's network and enter ${urls.join(' or ')}`);
}

async function startDevServer(
  options: ControlServerOptions,
  lanAddress: string,
): Promise<DesktopServer> {
  const metroPort = await findMetroPort(lanAddress);
  const server = await startControlServer(options, createMetroProxy(metroPort));
  const isLoopbackOnly = lanAddress === LOOPBACK_ADDRESS;
  const stopMetro = await startMetro(metroPort, isLoopbackOnly).catch(async (error: unknown) => {
    await server.close();
    throw error;
  });

  const addresses = (await options.networkInterfaces.listAddresses()).map(({ address }) => address);
  printPhoneInstructions(addresses.length > 0 ? addresses : [LOOPBACK_ADDRESS], metroPort);

  return {
    url: server.url,
    async close() {
      await Promise.all([stopMetro(), server.close()]);
    },
  };
}

await runDesktopCommand({
  defaultDataDirectory: path.join(PROJECT_DIRECTORY, 'data'),
  defaultPort: 4745,
  startServer: startDevServer,
});
