import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

const TEMPORARY_FILE_PREFIX = 'temporary-';
/** The pickers copy each chosen file into these cache directories, and never delete it. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

/** Returns an unused path in the cache directory. */
export function createTemporaryFile(extension: string): File {
  return new File(Paths.cache, `${TEMPORARY_FILE_PREFIX}${randomUUID()}${extension}`);
}

export function deleteTemporaryFiles(): void {
  for (const entry of Paths.cache.list()) {
    const isTemporary =
      entry.name.startsWith(TEMPORARY_FILE_PREFIX) || PICKER_DIRECTORY_NAMES.includes(entry.name);
    if (isTemporary) entry.delete();
  }
}

/**
 * Creates `file` if it is missing. On a full disk a handle rejects, whereas `File.write()` raises an
 * uncaught exception when it appends on iOS, and ignores a partial write on Android.
 */
export async function appendBytes(file: File, bytes: Uint8Array): Promise<void> {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  try {
    await handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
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
