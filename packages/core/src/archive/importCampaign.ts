import type { Campaign } from '../campaign/index.ts';
import type { RunCommand } from '../commands/index.ts';
import { listStoredImages } from '../images/index.ts';
import type { FileStore } from '../services/index.ts';
import type { ProgressListener } from './format.ts';
import type { CampaignArchive } from './readArchive.ts';
import { storeCampaignRows, type ImportMode } from './storeCampaignRows.ts';

/**
 * Stores all of `archive` or nothing, and selects the campaign. The caller must then reopen the
 * `AppCore`, whose scene editors and table state may hold earlier versions of the same records.
 */
export async function importCampaign(
  { runCommand, fileStore }: { runCommand: RunCommand; fileStore: FileStore },
  archive: CampaignArchive,
  mode: ImportMode,
  onProgress: ProgressListener,
): Promise<Campaign> {
  // The bytes at an image path never change, so a stored image is the same one.
  const storedImages = new Set(await listStoredImages(fileStore));
  const newImagePaths = archive.imagePaths.filter((path) => !storedImages.has(path));
  const writtenPaths: string[] = [];

  try {
    for (const [index, path] of newImagePaths.entries()) {
      const bytes = await archive.file.readEntry(path, (fraction) =>
        onProgress((index + fraction) / newImagePaths.length),
      );
      await fileStore.writeFile(path, bytes);
      writtenPaths.push(path);
    }
    onProgress(1);
    return await runCommand(storeCampaignRows, { archive, mode });
  } catch (error) {
    for (const path of writtenPaths) await fileStore.deleteFile(path);
    throw error;
  }
}
