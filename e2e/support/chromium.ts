import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

/** Like a LAN address, and unlike localhost, this origin is not a secure context. */
export const TABLE_HOST = 'table.test';

function findExecutable(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}

export function getChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium') ?? findExecutable('chromium-browser');
  if (!executablePath)
    throw new Error('Chromium is required: put chromium on PATH or set CHROMIUM_PATH');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    // The headless shell opens a page without also loading a browser window's own interface.
    executablePath: findExecutable('chromium-headless-shell') ?? getChromiumPath(),
    args: [
      `--host-resolver-rules=MAP ${TABLE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
      // Without a GPU, WebGL runs in SwiftShader. Compositing there too is slower than on the CPU.
      '--disable-gpu-compositing',
      '--disable-accelerated-2d-canvas',
    ],
  };
}
