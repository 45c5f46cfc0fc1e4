import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8, ZipDeflate, ZipPassThrough } from 'fflate';
import type { ProgressListener } from './format.ts';
import {
  DATA_DESCRIPTOR,
  DEFLATE_METHOD,
  DIRECTORY_HEADER,
  encodeInteger,
  encodeRecord,
  END_RECORD,
  LOCAL_HEADER,
  STORED_METHOD,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_PLACEHOLDER,
  type ZipEntry,
} from './zipRecords.ts';

/** The file is written after each chunk, which also lets the host and the screen run. */
const CHUNK_BYTES = 256 * 1024;

const BASE_VERSIONS = { writerVersion: 20, readerVersion: 20 };
const ZIP64_VERSIONS = { writerVersion: 45, readerVersion: 45 };
/** The checksum and the sizes follow the entry's data, in a `DATA_DESCRIPTOR`. */
const DATA_DESCRIPTOR_FLAG = 0x08;
/** 1 January 1980. The manifest has the time of the export. */
const MS_DOS_EPOCH_DATE = 0x21;
const HEADER_DEFAULTS = { ...BASE_VERSIONS, flags: DATA_DESCRIPTOR_FLAG, date: MS_DOS_EPOCH_DATE };
/** The signature and the `remainingByteCount` field itself. */
const ZIP64_END_PREFIX_BYTES = 12;

export interface ZipWriter {
  addEntry(path: string, bytes: Uint8Array, onProgress?: ProgressListener): Promise<ZipEntry>;
  /** Completes the file. */
  writeDirectory(): Promise<void>;
}

function encodeDirectoryEntry(entry: ZipEntry): Uint8Array {
  const name = strToU8(entry.path);
  const header = { ...HEADER_DEFAULTS, ...entry, nameLength: name.length };
  if (entry.localHeaderOffset < ZIP64_PLACEHOLDER) {
    return concatBytes(encodeRecord(DIRECTORY_HEADER, header), name);
  }

  const offsetBytes = encodeInteger(entry.localHeaderOffset, 8);
  const extraField = Uint8Array.from([
    ...encodeInteger(ZIP64_EXTRA_FIELD_ID, 2),
    ...encodeInteger(offsetBytes.length, 2),
    ...offsetBytes,
  ]);
  const zip64Header = encodeRecord(DIRECTORY_HEADER, {
    ...header,
    ...ZIP64_VERSIONS,
    extraLength: extraField.length,
    localHeaderOffset: ZIP64_PLACEHOLDER,
  });
  return concatBytes(zip64Header, name, extraField);
}

function encodeEndRecords(
  entryCount: number,
  directoryOffset: number,
  directoryByteCount: number,
): Uint8Array {
  const location = { entryCount, diskEntryCount: entryCount, directoryOffset, directoryByteCount };
  if (directoryOffset < ZIP64_PLACEHOLDER) return encodeRecord(END_RECORD, location);

  const remainingByteCount = ZIP64_END_RECORD.byteCount - ZIP64_END_PREFIX_BYTES;
  const endRecordOffset = directoryOffset + directoryByteCount;
  return concatBytes(
    encodeRecord(ZIP64_END_RECORD, { ...ZIP64_VERSIONS, ...location, remainingByteCount }),
    encodeRecord(ZIP64_LOCATOR, { endRecordOffset, diskCount: 1 }),
    encodeRecord(END_RECORD, { ...location, directoryOffset: ZIP64_PLACEHOLDER }),
  );
}

/** Passes a ZIP file to `appendBytes` in chunks. `startOffset` is the file offset of the first. */
export function createZipWriter(
  appendBytes: (bytes: Uint8Array) => Promise<void>,
  startOffset = 0,
): ZipWriter {
  const entries: ZipEntry[] = [];
  const pendingChunks: Uint8Array[] = [];
  let fileOffset = startOffset;

  function enqueueChunk(chunk: Uint8Array): void {
    pendingChunks.push(chunk);
    fileOffset += chunk.length;
  }

  function flushChunks(): Promise<void> {
    return appendBytes(concatBytes(...pendingChunks.splice(0)));
  }

  return {
    async addEntry(path, bytes, onProgress) {
      // Images are compressed already.
      const isCompressed = path.endsWith('.json');
      const method = isCompressed ? DEFLATE_METHOD : STORED_METHOD;
      const localHeaderOffset = fileOffset;
      const name = strToU8(path);
      const header = { ...HEADER_DEFAULTS, method, nameLength: name.length };
      enqueueChunk(concatBytes(encodeRecord(LOCAL_HEADER, header), name));

      const dataOffset = fileOffset;
      const stream = isCompressed ? new ZipDeflate(path, { level: 1 }) : new ZipPassThrough(path);
      stream.ondata = (_error, chunk) => enqueueChunk(chunk);
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        onProgress?.(offset / bytes.length);
        stream.push(bytes.subarray(offset, offset + CHUNK_BYTES));
        await flushChunks();
      }
      stream.push(new Uint8Array(), true);

      const entry = {
        path,
        method,
        checksum: stream.crc >>> 0,
        packedByteCount: fileOffset - dataOffset,
        unpackedByteCount: bytes.length,
        localHeaderOffset,
      };
      enqueueChunk(encodeRecord(DATA_DESCRIPTOR, entry));
      entries.push(entry);
      return entry;
    },
    async writeDirectory() {
      const directoryOffset = fileOffset;
      for (const entry of entries) enqueueChunk(encodeDirectoryEntry(entry));
      enqueueChunk(encodeEndRecords(entries.length, directoryOffset, fileOffset - directoryOffset));
      await flushChunks();
    },
  };
}
