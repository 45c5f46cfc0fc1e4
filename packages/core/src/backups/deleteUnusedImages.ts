import type { Reader } from '../database/index.ts';
import { listStoredImages } from '../images/index.ts';
import type { FileStore } from '../services/index.ts';
import { listBackups } from './backup.ts';
import { listReferencedImages } from './imageReferences.ts';

/**
 * Deletes the image files that neither a record nor a backup refers to. It must finish before the
 * first screen opens, because an open form or an Undo can hold the only reference to an image.
 */
export async function deleteUnusedImages(fileStore: FileStore, reader: Reader): Promise<void> {
  const backups = await listBackups(fileStore);
  const backupImages = new Set(backups.flatMap(({ imagePaths }) => imagePaths));
  const candidates = (await listStoredImages(fileStore)).filter((path) => !backupImages.has(path));
  if (candidates.length === 0) return;

  const recordImages = await listReferencedImages(reader);
  for (const imagePath of candidates) {
    if (!recordImages.has(imagePath)) await fileStore.deleteFile(imagePath);
  }
}
