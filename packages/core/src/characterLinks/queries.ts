import { and, eq, isNull } from 'drizzle-orm';
import type { Art } from '../art/index.ts';
import type { Reader } from '../database/index.ts';
import { characterTable } from '../party/index.ts';
import { pairedDeviceTable } from '../tableSession/index.ts';
import { characterLinkTable, type InitiativeRequest } from './tables.ts';

export interface CharacterLink {
  deviceId: string;
  characterId: string;
  characterName: string;
  art: Art;
  initiativeRequest: InitiativeRequest | null;
}

/** Lists the links between paired devices and the characters of one campaign. */
export async function listCharacterLinks(
  reader: Reader,
  campaignId: string,
): Promise<CharacterLink[]> {
  const rows = await reader
    .select({ link: characterLinkTable, sheet: characterTable.sheet, art: characterTable.art })
    .from(characterLinkTable)
    .innerJoin(characterTable, eq(characterTable.id, characterLinkTable.characterId))
    .innerJoin(pairedDeviceTable, eq(pairedDeviceTable.id, characterLinkTable.deviceId))
    .where(and(eq(characterTable.campaignId, campaignId), isNull(pairedDeviceTable.removedAt)));
  return rows.map(({ link, sheet, art }) => ({ ...link, characterName: sheet.name, art }));
}
