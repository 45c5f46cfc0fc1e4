import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { PortInUseError } from '@tableside/core/services';
import { createNodeTcpServer } from '@tableside/node';

export const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
export const LOOPBACK_ADDRESS = '127.0.0.1';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEFAULT_METRO_PORT = 8081;
const POLL_INTERVAL_MS = 200;

/** Returns Metro's default port, or the next one that is free on `bindAddress`. */
export async function findMetroPort(bindAddress: string): Promise<number> {
  const tcpServer = createNodeTcpServer(bindAddress);
  for (let port = DEFAULT_METRO_PORT; ; port += 1) {
    try {
      const listener = await tcpServer.listen(port, () => ({ onData() {}, onClose() {} }));
      await listener.close();
      return port;
    } catch (error) {
      if (!(error instanceof PortInUseError)) throw error;
    }
  }
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_ADDRESS);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves to the stop function once Metro accepts connections. */
export async function startMetro(
  port: number,
  isLoopbackOnly: boolean,
): Promise<() => Promise<void>> {
  const args = [
    'start',
    '--dev-client',
    '--port',
    String(port),
    isLoopbackOnly ? '--localhost' : '--lan',
  ];
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
    },
    // With a piped stdout, Expo shows no prompts and does not clear the terminal.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  metro.stdout.pipe(process.stdout);
  const exited = once(metro, 'exit');
  process.once('exit', () => metro.kill());

  while (!(await isListening(port))) {
    const exitStatus = metro.exitCode ?? metro.signalCode;
    if (exitStatus !== null) throw new Error(`Metro exited with status ${exitStatus}`);
    await delay(POLL_INTERVAL_MS);
  }

  return async () => {
    metro.kill();
    await exited;
  };
}
