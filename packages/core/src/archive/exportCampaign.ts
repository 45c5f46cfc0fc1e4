import { strToU8 } from 'fflate';
import type { Campaign } from '../campaign/index.ts';
import { defineCommand, type RunCommand } from '../commands/index.ts';
import { MIGRATIONS } from '../database/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { findImagePaths, listStoredImages } from '../images/index.ts';
import type { Clock, FileStore } from '../services/index.ts';
import { listTextValues, readCampaignRows, type TableRows } from './campaignRows.ts';
import { COLUMN_SCHEMAS, describeInvalidRow } from './columnSchemas.ts';
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  getTablePath,
  MANIFEST_PATH,
  type Manifest,
  type ProgressListener,
} from './format.ts';
import { checkEntryCount, checkEntrySizes } from './limits.ts';
import type { ZipEntry } from './zipRecords.ts';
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

/** Throws for a row that an import would refuse, while the GM still has the campaign and backups. */
function checkRowsAreImportable(tables: readonly TableRows[]): void {
  for (const { table, rows } of tables) {
    const reason = describeInvalidRow(table.name, rows, COLUMN_SCHEMAS[table.name] ?? {});
    if (reason === null) continue;
    throw new UserFacingError(
      `This campaign is damaged: ${reason}. Restore a backup, then export it again.`,
    );
  }
}

function createManifest(zipEntries: readonly ZipEntry[], exportedAt: number): Manifest {
  return {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    schemaVersion: MIGRATIONS.length,
    exportedAt,
    checksums: Object.fromEntries(zipEntries.map(({ path, checksum }) => [path, checksum])),
  };
}

/** Writes `campaign` as an archive, one image at a time, and returns its path in the `FileStore`. */
export async function exportCampaign(
  { runCommand, fileStore, clock }: ExportServices,
  campaign: Campaign,
  onProgress: ProgressListener,
): Promise<string> {
  const tables = await runCommand(readCampaignSnapshot, campaign.id);
  checkRowsAreImportable(tables);
  const entries = await listEntries(fileStore, tables);
  // The manifest is one more entry.
  checkEntryCount(entries.length + 1);

  const archivePath = `${EXPORT_DIRECTORY}/${getArchiveFileName(campaign.name)}`;
  const writer = createZipWriter((bytes) => fileStore.appendFile(archivePath, bytes));
  const zipEntries: ZipEntry[] = [];

  await deleteExports(fileStore);
  try {
    for (const [index, { path, readBytes }] of entries.entries()) {
      const zipEntry = await writer.addEntry(path, await readBytes(), (fraction) =>
        onProgress((index + fraction) / entries.length),
      );
      zipEntries.push(zipEntry);
    }
    const manifestJson = JSON.stringify(createManifest(zipEntries, clock.now()), null, 2);
    zipEntries.push(await writer.addEntry(MANIFEST_PATH, strToU8(manifestJson)));
    checkEntrySizes(zipEntries);
    await writer.writeDirectory();
    onProgress(1);
    return archivePath;
  } catch (error) {
    await deleteExports(fileStore);
    throw error;
  }
}
