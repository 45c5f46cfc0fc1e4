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
import type { ZipEntry } from './zipDirectory.ts';
import { computeChecksum, hasZipSignature, listZipEntries, unpackEntry } from './zipReader.ts';

const UNRECOGNISED_MESSAGE = `This is not a Tableside campaign. Choose a file that ends in ${ARCHIVE_EXTENSION}.`;
const NESTED_ARCHIVE_MESSAGE = `This is a ZIP file with a campaign inside. Unzip it, then choose the file that ends in ${ARCHIVE_EXTENSION}.`;
const NEWER_VERSION_MESSAGE =
  'This campaign was exported by a newer version of Tableside. Update the app to import it.';
const UNREADABLE_MESSAGE =
  'This file could not be read. It may have been moved, or be too large for this device.';

export type ArchiveSource = Pick<ExternalFile, 'byteLength' | 'readBytes'>;

export interface ArchiveFile {
  manifest: Manifest;
  /** Throws if the entry at `path` is missing or does not match its checksum. */
  readEntry(path: string): Uint8Array;
}

export function parseJsonEntry(path: string, bytes: Uint8Array): unknown {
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

/** An archive that was unpacked and zipped again has its manifest inside a directory. */
function getManifestEntry(entries: readonly ZipEntry[]): ZipEntry {
  const manifestEntry = entries.find(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestEntry !== undefined) return manifestEntry;

  const hasNestedArchive = entries.some(({ path }) => path.endsWith(ARCHIVE_EXTENSION));
  throw new UserFacingError(hasNestedArchive ? NESTED_ARCHIVE_MESSAGE : UNRECOGNISED_MESSAGE);
}

export async function openArchiveFile(source: ArchiveSource): Promise<ArchiveFile> {
  checkByteCount(source.byteLength, MAX_ARCHIVE_BYTES);
  const zipBytes = await source.readBytes().catch((cause: unknown) => {
    throw new UserFacingError(UNREADABLE_MESSAGE, { cause });
  });

  if (!hasZipSignature(zipBytes)) throw new UserFacingError(UNRECOGNISED_MESSAGE);

  const entries = listZipEntries(zipBytes);
  const manifestEntry = getManifestEntry([...entries.values()]);
  const manifest = parseManifest(parseJsonEntry(MANIFEST_PATH, unpackEntry(manifestEntry)));
  const pathPrefix = manifestEntry.path.slice(0, -MANIFEST_PATH.length);

  function readEntry(path: string): Uint8Array {
    const subject = path.endsWith('.json') ? path : 'a picture';
    const entry = entries.get(pathPrefix + path);
    if (entry === undefined) throw createDamagedError(`${subject} is missing`);

    const bytes = unpackEntry(entry);
    if (computeChecksum(bytes) !== manifest.checksums[path]) {
      throw createDamagedError(`${subject} has changed since the export`);
    }
    return bytes;
  }

  return { manifest, readEntry };
}
