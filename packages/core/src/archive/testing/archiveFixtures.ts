import { crc32 } from 'node:zlib';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import {
  addTestNpc,
  createTestCoreServices,
  openTestCore,
  writeTestImage,
  type TestCore,
} from '@tableside/test';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import {
  addCustomMonster,
  findMonster,
  listMonsters,
  setMonsterPicture,
} from '../../bestiary/index.ts';
import type { Campaign } from '../../campaign/index.ts';
import { listTables } from '../../database/index.ts';
import { saveEncounter } from '../../encounters/index.ts';
import type { GameSystemId } from '../../gameSystems/index.ts';
import { listStoredImages } from '../../images/index.ts';
import { selectRows } from '../campaignRows.ts';
import type { ArchiveSource } from '../format.ts';
import { exportCampaign, importCampaign, readArchive, type ImportMode } from '../index.ts';

/** The tables that describe a device or its table session, and so are in no archive. */
export const UNEXPORTED_TABLE_NAMES = [
  'active_alert',
  'alert_presets',
  'assistant_exchanges',
  'break_participants',
  'campaign_exports',
  'character_links',
  'entitlement',
  'messages',
  'paired_devices',
  'safety_signals',
  'settings',
  'shared_handouts',
  'shown_handouts',
  'table_break',
  'table_session',
  'toolkit_pins',
];

function ignoreProgress() {}

/** Adds portraits, a custom monster and a replaced monster picture to the sample campaign. */
export async function createSourceDevice(system: GameSystemId = 'dnd5e') {
  const core = await openTestCore();
  const campaign = await createSampleCampaign(core, system);
  const createArt = async () => ({ ...campaign.cover, imagePath: await writeTestImage(core) });
  await addTestNpc(core, campaign, { art: await createArt() });

  const [firstMonster] = await listMonsters(core, system);
  const packMonster = await findMonster(core, firstMonster.id);
  const statblock = { ...packMonster.statblock, name: 'Bog Warden' };
  const monster = await core.runCommand(addCustomMonster, { statblock, art: await createArt() });
  const imagePath = await writeTestImage(core);
  await core.runCommand(setMonsterPicture, { monsterId: packMonster.id, imagePath });
  const customMonsters = (await listMonsters(core, system)).filter(({ isCustom }) => isCustom);
  const entries = [...customMonsters, packMonster].map(({ id }) => ({ monsterId: id, count: 1 }));
  await core.runCommand(saveEncounter, {
    campaignId: campaign.id,
    draft: { name: 'Bog', entries },
  });
  return { core, campaign, monster };
}

export function openEmptyCore(): Promise<TestCore> {
  return openTestCore(createTestCoreServices(undefined, 2));
}

export async function exportBytes(core: TestCore, campaign: Campaign): Promise<Uint8Array> {
  const path = await exportCampaign({ ...core.services, ...core }, campaign, ignoreProgress);
  return core.services.fileStore.readFile(path);
}

export function createArchiveSource(bytes: Uint8Array): ArchiveSource {
  return {
    byteLength: bytes.length,
    readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

export async function importSource(
  core: TestCore,
  source: ArchiveSource,
  mode: ImportMode = 'add',
) {
  const archive = await readArchive(core.services, source, ignoreProgress);
  return importCampaign({ ...core.services, ...core }, archive, mode, ignoreProgress);
}

export function importBytes(core: TestCore, bytes: Uint8Array, mode?: ImportMode) {
  return importSource(core, createArchiveSource(bytes), mode);
}

/** Returns every row and image on the device, apart from `UNEXPORTED_TABLE_NAMES`. */
export async function readDeviceContent({ reader, services: { fileStore } }: TestCore) {
  const content: Record<string, unknown> = {};
  for (const table of await listTables(reader)) {
    if (UNEXPORTED_TABLE_NAMES.includes(table.name)) continue;
    content[table.name] = await selectRows(reader, table);
  }
  for (const path of await listStoredImages(fileStore))
    content[path] = await fileStore.readFile(path);
  return content;
}

export function editEntries(bytes: Uint8Array, edit: (entries: Unzipped) => Unzipped): Uint8Array {
  return zipSync(edit(unzipSync(bytes)));
}

/** Replaces the JSON file at `path` with the result of `edit`, and updates its checksum. */
export function editJsonEntry(bytes: Uint8Array, path: string, edit: (value: unknown) => unknown) {
  return editEntries(bytes, (entries) => {
    const parseEntry = (entryPath: string) =>
      JSON.parse(strFromU8(entries[entryPath] as Uint8Array));
    const editedBytes = strToU8(JSON.stringify(edit(parseEntry(path))));
    const manifest = parseEntry('manifest.json');
    manifest.checksums[path] = crc32(editedBytes);
    return { ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)), [path]: editedBytes };
  });
}
