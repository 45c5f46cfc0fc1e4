// An export and an import apply the same checks, so that every exported archive can be imported.
import { UserFacingError } from '../errors/index.ts';
import { formatNumber } from '../text/index.ts';
import type { ZipEntry } from './zipRecords.ts';

const MEGABYTE = 1_000_000;
const GIGABYTE = 1000 * MEGABYTE;

/** The sum of the unpacked files. A painted map of 4096 px takes about 30 MB. */
const MAX_TOTAL_BYTES = 50 * GIGABYTE;
/** The sum of the JSON files, whose rows are in memory together. */
const MAX_JSON_BYTES = 200 * MEGABYTE;
/** An incompressible PNG of 4096 × 4096 px takes 68 MB. */
const MAX_ENTRY_BYTES = 100 * MEGABYTE;
const MAX_ENTRY_COUNT = 20_000;

function formatByteCount(byteCount: number): string {
  return byteCount < 10 * GIGABYTE
    ? `${Math.ceil(byteCount / MEGABYTE)} MB`
    : `${Math.ceil(byteCount / GIGABYTE)} GB`;
}

function checkByteCount(byteCount: number, maxByteCount: number, messagePrefix: string): void {
  if (byteCount <= maxByteCount) return;
  throw new UserFacingError(
    `This campaign is too large: ${messagePrefix} ${formatByteCount(byteCount)}, and the limit is ${formatByteCount(maxByteCount)}.`,
  );
}

export function checkEntryCount(entryCount: number): void {
  if (entryCount <= MAX_ENTRY_COUNT) return;
  throw new UserFacingError(
    `This campaign is too large: it has over ${formatNumber(MAX_ENTRY_COUNT)} files.`,
  );
}

function sumByteCounts(entries: readonly ZipEntry[]): number {
  return entries.reduce((sum, { unpackedByteCount }) => sum + unpackedByteCount, 0);
}

export function checkEntrySizes(entries: readonly ZipEntry[]): void {
  checkByteCount(sumByteCounts(entries), MAX_TOTAL_BYTES, 'it takes');
  for (const { unpackedByteCount } of entries) {
    checkByteCount(unpackedByteCount, MAX_ENTRY_BYTES, 'one of its parts takes');
  }
  const jsonEntries = entries.filter(({ path }) => path.endsWith('.json'));
  checkByteCount(sumByteCounts(jsonEntries), MAX_JSON_BYTES, 'its text and drawings take');
}
