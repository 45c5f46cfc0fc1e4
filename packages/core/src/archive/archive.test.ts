import { win32 } from 'node:path';
import { addTestNpc, createActiveCampaign, writeTestImage } from '@tableside/test';
import { getTableColumns, getTableName, isTable } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { addCustomMonster, findMonster, updateCustomMonster } from '../bestiary/index.ts';
import { listCampaigns, updateCampaign } from '../campaign/index.ts';
import { listTables } from '../database/index.ts';
import { listEncounters } from '../encounters/index.ts';
import { DAY_MS } from '../entitlement/index.ts';
import { listLoot } from '../loot/index.ts';
import { getCharacter, listCharacters, revertRest } from '../party/index.ts';
import { COLUMN_SCHEMAS } from './columnSchemas.ts';
import {
  exportCampaign,
  getArchiveFileName,
  listCampaignExports,
  markCampaignExported,
} from './index.ts';
import {
  createSourceDevice,
  editEntries,
  exportBytes,
  importBytes,
  openEmptyCore,
  readDeviceContent,
  UNEXPORTED_TABLE_NAMES,
} from './testing/archiveFixtures.ts';

async function renameMonsterAfterExport() {
  const { core, campaign, monster } = await createSourceDevice();
  const bytes = await exportBytes(core, campaign);
  const statblock = { ...monster.statblock, name: 'Renamed' };
  await core.runCommand(updateCustomMonster, { ...monster, statblock });
  return { core, bytes, monster };
}

test.each(['dnd5e', 'pirateborg'])(
  'an imported %s campaign equals the exported one',
  async (system) => {
    const { core, campaign } = await createSourceDevice(system);
    const emptyCore = await openEmptyCore();

    await importBytes(emptyCore, await exportBytes(core, campaign));

    expect(await readDeviceContent(emptyCore)).toEqual(await readDeviceContent(core));
  },
);

test('every table is exported unless it is listed as describing the device', async () => {
  const { core, campaign } = await createSourceDevice();
  const tableNames = (await listTables(core.reader)).map(({ name }) => name);

  const entries = unzipSync(await exportBytes(core, campaign));

  const missingNames = tableNames.filter((name) => !(`tables/${name}.json` in entries));
  expect(missingNames.sort()).toEqual(UNEXPORTED_TABLE_NAMES);
});

test('every exported JSON column has an import schema', () => {
  const tables = Object.values(import.meta.glob('../*/tables.ts', { eager: true }))
    .flatMap((module) => Object.values(module))
    .filter((value) => isTable(value) && !UNEXPORTED_TABLE_NAMES.includes(getTableName(value)));

  const uncheckedColumns = tables.flatMap((table) =>
    Object.values(getTableColumns(table))
      .filter(({ dataType }) => dataType === 'json')
      .map(({ name }) => [getTableName(table), toSnakeCase(name)])
      .filter(([tableName, columnName]) => !COLUMN_SCHEMAS[tableName]?.[columnName]),
  );

  expect(uncheckedColumns).toEqual([]);
});

test('an archive holds nothing that its campaign does not use', async () => {
  const { core, campaign, monster } = await createSourceDevice();
  const expectedContent = await readDeviceContent(core);
  const art = { ...campaign.cover, imagePath: await writeTestImage(core) };
  await addTestNpc(core, await createActiveCampaign(core), { art });
  await core.runCommand(addCustomMonster, { statblock: monster.statblock, art });
  const emptyCore = await openEmptyCore();

  await importBytes(emptyCore, await exportBytes(core, campaign));

  expect(await readDeviceContent(emptyCore)).toEqual(expectedContent);
});

test.each([
  [
    'macOS',
    (entries) => ({
      '__MACOSX/Król/._manifest.json': Uint8Array.of(0),
      Król: { '.DS_Store': Uint8Array.of(0), ...entries },
    }),
  ],
  [
    'PowerShell',
    (entries) =>
      Object.fromEntries(
        Object.entries(entries).map(([path, bytes]) => [win32.join('Crown', path), bytes]),
      ),
  ],
])('an archive that was zipped again as %s does imports the same', async (_tool, moveEntries) => {
  const { core, campaign } = await createSourceDevice();
  const bytes = editEntries(await exportBytes(core, campaign), moveEntries);
  const emptyCore = await openEmptyCore();

  await importBytes(emptyCore, bytes);

  expect(await readDeviceContent(emptyCore)).toEqual(await readDeviceContent(core));
});

test('a campaign can be exported after the trial', async () => {
  const { core, campaign } = await createSourceDevice();
  core.services.clock.setTime(core.services.clock.now() + 8 * DAY_MS);

  expect(Object.keys(unzipSync(await exportBytes(core, campaign)))).toContain('manifest.json');
});

test('a record that an import would refuse is not exported', async () => {
  const { core, campaign } = await createSourceDevice();
  const [character] = await listCharacters(core.reader, campaign.id);
  await core.runCommand(revertRest, [{ ...character, hp: -1 }]);

  await expect(exportBytes(core, campaign)).rejects.toThrow('characters has an invalid hp');
});

test('a cancelled export leaves no file', async () => {
  const { core, campaign } = await createSourceDevice();
  function cancelHalfway(fraction) {
    if (fraction > 0.5) throw new Error('cancelled');
  }

  await exportCampaign({ ...core.services, ...core }, campaign, cancelHalfway).catch(() => {});

  expect(await core.services.fileStore.listFiles('exports')).toEqual([]);
});

test.each([
  ['The Sunken Crown', 'The Sunken Crown.tableside'],
  ['../Act 2: 50% done?', 'Act 2 50 done.tableside'],
  ['???', 'Campaign.tableside'],
])('the archive of %j is named %j', (campaignName, expectedName) => {
  expect(getArchiveFileName(campaignName)).toBe(expectedName);
});

test('replace restores the exported state', async () => {
  const { core, campaign } = await createSourceDevice();
  const bytes = await exportBytes(core, campaign);
  const expectedContent = await readDeviceContent(core);
  await addTestNpc(core, campaign, { name: 'Added later' });

  await importBytes(core, bytes, 'replace');

  expect(await readDeviceContent(core)).toEqual(expectedContent);
});

test('replace keeps the device rows that refer to the campaign', async () => {
  const { core, campaign } = await createSourceDevice();
  await core.runCommand(markCampaignExported, campaign.id);

  await importBytes(core, await exportBytes(core, campaign), 'replace');

  expect(await listCampaignExports(core.reader)).toMatchObject([{ campaignId: campaign.id }]);
});

test('keepBoth adds a copy', async () => {
  const { core, campaign } = await createSourceDevice();

  await importBytes(core, await exportBytes(core, campaign), 'keepBoth');

  const names = (await listCampaigns(core.reader)).map(({ name }) => name);
  expect(names.sort()).toEqual(['The Sunken Crown', 'The Sunken Crown (copy)']);
});

test('the shortened name of a copy does not split a surrogate pair', async () => {
  const { core, campaign } = await createSourceDevice();
  await core.runCommand(updateCampaign, { ...campaign, name: '𝔄'.repeat(30) });

  const copy = await importBytes(core, await exportBytes(core, campaign), 'keepBoth');

  expect(copy.name).toBe(`${'𝔄'.repeat(26)} (copy)`);
});

test('the loot of a copy is claimed by the characters of the copy', async () => {
  const { core, campaign } = await createSourceDevice();

  const copy = await importBytes(core, await exportBytes(core, campaign), 'keepBoth');

  const item = (await listLoot(core.reader, copy.id)).find(({ claimedBy }) => claimedBy);
  expect((await getCharacter(core.reader, item.claimedBy)).campaignId).toBe(copy.id);
});

test('keepBoth leaves a custom monster that was edited on this device', async () => {
  const { core, bytes, monster } = await renameMonsterAfterExport();

  await importBytes(core, bytes, 'keepBoth');

  expect((await findMonster(core, monster.id)).name).toBe('Renamed');
});

test('the encounter of a copy uses the exported version of an edited monster', async () => {
  const { core, bytes } = await renameMonsterAfterExport();

  const copy = await importBytes(core, bytes, 'keepBoth');

  const encounter = (await listEncounters(core.reader, copy.id)).find(({ name }) => name === 'Bog');
  const monsters = await Promise.all(
    encounter.entries.map(({ monsterId }) => findMonster(core, monsterId)),
  );
  expect(monsters.map(({ name }) => name)).toContain('Bog Warden');
});

test('an unchanged custom monster is not duplicated', async () => {
  const { core, campaign } = await createSourceDevice();
  const { custom_monsters: expectedMonsters } = await readDeviceContent(core);

  await importBytes(core, await exportBytes(core, campaign), 'keepBoth');

  expect((await readDeviceContent(core)).custom_monsters).toEqual(expectedMonsters);
});
