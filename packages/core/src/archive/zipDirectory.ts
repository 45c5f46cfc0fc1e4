import { strFromU8 } from 'fflate';

const END_RECORD = { signature: 0x06054b50, byteCount: 22, entryCount: 10, directoryOffset: 16 };
const MAX_COMMENT_BYTES = 0xffff;
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  byteCount: 46,
  method: 10,
  packedSize: 20,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const LOCAL_HEADER = { byteCount: 30, nameLength: 26, extraLength: 28 };
const STORED_METHOD = 0;

export interface ZipEntry {
  path: string;
  isCompressed: boolean;
  packedBytes: Uint8Array;
  /** As the directory declares it. Unpacking has to verify it. */
  unpackedByteCount: number;
}

function findEndRecordOffset(view: DataView): number {
  const maxOffset = view.byteLength - END_RECORD.byteCount;
  for (let offset = maxOffset; offset >= Math.max(0, maxOffset - MAX_COMMENT_BYTES); offset--) {
    if (view.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  throw new RangeError('zipBytes has no end of central directory record');
}

/**
 * Reads the central directory, whose field offsets are the constants above. fflate's `unzipSync`
 * is not used, because it neither exposes the packed bytes nor stops at the declared size.
 */
export function readZipDirectory(zipBytes: Uint8Array): ZipEntry[] {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  const readBytes = (offset: number, byteCount: number): Uint8Array =>
    zipBytes.subarray(offset, offset + byteCount);

  function readEntry(offset: number): ZipEntry {
    if (readUint32(offset) !== DIRECTORY_HEADER.signature) {
      throw new RangeError(`zipBytes has no directory header at offset ${offset}`);
    }
    const nameLength = readUint16(offset + DIRECTORY_HEADER.nameLength);
    const name = strFromU8(readBytes(offset + DIRECTORY_HEADER.byteCount, nameLength), true);
    const localOffset = readUint32(offset + DIRECTORY_HEADER.localHeaderOffset);
    const dataOffset =
      localOffset +
      LOCAL_HEADER.byteCount +
      readUint16(localOffset + LOCAL_HEADER.nameLength) +
      readUint16(localOffset + LOCAL_HEADER.extraLength);
    return {
      // PowerShell's Compress-Archive writes backslashes.
      path: name.replaceAll('\\', '/'),
      isCompressed: readUint16(offset + DIRECTORY_HEADER.method) !== STORED_METHOD,
      packedBytes: readBytes(dataOffset, readUint32(offset + DIRECTORY_HEADER.packedSize)),
      unpackedByteCount: readUint32(offset + DIRECTORY_HEADER.unpackedSize),
    };
  }

  const endOffset = findEndRecordOffset(view);
  const entries: ZipEntry[] = [];
  let offset = readUint32(endOffset + END_RECORD.directoryOffset);
  while (entries.length < readUint16(endOffset + END_RECORD.entryCount)) {
    entries.push(readEntry(offset));
    offset +=
      DIRECTORY_HEADER.byteCount +
      readUint16(offset + DIRECTORY_HEADER.nameLength) +
      readUint16(offset + DIRECTORY_HEADER.extraLength) +
      readUint16(offset + DIRECTORY_HEADER.commentLength);
  }
  return entries;
}
