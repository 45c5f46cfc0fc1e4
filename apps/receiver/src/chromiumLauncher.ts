import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserLauncher } from './services.ts';

const RELAUNCH_DELAY_MS = 3_000;

/** Names on PATH, then the default locations on macOS and Windows. */
const EXECUTABLE_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_CANDIDATES.flatMap((candidate) =>
    directories.map((directory) => path.resolve(directory, candidate)),
  ).find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found: install it, or pass --browser PATH');
  return executablePath;
}

function listArguments(url: string, profileDirectory: string): string[] {
  return [
    '--kiosk',
    // An incognito window never offers to restore its tabs after a power cut.
    '--incognito',
    '--no-first-run',
    '--noerrdialogs',
    '--disable-features=Translate',
    '--disable-background-networking',
    // A keyring would ask for its password.
    '--password-store=basic',
    `--user-data-dir=${profileDirectory}`,
    // Only a secure context can keep the screen awake without a tap.
    `--unsafely-treat-insecure-origin-as-secure=${new URL(url).origin}`,
    // Hides the warning bar about the previous switch.
    '--test-type',
    url,
  ];
}

/** Runs one browser process at a time, and starts another whenever it exits. */
export function createChromiumLauncher(
  executablePath: string,
  profileDirectory: string,
): BrowserLauncher {
  let targetUrl: string | undefined;
  let browser: ChildProcess | undefined;

  function launchBrowser(): void {
    if (browser || targetUrl === undefined) return;
    const child = spawn(executablePath, listArguments(targetUrl, profileDirectory), {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    browser = child;
    child.on('error', (error) =>
      console.error(`${executablePath} could not be started: ${error.message}`),
    );
    child.on('close', () => {
      browser = undefined;
      if (child.killed) launchBrowser();
      else setTimeout(launchBrowser, RELAUNCH_DELAY_MS).unref();
    });
  }

  function setTargetUrl(url: string | undefined): void {
    if (url === targetUrl) return;
    targetUrl = url;
    // The secure origin is a start-up switch, so another page needs another process.
    if (browser) browser.kill();
    else launchBrowser();
  }

  return { showPage: setTargetUrl, close: () => setTargetUrl(undefined) };
}
