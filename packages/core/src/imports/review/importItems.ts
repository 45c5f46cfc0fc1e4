import type { Campaign } from '../../campaign/index.ts';
import { UserFacingError } from '../../errors/index.ts';
import { getGameSystem } from '../../gameSystems/index.ts';
import type { ExternalFile } from '../../services/index.ts';
import { ImportFileError } from '../importFile/importFileError.ts';
import type { ImportRecord } from '../importFile/importRecord.ts';
import { readImportFile } from '../importFile/parseImportFile.ts';

const MAX_FILE_COUNT = 200;

export interface Refusal {
  title: string;
  reason: string;
}

export type ImportItem =
  | { status: 'read'; fileName: string; record: ImportRecord }
  | ({ status: 'refused'; fileName: string } & Refusal);

/** A character needs a campaign of its system. A monster needs none: each system has a bestiary. */
function findRefusal(record: ImportRecord, campaign: Campaign | null): Refusal | null {
  if (record.kind === 'monster' || record.character.system === campaign?.system) return null;
  const systemName = getGameSystem(record.character.system).name;
  return {
    title: campaign ? `This is a ${systemName} character` : 'No campaign is open',
    reason: `Open a ${systemName} campaign to import ${record.character.name ?? 'this character'}.`,
  };
}

async function readImportItem(file: ExternalFile, campaign: Campaign | null): Promise<ImportItem> {
  const fileName = file.name;
  try {
    const record = await readImportFile(file);
    const refusal = findRefusal(record, campaign);
    return refusal
      ? { status: 'refused', fileName, ...refusal }
      : { status: 'read', fileName, record };
  } catch (error) {
    if (!(error instanceof ImportFileError)) throw error;
    return { status: 'refused', fileName, title: error.message, reason: error.reason };
  }
}

/** Reads `files` one at a time, so that only one is in memory. Nothing is stored. */
export async function readImportItems(
  files: readonly ExternalFile[],
  campaign: Campaign | null,
): Promise<ImportItem[]> {
  if (files.length > MAX_FILE_COUNT)
    throw new UserFacingError(`Choose ${MAX_FILE_COUNT} files or fewer at a time.`);
  const items: ImportItem[] = [];
  for (const file of files) items.push(await readImportItem(file, campaign));
  return items;
}
