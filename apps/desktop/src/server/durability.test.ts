import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openAppCore } from '@tableside/core/appCore';
import { listJournalEntries, saveJournalEntry } from '@tableside/core/journal';
import { listNpcs } from '@tableside/core/npcs';
import { createId, getRandomInteger } from '@tableside/core/random';
import {
  addTestNpc,
  createActiveCampaign,
  createTemporaryDirectory,
  createTestCoreServices,
  LOOPBACK_HOST,
} from '@tableside/test';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { createFileStore } from '../platform/fileStore.ts';
import { connectProcessRpc } from '../platform/processRpc.ts';
import { createSqliteDriver } from '../platform/sqlite.ts';

const KILL_COUNT = 50;
const MAX_KILL_DELAY_MS = 40;
const TEST_TIMEOUT_MS = 300_000;
const MAIN_PATH = path.join(import.meta.dirname, 'main.ts');

function createEnvironment(dataDirectory) {
  return { ...process.env, NODE_COMPILE_CACHE: path.join(dataDirectory, 'compile-cache') };
}

/** Node writes its compile cache on exit, so a killed process never does. */
function fillCompileCache(dataDirectory) {
  execFileSync(process.execPath, [MAIN_PATH, '--help'], { env: createEnvironment(dataDirectory) });
}

/** Starts the real desktop process, and opens the app's core over its control socket. */
async function startDesktopProcess(dataDirectory, services) {
  const options = [
    '--data-directory',
    dataDirectory,
    '--port',
    '0',
    '--lan-address',
    LOOPBACK_HOST,
  ];
  const child = spawn(process.execPath, [MAIN_PATH, ...options, '--no-open'], {
    env: createEnvironment(dataDirectory),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(() => void child.kill('SIGKILL'));

  const [output] = await once(child.stdout, 'data');
  const { host, origin, hash } = new URL(/http:\S+/.exec(output)[0]);
  const rpc = await connectProcessRpc(
    new WebSocket(`ws://${host}/control?${hash.slice(1)}`, { origin }),
  );
  const core = await openAppCore({
    ...services,
    sqlite: createSqliteDriver(rpc),
    fileStore: createFileStore(rpc, origin, ''),
  });

  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
    core.entitlement.stop();
  }

  return { core, killProcess };
}

/** Never resolves, because a call stays pending once the process is dead. */
async function writeUntilKilled(core, campaign, random, onAcknowledged) {
  for (;;) {
    const text = 'x'.repeat(getRandomInteger(random, 10_000));
    const id = createId(random);
    await core.runCommand(saveJournalEntry, { id, campaignId: campaign.id, title: '', body: text });
    onAcknowledged(id, text);
    onAcknowledged((await addTestNpc(core, campaign, { notes: text })).id, text);
  }
}

async function listLostIds({ reader }, campaign, acknowledgedTexts) {
  const storedTexts = new Map([
    ...(await listJournalEntries(reader, campaign.id)).map(({ id, plainText }) => [id, plainText]),
    ...(await listNpcs(reader, campaign.id)).map(({ id, notes }) => [id, notes]),
  ]);
  return [...acknowledgedTexts.keys()].filter(
    (id) => storedTexts.get(id) !== acknowledgedTexts.get(id),
  );
}

test(
  `${KILL_COUNT} kills during writes lose no acknowledged edit`,
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const dataDirectory = createTemporaryDirectory();
    const services = createTestCoreServices(dataDirectory, Number(process.env.TEST_SEED ?? 1));
    const acknowledgedTexts = new Map();
    fillCompileCache(dataDirectory);
    let desktop = await startDesktopProcess(dataDirectory, services);
    const campaign = await createActiveCampaign(desktop.core);

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const firstWrite = Promise.withResolvers();
      void writeUntilKilled(desktop.core, campaign, services.random, (id, text) => {
        acknowledgedTexts.set(id, text);
        firstWrite.resolve();
      });
      await firstWrite.promise;
      await sleep(getRandomInteger(services.random, MAX_KILL_DELAY_MS));
      await desktop.killProcess();
      desktop = await startDesktopProcess(dataDirectory, services);
    }

    const lostIds = await listLostIds(desktop.core, campaign, acknowledgedTexts);
    await desktop.killProcess();
    expect(lostIds).toEqual([]);
  },
);
