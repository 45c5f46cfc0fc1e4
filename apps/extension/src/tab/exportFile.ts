import { getRecordName, IMPORT_FILE_VERSION, type ImportRecord } from '@tableside/core/imports';

/** Matches the keys under which D&D Beyond describes an account, or the others in its campaign. */
const ACCOUNT_KEY_PATTERN =
  /user_?(?:id|name)$|email|^(?:author|creator)|^(?:campaign|canEdit|isAssignedToPlayer|providedFrom|readonlyUrl|socialName)$/i;

export interface ExportFile {
  fileName: string;
  text: string;
  /** What the app will read from `text`. */
  record: ImportRecord;
}

export function createExportFile(record: ImportRecord, data: unknown): ExportFile {
  const words = getRecordName(record)
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [record.kind];
  const text = JSON.stringify(
    { v: IMPORT_FILE_VERSION, kind: record.kind, data },
    (key, value: unknown) => (ACCOUNT_KEY_PATTERN.test(key) ? undefined : value),
  );
  return { fileName: `${words.join('-')}.tableside.json`, text, record };
}
