import { z } from 'zod';
import { UserFacingError } from '../errors/index.ts';
import type { ExternalFile } from '../services/index.ts';

export const ARCHIVE_FORMAT = 'tableside-campaign';
export const ARCHIVE_VERSION = 1;
export const ARCHIVE_EXTENSION = '.tableside';
export const ARCHIVE_MIME_TYPE = 'application/octet-stream';
export const MANIFEST_PATH = 'manifest.json';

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

export type ArchiveSource = Pick<ExternalFile, 'byteLength' | 'readRange'>;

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

export function createIncompleteError(cause?: unknown): UserFacingError {
  return createDamagedError('it is incomplete or cannot be unpacked', cause);
}
