import { Inflate, ZipPassThrough } from 'fflate';
import { UserFacingError } from '../errors/index.ts';
import {
  checkByteCount,
  checkEntryCount,
  createDamagedError,
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_BYTES,
} from './format.ts';
import { readZipDirectory, type ZipEntry } from './zipDirectory.ts';

// DEFLATE adds a few bytes for each block to data that it cannot compress.
const MAX_EXPANSION_RATIO = 1.01;
const MAX_EXPANSION_BYTES = 64;
/** Longer than a stored DEFLATE block, so each complete chunk of a valid stream produces output. */
const CHUNK_BYTES = 66_000;

const WRONG_SIZE_REASON = 'one of its parts has the wrong size';

export function hasZipSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 2)) === 'PK';
}

function convertReadErrors<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (cause) {
    if (cause instanceof UserFacingError) throw cause;
    throw createDamagedError('it is incomplete or cannot be unpacked', cause);
  }
}

/** Returns the entries by path after checking their declared sizes, without unpacking anything. */
export function listZipEntries(zipBytes: Uint8Array): Map<string, ZipEntry> {
  const entries = convertReadErrors(() => readZipDirectory(zipBytes));
  checkEntryCount(entries.length);

  const totalByteCount = entries.reduce((sum, entry) => sum + entry.unpackedByteCount, 0);
  checkByteCount(totalByteCount, MAX_ARCHIVE_BYTES);
  for (const { packedBytes, unpackedByteCount } of entries) {
    checkByteCount(unpackedByteCount, MAX_ENTRY_BYTES, 'one of its parts');
    if (packedBytes.length > unpackedByteCount * MAX_EXPANSION_RATIO + MAX_EXPANSION_BYTES) {
      throw createDamagedError(WRONG_SIZE_REASON);
    }
  }

  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  if (entriesByPath.size < entries.length) throw createDamagedError('it holds the same part twice');
  return entriesByPath;
}

/** Stops at the first chunk that exceeds `unpackedByteCount` or follows the end of the stream. */
function inflateEntry({ packedBytes, unpackedByteCount }: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(unpackedByteCount);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    if (byteCount + chunk.length > bytes.length) throw createDamagedError(WRONG_SIZE_REASON);
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });

  for (let offset = 0; offset < packedBytes.length; offset += CHUNK_BYTES) {
    const previousByteCount = byteCount;
    const isFinal = offset + CHUNK_BYTES >= packedBytes.length;
    inflater.push(packedBytes.subarray(offset, offset + CHUNK_BYTES), isFinal);
    if (!isFinal && byteCount === previousByteCount) throw createDamagedError(WRONG_SIZE_REASON);
  }
  return bytes.subarray(0, byteCount);
}

export function unpackEntry(entry: ZipEntry): Uint8Array {
  // The copy keeps the archive's whole buffer from being passed to the file store.
  if (!entry.isCompressed) return new Uint8Array(entry.packedBytes);
  return convertReadErrors(() => inflateEntry(entry));
}

/** fflate computes a CRC-32 only when it writes. */
export function computeChecksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
