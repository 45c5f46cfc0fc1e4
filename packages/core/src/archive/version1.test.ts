// The fixtures were written by the first release. Never regenerate them.
import { cp, readFile } from 'node:fs/promises';
import { createTemporaryDirectory, createTestCoreServices, openTestCore } from '@tableside/test';
import { expect, test } from 'vitest';
import { listCampaigns } from '../campaign/index.ts';
import {
  exportBytes,
  importBytes,
  openFreshDevice,
  readDeviceContent,
} from './testing/archiveFixtures.ts';

const FIXTURE_DIRECTORY = 'test/fixtures/version1';

async function openVersion1Database(system) {
  const dataDirectory = createTemporaryDirectory();
  await cp(`${FIXTURE_DIRECTORY}/${system}/data`, dataDirectory, { recursive: true });
  return openTestCore(createTestCoreServices(dataDirectory, 3));
}

/** Returns the row count of each table and the byte count of each image. */
async function countContent(core) {
  const entries = Object.entries(await readDeviceContent(core));
  return Object.fromEntries(entries.map(([name, content]) => [name, content.length]));
}

async function readExpectedCounts(system) {
  return JSON.parse(await readFile(`${FIXTURE_DIRECTORY}/${system}/counts.json`, 'utf8'));
}

test.each(['dnd5e', 'pirateborg'])('a version 1 %s database opens whole', async (system) => {
  const core = await openVersion1Database(system);

  expect(await countContent(core)).toMatchObject(await readExpectedCounts(system));
});

test.each(['dnd5e', 'pirateborg'])(
  'the records of a version 1 %s database pass validation',
  async (system) => {
    const core = await openVersion1Database(system);
    const [campaign] = await listCampaigns(core.reader);
    const freshCore = await openFreshDevice();

    await importBytes(freshCore, await exportBytes(core, campaign));

    expect(await countContent(freshCore)).toMatchObject(await readExpectedCounts(system));
  },
);

test.each(['dnd5e', 'pirateborg'])('a version 1 %s archive imports whole', async (system) => {
  const core = await openFreshDevice();

  await importBytes(
    core,
    new Uint8Array(await readFile(`${FIXTURE_DIRECTORY}/${system}/campaign.tableside`)),
  );

  expect(await countContent(core)).toMatchObject(await readExpectedCounts(system));
});
