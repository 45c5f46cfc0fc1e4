// The fixed-size records of the ZIP format. fflate's own reader and writer are not used, because
// the reader needs the whole file in memory and the writer's offsets overflow at 4 GiB.
import { createIncompleteError } from './format.ts';

interface RecordLayout<Field extends string> {
  signature: number;
  /** The byte count of each unsigned little-endian field after the signature, in file order. */
  fields: Record<Field, number>;
  byteCount: number;
}

const SIGNATURE_BYTES = 4;

function defineLayout<Field extends string>(
  signature: number,
  fields: Record<Field, number>,
): RecordLayout<Field> {
  const byteCount = Object.values<number>(fields).reduce(
    (sum, size) => sum + size,
    SIGNATURE_BYTES,
  );
  return { signature, fields, byteCount };
}

const ENTRY_FIELDS = {
  readerVersion: 2,
  flags: 2,
  method: 2,
  time: 2,
  date: 2,
  checksum: 4,
  packedByteCount: 4,
  unpackedByteCount: 4,
  nameLength: 2,
  extraLength: 2,
};

export const LOCAL_HEADER = defineLayout(0x04034b50, ENTRY_FIELDS);

export const DATA_DESCRIPTOR = defineLayout(0x08074b50, {
  checksum: 4,
  packedByteCount: 4,
  unpackedByteCount: 4,
});

export const DIRECTORY_HEADER = defineLayout(0x02014b50, {
  writerVersion: 2,
  ...ENTRY_FIELDS,
  commentLength: 2,
  diskIndex: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  localHeaderOffset: 4,
});

export const ZIP64_END_RECORD = defineLayout(0x06064b50, {
  remainingByteCount: 8,
  writerVersion: 2,
  readerVersion: 2,
  diskIndex: 4,
  directoryDiskIndex: 4,
  diskEntryCount: 8,
  entryCount: 8,
  directoryByteCount: 8,
  directoryOffset: 8,
});

export const ZIP64_LOCATOR = defineLayout(0x07064b50, {
  diskIndex: 4,
  endRecordOffset: 8,
  diskCount: 4,
});

export const END_RECORD = defineLayout(0x06054b50, {
  diskIndex: 2,
  directoryDiskIndex: 2,
  diskEntryCount: 2,
  entryCount: 2,
  directoryByteCount: 4,
  directoryOffset: 4,
  commentLength: 2,
});

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

/** In a 4-byte field, it means that the value is in a ZIP64 record or extra field. */
export const ZIP64_PLACEHOLDER = 0xffffffff;
export const ZIP64_EXTRA_FIELD_ID = 1;

export interface ZipEntry {
  path: string;
  method: number;
  checksum: number;
  packedByteCount: number;
  unpackedByteCount: number;
  localHeaderOffset: number;
}

export function decodeInteger(bytes: Uint8Array, offset: number, byteCount: number): number {
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

export function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

export function hasRecord(
  layout: RecordLayout<string>,
  bytes: Uint8Array,
  offset: number,
): boolean {
  const isInRange = offset >= 0 && offset + layout.byteCount <= bytes.length;
  return isInRange && decodeInteger(bytes, offset, SIGNATURE_BYTES) === layout.signature;
}

/** Throws if `bytes` has no complete record of `layout` at `offset`. */
export function decodeRecord<Field extends string>(
  layout: RecordLayout<Field>,
  bytes: Uint8Array,
  offset = 0,
): Record<Field, number> {
  if (!hasRecord(layout, bytes, offset)) throw createIncompleteError();

  const values: Record<string, number> = {};
  let fieldOffset = offset + SIGNATURE_BYTES;
  for (const [name, byteCount] of Object.entries<number>(layout.fields)) {
    values[name] = decodeInteger(bytes, fieldOffset, byteCount);
    fieldOffset += byteCount;
  }
  return values;
}

/** A field that `values` omits is 0. */
export function encodeRecord<Field extends string>(
  { signature, fields }: RecordLayout<Field>,
  values: Partial<Record<NoInfer<Field>, number>>,
): Uint8Array {
  const fieldBytes = (Object.keys(fields) as Field[]).flatMap((name) =>
    encodeInteger(values[name] ?? 0, fields[name]),
  );
  return Uint8Array.from([...encodeInteger(signature, SIGNATURE_BYTES), ...fieldBytes]);
}
