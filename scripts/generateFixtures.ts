// Writes test/fixtures/schemaN for the current schema version N. Run it from the repository root.
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { exportCampaign, markCampaignExported } from '@tableside/core/archive';
import { getSchemaVersion } from '@tableside/core/database';
import { DAY_MS } from '@tableside/core/entitlement';
import type { GameSystemId } from '@tableside/core/gameSystems';
import {
  createTemporaryDirectory,
  createTestCoreServices,
  openTestCore,
  runCleanups,
} from '@tableside/test';
import { addDeviceRecords } from './fixtures/deviceRecords.ts';
import { createFixtureCampaign } from './fixtures/fixtureCampaign.ts';

const SYSTEM_IDS: GameSystemId[] = ['dnd5e', 'pirateborg'];

async function generateFixtures(): Promise<void> {
  const dataDirectory = createTemporaryDirectory();
  const core = await openTestCore(createTestCoreServices(dataDirectory));
  const { clock, fileStore } = core.services;
  const outputDirectory = `test/fixtures/schema${await getSchemaVersion(core.reader)}`;
  // Throws if outputDirectory exists, so that released fixtures are never overwritten.
  await mkdir(outputDirectory);

  for (const system of SYSTEM_IDS) {
    clock.advance(DAY_MS);
    const fixtureCampaign = await createFixtureCampaign(core, system);
    const { campaign } = fixtureCampaign;
    await addDeviceRecords(core, fixtureCampaign);

    const archivePath = await exportCampaign({ ...core.services, ...core }, campaign, () => {});
    await core.runCommand(markCampaignExported, campaign.id);
    const archiveBytes = await fileStore.readFile(archivePath);
    await writeFile(path.join(outputDirectory, `${system}.tableside`), archiveBytes);
  }
  await core.entitlement.setUnlocked(true);
  await core.close();

  for (const name of ['tableside.sqlite', 'images']) {
    await cp(path.join(dataDirectory, name), path.join(outputDirectory, 'data', name), {
      recursive: true,
    });
  }
}

try {
  await generateFixtures();
} finally {
  await runCleanups();
}
