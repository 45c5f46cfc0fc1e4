import type { ExternalFile } from '@tableside/core/services';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** Returns an unused path in the cache directory, which the OS clears when storage is low. */
export function createTemporaryFile(extension: string): File {
  return new File(Paths.cache, `${randomUUID()}${extension}`);
}

export async function moveFile(sourceFile: File, targetFile: File): Promise<void> {
  targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await sourceFile.move(targetFile, { overwrite: true });
}

/** Writes through a temporary file, so that an interrupted write leaves no partial `targetFile`. */
export async function replaceFile(
  targetFile: File,
  writeContent: (temporaryFile: File) => Promise<void>,
): Promise<void> {
  const temporaryFile = createTemporaryFile('.tmp');
  try {
    await writeContent(temporaryFile);
    await moveFile(temporaryFile, targetFile);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
}

export function createExternalFile(
  uri: string,
  name: string,
  mimeType: string | null,
): ExternalFile {
  const file = new File(uri);
  return { uri, name, mimeType, byteLength: file.size, readBytes: () => file.bytes() };
}
