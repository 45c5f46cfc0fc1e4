import { File, Paths } from 'expo-file-system';

/** Empties the in-memory file system that jest-expo provides for expo-file-system. */
export function clearFileSystem(): void {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function writeCacheFile(fileName: string, bytes: ArrayLike<number>): File {
  const file = new File(Paths.cache, fileName);
  file.writeSync(Uint8Array.from(bytes));
  return file;
}
