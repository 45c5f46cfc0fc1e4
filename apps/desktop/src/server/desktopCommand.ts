import path from 'node:path';
import type { NetworkAddress, NetworkInterfaces } from '@tableside/core/services';
import { createNodeTcpServer, nodeNetworkInterfaces } from '@tableside/node';
import {
  ALL_INTERFACES,
  formatUsage,
  parseCommandLine,
  type CommandLineDefaults,
} from './commandLine.ts';
import type { ControlServerOptions, DesktopServer } from './controlServer.ts';
import { LOOPBACK_ADDRESS } from './requestChecks.ts';

export interface DesktopCommandOptions extends CommandLineDefaults {
  startServer(options: ControlServerOptions, lanAddress: string): Promise<DesktopServer>;
}

function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

/** The pairing QR code must hold an address that the LAN listener is bound to. */
async function listBoundAddresses(lanAddress: string): Promise<NetworkAddress[]> {
  if (lanAddress === LOOPBACK_ADDRESS) return [{ interfaceName: 'loopback', address: lanAddress }];
  const addresses = await nodeNetworkInterfaces.listAddresses();
  return addresses.filter(({ address }) => lanAddress === ALL_INTERFACES || address === lanAddress);
}

async function openBrowser(url: string): Promise<void> {
  try {
    // Loaded on demand, so that it does not delay the start of the server.
    const { default: open } = await import('open');
    await open(url);
  } catch {
    console.error('No browser could be opened. Use the link above.');
  }
}

async function serveUntilStopped(options: DesktopCommandOptions): Promise<void> {
  const commandLine = parseCommandLine(process.argv.slice(2), options);
  if (commandLine.shouldPrintUsage) return console.log(formatUsage(options));

  const { port, lanAddress } = commandLine;
  // npm runs a script in its workspace, and stores the directory of the invocation in INIT_CWD.
  const dataDirectory = path.resolve(process.env.INIT_CWD ?? '', commandLine.dataDirectory);
  const tcpServer = createNodeTcpServer(lanAddress);
  const networkInterfaces: NetworkInterfaces = {
    listAddresses: () => listBoundAddresses(lanAddress),
  };
  const stopSignal = waitForStopSignal();
  const server = await options.startServer(
    { dataDirectory, port, tcpServer, networkInterfaces },
    lanAddress,
  );

  console.log(`
Tableside is running. Press Ctrl-C to stop it.

  Open on this computer:  ${server.url}
  Campaigns are saved in: ${dataDirectory}
`);
  if (commandLine.shouldOpenBrowser) void openBrowser(server.url);

  await stopSignal;
  await server.close();
}

/** Runs a server with the options on the command line until the process is told to stop. */
export async function runDesktopCommand(options: DesktopCommandOptions): Promise<void> {
  try {
    await serveUntilStopped(options);
  } catch (error) {
    console.error('Tableside:', error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
