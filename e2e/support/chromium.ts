import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

/** Like a LAN address, and unlike localhost, this origin is not a secure context. */
export const TABLE_HOST = 'table.test';

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath)
    throw new Error('Chromium is required: put chromium on PATH or set CHROMIUM_PATH');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      `--host-resolver-rules=MAP ${TABLE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
      // Without a GPU, WebGL runs in SwiftShader. Compositing there too is slower than on the CPU.
      '--disable-gpu-compositing',
      '--disable-accelerated-2d-canvas',
    ],
  };
}
