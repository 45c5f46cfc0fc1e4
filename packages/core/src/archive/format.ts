import { z } from 'zod';
import { UserFacingError } from '../errors/index.ts';

export const ARCHIVE_FORMAT = 'tableside-campaign';
export const ARCHIVE_VERSION = 1;
export const ARCHIVE_EXTENSION = '.tableside';
export const ARCHIVE_MIME_TYPE = 'application/octet-stream';
export const MANIFEST_PATH = 'manifest.json';

export const MEGABYTE = 1_000_000;
/** Applies to the archive and to the sum of its unpacked files. */
export const MAX_ARCHIVE_BYTES = 500 * MEGABYTE;
export const MAX_ENTRY_BYTES = 100 * MEGABYTE;
export const MAX_ENTRY_COUNT = 10_000;

// A larger number is not a valid date.
const MAX_NUMBER = 8.64e15;
export const numberSchema = z.number().min(-MAX_NUMBER).max(MAX_NUMBER);

/** The part of the manifest that every version of the format has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  /** The number of migrations that the exporting app had applied. */
  schemaVersion: z.int().positive(),
  exportedAt: numberSchema,
  /** The CRC-32 of each other file, by path. */
  checksums: z.record(z.string(), z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Receives the completed fraction, from 0 to 1. If it throws, the work stops with that error. */
export type ProgressListener = (fraction: number) => void;

export function getTablePath(tableName: string): string {
  return `tables/${tableName}.json`;
}

export function createDamagedError(reason: string, cause?: unknown): UserFacingError {
  return new UserFacingError(`This campaign file is damaged: ${reason}. Export it again.`, {
    cause,
  });
}

function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / MEGABYTE)} MB`;
}

export function checkByteCount(byteCount: number, maxByteCount: number, subject = 'it'): void {
  if (byteCount <= maxByteCount) return;
  throw new UserFacingError(
    `This campaign is too large: ${subject} takes ${formatMegabytes(byteCount)}, and the limit is ${formatMegabytes(maxByteCount)}.`,
  );
}

export function checkEntryCount(entryCount: number): void {
  if (entryCount <= MAX_ENTRY_COUNT) return;
  throw new UserFacingError(`This campaign is too large: it has over ${MAX_ENTRY_COUNT} files.`);
}
