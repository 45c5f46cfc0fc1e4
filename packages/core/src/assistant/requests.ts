import { fromByteArray } from 'base64-js';
import { MAX_SCAN_BASE64_LENGTH, type AiRequest } from '../backendApi/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { getGameSystem, type CharacterSheet } from '../gameSystems/index.ts';
import type { PlayerCharacter } from '../party/index.ts';
import type { FileStore } from '../services/index.ts';
import { capitalizeText } from '../text/index.ts';

export function describeRequest(request: AiRequest): string {
  switch (request.mode) {
    case 'rules':
      return request.prompt;
    case 'monster':
      return `Monster: ${request.prompt}`;
    case 'encounter':
      return `${capitalizeText(request.difficulty)} encounter: ${request.prompt || 'anything'}`;
    case 'loot':
      return `Loot: ${request.prompt || 'anything'}`;
    case 'scan':
      return request.subject === 'character' ? 'Scan this character sheet' : 'Scan this statblock';
  }
}

/** Copies the top-level numbers of each sheet to an empty one. An encounter rating needs no more. */
export function anonymizeParty(party: readonly PlayerCharacter[]): CharacterSheet[] {
  return party.map(({ sheet }) => ({
    ...getGameSystem(sheet.system).emptyCharacter,
    ...Object.fromEntries(Object.entries(sheet).filter(([, value]) => typeof value === 'number')),
    name: 'Character',
  }));
}

/** Returns the imported image at `imagePath` as base64, and deletes its file. */
export async function consumeScanImage(fileStore: FileStore, imagePath: string): Promise<string> {
  const base64 = fromByteArray(await fileStore.readFile(imagePath));
  await fileStore.deleteFile(imagePath);
  if (base64.length > MAX_SCAN_BASE64_LENGTH) {
    throw new UserFacingError(
      'This picture is too large to scan. Save it as a JPEG and try again.',
    );
  }
  return base64;
}
