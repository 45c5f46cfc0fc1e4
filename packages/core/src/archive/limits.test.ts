import { addTestNpc, createActiveCampaign, openTestCore } from '@tableside/test';
import { expect, test, vi } from 'vitest';
import { createImagePath } from '../images/index.ts';
import { checkEntrySizes } from './limits.ts';
import {
  createArchiveSource,
  exportBytes,
  importSource,
  openEmptyCore,
} from './testing/archiveFixtures.ts';

const MEGABYTE = 1_000_000;

function createEntries(entryCount, extension, megabyteCount) {
  return Array.from({ length: entryCount }, (_, index) => ({
    path: `${index}.${extension}`,
    unpackedByteCount: megabyteCount * MEGABYTE,
  }));
}

async function createCampaignWithLargeImage() {
  const core = await openTestCore();
  const campaign = await createActiveCampaign(core);
  const imagePath = createImagePath(core.services.random, 'png');
  await core.services.fileStore.writeFile(imagePath, new Uint8Array(3 * MEGABYTE));
  await addTestNpc(core, campaign, { art: { ...campaign.cover, imagePath } });
  return { core, campaign };
}

test('1,000 maps of 30 MB are within the limits', () => {
  expect(() => checkEntrySizes(createEntries(1000, 'png', 30))).not.toThrow();
});

test.each([
  [2000, 'png', 30, 'it takes 60 GB, and the limit is 50 GB'],
  [1, 'png', 101, 'one of its parts takes 101 MB, and the limit is 100 MB'],
  [3, 'json', 70, 'its text and drawings take 210 MB, and the limit is 200 MB'],
])('%i %s entries of %i MB are refused', (entryCount, extension, megabyteCount, expectedCause) => {
  const entries = createEntries(entryCount, extension, megabyteCount);

  expect(() => checkEntrySizes(entries)).toThrow(expectedCause);
});

test('an export writes the archive in chunks', async () => {
  const { core, campaign } = await createCampaignWithLargeImage();
  const appendFile = vi.spyOn(core.services.fileStore, 'appendFile');

  await exportBytes(core, campaign);

  const byteCounts = appendFile.mock.calls.map(([, bytes]) => bytes.length);
  expect(Math.max(...byteCounts)).toBeLessThan(300_000);
});

test('an import reads the archive in chunks', async () => {
  const { core, campaign } = await createCampaignWithLargeImage();
  const source = createArchiveSource(await exportBytes(core, campaign));
  const readRange = vi.spyOn(source, 'readRange');

  await importSource(await openEmptyCore(), source);

  const byteCounts = readRange.mock.calls.map(([, byteCount]) => byteCount);
  expect(Math.max(...byteCounts)).toBeLessThan(300_000);
});
