import { Inflate, ZipPassThrough } from 'fflate';
import {
  createDamagedError,
  createIncompleteError,
  type ArchiveSource,
  type ProgressListener,
} from './format.ts';
import { checkEntrySizes } from './limits.ts';
import { readZipDirectory } from './zipDirectory.ts';
import { decodeRecord, LOCAL_HEADER, STORED_METHOD, type ZipEntry } from './zipRecords.ts';

// DEFLATE adds a few bytes for each block to data that it cannot compress.
const MAX_EXPANSION_RATIO = 1.01;
const MAX_EXPANSION_BYTES = 64;

/** The host and the screen run between chunks. */
const STORED_CHUNK_BYTES = 256 * 1024;
/** Longer than a stored DEFLATE block, so each complete chunk of a valid stream produces output. */
const DEFLATE_CHUNK_BYTES = 66_000;

const WRONG_SIZE_REASON = 'one of its parts has the wrong size';

interface UnpackedEntry {
  bytes: Uint8Array;
  /** The CRC-32 of `bytes`. */
  checksum: number;
}

export async function hasZipSignature(source: ArchiveSource): Promise<boolean> {
  return source.byteLength >= 2 && String.fromCharCode(...(await source.readRange(0, 2))) === 'PK';
}

/** Returns the entries by path after checking their declared sizes, without unpacking anything. */
export async function listZipEntries(source: ArchiveSource): Promise<Map<string, ZipEntry>> {
  const entries = await readZipDirectory(source);
  checkEntrySizes(entries);
  for (const { packedByteCount, unpackedByteCount } of entries) {
    if (packedByteCount > unpackedByteCount * MAX_EXPANSION_RATIO + MAX_EXPANSION_BYTES) {
      throw createDamagedError(WRONG_SIZE_REASON);
    }
  }

  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  if (entriesByPath.size < entries.length) throw createDamagedError('it holds the same part twice');
  return entriesByPath;
}

/** The returned function takes the chunks of one DEFLATE stream in order, and returns the output. */
function createInflater(): (packedChunk: Uint8Array, isFinal: boolean) => Uint8Array[] {
  const outputChunks: Uint8Array[] = [];
  const stream = new Inflate((chunk) => outputChunks.push(chunk));
  return (packedChunk, isFinal) => {
    try {
      stream.push(packedChunk, isFinal);
    } catch (cause) {
      throw createIncompleteError(cause);
    }
    return outputChunks.splice(0);
  };
}

async function readDataOffset(source: ArchiveSource, localHeaderOffset: number): Promise<number> {
  const headerBytes = await source.readRange(localHeaderOffset, LOCAL_HEADER.byteCount);
  const { nameLength, extraLength } = decodeRecord(LOCAL_HEADER, headerBytes);
  return localHeaderOffset + LOCAL_HEADER.byteCount + nameLength + extraLength;
}

/** Stops at the first chunk that exceeds `unpackedByteCount` or follows the end of the stream. */
export async function unpackEntry(
  source: ArchiveSource,
  { method, packedByteCount, unpackedByteCount, localHeaderOffset }: ZipEntry,
  onProgress?: ProgressListener,
): Promise<UnpackedEntry> {
  const dataOffset = await readDataOffset(source, localHeaderOffset);
  const inflateChunk = method === STORED_METHOD ? null : createInflater();
  const maxChunkBytes = inflateChunk ? DEFLATE_CHUNK_BYTES : STORED_CHUNK_BYTES;
  const bytes = new Uint8Array(unpackedByteCount);
  let byteCount = 0;
  // fflate computes a CRC-32 only in the streams that write an entry.
  const checksumStream = new ZipPassThrough('');
  checksumStream.ondata = () => {};

  for (let offset = 0; offset < packedByteCount; offset += maxChunkBytes) {
    onProgress?.(offset / packedByteCount);
    const chunkByteCount = Math.min(maxChunkBytes, packedByteCount - offset);
    const isFinal = offset + chunkByteCount === packedByteCount;
    const packedChunk = await source.readRange(dataOffset + offset, chunkByteCount);

    const previousByteCount = byteCount;
    for (const chunk of inflateChunk?.(packedChunk, isFinal) ?? [packedChunk]) {
      if (byteCount + chunk.length > bytes.length) throw createDamagedError(WRONG_SIZE_REASON);
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
      checksumStream.push(chunk);
    }
    if (!isFinal && byteCount === previousByteCount) throw createDamagedError(WRONG_SIZE_REASON);
  }

  checksumStream.push(new Uint8Array(), true);
  return { bytes: bytes.subarray(0, byteCount), checksum: checksumStream.crc >>> 0 };
}
