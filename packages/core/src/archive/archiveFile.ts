import { strFromU8 } from 'fflate';
import { MIGRATIONS } from '../database/index.ts';
import { UserFacingError } from '../errors/index.ts';
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_VERSION,
  createDamagedError,
  createIncompleteError,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type ArchiveSource,
  type Manifest,
  type ProgressListener,
} from './format.ts';
import { hasZipSignature, listZipEntries, unpackEntry } from './zipReader.ts';
import type { ZipEntry } from './zipRecords.ts';

const UNRECOGNISED_MESSAGE = `This is not a Tableside campaign. Choose a file that ends in ${ARCHIVE_EXTENSION}.`;
const NESTED_ARCHIVE_MESSAGE = `This is a ZIP file with a campaign inside. Unzip it, then choose the file that ends in ${ARCHIVE_EXTENSION}.`;
const NEWER_VERSION_MESSAGE =
  'This campaign was exported by a newer version of Tableside. Update the app to import it.';
const UNREADABLE_MESSAGE = 'This file could not be read. It may have been moved or deleted.';

export interface ArchiveFile {
  manifest: Manifest;
  /** Throws if the entry at `path` is missing or does not match its checksum. */
  readEntry(path: string, onProgress?: ProgressListener): Promise<Uint8Array>;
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

/** The returned source reads a whole range, or rejects with a message for the user. */
function createCheckedSource(source: ArchiveSource): ArchiveSource {
  return {
    byteLength: source.byteLength,
    async readRange(offset, byteCount) {
      if (offset + byteCount > source.byteLength) throw createIncompleteError();
      return source.readRange(offset, byteCount).catch((cause: unknown) => {
        throw new UserFacingError(UNREADABLE_MESSAGE, { cause });
      });
    },
  };
}

/** Reads only the directory and the manifest of `pickedFile`. */
export async function openArchiveFile(pickedFile: ArchiveSource): Promise<ArchiveFile> {
  const source = createCheckedSource(pickedFile);
  if (!(await hasZipSignature(source))) throw new UserFacingError(UNRECOGNISED_MESSAGE);

  const entries = await listZipEntries(source);
  const manifestEntry = getManifestEntry([...entries.values()]);
  const { bytes: manifestBytes } = await unpackEntry(source, manifestEntry);
  const manifest = parseManifest(parseJsonEntry(MANIFEST_PATH, manifestBytes));
  const pathPrefix = manifestEntry.path.slice(0, -MANIFEST_PATH.length);

  async function readEntry(path: string, onProgress?: ProgressListener): Promise<Uint8Array> {
    const subject = path.endsWith('.json') ? path : 'a picture';
    const entry = entries.get(pathPrefix + path);
    if (entry === undefined) throw createDamagedError(`${subject} is missing`);

    const { bytes, checksum } = await unpackEntry(source, entry, onProgress);
    if (checksum !== manifest.checksums[path]) {
      throw createDamagedError(`${subject} has changed since the export`);
    }
    return bytes;
  }

  return { manifest, readEntry };
}
