import { execFileSync } from 'node:child_process';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Runs an installed Node executable in apps/mobile and returns its standard output. */
export function runInMobileProject(executableName: string, commandArguments: string[]): string {
  const executablePath = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', executableName);
  return execFileSync(executablePath, commandArguments, {
    cwd: path.join(REPOSITORY_DIRECTORY, 'apps/mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
