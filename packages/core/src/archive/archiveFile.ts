import { strFromU8 } from 'fflate';
import { MIGRATIONS } from '../database/index.ts';
import { UserFacingError } from '../errors/index.ts';
import type { ExternalFile } from '../services/index.ts';
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_VERSION,
  checkByteCount,
  createDamagedError,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MAX_ARCHIVE_BYTES,
  type Manifest,
} from './format.ts';
import { computeChecksum, hasZipSignature, listZipPaths, unzipPaths } from './zipReader.ts';

const UNRECOGNISED_MESSAGE = `This is not a Tableside campaign. Choose a file that ends in ${ARCHIVE_EXTENSION}.`;
const NEWER_VERSION_MESSAGE =
  'This campaign was exported by a newer version of Tableside. Update the app to import it.';
const UNREADABLE_MESSAGE =
  'This file could not be read. It may have been moved, or be too large for this device.';

export type ArchiveSource = Pick<ExternalFile, 'byteLength' | 'readBytes'>;

export interface ArchiveFile {
  manifest: Manifest;
  /** Throws if one of `paths` is missing or does not match its checksum. */
  readEntries(paths: readonly string[]): Map<string, Uint8Array>;
}

export function parseJsonEntry(path: string, bytes: Uint8Array = new Uint8Array()): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw createDamagedError(`${path} cannot be read`, cause);
  }
}

function parseManifest(value: unknown): Manifest {
  const header = manifestHeaderSchema.safeParse(value).data;
  if (header === undefined) throw new UserFacingError(UNRECOGNISED_MESSAGE);
  if (header.version > ARCHIVE_VERSION) throw new UserFacingError(NEWER_VERSION_MESSAGE);

  const manifest = manifestSchema.safeParse(value).data;
  if (manifest === undefined) throw createDamagedError(`${MANIFEST_PATH} is incomplete`);
  if (manifest.schemaVersion > MIGRATIONS.length) throw new UserFacingError(NEWER_VERSION_MESSAGE);
  return manifest;
}

export async function openArchiveFile(source: ArchiveSource): Promise<ArchiveFile> {
  checkByteCount(source.byteLength, MAX_ARCHIVE_BYTES);
  const zipBytes = await source.readBytes().catch((cause: unknown) => {
    throw new UserFacingError(UNREADABLE_MESSAGE, { cause });
  });

  // An archive that was unpacked and zipped again has its files in one directory.
  const zipPaths = hasZipSignature(zipBytes) ? listZipPaths(zipBytes) : [];
  const manifestPath = zipPaths.find((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestPath === undefined) throw new UserFacingError(UNRECOGNISED_MESSAGE);
  const resolvePath = (path: string): string => manifestPath.slice(0, -MANIFEST_PATH.length) + path;

  const manifestBytes = unzipPaths(zipBytes, [manifestPath])[manifestPath];
  const manifest = parseManifest(parseJsonEntry(MANIFEST_PATH, manifestBytes));

  function verifyEntry(path: string, bytes: Uint8Array | undefined): Uint8Array {
    const subject = path.endsWith('.json') ? path : 'a picture';
    if (bytes === undefined) throw createDamagedError(`${subject} is missing`);
    if (computeChecksum(bytes) !== manifest.checksums[path]) {
      throw createDamagedError(`${subject} has changed since the export`);
    }
    return bytes;
  }

  return {
    manifest,
    readEntries(paths) {
      const entries = unzipPaths(zipBytes, paths.map(resolvePath));
      return new Map(paths.map((path) => [path, verifyEntry(path, entries[resolvePath(path)])]));
    },
  };
}
