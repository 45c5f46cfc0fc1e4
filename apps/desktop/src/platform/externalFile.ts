import type { ExternalFile } from '@tableside/core/services';

export function createExternalFile(file: File): ExternalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || null,
    byteLength: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readRange: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
  };
}
