import { strFromU8 } from 'fflate';
import type { ExternalFile } from '../../services/index.ts';
import { readCharacter } from './dndBeyond/readCharacter.ts';
import { readMonsterObject } from './dndBeyond/readMonsterObject.ts';
import { readMonsterPage } from './dndBeyond/readMonsterPage.ts';
import { ImportFileError } from './importFileError.ts';
import type { ImportRecord } from './importRecord.ts';
import { isJsonObject, parseJson } from './json.ts';
import { readRoll20Sheet } from './roll20/readRoll20Sheet.ts';

export const IMPORT_FILE_VERSION = 1;

const MAX_IMPORT_FILE_MB = 10;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MB * 1024 * 1024;

function checkFileSize(size: number): void {
  if (size > MAX_IMPORT_FILE_BYTES) {
    throw new ImportFileError(`The file is larger than ${MAX_IMPORT_FILE_MB} MB.`);
  }
}

/** Reads the `data` of an import file, which has the shape that its service gave it. */
export function readServiceData(data: unknown): ImportRecord {
  if (isJsonObject(data)) {
    if ('attribs' in data) return readRoll20Sheet(data);
    if ('classes' in data || 'baseHitPoints' in data)
      return { kind: 'character', character: readCharacter(data) };
    if ('html' in data) return { kind: 'monster', monster: readMonsterPage(data) };
    if ('averageHitPoints' in data) return { kind: 'monster', monster: readMonsterObject(data) };
  }
  throw new ImportFileError('It holds no D&D Beyond or Roll20 character or monster.');
}

/** Removes D&D Beyond's response envelope, or the wrapper of a Roll20 export tool. */
function unwrapServiceData(json: unknown): unknown {
  if (!isJsonObject(json)) return json;
  if (json.success === false) {
    throw new ImportFileError('It holds an error from D&D Beyond. The character may be private.');
  }
  return json.character ?? json.data ?? json;
}

function readExtensionFile({ v: version, kind, data }: Record<string, unknown>): ImportRecord {
  if (version !== IMPORT_FILE_VERSION) {
    throw new ImportFileError(
      `This app reads version ${IMPORT_FILE_VERSION} files, and this is another version. Update the app and the extension.`,
    );
  }
  const record = readServiceData(unwrapServiceData(data));
  if (kind !== record.kind) {
    throw new ImportFileError(`It holds a ${record.kind}, but its “kind” says otherwise.`);
  }
  return record;
}

/**
 * Reads the extension's import file, D&D Beyond's character JSON or a Roll20 character export.
 * Throws an `ImportFileError` if `text` is none of them, is malformed or exceeds a limit.
 */
export function parseImportFile(text: string): ImportRecord {
  checkFileSize(text.length);
  const json = parseJson(text);
  if (Array.isArray(json))
    throw new ImportFileError('It holds a list. Use one file for each character or monster.');
  if (isJsonObject(json) && ('v' in json || 'kind' in json)) return readExtensionFile(json);
  return readServiceData(unwrapServiceData(json));
}

/** Applies `parseImportFile` to `file`. An oversized file is refused without being read. */
export async function readImportFile(file: ExternalFile): Promise<ImportRecord> {
  checkFileSize(file.byteLength);
  const bytes = await file.readBytes().catch(() => {
    throw new ImportFileError('It couldn’t be opened. Save it to this device and try again.');
  });
  return parseImportFile(strFromU8(bytes));
}
