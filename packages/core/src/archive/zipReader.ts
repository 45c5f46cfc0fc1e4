import { unzipSync, ZipPassThrough, type Unzipped, type UnzipFileInfo } from 'fflate';
import { UserFacingError } from '../errors/index.ts';
import {
  checkByteCount,
  checkEntryCount,
  createDamagedError,
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_BYTES,
} from './format.ts';

// DEFLATE adds a few bytes for each block to data that it cannot compress.
const MAX_EXPANSION_RATIO = 1.01;
const MAX_EXPANSION_BYTES = 64;

export function hasZipSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 2)) === 'PK';
}

function unzipEntries(zipBytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(zipBytes, { filter });
  } catch (cause) {
    if (cause instanceof UserFacingError) throw cause;
    throw createDamagedError('it is incomplete or cannot be unpacked', cause);
  }
}

/**
 * Returns the entry paths after checking the declared sizes, without unpacking anything. fflate
 * allocates no more than the declared size, so these checks bound the memory of an import.
 */
export function listZipPaths(zipBytes: Uint8Array): string[] {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(zipBytes, (entry) => {
    entries.push(entry);
    checkEntryCount(entries.length);
    return false;
  });

  const unpackedByteCount = entries.reduce((sum, { originalSize }) => sum + originalSize, 0);
  checkByteCount(unpackedByteCount, MAX_ARCHIVE_BYTES);
  for (const { size, originalSize } of entries) {
    checkByteCount(originalSize, MAX_ENTRY_BYTES, 'one of its parts');
    if (size > originalSize * MAX_EXPANSION_RATIO + MAX_EXPANSION_BYTES) {
      throw createDamagedError('one of its parts has the wrong size');
    }
  }

  const paths = entries.map(({ name }) => name);
  if (new Set(paths).size < paths.length) throw createDamagedError('it holds the same part twice');
  return paths;
}

export function unzipPaths(zipBytes: Uint8Array, paths: readonly string[]): Unzipped {
  return unzipEntries(zipBytes, ({ name }) => paths.includes(name));
}

/** fflate computes a CRC-32 only when it writes, and verifies none when it reads. */
export function computeChecksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
