import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCleanup, createTemporaryDirectory, LOOPBACK_HOST } from '@tableside/test';
import { build } from 'vite';
import { afterAll, beforeAll, expect, test } from 'vitest';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tableside-receiver-'));
const bundlePath = path.join(outputDirectory, 'tableside-receiver.mjs');

beforeAll(async () => {
  const root = path.join(import.meta.dirname, '..');
  await build({
    root,
    configLoader: 'native',
    logLevel: 'error',
    build: { outDir: outputDirectory },
  });
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the build is one file', () => {
  expect(readdirSync(outputDirectory)).toEqual(['tableside-receiver.mjs']);
});

test('outside the repository, the bundle opens its pairing page in a kiosk browser', async () => {
  const dataDirectory = createTemporaryDirectory();
  const browserPath = path.join(dataDirectory, 'browser');
  writeFileSync(browserPath, '#!/bin/sh\necho "$@" > "$0.arguments"\n', { mode: 0o755 });
  const options = [
    '--port=0',
    `--lan-address=${LOOPBACK_HOST}`,
    `--browser=${browserPath}`,
    `--data-directory=${dataDirectory}`,
  ];

  const receiver = spawn(process.execPath, [bundlePath, ...options], { cwd: dataDirectory });
  const exit = once(receiver, 'exit');
  addCleanup(async () => {
    receiver.kill();
    await exit;
  });

  await expect
    .poll(() => readFileSync(`${browserPath}.arguments`, 'utf8'))
    .toMatch(/^--kiosk .* http:\/\/127\.0\.0\.1:\d+\/[0-9a-f-]{36}\n$/);
});

test('an invalid option is named in the error', () => {
  const { stderr } = spawnSync(
    process.execPath,
    [bundlePath, `--lan-address=${LOOPBACK_HOST}`, '--port=99999'],
    { encoding: 'utf8' },
  );

  expect(stderr).toContain('Tableside receiver: --port:');
});
