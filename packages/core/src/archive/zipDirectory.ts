import { strFromU8 } from 'fflate';
import { createIncompleteError, type ArchiveSource } from './format.ts';
import { checkEntryCount } from './limits.ts';
import {
  decodeInteger,
  decodeRecord,
  DIRECTORY_HEADER,
  END_RECORD,
  hasRecord,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_PLACEHOLDER,
  type ZipEntry,
} from './zipRecords.ts';

const MAX_COMMENT_BYTES = 0xffff;
const MAX_TRAILER_BYTES = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTES;
const MAX_DIRECTORY_BYTES_PER_ENTRY = 2048;

/** The fields that a ZIP64 extra field can hold, in file order. */
const ZIP64_FIELD_NAMES = ['unpackedByteCount', 'packedByteCount', 'localHeaderOffset'] as const;

interface DirectoryLocation {
  entryCount: number;
  directoryOffset: number;
  directoryByteCount: number;
}

async function readDirectoryLocation(source: ArchiveSource): Promise<DirectoryLocation> {
  const trailerByteCount = Math.min(source.byteLength, MAX_TRAILER_BYTES);
  const trailer = await source.readRange(source.byteLength - trailerByteCount, trailerByteCount);

  let endOffset = trailer.length - END_RECORD.byteCount;
  while (endOffset >= 0 && !hasRecord(END_RECORD, trailer, endOffset)) endOffset--;

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (!hasRecord(ZIP64_LOCATOR, trailer, locatorOffset)) {
    return decodeRecord(END_RECORD, trailer, endOffset);
  }
  const { endRecordOffset } = decodeRecord(ZIP64_LOCATOR, trailer, locatorOffset);
  const recordBytes = await source.readRange(endRecordOffset, ZIP64_END_RECORD.byteCount);
  return decodeRecord(ZIP64_END_RECORD, recordBytes);
}

/** Each extra field is a 2-byte id, a 2-byte length and its data. */
function findZip64Data(extraFields: Uint8Array): Uint8Array {
  let offset = 0;
  while (offset < extraFields.length) {
    const dataOffset = offset + 4;
    const endOffset = dataOffset + decodeInteger(extraFields, offset + 2, 2);
    if (decodeInteger(extraFields, offset, 2) === ZIP64_EXTRA_FIELD_ID) {
      return extraFields.subarray(dataOffset, endOffset);
    }
    offset = endOffset;
  }
  throw createIncompleteError();
}

function resolveZip64Fields(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  const resolvedEntry = { ...entry };
  const fieldNames = ZIP64_FIELD_NAMES.filter((name) => entry[name] === ZIP64_PLACEHOLDER);
  for (const [index, name] of fieldNames.entries()) {
    resolvedEntry[name] = decodeInteger(findZip64Data(extraFields), index * 8, 8);
  }
  return resolvedEntry;
}

/** Reads the central directory. Its sizes are declarations, which unpacking has to verify. */
export async function readZipDirectory(source: ArchiveSource): Promise<ZipEntry[]> {
  const { entryCount, directoryOffset, directoryByteCount } = await readDirectoryLocation(source);
  checkEntryCount(entryCount);
  if (directoryByteCount > entryCount * MAX_DIRECTORY_BYTES_PER_ENTRY)
    throw createIncompleteError();

  const directory = await source.readRange(directoryOffset, directoryByteCount);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const header = decodeRecord(DIRECTORY_HEADER, directory, offset);
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const extraOffset = nameOffset + header.nameLength;
    const commentOffset = extraOffset + header.extraLength;
    const name = strFromU8(directory.subarray(nameOffset, extraOffset), true);
    // PowerShell's Compress-Archive writes backslashes.
    const entry = { ...header, path: name.replaceAll('\\', '/') };
    entries.push(resolveZip64Fields(entry, directory.subarray(extraOffset, commentOffset)));
    offset = commentOffset + header.commentLength;
  }
  return entries;
}
