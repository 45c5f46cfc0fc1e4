import { strToU8 } from 'fflate';
import type { Campaign } from '../campaign/index.ts';
import { defineCommand, type RunCommand } from '../commands/index.ts';
import { MIGRATIONS } from '../database/index.ts';
import { findImagePaths, listStoredImages } from '../images/index.ts';
import type { Clock, FileStore } from '../services/index.ts';
import { listTextValues, readCampaignRows, type TableRows } from './campaignRows.ts';
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  checkEntryCount,
  getTablePath,
  MANIFEST_PATH,
  type Manifest,
  type ProgressListener,
} from './format.ts';
import { createZipWriter } from './zipWriter.ts';

const EXPORT_DIRECTORY = 'exports';
// File systems or file URIs reserve these.
const RESERVED_CHARACTER_PATTERN = /[\s"#%&*./:<>?[\\\]^`{|}]+/g;

export interface ExportServices {
  runCommand: RunCommand;
  fileStore: FileStore;
  clock: Clock;
}

interface ArchiveEntry {
  path: string;
  readBytes(): Promise<Uint8Array>;
}

/** It writes nothing. As a command, it reads all tables in one transaction. */
const readCampaignSnapshot = defineCommand({
  topics: [],
  isAllowedWhenLocked: true,
  execute: ({ transaction }, campaignId: string) => readCampaignRows(transaction, campaignId),
});

export function getArchiveFileName(campaignName: string): string {
  const baseName = campaignName.replace(RESERVED_CHARACTER_PATTERN, ' ').trim();
  return (baseName || 'Campaign') + ARCHIVE_EXTENSION;
}

/** An archive stays until the next export or start, because the receiving app reads it later. */
export async function deleteExports(fileStore: FileStore): Promise<void> {
  for (const fileName of await fileStore.listFiles(EXPORT_DIRECTORY)) {
    await fileStore.deleteFile(`${EXPORT_DIRECTORY}/${fileName}`);
  }
}

async function listEntries(fileStore: FileStore, tables: TableRows[]): Promise<ArchiveEntry[]> {
  const referencedImages = new Set(listTextValues(tables).flatMap(findImagePaths));
  const storedImages = await listStoredImages(fileStore);
  return [
    ...tables.map(({ table, rows }) => ({
      path: getTablePath(table.name),
      readBytes: async () => strToU8(JSON.stringify(rows)),
    })),
    ...storedImages
      .filter((path) => referencedImages.has(path))
      .map((path) => ({ path, readBytes: () => fileStore.readFile(path) })),
  ];
}

/** Writes `campaign` as an archive and returns its path in the `FileStore`. */
export async function exportCampaign(
  { runCommand, fileStore, clock }: ExportServices,
  campaign: Campaign,
  onProgress: ProgressListener,
): Promise<string> {
  const entries = await listEntries(fileStore, await runCommand(readCampaignSnapshot, campaign.id));
  checkEntryCount(entries.length + 1);
  const archivePath = `${EXPORT_DIRECTORY}/${getArchiveFileName(campaign.name)}`;
  const writer = createZipWriter(fileStore, archivePath);
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    schemaVersion: MIGRATIONS.length,
    exportedAt: clock.now(),
    checksums: {},
  };

  await deleteExports(fileStore);
  try {
    for (const [index, { path, readBytes }] of entries.entries()) {
      manifest.checksums[path] = await writer.addEntry(path, await readBytes(), (fraction) =>
        onProgress((index + fraction) / entries.length),
      );
    }
    await writer.addEntry(MANIFEST_PATH, strToU8(JSON.stringify(manifest, null, 2)));
    await writer.finish();
    onProgress(1);
    return archivePath;
  } catch (error) {
    await deleteExports(fileStore);
    throw error;
  }
}
