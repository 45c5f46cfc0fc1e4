import { concatBytes } from '@noble/hashes/utils.js';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { FileStore } from '../services/index.ts';
import {
  checkByteCount,
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_BYTES,
  type ProgressListener,
} from './format.ts';

/** The file is written after each chunk, which also lets the host and the screen run. */
const CHUNK_BYTES = 256 * 1024;

export interface ZipWriter {
  /** Returns the CRC-32 of `bytes`. */
  addEntry(entryPath: string, bytes: Uint8Array, onProgress?: ProgressListener): Promise<number>;
  finish(): Promise<void>;
}

/** Appends a ZIP file to `relativePath`. It refuses content that an import would refuse. */
export function createZipWriter(fileStore: FileStore, relativePath: string): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let unpackedByteCount = 0;
  let fileByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function writePendingChunks(): Promise<void> {
    const bytes = concatBytes(...pendingChunks.splice(0));
    fileByteCount += bytes.length;
    checkByteCount(Math.max(fileByteCount, unpackedByteCount), MAX_ARCHIVE_BYTES);
    await fileStore.appendFile(relativePath, bytes);
  }

  return {
    async addEntry(entryPath, bytes, onProgress) {
      checkByteCount(bytes.length, MAX_ENTRY_BYTES, entryPath);
      unpackedByteCount += bytes.length;
      // Images are compressed already.
      const entry = entryPath.endsWith('.json')
        ? new ZipDeflate(entryPath, { level: 1 })
        : new ZipPassThrough(entryPath);
      zip.add(entry);
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        onProgress?.(offset / bytes.length);
        entry.push(bytes.subarray(offset, offset + CHUNK_BYTES));
        await writePendingChunks();
      }
      entry.push(new Uint8Array(), true);
      return entry.crc >>> 0;
    },
    finish() {
      zip.end();
      return writePendingChunks();
    },
  };
}
