import type { ExternalFile } from '@tableside/core/services';
import { File, FileMode } from 'expo-file-system';
import { createTemporaryFile } from './files.ts';

async function readFileRange(file: File, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export function createExternalFile(
  uri: string,
  name: string,
  mimeType: string | null,
): ExternalFile {
  const file = new File(uri);
  return {
    uri,
    name,
    mimeType,
    byteLength: file.size,
    readBytes: () => file.bytes(),
    readRange: (offset, byteCount) => readFileRange(file, offset, byteCount),
  };
}

export async function copyExternalFile(
  uri: string,
  name: string,
  mimeType: string | null,
): Promise<ExternalFile> {
  // Paths.extname() parses a name that contains a colon as a URL, and can throw.
  const copiedFile = createTemporaryFile(/\.\w+$/.exec(name)?.[0] ?? '');
  await new File(uri).copy(copiedFile);
  return createExternalFile(copiedFile.uri, name, mimeType);
}
